import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, MIN_TOUCH_SIZE } from '@/constants/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface ToolButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  color?: ColorName;
  /** Rendered behind the icon and the label. */
  background?: ReactNode;
}

/** An icon above its label. It takes an equal share of a toolbar's width. */
export function ToolButton({
  icon,
  label,
  color,
  background,
  style,
  ...touchableProps
}: ToolButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      {background}
      <Icon name={icon} color={color} />
      <AppText
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        isCompact
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
