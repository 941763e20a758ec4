import fc from 'fast-check';

import { outlineArbitrary } from '@/testing/outlines';

import { applyAffine, createRotation } from './affine';
import { subdividePolyline } from './arc-length';
import { getBounds, getBoundsSize } from './bounds';
import { listEnclosingRectangles } from './enclosing-rectangle';
import { flattenPath } from './path';

function getSizeError(points, { angleDeg, width, height }) {
  const rotation = createRotation(-angleDeg);
  const expected = getBoundsSize(getBounds(points.map((point) => applyAffine(rotation, point))));
  return Math.abs(width - expected.width) + Math.abs(height - expected.height);
}

test.each([
  ['curves', (outline) => flattenPath(outline, true)],
  ['collinear vertices', (outline) => subdividePolyline(outline, true, 10)],
])(
  'each rectangle equals the bounds in its direction, for polygons with %s',
  (_name, toPolygon) => {
    fc.assert(
      fc.property(outlineArbitrary.map(toPolygon), (polygon) => {
        const errors = listEnclosingRectangles(polygon).map((rectangle) =>
          getSizeError(polygon, rectangle),
        );
        expect(Math.max(...errors)).toBeCloseTo(0, 5);
      }),
      { numRuns: 40 },
    );
  },
);

test('no points have no rectangle', () => {
  expect(listEnclosingRectangles([])).toEqual([]);
});
