import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, type TextInputProps, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { RADII } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';

import { FieldError } from './field-error';
import { useInputStyle } from './use-input-style';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shown at the trailing edge, such as a unit. */
  suffix?: string;
  error?: string | null;
}

/** A labelled input for use inside a sheet, which moves above the keyboard when it is focused. */
export function TextField({ label, suffix, error, ...inputProps }: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const inputStyle = useInputStyle(styles.input);
  return (
    <View style={styles.field}>
      <AppText variant="detailMedium" color="textSecondary">
        {label}
      </AppText>
      <View
        style={[
          styles.box,
          { backgroundColor: colors.canvas, borderColor: error ? colors.error : colors.border },
        ]}
      >
        <BottomSheetTextInput
          aria-label={label}
          returnKeyType="done"
          {...inputStyle}
          {...inputProps}
        />
        {suffix !== undefined && <AppText color="textSecondary">{suffix}</AppText>}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: RADII.field,
    borderWidth: 1,
  },
  input: { flex: 1, minWidth: 0, minHeight: 50, padding: 0 },
});
