import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/context/services-context';
import { useStores } from '@/context/stores-context';
import { TimeoutError, withTimeout } from '@/lib/async';
import { BillingError, type BillingFailure, type BillingService } from '@/services/billing-service';
import type { SettingsStore } from '@/store/settings-store';

const BILLING_TIMEOUT_MS = 15_000;

type BillingMethod = 'getEntitlement' | 'purchaseMonthly' | 'restore';
export type BillingStatus =
  'idle' | 'pending' | 'succeeded' | 'timeout' | 'failed' | BillingFailure;

interface BillingRequest {
  /** The method of the latest request. */
  method: BillingMethod;
  status: BillingStatus;
  sendRequest: (method: BillingMethod) => void;
}

function getFailureStatus(error: unknown): BillingStatus {
  if (error instanceof BillingError) return error.reason;
  return error instanceof TimeoutError ? 'timeout' : 'failed';
}

async function requestEntitlement(
  billing: BillingService,
  settings: SettingsStore,
  method: BillingMethod,
): Promise<void> {
  const cachedAtStart = settings.getState().entitlement;
  const entitlement = await billing[method]();
  // A slow refresh must not overwrite a purchase that was made while it was under way.
  const isStale = method === 'getEntitlement' && settings.getState().entitlement !== cachedAtStart;
  if (entitlement.isPremium || !isStale) settings.getState().cacheEntitlement(entitlement);
}

/** Calls the store and caches the entitlement that it returns, even after the timeout. */
export function useBillingRequest(): BillingRequest {
  const { billing } = useServices();
  const { settings } = useStores();
  const [method, setMethod] = useState<BillingMethod>('getEntitlement');
  const [status, setStatus] = useState<BillingStatus>('idle');

  const sendRequest = useCallback(
    (nextMethod: BillingMethod) => {
      setMethod(nextMethod);
      setStatus('pending');
      withTimeout(requestEntitlement(billing, settings, nextMethod), BILLING_TIMEOUT_MS).then(
        () => setStatus('succeeded'),
        (error: unknown) => setStatus(getFailureStatus(error)),
      );
    },
    [billing, settings],
  );

  return { method, status, sendRequest };
}

/** Refreshes the cached entitlement when the component mounts. */
export function useEntitlementRefresh(): BillingRequest {
  const request = useBillingRequest();
  const { sendRequest } = request;
  useEffect(() => sendRequest('getEntitlement'), [sendRequest]);
  return request;
}
