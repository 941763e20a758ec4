import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, MIN_TOUCH_SIZE, RADII } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';
import { useAnnouncement } from '@/hooks/use-announcement';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

const TONES = {
  info: { icon: 'information-outline', content: 'text', background: 'fill' },
  success: { icon: 'check-decagram', content: 'success', background: 'successFill' },
  warning: { icon: 'alert-outline', content: 'warning', background: 'warningFill' },
  error: { icon: 'alert-circle', content: 'error', background: 'errorFill' },
} satisfies Record<string, { icon: IconName; content: ColorName; background: ColorName }>;

export interface Action {
  label: string;
  onPress: () => void;
}

export interface NoticeProps {
  tone: keyof typeof TONES;
  message: string;
  icon?: IconName;
  action?: Action;
}

/** An inline status message, with an optional action at its end. */
export function Notice({ tone, message, icon, action }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { content, background } = TONES[tone];
  useAnnouncement(message);
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon ?? TONES[tone].icon} size={18} color={content} />
      <AppText variant="detailMedium" color={content} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="detailStrong" color={content} style={styles.actionLabel} isCompact>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    paddingHorizontal: 11,
    borderRadius: RADII.field,
  },
  message: { flex: 1, paddingVertical: 8, fontSize: 13 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionLabel: { fontSize: 13, textDecorationLine: 'underline' },
});
