import fc from 'fast-check';

import { createCircle, outlineArbitrary, parsePath, pointArbitrary } from '@/testing/outlines';

import { measureAlongOutline } from './measure-along';

const SQUARE = parsePath('0,0 100,0 100,100 0,100');

test('the shorter way may pass the first point of the outline', () => {
  expect(measureAlongOutline(SQUARE, { x: 30, y: -2 }, { x: 3, y: 40 })).toEqual({
    path: parsePath('30,0 0,0 0,40'),
    lengthMm: 70,
    otherLengthMm: 330,
    straightMm: 50,
  });
});

test.each([
  [20, 70, 50],
  [70, 20, 50],
  [20, 20, 0],
])('from x = %d to %d on one edge is %d mm', (firstX, secondX, expectedMm) => {
  expect(measureAlongOutline(SQUARE, { x: firstX, y: 0 }, { x: secondX, y: 0 }).lengthMm).toBe(
    expectedMm,
  );
});

test('a curve is measured along its arc', () => {
  const { lengthMm } = measureAlongOutline(
    createCircle(100, 24),
    { x: 100, y: 0 },
    { x: 0, y: 100 },
  );
  expect(lengthMm).toBeCloseTo(50 * Math.PI, 1);
});

test('the order of any two points does not change the length', () => {
  fc.assert(
    fc.property(outlineArbitrary, pointArbitrary, pointArbitrary, (outline, first, second) => {
      expect(measureAlongOutline(outline, first, second).lengthMm).toBeCloseTo(
        measureAlongOutline(outline, second, first).lengthMm,
        6,
      );
    }),
  );
});
