import { parsePath } from '@/testing/outlines';

import { formatPathData } from './path-data';

test('an open line has two decimals', () => {
  expect(formatPathData(parsePath('0,0 10.126,-5'), false)).toBe('M0.00 0.00L10.13 -5.00');
});

test('a closed path ends with Z', () => {
  expect(formatPathData(parsePath('0,0 10,0 0,10'), true)).toMatch(/Z$/);
});

test('each curved segment is one cubic command', () => {
  expect(formatPathData(parsePath('0,0 30,30~ 60,0 90,0'), false).match(/[A-Z]/g)).toEqual([
    'M',
    'C',
    'C',
    'L',
  ]);
});

test('no points give no data', () => {
  expect(formatPathData([], true)).toBe('');
});
