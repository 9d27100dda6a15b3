import { desc, eq, sql } from 'drizzle-orm';
import type { JobType } from '@/domain/records/job';
import type { Notification } from '@/domain/records/notification';
import { jobs, notifications, sites, users } from '@/services/database/record-tables';
import { findRecord } from '@/services/database/records';
import type { Db } from '@/services/database/local-database';

export type InboxItem = {
  readonly notification: Notification;
  readonly actorName: string | null;
  readonly siteName: string | null;
  readonly jobType: JobType | null;
};

/** The latest `limit` notifications, newest first. */
export function listInboxItems(db: Db, limit: number): Promise<InboxItem[]> {
  return db
    .select({
      notification: notifications.data,
      actorName: users.name,
      siteName: sites.name,
      jobType: jobs.type,
    })
    .from(notifications)
    .leftJoin(users, eq(users.id, sql`${notifications.data} ->> 'actorId'`))
    .leftJoin(jobs, eq(jobs.id, notifications.refId))
    .leftJoin(sites, eq(sites.id, sql`coalesce(${jobs.siteId}, ${notifications.refId})`))
    .orderBy(desc(notifications.createdAt))
    .limit(limit);
}

/** The route of the record that a notification refers to, or null if that is not on the phone. */
export async function findNotificationRoute(
  db: Db,
  { kind, refId }: Pick<Notification, 'kind' | 'refId'>,
): Promise<string | null> {
  if (kind === 'sync_error') {
    return '/queue';
  }
  const job = kind === 'message' ? null : await findRecord(db, 'job', refId);
  const site = await findRecord(db, 'site', job?.siteId ?? refId);
  return site && `/site/${site.id}?${job ? `jobId=${job.id}` : 'tab=messages'}`;
}
