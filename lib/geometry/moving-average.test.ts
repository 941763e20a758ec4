import { blurRing, getMovingAverage } from './moving-average';

const toPoints = (values) => values.map((x) => ({ x, y: 2 * x }));

test('getMovingAverage drops the padding', () => {
  expect(getMovingAverage(toPoints([0, 3, 9, 0]), 1)).toEqual(toPoints([4, 4]));
});

test('blurRing wraps around and keeps each point at its index', () => {
  expect(blurRing(toPoints([9, 0, 0, 0]), 1)).toEqual(toPoints([3, 3, 0, 3]));
});
