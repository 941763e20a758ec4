import { createFakeBilling } from './FakeBilling';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-01T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

function createBilling(mode) {
  const billing = createFakeBilling();
  billing.setMode(mode);
  return billing;
}

it('grants Premium for 30 days on a purchase', async () => {
  const billing = createBilling('ok');
  await billing.purchaseMonthly();
  expect(await billing.restore()).toMatchObject({
    isPremium: true,
    expiresAt: '2027-01-31T12:00:00.000Z',
  });
});

it.each([
  ['cancel', 'cancelled'],
  ['offline', 'offline'],
  ['unavailable', 'unavailable'],
])('rejects a purchase in mode %s', async (mode, reason) => {
  await expect(createBilling(mode).purchaseMonthly()).rejects.toMatchObject({ reason });
});

it('answers after 20 s in mode slow', async () => {
  const onAnswer = jest.fn();
  createBilling('slow').getEntitlement().then(onAnswer);
  await jest.advanceTimersByTimeAsync(19_999);
  expect(onAnswer).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onAnswer).toHaveBeenCalled();
});

it('reports a lapsed subscription in mode expired', async () => {
  expect(await createBilling('expired').getEntitlement()).toMatchObject({
    isPremium: false,
    expiresAt: '2026-12-31T12:00:00.000Z',
  });
});
