import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonVariant } from './button';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipGroupProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  isOverCamera?: boolean;
  /** For short labels. Otherwise each chip is sized by its label, and chips wrap. */
  hasEqualWidths?: boolean;
  disabled?: boolean;
}

function getChipVariant(isSelected: boolean, isOverCamera: boolean): ButtonVariant {
  if (isOverCamera) return isSelected ? 'cameraPrimary' : 'cameraSecondary';
  return isSelected ? 'primary' : 'secondary';
}

export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isOverCamera = false,
  hasEqualWidths,
  disabled,
}: ChipGroupProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Button
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          variant={getChipVariant(option.value === value, isOverCamera)}
          onPress={() => onChange(option.value)}
          disabled={disabled}
          style={hasEqualWidths ? styles.equalChip : styles.chip}
          pillStyle={styles.pill}
          isSmall
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: 6 },
  chip: { flexGrow: 1 },
  equalChip: { flex: 1 },
  pill: { minWidth: 58, paddingHorizontal: 10 },
});
