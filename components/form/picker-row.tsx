import { Picker } from '@react-native-picker/picker';
import { type ReactNode, useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import type { Option } from '@/components/ui/chip-group';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { useTheme } from '@/context/theme-context';

import { Row, type RowProps } from './row';

interface PickerRowProps<Value> extends Omit<RowProps, 'children'> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that opens the platform's picker: a wheel below the row on iOS, a dialog on Android. */
export function PickerRow<Value extends string | number>({
  options,
  value,
  onChange,
  ...rowProps
}: PickerRowProps<Value>): ReactNode {
  const { colors } = useTheme();
  const [isWheelOpen, setIsWheelOpen] = useState(false);

  const row = (
    <Row {...rowProps}>
      <View style={styles.value}>
        <AppText color="textSecondary" isCompact>
          {options.find((option) => option.value === value)?.label}
        </AppText>
        <Icon name="unfold-more-horizontal" size={18} color="textSecondary" />
      </View>
    </Row>
  );
  const picker = (
    <Picker
      accessibilityLabel={rowProps.label}
      prompt={rowProps.label}
      selectedValue={value}
      onValueChange={(_value, index) => onChange(options[index].value)}
      itemStyle={{ color: colors.text }}
      style={Platform.OS !== 'ios' && styles.invisiblePicker}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );

  function toggleWheel(): void {
    Keyboard.dismiss();
    setIsWheelOpen(!isWheelOpen);
  }

  if (Platform.OS === 'ios') {
    return (
      <View>
        <Touchable aria-expanded={isWheelOpen} onPress={toggleWheel}>
          {row}
        </Touchable>
        {isWheelOpen && picker}
      </View>
    );
  }
  return (
    <View>
      <View aria-hidden>{row}</View>
      {picker}
    </View>
  );
}

const styles = StyleSheet.create({
  value: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 4 },
  // The native control takes the touches and the accessibility focus; the row supplies the look.
  // TalkBack skips a view whose opacity is exactly 0.
  invisiblePicker: { position: 'absolute', inset: 0, opacity: 0.01 },
});
