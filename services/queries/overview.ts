import { and, count, desc, eq, inArray, isNull, sql } from 'drizzle-orm';
import { OPEN_JOB_STATUSES, type JobStatus } from '@/domain/records/job';
import type { Severity, Violation } from '@/domain/records/violation';
import { toJsonTable } from '@/services/database/json-sql';
import type { Db } from '@/services/database/local-database';
import { jobs, sites, users, violations } from '@/services/database/record-tables';
import type { Week } from '@/utils/list-recent-weeks';

type AssigneeLoad = {
  readonly assigneeId: string;
  readonly name: string;
  readonly openCount: number;
  readonly overdueCount: number;
};

export type WeekCount = Week & { readonly jobCount: number };

type ViolationListItem = { readonly violation: Violation; readonly siteName: string | null };

export async function countJobsByStatus(db: Db): Promise<Partial<Record<JobStatus, number>>> {
  const rows = await db
    .select({ status: jobs.status, jobCount: count() })
    .from(jobs)
    .groupBy(jobs.status);
  return Object.fromEntries(rows.map(({ status, jobCount }) => [status, jobCount]));
}

export async function countApprovalsByWeek(db: Db, weeks: readonly Week[]): Promise<WeekCount[]> {
  // Materialized, so that each job's JSON is parsed once and not once for each week.
  const rows = await db.values<[string, string, number]>(sql`
    with approval as materialized (
      select ${jobs.data} ->> 'reviewedAt' as instant from ${jobs} where ${jobs.status} = 'approved'
    ), week as materialized (
      select value ->> 'start' as startsAt, value ->> 'end' as endsAt from ${toJsonTable(weeks)}
    )
    select startsAt, endsAt,
      (select count(*) from approval where instant >= startsAt and instant < endsAt)
    from week order by startsAt`);
  return rows.map(([start, end, jobCount]) => ({ start, end, jobCount }));
}

/** The people who have open jobs, busiest first. `today` is a calendar date. */
export function listAssigneeLoads(db: Db, today: string): Promise<AssigneeLoad[]> {
  return db
    .select({
      assigneeId: jobs.assigneeId,
      name: users.name,
      openCount: count(),
      overdueCount: sql<number>`count(*) filter (where ${jobs.dueDate} < ${today})`,
    })
    .from(jobs)
    .innerJoin(users, eq(users.id, jobs.assigneeId))
    .where(inArray(jobs.status, OPEN_JOB_STATUSES))
    .groupBy(jobs.assigneeId)
    .orderBy(desc(count()), users.name);
}

export async function countOpenViolations(db: Db): Promise<Partial<Record<Severity, number>>> {
  const rows = await db
    .select({ severity: violations.severity, violationCount: count() })
    .from(violations)
    .where(isNull(violations.voidReason))
    .groupBy(violations.severity);
  return Object.fromEntries(rows.map(({ severity, violationCount }) => [severity, violationCount]));
}

/** Newest first. */
export function listOpenViolations(
  db: Db,
  severity: Severity,
  limit: number,
): Promise<ViolationListItem[]> {
  return db
    .select({ violation: violations.data, siteName: sites.name })
    .from(violations)
    .leftJoin(sites, eq(sites.id, violations.siteId))
    .where(and(eq(violations.severity, severity), isNull(violations.voidReason)))
    .orderBy(desc(violations.createdAt))
    .limit(limit);
}
