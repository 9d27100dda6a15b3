import { getPlannedPoint } from '@/domain/geo/point';
import type { Site } from '@/domain/records/site';
import type { Database } from '@/server/database/connection';
import { sites } from '@/server/database/schema/sites';
import { isAnyOf, isInScope, type ExportScope } from '@/server/exports/export-scope';
import {
  buildExportTable,
  type ColumnDefinition,
  type ExportTable,
} from '@/server/exports/export-table';

/** What the other subjects select from a record's site. */
export const SITE_SELECTION = {
  code: sites.code,
  name: sites.name,
  plannedLat: sites.plannedLat,
  plannedLng: sites.plannedLng,
};
export type SelectedSite = Pick<Site, keyof typeof SITE_SELECTION>;

export const PARENT_SITE_COLUMNS: readonly ColumnDefinition<{ site: SelectedSite }>[] = [
  ['siteCode', 'Site code', ({ site }) => site.code],
  ['siteName', 'Site name', ({ site }) => site.name],
];

/** The importer detects each of these keys and headers. */
const COLUMNS: readonly ColumnDefinition<SelectedSite & Pick<Site, 'id' | 'geofenceRadiusM'>>[] = [
  ['code', 'Site code', (site) => site.code],
  ['name', 'Site name', (site) => site.name],
  ['plannedLat', 'Latitude', (site) => site.plannedLat],
  ['plannedLng', 'Longitude', (site) => site.plannedLng],
  ['geofenceRadiusM', 'Geofence radius (m)', (site) => site.geofenceRadiusM],
];

export async function openSiteTable(database: Database, scope: ExportScope): Promise<ExportTable> {
  const { id, geofenceRadiusM } = sites;
  return buildExportTable(database, {
    title: 'Sites',
    columns: COLUMNS,
    ids: await database
      .select({ id })
      .from(sites)
      .where(isInScope(sites, scope))
      .orderBy(sites.codeKey),
    loadRows: (transaction, ids) =>
      transaction
        .select({ id, geofenceRadiusM, ...SITE_SELECTION })
        .from(sites)
        .where(isAnyOf(id, ids)),
    getTitle: (site) => site.name,
    getPoint: getPlannedPoint,
  });
}
