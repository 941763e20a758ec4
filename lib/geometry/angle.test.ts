import { normalizeDegrees } from './angle';

test.each([
  [-90, 270],
  [360, 0],
  [-720, 0],
  [725.126, 5.13],
  [359.999, 0],
  [-0.001, 0],
])('%d° is normalized to %d°', (angleDeg, expectedDeg) => {
  expect(normalizeDegrees(angleDeg)).toBe(expectedDeg);
});
