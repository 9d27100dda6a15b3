import { addWeeks } from 'date-fns/addWeeks';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** Instants. `start` is inclusive and `end` is exclusive. */
export type Week = { readonly start: string; readonly end: string };

/** Weeks from Monday in the phone's time zone, oldest first. The last one contains `now`. */
export function listRecentWeeks(now: Date, weekCount: number): Week[] {
  const firstStart = addWeeks(startOfISOWeek(now), 1 - weekCount);
  return Array.from({ length: weekCount }, (_, index) => ({
    start: addWeeks(firstStart, index).toISOString(),
    end: addWeeks(firstStart, index + 1).toISOString(),
  }));
}
