import fc from 'fast-check';

import { subdividePolyline } from './arc-length';
import { fitPath } from './fit-path';
import { flattenPath } from './path';
import { offsetPoint } from './point';
import { projectOntoPolyline } from './polyline';

const OPTIONS = { toleranceMm: 0.25 };
const toPoints = (...pairs) => pairs.map(([x, y]) => ({ x, y }));
const RECTANGLE = toPoints([0, 0], [200, 0], [200, 120], [0, 120]);

const createArc = (center, radius, startDeg, sweepDeg) =>
  Array.from({ length: sweepDeg / 2 + 1 }, (_, step) =>
    offsetPoint(center, startDeg + 2 * step, radius),
  );
const getCorners = (path) => path.filter((point) => !point.isCurve);

function getMaxError(points, path, closed) {
  const polyline = flattenPath(path, closed);
  return Math.max(...points.map((point) => projectOntoPolyline(point, polyline, closed).distance));
}

test('reduces a dense rectangle to its four corners', () => {
  expect(fitPath(subdividePolyline(RECTANGLE, true, 1), true, OPTIONS)).toEqual(RECTANGLE);
});

test('keeps a shallow turn between two straight edges as one corner', () => {
  const path = fitPath(toPoints([0, 0], [150, 0], [300, 15]), false, OPTIONS);
  expect(path.map((point) => point.isCurve)).toEqual([undefined, undefined, undefined]);
});

test('fits a circle with curve points only', () => {
  const path = fitPath(createArc({ x: 0, y: 0 }, 50, 0, 358), true, OPTIONS);
  expect(getCorners(path)).toEqual([]);
  expect(path.length).toBeLessThanOrEqual(12);
});

test('keeps the sides of a rounded rectangle straight and its corners round', () => {
  const ring = RECTANGLE.flatMap((center, index) => createArc(center, 12, 180 + 90 * index, 90));
  const path = fitPath(ring, true, OPTIONS);
  expect(getCorners(path)).toHaveLength(8);
  expect(getMaxError(ring, path, true)).toBeLessThan(0.3);
});

test('finds the one sharp turn of a jittery stroke', () => {
  const stroke = subdividePolyline(toPoints([0, 0], [100, 0], [100, 80]), false, 3).map(
    ({ x, y }, index) => ({ x: x + 0.4 * Math.sin(index * 2.1), y: y + 0.4 * Math.cos(index * 5) }),
  );
  expect(getCorners(fitPath(stroke, false, { toleranceMm: 1 }))).toHaveLength(3);
});

test.each([[[]], [toPoints([1, 2])], [toPoints([1, 2], [30, 2])]])(
  'returns the open polyline %j unchanged',
  (points) => {
    expect(fitPath(points, false, OPTIONS)).toEqual(points);
  },
);

test('stays near any smooth curve with a handful of points', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: -40, max: 40 }), { minLength: 3, maxLength: 6 }),
      (ys) => {
        const curve = flattenPath(
          ys.map((y, index) => ({ x: 70 * index, y, isCurve: true })),
          false,
        );
        const path = fitPath(curve, false, OPTIONS);
        expect(getMaxError(curve, path, false)).toBeLessThan(0.4);
        expect(path.length).toBeLessThanOrEqual(4 * ys.length);
      },
    ),
    { numRuns: 30 },
  );
});
