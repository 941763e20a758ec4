import fc from 'fast-check';

import { createCircle, getPathDistance, outlineArbitrary } from '@/testing/outlines';

import { approximatePath } from './approximate-path';

test('the polyline is within the tolerance of the path', () => {
  const tolerances = fc.constantFrom(0.03, 0.25, 1);
  fc.assert(
    fc.property(outlineArbitrary, tolerances, (outline, toleranceMm) => {
      const polygon = approximatePath(outline, true, toleranceMm).map(({ x, y }) => ({ x, y }));
      expect(getPathDistance(polygon, outline)).toBeLessThanOrEqual(toleranceMm);
    }),
    { numRuns: 40 },
  );
});

test('a circle of 3,000 points needs few vertices', () => {
  expect(approximatePath(createCircle(100, 3000), true).length).toBeLessThan(40);
});

test('an open path does not get the cached polyline of the closed one', () => {
  const points = createCircle(100, 4);
  approximatePath(points, true);
  expect(approximatePath(points, false).at(-1)).toBe(points.at(-1));
});
