import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';

const DEFAULT_DAYS_UNTIL_DUE = 7;

/** A calendar date in the phone's time zone. `now` is an instant. */
export function getDefaultDueDate(now: string): string {
  return formatISO(addDays(now, DEFAULT_DAYS_UNTIL_DUE), { representation: 'date' });
}
