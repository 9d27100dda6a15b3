import { and, between, sql } from 'drizzle-orm';
import { offsetPoint, toRadians, type Point } from '@/domain/geo/point';
import type { Site } from '@/domain/records/site';
import type { Db } from '@/services/database/local-database';
import { sites } from '@/services/database/record-tables';

const SEARCH_RADIUS_M = 50_000;

export async function findNearestSite(db: Db, point: Point): Promise<Site | null> {
  const southWest = offsetPoint(point, -SEARCH_RADIUS_M, -SEARCH_RADIUS_M);
  const northEast = offsetPoint(point, SEARCH_RADIUS_M, SEARCH_RADIUS_M);
  const north = sql`(${sites.plannedLat} - ${point.lat})`;
  const east = sql`((${sites.plannedLng} - ${point.lng}) * ${Math.cos(toRadians(point.lat))})`;
  const [row] = await db
    .select({ site: sites.data })
    .from(sites)
    .where(
      and(
        between(sites.plannedLat, southWest.lat, northEast.lat),
        between(sites.plannedLng, southWest.lng, northEast.lng),
      ),
    )
    .orderBy(sql`${north} * ${north} + ${east} * ${east}`)
    .limit(1);
  return row?.site ?? null;
}
