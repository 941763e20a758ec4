import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorName, MIN_TOUCH_SIZE, RADII } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';

import { AppText } from './app-text';
import { GradientFill } from './gradient-fill';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

const VARIANT_COLORS = {
  primary: { background: 'text', content: 'onPrimary' },
  secondary: { background: 'fill', content: 'text' },
  destructive: { background: 'errorFill', content: 'error' },
  cameraPrimary: { background: 'white', content: 'ink' },
  cameraSecondary: { background: 'cameraControl', content: 'white' },
  cameraFloating: { background: 'cameraPanel', content: 'white' },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

export type ButtonVariant = keyof typeof VARIANT_COLORS;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  iconColor?: ColorName;
  isSmall?: boolean;
  /** Shows a spinner in place of the icon and ignores presses. */
  isBusy?: boolean;
  pillStyle?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  iconColor,
  isSmall,
  isBusy,
  onPress,
  style,
  pillStyle,
  ...touchableProps
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.touchArea, style]}
      {...touchableProps}
    >
      <View
        style={[
          styles.pill,
          isSmall && styles.smallPill,
          { backgroundColor: colors[background] },
          pillStyle,
        ]}
      >
        {variant === 'primary' && <GradientFill />}
        {isBusy && <ActivityIndicator color={colors[content]} />}
        {icon && !isBusy && (
          <Icon name={icon} size={isSmall ? 17 : 21} color={iconColor ?? content} />
        )}
        <AppText
          variant={isSmall ? 'detailStrong' : 'bodyStrong'}
          color={content}
          isCompact={isSmall}
          isCentered
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 6,
    borderRadius: RADII.pill,
  },
  smallPill: { minHeight: 36, gap: 5, paddingHorizontal: 14 },
});
