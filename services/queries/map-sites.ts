import { and, asc, desc, eq, inArray, min, sql, type SQL } from 'drizzle-orm';
import { toRadians, type Point } from '@/domain/geo/point';
import { OPEN_JOB_STATUSES, type JobStatus } from '@/domain/records/job';
import type { Site } from '@/domain/records/site';
import { jobs, sites } from '@/services/database/record-tables';
import type { Db } from '@/services/database/local-database';
import { SITE_STATUS_SQL } from '@/services/queries/map-pins';

const MAX_OPEN_JOB_SITE_COUNT = 500;

const SITE_POINT_COLUMNS = { lat: sites.plannedLat, lng: sites.plannedLng };

export type NearbySite = { readonly site: Site; readonly status: JobStatus | null };

/** The sites of a user's open jobs, the one due first at the start. */
export function listOpenJobPoints(db: Db, userId: string): Promise<Point[]> {
  return db
    .select(SITE_POINT_COLUMNS)
    .from(jobs)
    .innerJoin(sites, eq(sites.id, jobs.siteId))
    .where(and(eq(jobs.assigneeId, userId), inArray(jobs.status, OPEN_JOB_STATUSES)))
    .groupBy(sites.id)
    .orderBy(min(jobs.dueDate))
    .limit(MAX_OPEN_JOB_SITE_COUNT);
}

/** The southernmost, northernmost, westernmost and easternmost sites. */
export async function listOutermostSitePoints(db: Db): Promise<Point[]> {
  const orderings = [sites.plannedLat, sites.plannedLng].flatMap((column) => [
    asc(column),
    desc(column),
  ]);
  const results = await Promise.all(
    orderings.map((ordering) =>
      db.select(SITE_POINT_COLUMNS).from(sites).orderBy(ordering).limit(1),
    ),
  );
  return results.flat();
}

/** The squared equirectangular distance, which orders nearby points as the haversine one does. */
function buildDistanceOrder({ lat, lng }: Point): SQL {
  const lngDifference = sql`abs(${sites.plannedLng} - ${lng})`;
  const east = sql`(min(${lngDifference}, 360 - ${lngDifference}) * ${Math.cos(toRadians(lat))})`;
  const north = sql`(${sites.plannedLat} - ${lat})`;
  return sql`${east} * ${east} + ${north} * ${north}`;
}

/** Sites by their distance from `position`, or by code without one. */
export function listNearbySites(
  db: Db,
  position: Point | null,
  limit: number,
): Promise<NearbySite[]> {
  return db
    .select({ site: sites.data, status: SITE_STATUS_SQL })
    .from(sites)
    .orderBy(position ? buildDistanceOrder(position) : sites.codeKey)
    .limit(limit);
}
