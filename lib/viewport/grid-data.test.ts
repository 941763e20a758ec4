import { formatGridData } from './grid-data';

test('grid lines lie at the multiples of the step inside the bounds', () => {
  const bounds = { minX: -15, minY: 5, maxX: 5, maxY: 15 };

  expect(formatGridData(bounds, 10)).toBe('M-10 5V15M0 5V15M-15 10H5');
});

test('bounds inside one cell have no grid line', () => {
  expect(formatGridData({ minX: 1, minY: 1, maxX: 9, maxY: 9 }, 10)).toBe('');
});
