import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { TextField, type TextFieldProps } from '@/components/Input/TextField';
import { formatLength, parseLength } from '@/domain/units/length';
import { useUnits } from '@/hooks/useUnits';

/** Digits with `'`, `"` and unit letters. Android's `visible-password` adds a row of digits. */
export const DIGITS_AND_MARKS_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password';

/** Holds the text as typed, and shows how it reads. The form parses it with `parseLength`. */
export function LengthField({ hint, ...props }: TextFieldProps): ReactElement {
  const units = useUnits();
  const length = parseLength(props.value, units);
  const reading =
    length.isValid &&
    `${formatLength(length.value, 'metric')} · ${formatLength(length.value, 'imperial')}`;
  const isBareNumber = /^[-\d.,\s]*$/.test(props.value);
  const defaultUnit = units === 'metric' ? 'm' : 'ft';
  return (
    <TextField
      keyboardType={DIGITS_AND_MARKS_KEYBOARD}
      autoCapitalize="none"
      autoCorrect={false}
      unit={isBareNumber ? defaultUnit : undefined}
      hint={[reading, hint].filter(Boolean).join(' · ')}
      {...props}
    />
  );
}
