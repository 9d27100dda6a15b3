import type { ReactElement } from 'react';
import { formatWithMask } from 'react-native-mask-input';
import { TextField, type TextFieldProps } from '@/components/Input/TextField';

const MAC_PLACEHOLDER = 'XX:XX:XX:XX:XX:XX';
const MAC_MASK = [...MAC_PLACEHOLDER].map((character) =>
  character === 'X' ? /[0-9A-F]/ : character,
);

/** Text that is not part of a MAC address stays as typed, so that validation can refuse it. */
function applyMacMask(text: string): string {
  const digits = text.toUpperCase().replace(/[-:.\s]/g, '');
  return /^[0-9A-F]{0,12}$/.test(digits)
    ? formatWithMask({ text: digits, mask: MAC_MASK }).masked
    : text;
}

export function MacField({ onChange, ...props }: TextFieldProps): ReactElement {
  return (
    <TextField
      isMono
      autoCapitalize="characters"
      placeholder={MAC_PLACEHOLDER}
      {...props}
      onChange={(text) => onChange(applyMacMask(text))}
    />
  );
}
