import type { CSSProperties, ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import type { DatePickerProps } from '@/services/device/date-picker';

export function BrowserDatePicker({
  value,
  accessibilityLabel,
  onChange,
  onDismiss,
}: DatePickerProps): ReactElement {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <input
      type="date"
      aria-label={accessibilityLabel}
      autoFocus
      required
      // A partly typed year, such as 0020, is invalid and so is not reported.
      min="1900-01-01"
      max="9999-12-31"
      defaultValue={value}
      onChange={({ target }) => {
        if (target.validity.valid) onChange(target.value);
      }}
      onKeyDown={({ key }) => {
        if (key === 'Escape') onDismiss();
      }}
      style={{ ...inputStyle, colorScheme }}
    />
  );
}

const inputStyle: CSSProperties = {
  minHeight: 48,
  padding: '0 12px',
  border: '1px solid #A1A1AA',
  borderRadius: 10,
  font: '16px system-ui, sans-serif',
};
