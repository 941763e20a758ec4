import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { SCREEN_PADDING } from '@/constants/theme';
import { useIsPremium } from '@/features/billing';
import { useOpenHelp } from '@/features/help';

export function HomeHeader(): ReactNode {
  const isPremium = useIsPremium();
  const openHelp = useOpenHelp();
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="wordmark"
        allowFontScaling={false}
        numberOfLines={1}
        style={styles.wordmark}
      >
        Oaktag
      </AppText>
      <Button
        label={isPremium ? 'Premium' : 'Upgrade'}
        variant={isPremium ? 'secondary' : 'primary'}
        icon="diamond-stone"
        iconColor="highlight"
        onPress={() => router.navigate('/paywall')}
        style={styles.badge}
        isSmall
      />
      <IconButton icon="help-circle-outline" label="Help" onPress={openHelp} />
      <IconButton
        icon="tune-variant"
        label="Settings"
        onPress={() => router.navigate('/settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_PADDING,
    paddingRight: 6,
  },
  // Galada's glyphs sit high in their line.
  wordmark: { flex: 1, paddingTop: 6 },
  badge: { marginRight: 4 },
});
