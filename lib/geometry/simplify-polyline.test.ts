import fc from 'fast-check';

import { getDistancesToPath, parsePath } from '@/testing/outlines';

import { simplifyPolyline } from './simplify-polyline';

test('points along a straight edge are dropped, and its corner is kept', () => {
  expect(simplifyPolyline(parsePath('0,0 10,0.1 20,-0.1 30,0 30,10 30,20'), 0.5)).toEqual(
    parsePath('0,0 30,0 30,20'),
  );
});

test('the tip of a line that doubles back is kept', () => {
  const points = parsePath('0,0 50,0 20,0');
  expect(simplifyPolyline(points, 1)).toEqual(points);
});

test('no points give no points', () => {
  expect(simplifyPolyline([], 1)).toEqual([]);
});

test('every point stays within the tolerance, repeated ones included', () => {
  const coordinate = fc.integer({ min: 0, max: 6 });
  const polylines = fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 2 });
  fc.assert(
    fc.property(polylines, (points) => {
      const distances = getDistancesToPath(points, simplifyPolyline(points, 1.1), false);
      expect(Math.max(...distances)).toBeLessThanOrEqual(1.1);
    }),
    { numRuns: 1000 },
  );
});
