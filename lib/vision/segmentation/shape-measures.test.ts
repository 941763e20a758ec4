import { range } from 'd3-array';

import { subdividePolyline } from '@/lib/geometry/arc-length';
import { offsetPoint } from '@/lib/geometry/point';
import { createRectangle } from '@/testing/pieces';

import { getRectangularity, isPieceSized, isRound } from './shape-measures';

const CIRCLE = range(0, 360, 5).map((angleDeg) => offsetPoint({ x: 0, y: 0 }, angleDeg, 30));

test.each([
  [50, 50, true],
  [49, 49, false],
  [39, 411, true],
  [14, 900, false],
])('isPieceSized of %d × %d mm is %s', (width, height, expected) => {
  expect(isPieceSized(createRectangle(width, height))).toBe(expected);
});

test('a circle is round', () => {
  expect(isRound(CIRCLE)).toBe(true);
});

test('a square is not round', () => {
  expect(isRound(subdividePolyline(createRectangle(60, 60), true, 1))).toBe(false);
});

test('the rectangularity of a circle is π/4', () => {
  expect(getRectangularity(CIRCLE)).toBeCloseTo(Math.PI / 4);
});
