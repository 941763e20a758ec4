import type { Entitlement } from '@/types/entitlement';

/** `cancelled` covers a refused payment too; `unavailable` means that the build has no billing. */
export type BillingFailure = 'cancelled' | 'offline' | 'unavailable';

export class BillingError extends Error {
  override name = 'BillingError';
  readonly reason: BillingFailure;

  constructor(reason: BillingFailure) {
    super(`Billing request failed with reason "${reason}"`);
    this.reason = reason;
  }
}

/** The app store's subscription. Every function rejects with `BillingError`. */
export interface BillingService {
  getEntitlement: () => Promise<Entitlement>;
  purchaseMonthly: () => Promise<Entitlement>;
  restore: () => Promise<Entitlement>;
  openManage: () => Promise<void>;
}
