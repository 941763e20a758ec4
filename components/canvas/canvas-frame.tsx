import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SCREEN_PADDING } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';

interface CanvasFrameProps {
  sidebar?: ReactNode;
  children: ReactNode;
}

/** The rounded panel that holds a canvas and takes the height that the controls leave. */
export function CanvasFrame({ sidebar, children }: CanvasFrameProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, { backgroundColor: colors.canvas }]}>
      {sidebar}
      <View style={styles.canvas}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    flexDirection: 'row',
    minHeight: 200,
    marginHorizontal: SCREEN_PADDING,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  canvas: { flex: 1 },
});
