import { sql, type SQL } from 'drizzle-orm';
import { SITE_STATUS_PRECEDENCE, type MapLayer, type MapPin } from '@/domain/map/map-pin';
import type { EntityName } from '@/domain/records/entity-name';
import type { JobStatus } from '@/domain/records/job';
import type { Db } from '@/services/database/local-database';

const PAGE_SIZE = 2500;

/** The job status that the row of `site` in the enclosing query shows. */
export const SITE_STATUS_SQL = sql<JobStatus | null>`(
  select job.status from job where job.siteId = site.id
  order by instr(${SITE_STATUS_PRECEDENCE.join()}, job.status) limit 1)`;

/** The entities that each layer's pins are read from. */
export const PIN_ENTITIES: Record<MapLayer, readonly EntityName[]> = {
  site: ['site', 'job'],
  candidate: ['candidate', 'site'],
  asset: ['asset', 'site'],
  violation: ['violation', 'candidate', 'site'],
};

// Each selects cursor, id, name, variant, lat and lng. `cross join` fixes the join order, so that
// a page is a range scan by rowid.
const PIN_SELECTS: Record<MapLayer, SQL> = {
  site: sql`select rowid, id, name, ${SITE_STATUS_SQL}, plannedLat, plannedLng from site`,
  candidate: sql`
    select candidate.rowid, candidate.id, site.name, kind,
      coalesce(surveyedLat, candidate.plannedLat), coalesce(surveyedLng, candidate.plannedLng)
    from candidate cross join site on site.id = candidate.siteId`,
  asset: sql`
    select asset.rowid, asset.id, make || ' ' || model, type,
      coalesce(lat, site.plannedLat), coalesce(lng, site.plannedLng)
    from asset cross join site on site.id = asset.siteId
    where status = 'active'`,
  violation: sql`
    select violation.rowid, violation.id, site.name, severity,
      coalesce(surveyedLat, candidate.plannedLat, site.plannedLat),
      coalesce(surveyedLng, candidate.plannedLng, site.plannedLng)
    from violation cross join site on site.id = violation.siteId
    left join candidate on candidate.id = violation.candidateId
    where voidReason is null`,
};

type PinPage = [lastCursor: number | null, pinsJson: string];

/** SQLite builds the page as one JSON text, which costs the JS thread far less than rows do. */
function readPinPage(db: Db, layer: MapLayer, cursor: number): Promise<PinPage> {
  return db.get<PinPage>(sql`
    with pin (cursor, id, name, variant, lat, lng) as (${PIN_SELECTS[layer]})
    select max(cursor), json_group_array(json_object(
      'layer', ${layer}, 'id', id, 'name', name, 'variant', variant, 'lat', lat, 'lng', lng))
    from (select * from pin where cursor > ${cursor} order by cursor limit ${PAGE_SIZE})`);
}

/**
 * All pins of `layer`, read in pages so that rendering and other queries run in between. An abort
 * of `signal` stops the reads, and gives no pins.
 */
export async function loadPins(db: Db, layer: MapLayer, signal?: AbortSignal): Promise<MapPin[]> {
  const pins: MapPin[] = [];
  let cursor: number | null = 0;
  while (cursor !== null && !signal?.aborted) {
    const [lastCursor, pinsJson] = await readPinPage(db, layer, cursor);
    pins.push(...JSON.parse(pinsJson));
    cursor = lastCursor;
  }
  return signal?.aborted ? [] : pins;
}
