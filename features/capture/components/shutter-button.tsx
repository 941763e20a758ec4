import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { FIXED_COLORS, RADII } from '@/constants/theme';

/** A thumb drifts while the phone follows a long edge, which must not end the press. */
const PRESS_RETENTION_OFFSET = 120;

interface ShutterButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
}

export function ShutterButton({ label, icon, ...touchableProps }: ShutterButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      style={styles.ring}
      {...touchableProps}
    >
      <View style={styles.disc}>{icon && <Icon name={icon} size={30} color="ink" />}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 74,
    height: 74,
    padding: 3,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: FIXED_COLORS.white,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.white,
  },
});
