import { type ReactNode, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Icon, type IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { FREE_EXPORT_COUNT } from '@/constants/limits';
import { GAP } from '@/constants/theme';
import { navigateBack } from '@/utils/navigation';
import { showToast } from '@/utils/toasts';

import { PaywallHero } from './paywall-hero';
import { PurchaseActions } from './purchase-actions';
import { useManageSubscription } from '../hooks/use-manage-subscription';
import { useExportAllowance } from '../hooks/use-premium';

const BENEFITS: readonly { icon: IconName; text: string }[] = [
  { icon: 'infinity', text: 'Unlimited PDF, DXF and SVG exports' },
  { icon: 'calendar-month-outline', text: 'Billed monthly, cancel any time' },
  { icon: 'cellphone-lock', text: 'Your patterns stay on your phone' },
];

export function PaywallScreen(): ReactNode {
  const { isPremium, canExport, summary } = useExportAllowance();
  const [wasPremiumOnOpen] = useState(isPremium);
  const manageSubscription = useManageSubscription();

  useEffect(() => {
    if (!isPremium || wasPremiumOnOpen) return;
    showToast('success', 'Premium is active');
    navigateBack();
  }, [isPremium, wasPremiumOnOpen]);

  function getSubtitle(): string {
    if (isPremium) return 'Your subscription is active. Thank you!';
    return canExport
      ? `You have ${summary}.`
      : `You’ve used your ${FREE_EXPORT_COUNT} free exports.`;
  }

  return (
    <Screen>
      <View style={styles.header}>
        <IconButton icon="close" label="Close" background="fill" onPress={navigateBack} />
      </View>
      <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
        <PaywallHero />
        <View>
          <AppText role="heading" variant="display">
            Oaktag Premium
          </AppText>
          <AppText color="textSecondary">{getSubtitle()}</AppText>
        </View>
        {BENEFITS.map(({ icon, text }) => (
          <View key={icon} style={styles.benefit}>
            <Icon name={icon} size={22} />
            <AppText variant="bodyMedium">{text}</AppText>
          </View>
        ))}
        <View style={styles.actions}>
          {isPremium ? (
            <Button label="Manage subscription" variant="secondary" onPress={manageSubscription} />
          ) : (
            <PurchaseActions />
          )}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-end', paddingHorizontal: 17, paddingVertical: 6 },
  content: { flexGrow: 1, gap: GAP, paddingHorizontal: 20 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  actions: { gap: 10, marginTop: 'auto', paddingTop: 8 },
});
