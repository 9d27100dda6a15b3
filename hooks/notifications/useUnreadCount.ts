import { count, eq } from 'drizzle-orm';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { notifications } from '@/services/database/record-tables';

export function useUnreadCount(): number {
  const { data } = useLocalQuery({
    key: ['unreadCount'],
    entities: ['notification'],
    query: (db) =>
      db.select({ rowCount: count() }).from(notifications).where(eq(notifications.read, false)),
  });
  return data?.[0]?.rowCount ?? 0;
}
