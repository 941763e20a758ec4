import { formatArea, formatGridPitch, formatLength, formatLengthValue, formatSize } from './format';

test.each([
  ['mm', '364.0 mm'],
  ['cm', '36.4 cm'],
  ['in', '14.3 in'],
])('a length in %s has one decimal', (units, expected) => {
  expect(formatLength(364, units)).toBe(expected);
});

test('a half rounds up', () => {
  expect(formatLengthValue(14.5, 'cm')).toBe('1.5');
});

test('a rounding error below zero has no minus sign', () => {
  expect(formatLengthValue(-1e-9, 'cm')).toBe('0.0');
});

test('a size names its unit once', () => {
  expect(formatSize({ width: 200, height: 300 }, 'cm')).toBe('20.0 × 30.0 cm');
});

test.each([
  ['mm', '60000.0 mm²'],
  ['cm', '600.0 cm²'],
  ['in', '93.0 in²'],
])('an area in %s is divided by the square of the unit', (units, expected) => {
  expect(formatArea(60_000, units)).toBe(expected);
});

test.each([
  [5, '5 mm'],
  [10, '1 cm'],
  [50, '5 cm'],
  [25.4 / 4, '¼ in'],
  [12.7, '½ in'],
  [25.4, '1 in'],
  [7.5, '7.5 mm'],
])('a grid pitch of %d mm reads "%s"', (pitchMm, expected) => {
  expect(formatGridPitch(pitchMm)).toBe(expected);
});
