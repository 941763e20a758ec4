import { billing } from './billing';

test.each(['getEntitlement', 'purchaseMonthly', 'restore', 'openManage'])(
  'rejects %s as unavailable',
  async (method) => {
    await expect(billing[method]()).rejects.toMatchObject({ reason: 'unavailable' });
  },
);
