import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RADII } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';

interface ProgressBarProps {
  /** The accessibility label. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: withTiming(fraction) }] }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.track, { backgroundColor: colors.fill }]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors.text }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', height: 6, borderRadius: RADII.pill, overflow: 'hidden' },
  fill: { flex: 1, transformOrigin: 'left' },
});
