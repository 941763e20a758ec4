import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { ViewportController } from '@/components/canvas/use-viewport';
import { AppText } from '@/components/ui/app-text';
import { useProject } from '@/context/project-context';
import { useTheme } from '@/context/theme-context';
import { getScaleBar } from '@/lib/units/grid-step';

export function ScaleBar({ controller }: { controller: ViewportController }): ReactNode {
  const { colors } = useTheme();
  const units = useProject((state) => state.project.units);
  const { viewport, liveViewport } = controller;
  const { lengthMm, label } = getScaleBar(viewport.scale, units);
  const widthStyle = useAnimatedStyle(() => ({ width: lengthMm * liveViewport.get().scale }));
  return (
    <View aria-hidden style={[styles.container, { backgroundColor: colors.background }]}>
      <AppText variant="caption" color="textSecondary" isCompact>
        {label}
      </AppText>
      <Animated.View style={[styles.bar, { borderColor: colors.textSecondary }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'flex-start',
    paddingHorizontal: 6,
    paddingBottom: 5,
    paddingTop: 1,
    marginLeft: -6,
    borderRadius: 8,
    pointerEvents: 'none',
  },
  bar: { height: 6, borderWidth: 1, borderTopWidth: 0 },
});
