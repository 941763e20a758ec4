import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import {
  type ColorName,
  GRAPHITE_GRADIENT,
  RADII,
  SCREEN_PADDING,
  SHADOWS,
} from '@/constants/theme';
import type { ToastType } from '@/utils/toasts';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

/** A toast appears below the header, whose buttons stay reachable. */
const HEADER_CLEARANCE = 60;

interface ToastPillProps {
  icon: IconName;
  iconColor: ColorName;
  message?: string;
}

function ToastPill({ icon, iconColor, message }: ToastPillProps): ReactNode {
  return (
    <View style={styles.pill}>
      <Icon name={icon} size={20} color={iconColor} />
      <AppText variant="detailMedium" color="white">
        {message}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: Record<ToastType, ToastConfig[string]> = {
  success: ({ text1 }) => <ToastPill icon="check-circle" iconColor="confirmed" message={text1} />,
  info: ({ text1 }) => <ToastPill icon="information" iconColor="white" message={text1} />,
  error: ({ text1 }) => <ToastPill icon="alert-circle" iconColor="highlight" message={text1} />,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Toast config={TOAST_CONFIG} swipeable={false} topOffset={insets.top + HEADER_CLEARANCE} />
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginHorizontal: SCREEN_PADDING,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADII.sheet,
    backgroundColor: GRAPHITE_GRADIENT[1],
    boxShadow: SHADOWS.floating,
    pointerEvents: 'none',
  },
});
