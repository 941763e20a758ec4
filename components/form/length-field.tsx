import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { parseLength } from '@/lib/units/parse-length';
import { UserFacingError } from '@/lib/user-facing-error';
import type { Units } from '@/types/project';

import { TextField, type TextFieldProps } from './text-field';

/** A decimal keypad has no slash or space, which fractions need. */
const FRACTION_KEYBOARD = Platform.OS === 'android' ? 'phone-pad' : 'numbers-and-punctuation';

const EXAMPLES: Record<Units, string> = { mm: '15 or 12,5', cm: '1.5 or 1,5', in: '5/8 or 1 1/2' };

/** Returns `text` in millimetres, or throws a message that shows how to write a length. */
export function requireLength(text: string, units: Units): number {
  const lengthMm = parseLength(text, units);
  if (lengthMm === null) throw new UserFacingError(`Type a length, such as ${EXAMPLES[units]}`);
  return lengthMm;
}

interface LengthFieldProps extends TextFieldProps {
  units: Units;
}

export function LengthField({ units, ...fieldProps }: LengthFieldProps): ReactNode {
  return (
    <TextField
      suffix={units}
      keyboardType={units === 'in' ? FRACTION_KEYBOARD : 'decimal-pad'}
      autoCorrect={false}
      autoCapitalize="none"
      selectTextOnFocus
      {...fieldProps}
    />
  );
}
