import { memoizeByIdentity } from './memoize';

test('a result is computed once per argument, even if it is null', () => {
  const compute = jest.fn(() => null);
  const argument = {};
  [argument, argument].forEach(memoizeByIdentity(compute));
  expect(compute).toHaveBeenCalledTimes(1);
});

test('equal but distinct arguments are computed separately', () => {
  const compute = jest.fn();
  [{}, {}].forEach(memoizeByIdentity(compute));
  expect(compute).toHaveBeenCalledTimes(2);
});
