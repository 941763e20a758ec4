import { clamp } from './scalar';

test('only values outside the range are clamped', () => {
  expect([-1, 2, 9].map((value) => clamp(value, 0, 5))).toEqual([0, 2, 5]);
});
