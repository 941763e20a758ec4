import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { usePressGuard } from '@/hooks/use-press-guard';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button without a look of its own, except for its pressed and disabled feedback. */
export function Touchable({
  style,
  disabled,
  onPress,
  ...pressableProps
}: TouchableProps): ReactNode {
  const isDeliberate = usePressGuard();
  return (
    <Pressable
      role="button"
      onPress={(event) => {
        if (isDeliberate(event)) onPress?.(event);
      }}
      disabled={disabled}
      // Otherwise Android dims each stacked fill separately, and the sum looks enabled.
      needsOffscreenAlphaCompositing={Boolean(disabled)}
      style={({ pressed }) => [disabled && styles.disabled, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.38 },
});
