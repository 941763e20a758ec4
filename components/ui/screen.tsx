import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GAP } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';

interface ScreenProps {
  /** Laid out inside the safe area. */
  children?: ReactNode;
  /** Fills the whole screen behind `children`, and receives the touches that they do not. */
  background?: ReactNode;
  /** A sheet or dialog. While there is one, screen readers skip the rest of the screen. */
  overlay?: ReactNode;
  /** Leaves what is behind the screen, such as the camera, visible and touchable. */
  isTransparent?: boolean;
  /** Lets a list scroll under the home bar. The list then pads itself with `useBottomInset`. */
  extendsToBottom?: boolean;
}

/** Returns the space to keep clear at the bottom of the screen. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, GAP);
}

export function Screen({
  children,
  background,
  overlay,
  isTransparent,
  extendsToBottom,
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const backgroundColor = isTransparent ? undefined : colors.background;
  return (
    <View style={[styles.layer, { backgroundColor }]}>
      {/* A flattened view would be recreated, with its children moved, when aria-hidden changes. */}
      <View aria-hidden={Boolean(overlay)} collapsable={false} style={styles.layer}>
        {background}
        <View style={[styles.layer, !extendsToBottom && { paddingBottom: bottomInset }]}>
          <View style={{ height: insets.top, backgroundColor }} />
          {children}
        </View>
      </View>
      {overlay}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
