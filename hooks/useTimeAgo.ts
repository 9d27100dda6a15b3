import { useClock } from '@/hooks/useClock';
import { useDateFormat } from '@/hooks/useDateFormat';

/** Such as "5 minutes ago", kept current. Empty if `instant` is null. */
export function useTimeAgo(instant: string | null): string {
  const { formatTimeAgo } = useDateFormat();
  return useClock((now) => (instant === null ? '' : formatTimeAgo(instant, now)));
}
