import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Notice, type NoticeProps } from '@/components/ui/notice';

import { BILLING_MESSAGES } from '../billing-messages';
import {
  type BillingStatus,
  useBillingRequest,
  useEntitlementRefresh,
} from '../hooks/use-billing-request';

const NOTICES: Partial<Record<BillingStatus, NoticeProps>> = {
  // These actions are shown only without Premium, so a request that succeeded found none.
  succeeded: { tone: 'info', message: 'No active subscription was found.' },
  offline: { tone: 'warning', icon: 'wifi-off', message: BILLING_MESSAGES.offline },
  unavailable: { tone: 'info', message: BILLING_MESSAGES.unavailable },
  timeout: { tone: 'warning', icon: 'timer-sand', message: BILLING_MESSAGES.timeout },
  failed: { tone: 'error', message: BILLING_MESSAGES.failed },
};

export function PurchaseActions(): ReactNode {
  const isUnavailable = useEntitlementRefresh().status === 'unavailable';
  const { method, status, sendRequest } = useBillingRequest();
  const pendingMethod = status === 'pending' ? method : null;
  const notice = NOTICES[isUnavailable ? 'unavailable' : status];
  const retryAction = { label: 'Try again', onPress: (): void => sendRequest(method) };

  return (
    <>
      {notice && <Notice {...notice} action={status === 'timeout' ? retryAction : undefined} />}
      <Button
        label="Subscribe"
        isBusy={pendingMethod === 'purchaseMonthly'}
        disabled={isUnavailable || pendingMethod === 'restore'}
        onPress={() => sendRequest('purchaseMonthly')}
      />
      <Button
        label="Restore purchases"
        variant="secondary"
        isBusy={pendingMethod === 'restore'}
        disabled={isUnavailable || pendingMethod === 'purchaseMonthly'}
        onPress={() => sendRequest('restore')}
      />
      {!notice && (
        <AppText variant="caption" color="textSecondary" isCentered isCompact>
          The store shows the price before you confirm.
        </AppText>
      )}
    </>
  );
}
