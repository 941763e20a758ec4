import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type ViewProps } from 'react-native';

import { SCREEN_PADDING } from '@/constants/theme';

import { Card } from './card';

/** A card of controls below a canvas. It scrolls once the canvas has shrunk as far as it can. */
export function ControlPanel({ style, ...viewProps }: ViewProps): ReactNode {
  return (
    <ScrollView
      style={styles.scrollView}
      contentContainerStyle={styles.content}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
    >
      <Card style={[styles.card, style]} {...viewProps} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { paddingHorizontal: SCREEN_PADDING, paddingTop: 8, paddingBottom: 6 },
  card: { gap: 8, paddingHorizontal: 14, paddingVertical: 12 },
});
