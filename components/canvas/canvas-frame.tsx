import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SCREEN_PADDING } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';

/** The rounded panel that holds a canvas and takes the height that the controls leave. */
export function CanvasFrame({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.frame, { backgroundColor: colors.canvas }]}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    minHeight: 140,
    marginHorizontal: SCREEN_PADDING,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
});
