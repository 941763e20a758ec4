import fc from 'fast-check';

import { flattenPath } from '@/lib/geometry/path';
import { projectOntoPolyline } from '@/lib/geometry/polyline';
import { findOutlineViolation } from '@/lib/piece/validate';

/** Parses `'0,0 50,10~ 100,0'`, where a tilde marks a curve point. */
export function parsePath(text) {
  return text.split(' ').map((token) => {
    const [x, y] = token.split(',').map(parseFloat);
    return token.endsWith('~') ? { x, y, isCurve: true } : { x, y };
  });
}

/** Returns clockwise curve points on a circle about the origin, starting on +x. */
export function createCircle(radius, pointCount) {
  return Array.from({ length: pointCount }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / pointCount;
    return { x: radius * Math.cos(angleRad), y: radius * Math.sin(angleRad), isCurve: true };
  });
}

/** Half a bodice front, clockwise from the neckline, with its centre front on x = 0. */
export const HALF_BODICE = parsePath(
  '0,80 35,72~ 62,45~ 72,0 190,40 174,110~ 176,170~ 200,208~ 240,220 220,420 110,436~ 0,440',
);

export const pointArbitrary = fc.record({
  x: fc.noBias(fc.integer({ min: -50_000, max: 50_000 })).map((value) => value / 100),
  y: fc.noBias(fc.integer({ min: -50_000, max: 50_000 })).map((value) => value / 100),
});

/** Valid star-shaped outlines of corner and curve points, in either direction, anywhere. */
export const outlineArbitrary = fc
  .record({
    vertices: fc.array(
      fc.record({ radius: fc.noBias(fc.integer({ min: 80, max: 250 })), isCurve: fc.boolean() }),
      { minLength: 3, maxLength: 12 },
    ),
    center: pointArbitrary,
    direction: fc.constantFrom(1, -1),
  })
  .map(({ vertices, center, direction }) =>
    vertices.map(({ radius, isCurve }, index) => {
      const angleRad = (direction * 2 * Math.PI * index) / vertices.length;
      const x = center.x + radius * Math.cos(angleRad);
      const y = center.y + radius * Math.sin(angleRad);
      return isCurve ? { x, y, isCurve } : { x, y };
    }),
  )
  .filter((outline) => findOutlineViolation(outline) === null);

/** An asymmetric matcher for any object at (`x`, `y`), to `digitCount` decimals. */
export function matchPoint(x, y, digitCount = 5) {
  return expect.objectContaining({
    x: expect.closeTo(x, digitCount),
    y: expect.closeTo(y, digitCount),
  });
}

/** Returns the distance from each of `points` to a path. */
export function getDistancesToPath(points, path, closed = true) {
  const polyline = flattenPath(path, closed);
  return points.map((point) => projectOntoPolyline(point, polyline, closed).distance);
}

/** Returns the Hausdorff distance between the vertices of two flattened paths. */
export function getPathDistance(first, second, closed = true) {
  return Math.max(
    ...getDistancesToPath(flattenPath(first, closed), second, closed),
    ...getDistancesToPath(flattenPath(second, closed), first, closed),
  );
}

/** Returns the first mark of `shape` as `[x, y, angleDeg]`, rounded to hundredths. */
export function getFirstMarkPose({ marks: [{ x, y, angleDeg }] }) {
  // Adding 0 converts -0, which `toEqual` distinguishes from 0.
  return [x, y, angleDeg].map((value) => Math.round(value * 100) / 100 + 0);
}
