import { toCalendarDate } from '@/utils/to-calendar-date';
import { useClock } from '@/hooks/useClock';

/** The calendar date in the phone's time zone. */
export function useToday(): string {
  return useClock((now) => toCalendarDate(new Date(now)));
}
