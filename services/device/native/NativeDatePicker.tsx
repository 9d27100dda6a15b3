import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';
import type { DatePicker, DatePickerProps } from '@/services/device/date-picker';

/** The picker works in local time, as `parseISO` does for a date without a time. */
function toCalendarDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

function InlineDatePicker({ value, accessibilityLabel, onChange }: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={parseISO(value)}
      accessibilityLabel={accessibilityLabel}
      onValueChange={(_event, date) => onChange(toCalendarDate(date))}
    />
  );
}

/** Uses the imperative API, because the component reopens its dialog whenever a handler changes. */
function DialogDatePicker({ value, onChange, onDismiss }: DatePickerProps): null {
  const handleClose = useEffectEvent((date?: Date) => {
    if (date) onChange(toCalendarDate(date));
    onDismiss();
  });
  const getInitialDate = useEffectEvent(() => parseISO(value));

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: getInitialDate(),
      onValueChange: (_event, date) => handleClose(date),
      onDismiss: () => handleClose(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

export const NativeDatePicker: DatePicker =
  Platform.OS === 'android' ? DialogDatePicker : InlineDatePicker;
