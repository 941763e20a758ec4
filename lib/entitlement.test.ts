import { getRemainingExportCount, isEntitlementValid } from './entitlement';

const premium = { isPremium: true, expiresAt: '2027-01-01T00:00:00.000Z' };

test.each([
  ['2027-01-04T00:00:00.000Z', true],
  ['2027-01-04T00:00:00.001Z', false],
])('with three days of grace, validity at %s is %s', (now, expected) => {
  expect(isEntitlementValid(premium, Date.parse(now))).toBe(expected);
});

test.each([null, { ...premium, isPremium: false }])('%j is never valid', (entitlement) => {
  expect(isEntitlementValid(entitlement, 0)).toBe(false);
});

test('the remaining export count stops at zero', () => {
  expect([0, 1, 3, 4].map(getRemainingExportCount)).toEqual([3, 2, 0, 0]);
});
