import {
  and,
  asc,
  count,
  desc,
  eq,
  gte,
  inArray,
  isNull,
  lt,
  ne,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import { OPEN_JOB_STATUSES, type Job, type JobStatus, type JobType } from '@/domain/records/job';
import { jobs, sites, surveyResponses, users } from '@/services/database/record-tables';
import type { Db } from '@/services/database/local-database';
import { matchesSearch } from '@/services/queries/text-search';

export const JOB_LIST_ENTITIES = ['job', 'site', 'user'] as const;

/** Most urgent first. */
const STATUS_ORDER: readonly JobStatus[] = [
  'returned',
  'in_progress',
  'assigned',
  'submitted',
  'approved',
  'cancelled',
];

export type JobFilter = {
  readonly statuses?: readonly JobStatus[];
  readonly type?: JobType | null;
  readonly assigneeId?: string | null;
  readonly siteId?: string;
  /** Only jobs that are overdue on this calendar date. */
  readonly overdueOn?: string | null;
  /** Instants. `start` is inclusive and `end` is exclusive. */
  readonly reviewedBetween?: { readonly start: string; readonly end: string };
  /** Searches the site's name and code, and the assignee's name. */
  readonly search?: string;
};

/** A name is null until its record has synced. */
export type JobListItem = {
  readonly job: Job;
  readonly siteName: string | null;
  readonly siteCode: string | null;
  readonly assigneeName: string | null;
};

function buildCondition({
  statuses,
  type,
  assigneeId,
  siteId,
  overdueOn,
  reviewedBetween,
  search,
}: JobFilter): SQL | undefined {
  const reviewedAt = sql`${jobs.data} ->> 'reviewedAt'`;
  return and(
    statuses && inArray(jobs.status, statuses),
    type ? eq(jobs.type, type) : undefined,
    assigneeId ? eq(jobs.assigneeId, assigneeId) : undefined,
    siteId ? eq(jobs.siteId, siteId) : undefined,
    overdueOn
      ? and(inArray(jobs.status, OPEN_JOB_STATUSES), lt(jobs.dueDate, overdueOn))
      : undefined,
    reviewedBetween &&
      and(gte(reviewedAt, reviewedBetween.start), lt(reviewedAt, reviewedBetween.end)),
    matchesSearch([sites.name, sites.code, users.name], search),
  );
}

function selectItems(
  db: Db,
  condition: SQL | undefined,
  order: SQL,
  limit: number,
): Promise<JobListItem[]> {
  return db
    .select({
      job: jobs.data,
      siteName: sites.name,
      siteCode: sites.code,
      assigneeName: users.name,
    })
    .from(jobs)
    .leftJoin(sites, eq(sites.id, jobs.siteId))
    .leftJoin(users, eq(users.id, jobs.assigneeId))
    .where(condition)
    .orderBy(order, sites.codeKey)
    .limit(limit);
}

/** Sorted by status, then by due date: earliest first, but latest first for finished jobs. */
export async function listJobs(db: Db, filter: JobFilter, limit: number): Promise<JobListItem[]> {
  const items: JobListItem[] = [];
  // One query for each status reads its index in due date order, and stops at the limit.
  for (const status of STATUS_ORDER) {
    if (items.length < limit && (filter.statuses?.includes(status) ?? true)) {
      const direction = status === 'approved' || status === 'cancelled' ? desc : asc;
      const condition = buildCondition({ ...filter, statuses: [status] });
      items.push(
        ...(await selectItems(db, condition, direction(jobs.dueDate), limit - items.length)),
      );
    }
  }
  return items;
}

/** Every match, unsorted. */
export async function listJobIds(db: Db, filter: JobFilter): Promise<string[]> {
  const rows = await db
    .select({ id: jobs.id })
    .from(jobs)
    .leftJoin(sites, eq(sites.id, jobs.siteId))
    .leftJoin(users, eq(users.id, jobs.assigneeId))
    .where(buildCondition(filter));
  return rows.map(({ id }) => id);
}

export async function countJobs(db: Db, filter: Omit<JobFilter, 'search'>): Promise<number> {
  const [row] = await db.select({ rowCount: count() }).from(jobs).where(buildCondition(filter));
  return row?.rowCount ?? 0;
}

/** The jobs that were cancelled or given to someone else while `userId` has a draft for them. */
export function listWithdrawnJobsWithDrafts(
  db: Db,
  userId: string,
  limit: number,
): Promise<JobListItem[]> {
  const draftJobIds = db
    .select({ jobId: surveyResponses.jobId })
    .from(surveyResponses)
    .where(
      and(
        eq(surveyResponses.status, 'draft'),
        eq(surveyResponses.authorId, userId),
        isNull(surveyResponses.deletedAt),
      ),
    );
  const isWithdrawn = or(eq(jobs.status, 'cancelled'), ne(jobs.assigneeId, userId));
  return selectItems(
    db,
    and(inArray(jobs.id, draftJobIds), isWithdrawn),
    desc(jobs.dueDate),
    limit,
  );
}
