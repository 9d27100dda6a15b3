import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { groupBy } from '@/domain/group-by';
import { OPEN_JOB_STATUSES, type JobType } from '@/domain/records/job';
import { isAnyOf } from '@/services/database/json-sql';
import type { Db } from '@/services/database/local-database';
import { jobs, sites } from '@/services/database/record-tables';
import { matchesSearch } from '@/services/queries/text-search';

/** A job that awaits review may be returned, so a second one would still duplicate it. */
const isUnfinished = inArray(jobs.status, [...OPEN_JOB_STATUSES, 'submitted']);

type SiteFilter = { readonly search: string; readonly codeKeys?: readonly string[] };

type AssignableSite = {
  readonly id: string;
  readonly code: string;
  readonly name: string;
  readonly unfinishedJobTypes: readonly JobType[];
};

function buildCondition({ search, codeKeys }: SiteFilter): SQL | undefined {
  return and(
    codeKeys && isAnyOf(sites.codeKey, codeKeys),
    matchesSearch([sites.name, sites.code], search),
  );
}

/** Sorted by code. */
export async function listAssignableSites(
  db: Db,
  filter: SiteFilter,
  limit: number,
): Promise<AssignableSite[]> {
  const rows = await db
    .select({ id: sites.id, code: sites.code, name: sites.name })
    .from(sites)
    .where(buildCondition(filter))
    .orderBy(sites.codeKey)
    .limit(limit);
  const siteIds = rows.map(({ id }) => id);
  const jobRows = await db
    .selectDistinct({ siteId: jobs.siteId, type: jobs.type })
    .from(jobs)
    .where(and(isAnyOf(jobs.siteId, siteIds), isUnfinished));
  const jobsBySiteId = groupBy(jobRows, ({ siteId }) => siteId);
  return rows.map((site) => ({
    ...site,
    unfinishedJobTypes: jobsBySiteId.get(site.id)?.map(({ type }) => type) ?? [],
  }));
}

export async function listSiteIds(db: Db, filter: SiteFilter): Promise<string[]> {
  const rows = await db.select({ id: sites.id }).from(sites).where(buildCondition(filter));
  return rows.map(({ id }) => id);
}

/** Sorted by code. */
export function listSitesWithUnfinishedJob(
  db: Db,
  type: JobType,
): Promise<Pick<AssignableSite, 'id' | 'code'>[]> {
  return db
    .selectDistinct({ id: sites.id, code: sites.code })
    .from(jobs)
    .innerJoin(sites, eq(sites.id, jobs.siteId))
    .where(and(eq(jobs.type, type), isUnfinished))
    .orderBy(sites.code);
}
