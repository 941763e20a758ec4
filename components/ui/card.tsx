import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SHADOWS } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.card, { backgroundColor: colors.card }, style]} {...viewProps} />;
}

/** A pill of controls that floats above a canvas. */
export function FloatingBar({ style, ...viewProps }: ViewProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Card style={[styles.floatingBar, { borderColor: colors.border }, style]} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, boxShadow: SHADOWS.card },
  floatingBar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 30,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: SHADOWS.floating,
  },
});
