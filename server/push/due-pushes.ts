import { and, desc, eq, lt, max, min, ne, or, sql, type SQL } from 'drizzle-orm';
import { alias, type PgColumn } from 'drizzle-orm/pg-core';
import type { JobType } from '@/domain/records/job';
import type { Notification } from '@/domain/records/notification';
import type { User } from '@/domain/records/user';
import { offsetNow } from '@/server/database/columns';
import type { Transaction } from '@/server/database/connection';
import { getRecordColumns } from '@/server/database/record-tables';
import { notifications, pendingPushes } from '@/server/database/schema/activity';
import { sessions } from '@/server/database/schema/auth';
import { jobs } from '@/server/database/schema/jobs';
import { users } from '@/server/database/schema/orgs';
import { sites } from '@/server/database/schema/sites';
import type { Language } from '@/server/http/language';

/** A user's assignments wait until none has been added for this long, and go as one message. */
const ASSIGNMENT_DEBOUNCE_SECONDS = 2;
const MAX_ASSIGNMENT_DELAY_SECONDS = 60;
/** A push message is limited to 4 KB. */
const MAX_NAME_LENGTH = 80;

/** What one push message says. */
export type DuePush = {
  readonly notificationIds: readonly string[];
  /** The latest of them. */
  readonly notification: Notification;
  readonly user: User;
  readonly language: Language | null;
  readonly actorName: string;
  readonly siteName: string;
  readonly jobType: JobType | null;
};

function truncateName(column: PgColumn): SQL<string> {
  return sql`left(${column}, ${MAX_NAME_LENGTH})`;
}

export function listDuePushes(transaction: Transaction, maxCount: number): Promise<DuePush[]> {
  const groups = transaction
    .select({
      ids: sql<string[]>`array_agg(${notifications.id} order by ${notifications.stamp} desc)`.as(
        'ids',
      ),
    })
    .from(pendingPushes)
    .innerJoin(notifications, eq(notifications.id, pendingPushes.notificationId))
    .groupBy(
      notifications.userId,
      notifications.kind,
      sql`case when ${notifications.kind} <> 'assignment' then ${notifications.id} end`,
    )
    .having(
      or(
        ne(notifications.kind, 'assignment'),
        lt(max(pendingPushes.queuedAt), offsetNow(-ASSIGNMENT_DEBOUNCE_SECONDS)),
        lt(min(pendingPushes.queuedAt), offsetNow(-MAX_ASSIGNMENT_DELAY_SECONDS)),
      ),
    )
    .orderBy(min(notifications.stamp))
    .limit(maxCount)
    .as('groups');
  const sessionLanguage = transaction
    .select({ language: sessions.language })
    .from(sessions)
    .where(and(eq(sessions.userId, users.id), eq(sessions.pushToken, users.pushToken)))
    .orderBy(desc(sessions.createdAt))
    .limit(1);
  const actors = alias(users, 'actors');
  return transaction
    .select({
      notificationIds: groups.ids,
      notification: getRecordColumns(notifications),
      user: getRecordColumns(users),
      language: sql<Language | null>`${sessionLanguage}`,
      actorName: truncateName(actors.name),
      siteName: truncateName(sites.name),
      jobType: jobs.type,
    })
    .from(groups)
    .innerJoin(notifications, eq(notifications.id, sql`${groups.ids}[1]`))
    .innerJoin(users, eq(users.id, notifications.userId))
    .leftJoin(actors, eq(actors.id, notifications.actorId))
    .leftJoin(jobs, eq(jobs.id, notifications.refId))
    .leftJoin(
      sites,
      eq(
        sites.id,
        sql`case when ${notifications.kind} = 'message' then ${notifications.refId} else ${jobs.siteId} end`,
      ),
    )
    .orderBy(notifications.stamp);
}
