import fc from 'fast-check';

import { getDistancesToPath, matchPoint, outlineArbitrary, parsePath } from '@/testing/outlines';

import {
  findSourceSegmentIndex,
  flattenPath,
  getPathSegment,
  getPathSegments,
  getSegmentPoint,
} from './path';
import { getDistance, interpolatePoints } from './point';

/** The Barry-Goldman recurrence, which defines centripetal Catmull-Rom without Bézier controls. */
function evaluateCatmullRom(points, fraction) {
  const knots = [0];
  points
    .slice(1)
    .forEach((point, index) =>
      knots.push(knots[index] + Math.sqrt(getDistance(points[index], point))),
    );
  const t = knots[1] + fraction * (knots[2] - knots[1]);
  const blendPoints = (start, end, startIndex, endIndex) =>
    interpolatePoints(start, end, (t - knots[startIndex]) / (knots[endIndex] - knots[startIndex]));
  const [first, second, third] = [0, 1, 2].map((index) =>
    blendPoints(points[index], points[index + 1], index, index + 1),
  );
  return blendPoints(blendPoints(first, second, 0, 2), blendPoints(second, third, 1, 3), 1, 2);
}

test('a path of corners is its own flattening', () => {
  const points = parsePath('0,0 100,0 0,100');
  expect(flattenPath(points, true)).toEqual(points);
});

test.each([0.2, 0.5, 0.9])(
  'between curve points the path is centripetal Catmull-Rom at t = %d',
  (t) => {
    const points = parsePath('0,0 10,30~ 90,50~ 100,-70');
    const { x, y } = evaluateCatmullRom(points, t);
    expect(getSegmentPoint(getPathSegment(points, false, 1), t)).toEqual(matchPoint(x, y));
  },
);

test('a curve point midway between corners gives a parabola', () => {
  const segment = getPathSegment(parsePath('-100,100 0,0~ 100,100'), false, 1);
  expect(getSegmentPoint(segment, 0.5)).toEqual(matchPoint(50, 25));
});

test('the ends of an open path are corners', () => {
  expect(getPathSegment(parsePath('0,0~ 100,0~'), false, 0).controls).toBeNull();
});

test('repeated curve points give finite vertices', () => {
  const vertices = flattenPath(parsePath('0,0~ 0,0~ 50,20~ 0,90~'), true);
  expect(vertices.filter(({ x, y }) => !Number.isFinite(x + y))).toEqual([]);
});

test('the flattening of any path is within 0.02 mm of it', () => {
  fc.assert(
    fc.property(outlineArbitrary, fc.nat(100), (outline, percent) => {
      const points = getPathSegments(outline, true).map((segment) =>
        getSegmentPoint(segment, percent / 100),
      );
      expect(Math.max(...getDistancesToPath(points, outline))).toBeLessThanOrEqual(0.02);
    }),
  );
});

test('the flattening of a nearly straight, unevenly spaced path is within 0.02 mm of it', () => {
  const steps = fc.array(fc.tuple(fc.integer({ min: -50, max: 400 }), fc.nat(30)), {
    minLength: 3,
  });
  fc.assert(
    fc.property(steps, (offsets) => {
      let x = 0;
      const path = offsets.map(([stepX, y]) => ({
        x: (x += stepX / 10),
        y: y / 100,
        isCurve: true,
      }));
      const points = getPathSegments(path, false).flatMap((segment) =>
        [0.3, 0.5, 0.7].map((t) => getSegmentPoint(segment, t)),
      );
      expect(Math.max(...getDistancesToPath(points, path, false))).toBeLessThanOrEqual(0.02);
    }),
    { numRuns: 500 },
  );
});

test('a flattened segment is traced back to its source segment', () => {
  const points = parsePath('0,0 50,40~ 100,0');
  const flattened = flattenPath(points, true);
  const curveIndex = flattened.indexOf(points[1]);
  const indices = [curveIndex - 1, curveIndex, flattened.length - 1];
  expect(indices.map((index) => findSourceSegmentIndex(points, flattened, index))).toEqual([
    0, 1, 2,
  ]);
});
