import { addDays, subDays } from 'date-fns';

import { waitMs } from '@/lib/async';
import { BillingError, type BillingService } from '@/services/billing-service';
import type { Entitlement } from '@/types/entitlement';

export type BillingMode = 'ok' | 'cancel' | 'slow' | 'offline' | 'expired' | 'unavailable';

const PRODUCT_ID = 'premium_monthly';
const SUBSCRIPTION_DAYS = 30;
const SLOW_RESPONSE_MS = 20_000;

export interface FakeBilling extends BillingService {
  setMode: (mode: BillingMode) => void;
  /** Sets the subscription that the store knows of: its ISO 8601 expiry, or null for none. */
  setExpiresAt: (expiresAt: string | null) => void;
  getManageCallCount: () => number;
}

/** In mode `expired` the store reports a lapsed subscription, until a purchase renews it. */
export function createFakeBilling(onPurchase?: (expiresAt: string) => void): FakeBilling {
  let mode: BillingMode = 'ok';
  let storedExpiresAt: string | null = null;
  let manageCallCount = 0;

  async function contactStore(): Promise<void> {
    if (mode === 'offline' || mode === 'unavailable') throw new BillingError(mode);
    if (mode === 'slow') await waitMs(SLOW_RESPONSE_MS);
  }

  function readEntitlement(): Entitlement {
    const now = new Date();
    const expiresAt = mode === 'expired' ? subDays(now, 1).toISOString() : storedExpiresAt;
    return {
      isPremium: expiresAt !== null && new Date(expiresAt) > now,
      productId: expiresAt === null ? null : PRODUCT_ID,
      expiresAt,
      lastCheckedAt: now.toISOString(),
    };
  }

  async function getEntitlement(): Promise<Entitlement> {
    await contactStore();
    return readEntitlement();
  }

  return {
    getEntitlement,
    restore: getEntitlement,
    purchaseMonthly: async () => {
      await contactStore();
      if (mode === 'cancel') throw new BillingError('cancelled');
      if (mode === 'expired') mode = 'ok';
      storedExpiresAt = addDays(new Date(), SUBSCRIPTION_DAYS).toISOString();
      onPurchase?.(storedExpiresAt);
      return readEntitlement();
    },
    openManage: async () => {
      await contactStore();
      manageCallCount++;
    },
    setMode: (nextMode) => {
      mode = nextMode;
    },
    setExpiresAt: (expiresAt) => {
      storedExpiresAt = expiresAt;
    },
    getManageCallCount: () => manageCallCount,
  };
}
