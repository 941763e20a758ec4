import { type ReactNode, useEffect } from 'react';
import { Keyboard, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { useBackHandler } from '@/hooks/use-back-handler';

const FADE_DURATION_MS = 150;

interface OverlayProps {
  /** Called for Android's Back and for VoiceOver's escape gesture. */
  onDismiss: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The modal layer that sheets and dialogs share. Pass it as a screen's `overlay`. */
export function Overlay({ onDismiss, style, children }: OverlayProps): ReactNode {
  useBackHandler(onDismiss);
  useEffect(() => () => Keyboard.dismiss(), []);
  return (
    <Animated.View
      aria-modal
      role="dialog"
      onAccessibilityEscape={onDismiss}
      entering={FadeIn.duration(FADE_DURATION_MS)}
      exiting={FadeOut.duration(FADE_DURATION_MS)}
      style={[StyleSheet.absoluteFill, style]}
    >
      {children}
    </Animated.View>
  );
}
