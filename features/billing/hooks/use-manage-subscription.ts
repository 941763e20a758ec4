import { useServices } from '@/context/services-context';
import { BillingError } from '@/services/billing-service';
import { showError, showToast } from '@/utils/toasts';

import { BILLING_MESSAGES } from '../billing-messages';

function showBillingError(error: unknown): void {
  if (!(error instanceof BillingError)) showError(error);
  else if (error.reason !== 'cancelled') showToast('info', BILLING_MESSAGES[error.reason]);
}

/** Returns a function that opens the app store's subscription page. */
export function useManageSubscription(): () => void {
  const { billing } = useServices();
  return () => void billing.openManage().catch(showBillingError);
}
