import fc from 'fast-check';

import { matchPoint, pointArbitrary } from '@/testing/outlines';

import { getDirectionDeg, getDistance, interpolatePoints, offsetPoint } from './point';

test('straight down is 90°', () => {
  expect(getDirectionDeg({ x: 1, y: 1 }, { x: 1, y: 5 })).toBe(90);
});

test('interpolation is linear', () => {
  expect(interpolatePoints({ x: 0, y: 8 }, { x: 4, y: 0 }, 0.25)).toEqual({ x: 1, y: 6 });
});

test('the direction and distance between any two points lead from one to the other', () => {
  fc.assert(
    fc.property(pointArbitrary, pointArbitrary, (start, end) => {
      expect(offsetPoint(start, getDirectionDeg(start, end), getDistance(start, end))).toEqual(
        matchPoint(end.x, end.y),
      );
    }),
  );
});
