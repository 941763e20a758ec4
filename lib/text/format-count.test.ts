import { formatCount } from './format-count';

test('only a count of one is singular', () => {
  expect([0, 1, 2].map((count) => formatCount(count, 'piece'))).toEqual([
    '0 pieces',
    '1 piece',
    '2 pieces',
  ]);
});
