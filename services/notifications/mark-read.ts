import { and, eq, type SQL } from 'drizzle-orm';
import { buildUpdate } from '@/domain/sync/write';
import { notifications } from '@/services/database/record-tables';
import type { LocalStore } from '@/services/sync/local-store';

async function markMatchingRead(store: LocalStore, ...conditions: SQL[]): Promise<void> {
  const rows = await store.db
    .select({ notification: notifications.data })
    .from(notifications)
    .where(and(eq(notifications.read, false), ...conditions));
  await store.saveEach(
    rows.map(({ notification }) => buildUpdate('notification', notification, { read: true })),
  );
}

export function markAllRead(store: LocalStore): Promise<void> {
  return markMatchingRead(store);
}

export function markNotificationRead(store: LocalStore, id: string): Promise<void> {
  return markMatchingRead(store, eq(notifications.id, id));
}

export function markThreadRead(store: LocalStore, siteId: string): Promise<void> {
  return markMatchingRead(
    store,
    eq(notifications.kind, 'message'),
    eq(notifications.refId, siteId),
  );
}
