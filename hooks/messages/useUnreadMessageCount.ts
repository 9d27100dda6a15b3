import { useLocalQuery } from '@/hooks/useLocalQuery';
import { countUnreadMessagesBySite } from '@/services/queries/messages';

/** All callers share one query, so a list can call it in each row. */
export function useUnreadMessageCount(siteId: string): number {
  const { data } = useLocalQuery({
    key: ['unreadMessageCounts'],
    entities: ['notification'],
    query: countUnreadMessagesBySite,
  });
  return data?.[siteId] ?? 0;
}
