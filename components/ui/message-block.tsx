import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { GradientFill } from './gradient-fill';
import { Icon, type IconName } from './icon';

export interface MessageBlockProps {
  icon: IconName;
  title: string;
  message: string;
  /** Buttons, stacked at full width. */
  children?: ReactNode;
}

/** A round icon, a title, an explanation, and what to do next. */
export function MessageBlock({ icon, title, message, children }: MessageBlockProps): ReactNode {
  return (
    <View style={styles.block}>
      <View style={styles.iconCircle}>
        <GradientFill />
        <Icon name={icon} size={28} color="onPrimary" />
      </View>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: 6 },
  iconCircle: {
    alignSelf: 'center',
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 8,
  },
  actions: { gap: 10, marginTop: 14 },
});
