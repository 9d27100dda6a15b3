import { formatISO } from 'date-fns/formatISO';

/** The day of `date` in the phone's time zone, such as 2027-03-01. */
export function toCalendarDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}
