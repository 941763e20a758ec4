import fc from 'fast-check';

import { parsePath } from '@/testing/outlines';
import { createRectangle } from '@/testing/pieces';

import { findSelfIntersection } from './self-intersection';

const getSide = (a, b, c) => Math.sign((b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x));

function hasCrossingByBruteForce(polygon) {
  const edges = polygon.map((start, index) => [start, polygon[(index + 1) % polygon.length]]);
  return edges.some(([a, b]) =>
    edges.some(
      ([c, d]) =>
        getSide(a, b, c) * getSide(a, b, d) < 0 && getSide(c, d, a) * getSide(c, d, b) < 0,
    ),
  );
}

test('a rectangle has no self-intersection', () => {
  expect(findSelfIntersection(createRectangle(200, 300))).toBeNull();
});

test('a figure eight reports its crossing', () => {
  const polygon = parsePath('0,0 100,100 100,0 0,100');
  expect(findSelfIntersection(polygon)).toEqual({ x: 50, y: 50 });
});

test('a crossing exactly on a vertex is found', () => {
  const polygon = parsePath('0,0 50,50 100,100 100,0 50,50 0,100');
  expect(findSelfIntersection(polygon)).toEqual({ x: 50, y: 50 });
});

test('a repeated vertex is not a crossing', () => {
  const rectangle = createRectangle(200, 300);
  expect(findSelfIntersection([...rectangle, rectangle[3], rectangle[0]])).toBeNull();
});

test('the result agrees with a brute-force search on random polygons', () => {
  const coordinate = fc.noBias(fc.integer({ min: 0, max: 1_000_000 }));
  const polygons = fc.array(fc.record({ x: coordinate, y: coordinate }), {
    minLength: 3,
    maxLength: 7,
  });
  fc.assert(
    fc.property(polygons, (polygon) => {
      expect(findSelfIntersection(polygon) !== null).toBe(hasCrossingByBruteForce(polygon));
    }),
    { numRuns: 500 },
  );
});
