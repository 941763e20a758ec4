import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useEntitlementRefresh, useExportAllowance, usePaywall } from '@/features/billing';

/** Exports if the user may, and otherwise opens the Paywall and exports after a purchase. */
export function ExportButton({
  onExport,
  disabled,
}: {
  onExport: () => void;
  disabled: boolean;
}): ReactNode {
  const { canExport, summary } = useExportAllowance();
  const refresh = useEntitlementRefresh();
  const openPaywall = usePaywall(() => {
    if (canExport) onExport();
  });

  function handlePress(): void {
    Keyboard.dismiss();
    if (canExport) onExport();
    else openPaywall();
  }

  if (!canExport && refresh.status === 'timeout') {
    return (
      <>
        <Notice tone="warning" icon="timer-sand" message="Your subscription couldn’t be checked." />
        <Button label="Try again" onPress={() => refresh.sendRequest('getEntitlement')} />
      </>
    );
  }
  return (
    <>
      <Button
        label="Export"
        isBusy={!canExport && refresh.status === 'pending'}
        disabled={disabled}
        onPress={handlePress}
      />
      <AppText variant="caption" color="textSecondary" isCentered>
        {summary}
      </AppText>
    </>
  );
}
