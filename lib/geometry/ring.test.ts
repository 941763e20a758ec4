import { findRingRuns, replaceRingRuns, sliceRing, splitRing } from './ring';

const LETTERS = [...'abcde'];

test('slices across the end of a ring', () => {
  expect(sliceRing(LETTERS, -1, 1)).toEqual([...'eab']);
});

test('splits a ring into parts that share their ends', () => {
  expect(splitRing(LETTERS, [1, 3])).toEqual([[...'bcd'], [...'deab']]);
});

test('joins a run that crosses the end of a ring', () => {
  expect(findRingRuns([1, 0, 0, 1, 1], Boolean)).toEqual([{ startIndex: 3, endIndex: 5 }]);
});

test('replaces a run that crosses the end of a ring', () => {
  expect(replaceRingRuns(LETTERS, [{ startIndex: 4, endIndex: 5, items: ['x'] }])).toEqual([
    ...'bcdx',
  ]);
});
