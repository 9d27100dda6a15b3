import { and, count, desc, eq, sql } from 'drizzle-orm';
import type { Message } from '@/domain/records/message';
import type { Photo } from '@/domain/records/photo';
import type { Db } from '@/services/database/local-database';
import { messages, notifications, photos, users } from '@/services/database/record-tables';

export type ThreadMessage = {
  readonly message: Message;
  readonly authorName: string | null;
  readonly photo: Photo | null;
};

/** The latest `limit` messages of a site, newest first. */
export function listThreadMessages(
  db: Db,
  siteId: string,
  limit: number,
): Promise<ThreadMessage[]> {
  return db
    .select({ message: messages.data, authorName: users.name, photo: photos.data })
    .from(messages)
    .leftJoin(users, eq(users.id, sql`${messages.data} ->> 'authorId'`))
    .leftJoin(photos, eq(photos.id, sql`${messages.data} ->> 'photoId'`))
    .where(eq(messages.siteId, siteId))
    .orderBy(desc(messages.sentAt), desc(messages.id))
    .limit(limit);
}

/** A message is unread while its notification is, so the count agrees with the inbox. */
export async function countUnreadMessagesBySite(db: Db): Promise<Record<string, number>> {
  const rows = await db
    .select({ siteId: notifications.refId, unreadCount: count() })
    .from(notifications)
    .where(and(eq(notifications.read, false), eq(notifications.kind, 'message')))
    .groupBy(notifications.refId);
  return Object.fromEntries(rows.map(({ siteId, unreadCount }) => [siteId, unreadCount]));
}
