import { parsePath } from '@/testing/outlines';

import {
  doBoundsOverlap,
  expandBounds,
  getBounds,
  getBoundsCenter,
  getBoundsCorners,
  mergeBounds,
} from './bounds';

const BOUNDS = { minX: 0, minY: 0, maxX: 10, maxY: 20 };

test('bounds enclose every point', () => {
  expect(getBounds(parsePath('3,20 0,5 10,7 4,0'))).toEqual(BOUNDS);
});

test('the centre is halfway along each axis', () => {
  expect(getBoundsCenter(BOUNDS)).toEqual({ x: 5, y: 10 });
});

test('corners run clockwise from the top left', () => {
  expect(getBoundsCorners(BOUNDS)).toEqual(parsePath('0,0 10,0 10,20 0,20'));
});

test('merged bounds enclose all of their parts', () => {
  expect(mergeBounds([BOUNDS, getBounds(parsePath('-5,5 5,30'))])).toEqual({
    minX: -5,
    minY: 0,
    maxX: 10,
    maxY: 30,
  });
});

test('a margin is added on every side', () => {
  expect(expandBounds(BOUNDS, 1)).toEqual({ minX: -1, minY: -1, maxX: 11, maxY: 21 });
});

test.each([
  ['2,2 3,3', true],
  ['10,20 30,30', true],
  ['11,0 30,30', false],
  ['0,-9 10,-1', false],
])('whether the bounds of %s overlap is %s', (text, expected) => {
  expect(doBoundsOverlap(BOUNDS, getBounds(parsePath(text)))).toBe(expected);
});
