import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameYear } from 'date-fns/isSameYear';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/hooks/useSession';

const MINUTE_MS = 60_000;
const ENGLISH = { locale: enUS, monthDayPattern: 'MMM d' };
const SPANISH = { locale: es, monthDayPattern: 'd MMM' };

type DateFormat = {
  /** Takes a calendar date or an instant. A calendar date is the same day in every time zone. */
  readonly formatCalendarDate: (date: string) => string;
  /** Like `formatCalendarDate`, but omits the current year. */
  readonly formatShortDate: (date: string) => string;
  readonly formatDateTime: (instant: string) => string;
  readonly formatTime: (instant: string) => string;
  readonly formatTimeAgo: (instant: string, now: string) => string;
};

export function useDateFormat(): DateFormat {
  const { t, i18n } = useTranslation();
  const { store } = useSession();
  const { locale, monthDayPattern } = i18n.resolvedLanguage === 'es' ? SPANISH : ENGLISH;

  function formatShortDate(date: string): string {
    const day = parseISO(date);
    return format(day, isSameYear(day, store.getNow()) ? monthDayPattern : 'PP', { locale });
  }

  function formatTime(instant: string): string {
    return format(instant, 'p', { locale });
  }

  function formatTimeAgo(instant: string, now: string): string {
    return Date.parse(now) - Date.parse(instant) < MINUTE_MS
      ? t('justNow')
      : formatDistanceStrict(instant, now, { locale, addSuffix: true });
  }

  return {
    // parseISO reads a date without a time as local midnight; `new Date` would read it as UTC.
    formatCalendarDate: (date) => format(parseISO(date), 'PP', { locale }),
    formatShortDate,
    formatDateTime: (instant) => `${formatShortDate(instant)}, ${formatTime(instant)}`,
    formatTime,
    formatTimeAgo,
  };
}
