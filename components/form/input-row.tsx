import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { GAP } from '@/constants/theme';

import { FieldError } from './field-error';
import type { TextFieldProps } from './text-field';
import { useInputStyle } from './use-input-style';

interface InputRowProps extends TextFieldProps {
  isInSheet?: boolean;
}

/** A row whose value is edited in place. */
export function InputRow({
  label,
  suffix,
  error,
  isInSheet,
  ...inputProps
}: InputRowProps): ReactNode {
  const inputStyle = useInputStyle(styles.input);
  const Input = isInSheet ? BottomSheetTextInput : TextInput;
  return (
    <View style={Boolean(error) && styles.withError}>
      <View style={styles.row}>
        <AppText variant="bodyMedium">{label}</AppText>
        <Input
          aria-label={label}
          returnKeyType="done"
          selectTextOnFocus
          {...inputStyle}
          {...inputProps}
        />
        {suffix !== undefined && <AppText color="textSecondary">{suffix}</AppText>}
        <View style={styles.editIcon}>
          <Icon name="pencil-outline" size={16} color="textSecondary" />
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  withError: { paddingBottom: 8 },
  row: { flexDirection: 'row', alignItems: 'center' },
  input: { flex: 1, minWidth: 80, minHeight: 50, marginLeft: GAP, padding: 0, textAlign: 'right' },
  editIcon: { marginLeft: 6 },
});
