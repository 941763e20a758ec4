import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/context/services-context';
import { useSettings } from '@/context/stores-context';
import { TimeoutError, withTimeout } from '@/lib/async';
import { BillingError, type BillingFailure } from '@/services/billing-service';

const BILLING_TIMEOUT_MS = 15_000;

export type BillingMethod = 'getEntitlement' | 'purchaseMonthly' | 'restore';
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

/** Calls the store and caches the entitlement that it returns, even after the timeout. */
export function useBillingRequest(): BillingRequest {
  const { billing } = useServices();
  const cacheEntitlement = useSettings((state) => state.cacheEntitlement);
  const [method, setMethod] = useState<BillingMethod>('getEntitlement');
  const [status, setStatus] = useState<BillingStatus>('idle');

  const sendRequest = useCallback(
    (nextMethod: BillingMethod) => {
      setMethod(nextMethod);
      setStatus('pending');
      withTimeout(billing[nextMethod]().then(cacheEntitlement), BILLING_TIMEOUT_MS).then(
        () => setStatus('succeeded'),
        (error: unknown) => setStatus(getFailureStatus(error)),
      );
    },
    [billing, cacheEntitlement],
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
