import { getPathDistance, parsePath } from '@/testing/outlines';

import { trimOvershoot } from './trim-overshoot';

const RECTANGLE = '0,0 200,0 200,300 0,300';

test.each([
  ['on the first point', '1,1'],
  ['straight past the first point', '1,-15'],
  ['along the first edge', '0,1 8,1 17,-1'],
])('an end %s is removed', (_name, overshoot) => {
  expect(trimOvershoot(parsePath(`${RECTANGLE} ${overshoot}`))).toEqual(parsePath(RECTANGLE));
});

test('ends that cross each other are cut back to the crossing', () => {
  const trimmed = trimOvershoot(parsePath('-12,0 200,0 200,300 0,300 0,-12'));
  expect(getPathDistance(trimmed, parsePath(RECTANGLE))).toBeCloseTo(0, 6);
});

test.each([
  ['an overshoot of 30 mm', `${RECTANGLE} 1,-30`],
  ['a figure eight', '0,0 100,100 100,0 0,100'],
  ['a ¼ in strap', '0,0 300,0 300,6.35 -0.5,6.35'],
  ['a corner just before the first point', '4,0 200,0 200,300 0,300 0,0'],
  ['a small triangle', '0,0 4,0 0,4'],
])('%s is kept', (_name, text) => {
  expect(trimOvershoot(parsePath(text))).toEqual(parsePath(text));
});
