import { getDistance } from '@/lib/geometry/point';
import { matchPoint, parsePath } from '@/testing/outlines';
import { createMark } from '@/testing/pieces';

import { getGrainlineArrowheads, getNotchSegment } from './symbols';

test('a notch runs 6 mm in its direction', () => {
  expect(getNotchSegment(createMark({ x: 10, y: 20, angleDeg: 90 }))).toEqual([
    matchPoint(10, 20),
    matchPoint(10, 26),
  ]);
});

test('a grainline has an outward arrowhead at each end', () => {
  expect(getGrainlineArrowheads(parsePath('0,0 0,200'))).toEqual([
    [matchPoint(5.7, 12.8, 1), matchPoint(0, 0), matchPoint(-5.7, 12.8, 1)],
    [matchPoint(-5.7, 187.2, 1), matchPoint(0, 200), matchPoint(5.7, 187.2, 1)],
  ]);
});

test('the arrowheads of a short grainline shrink', () => {
  const [[barb, tip]] = getGrainlineArrowheads(parsePath('0,0 0,20'));
  expect(getDistance(barb, tip)).toBeCloseTo(5);
});

test('one point has no arrowheads', () => {
  expect(getGrainlineArrowheads(parsePath('0,0'))).toEqual([]);
});
