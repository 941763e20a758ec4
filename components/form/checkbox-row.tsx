import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import BouncyCheckbox from 'react-native-bouncy-checkbox';

import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { useTheme } from '@/context/theme-context';

import { Row, type RowProps } from './row';

interface CheckboxRowProps extends Omit<RowProps, 'children'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  disabled?: boolean;
}

export function CheckboxRow({
  isChecked,
  onChange,
  disabled,
  ...rowProps
}: CheckboxRowProps): ReactNode {
  const { colors } = useTheme();
  const toggle = (): void => onChange(!isChecked);
  return (
    <BouncyCheckbox
      TouchableComponent={Touchable}
      role="checkbox"
      aria-label={rowProps.label}
      aria-checked={isChecked}
      isChecked={isChecked}
      useBuiltInState={false}
      onPress={toggle}
      onLongPress={toggle}
      disabled={disabled}
      size={24}
      fillColor={disabled ? colors.border : colors.text}
      iconComponent={isChecked && <Icon name="check-bold" size={15} color="onPrimary" />}
      innerIconStyle={styles.circle}
      style={styles.checkbox}
      textComponent={
        <View style={styles.label}>
          <Row {...rowProps} color={disabled ? 'textSecondary' : 'text'} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  // Not dimmed when disabled, so that the description can say why.
  checkbox: { flexDirection: 'row-reverse', opacity: 1 },
  circle: { borderWidth: 1.5 },
  label: { flex: 1 },
});
