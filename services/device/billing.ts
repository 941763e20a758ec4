import { BillingError, type BillingService } from '@/services/billing-service';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new BillingError('unavailable'));
}

/** The app has no store billing yet, so a production build never grants Premium. */
export const billing: BillingService = {
  getEntitlement: rejectAsUnavailable,
  purchaseMonthly: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  openManage: rejectAsUnavailable,
};
