import type { ComponentType } from 'react';

export type DatePickerProps = {
  /** A calendar date, such as 2027-03-01. */
  readonly value: string;
  readonly accessibilityLabel: string;
  readonly onChange: (value: string) => void;
  /** Called when Android's dialog closes, after `onChange` if a date was chosen. */
  readonly onDismiss: () => void;
};

/** Shown while mounted: inline on iOS, as a dialog on Android. */
export type DatePicker = ComponentType<DatePickerProps>;
