import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { type Gradient, RADII } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';

interface GradientFillProps {
  borderRadius?: number;
  /** Defaults to the theme's primary gradient. */
  gradient?: Gradient;
}

/** Fills its parent with a diagonal gradient, behind the parent's other children. */
export function GradientFill({
  borderRadius = RADII.pill,
  gradient,
}: GradientFillProps): ReactNode {
  const { primaryGradient } = useTheme();
  const [startColor, middleColor, endColor] = gradient ?? primaryGradient;
  const gradientId = useId();
  return (
    <View style={[styles.fill, { borderRadius, backgroundColor: middleColor }]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="0.5" stopColor={middleColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
