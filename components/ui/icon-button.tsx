import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, MIN_TOUCH_SIZE, RADII } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  background?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  background,
  disabled,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.touchArea}
    >
      <View style={[styles.circle, background && { backgroundColor: colors[background] }]}>
        <Icon name={icon} size={background ? 21 : 24} color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 3 },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
