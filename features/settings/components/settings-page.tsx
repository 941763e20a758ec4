import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/form/row';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Screen, useBottomInset } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SCREEN_PADDING } from '@/constants/theme';

interface TitledProps {
  title: string;
  children: ReactNode;
}

export function SettingsPage({ title, children }: TitledProps): ReactNode {
  const paddingBottom = useBottomInset() + SCREEN_PADDING;
  return (
    <Screen extendsToBottom>
      <ScreenHeader title={title} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        {children}
      </ScrollView>
    </Screen>
  );
}

/** A heading above a card of rows. */
export function SettingsGroup({ title, children }: TitledProps): ReactNode {
  return (
    <View>
      <AppText role="heading" variant="detailStrong" color="textSecondary" style={styles.heading}>
        {title}
      </AppText>
      <Card style={styles.card}>
        <RowGroup>{children}</RowGroup>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20, paddingHorizontal: SCREEN_PADDING, paddingTop: 6 },
  heading: { marginBottom: 8, marginLeft: 4 },
  card: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 2 },
});
