import { sql } from 'drizzle-orm';
import type { Database } from '@/server/database/connection';

const UNREAD_COUNT_PER_USER = 3;

/**
 * The server dates a notification by its own clock. This gives each one the date of its cause, and
 * leaves only each user's newest unread. It must run before any phone has synced.
 */
export async function backdateNotifications(database: Database, orgId: string): Promise<void> {
  await database.execute(sql`
    update notifications n set created_at = coalesce(
      (select max(sent_at) from messages where site_id = n.ref_id and text = n.excerpt),
      (select reviewed_at from jobs where id = n.ref_id and n.kind = 'review'),
      (select created_at from jobs where id = n.ref_id),
      n.created_at
    ) where org_id = ${orgId}`);
  await database.execute(sql`
    update notifications n set read = id not in (
      select id from notifications where user_id = n.user_id
      order by created_at desc limit ${UNREAD_COUNT_PER_USER}
    ) where org_id = ${orgId}`);
}
