import { useState, type ReactElement } from 'react';
import type { FieldProps } from '@/components/Input/Field';
import { PickerField } from '@/components/Input/PickerField';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useDevice } from '@/hooks/useDevice';

type DateFieldProps = FieldProps & {
  /** A calendar date, such as 2027-03-01. */
  readonly value: string;
  readonly onChange: (value: string) => void;
};

export function DateField({ value, onChange, ...fieldProps }: DateFieldProps): ReactElement {
  const { DatePicker } = useDevice();
  const { formatCalendarDate } = useDateFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <PickerField
      {...fieldProps}
      icon="calendar-outline"
      valueText={formatCalendarDate(value)}
      onPress={() => setIsPickerOpen(!isPickerOpen)}
    >
      {isPickerOpen && (
        <DatePicker
          accessibilityLabel={fieldProps.label}
          value={value}
          onChange={onChange}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </PickerField>
  );
}
