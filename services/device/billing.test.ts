import { billing } from './billing';

it.each(['getEntitlement', 'purchaseMonthly', 'restore', 'openManage'])(
  'rejects %s as unavailable',
  async (method) => {
    await expect(billing[method]()).rejects.toMatchObject({ reason: 'unavailable' });
  },
);
