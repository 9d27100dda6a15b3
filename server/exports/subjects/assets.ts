import { eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { getPlannedPoint, toPoint } from '@/domain/geo/point';
import type { Asset } from '@/domain/records/asset';
import type { WifiDetail } from '@/domain/records/wifi-detail';
import type { Database } from '@/server/database/connection';
import { getRecordColumns } from '@/server/database/record-tables';
import { assets, wifiDetails } from '@/server/database/schema/assets';
import { sites } from '@/server/database/schema/sites';
import { isAnyOf, isInScope, type ExportScope } from '@/server/exports/export-scope';
import {
  buildExportTable,
  type ColumnDefinition,
  type ExportTable,
} from '@/server/exports/export-table';
import {
  PARENT_SITE_COLUMNS,
  SITE_SELECTION,
  type SelectedSite,
} from '@/server/exports/subjects/sites';

// Only what is exported, because decoding a column costs more than writing it.
const {
  orgId,
  createdAt,
  createdBy,
  siteId,
  serialKey,
  replacedById,
  replacesId,
  ...ASSET_SELECTION
} = getRecordColumns(assets);
const { ssid, mac, band, channel, signalDbm, downMbps, upMbps } = wifiDetails;
const WIFI_SELECTION = { ssid, mac, band, channel, signalDbm, downMbps, upMbps };

type AssetRow = Pick<Asset, keyof typeof ASSET_SELECTION> & {
  readonly site: SelectedSite;
  readonly wifi: Pick<WifiDetail, keyof typeof WIFI_SELECTION> | null;
  readonly replacedBySerial: string | null;
};

const COLUMNS: readonly ColumnDefinition<AssetRow>[] = [
  ...PARENT_SITE_COLUMNS,
  ['type', 'Type', (asset) => asset.type],
  ['make', 'Make', (asset) => asset.make],
  ['model', 'Model', (asset) => asset.model],
  ['serial', 'Serial', (asset) => asset.serial],
  ['barcode', 'Barcode', (asset) => asset.barcode],
  ['mac', 'MAC', (asset) => asset.mac],
  ['status', 'Status', (asset) => asset.status],
  ['replacedBySerial', 'Replaced by', (asset) => asset.replacedBySerial],
  ['decommissionReason', 'Decommission reason', (asset) => asset.decommissionReason],
  ['mountHeightM', 'Mount height (m)', (asset) => asset.mountHeightM],
  ['deviceHeightM', 'Device height (m)', (asset) => asset.deviceHeightM],
  ['heightMethod', 'Height method', (asset) => asset.heightMethod],
  ['lat', 'Latitude', (asset) => asset.lat],
  ['lng', 'Longitude', (asset) => asset.lng],
  ['ssid', 'SSID', ({ wifi }) => wifi?.ssid],
  ['wifiMac', 'Wi-Fi MAC', ({ wifi }) => wifi?.mac],
  ['band', 'Band (GHz)', ({ wifi }) => wifi?.band],
  ['channel', 'Channel', ({ wifi }) => wifi?.channel],
  ['signalDbm', 'Signal (dBm)', ({ wifi }) => wifi?.signalDbm],
  ['downMbps', 'Download (Mbps)', ({ wifi }) => wifi?.downMbps],
  ['upMbps', 'Upload (Mbps)', ({ wifi }) => wifi?.upMbps],
  ['updatedAt', 'Updated (UTC)', (asset) => new Date(asset.updatedAt)],
  ['id', 'Record ID', (asset) => asset.id],
];

const replacements = alias(assets, 'replacements');

export async function openAssetTable(database: Database, scope: ExportScope): Promise<ExportTable> {
  return buildExportTable<AssetRow>(database, {
    title: 'Assets',
    columns: COLUMNS,
    ids: await database
      .select({ id: assets.id })
      .from(assets)
      .innerJoin(sites, eq(sites.id, assets.siteId))
      .where(isInScope(assets, scope))
      .orderBy(sites.codeKey, assets.serialKey),
    loadRows: (transaction, ids) =>
      transaction
        .select({
          ...ASSET_SELECTION,
          site: SITE_SELECTION,
          wifi: WIFI_SELECTION,
          replacedBySerial: replacements.serial,
        })
        .from(assets)
        .innerJoin(sites, eq(sites.id, assets.siteId))
        .leftJoin(wifiDetails, eq(wifiDetails.id, assets.id))
        .leftJoin(replacements, eq(replacements.id, assets.replacedById))
        .where(isAnyOf(assets.id, ids)),
    getTitle: (asset) => asset.serial,
    getPoint: (asset) => toPoint(asset.lat, asset.lng) ?? getPlannedPoint(asset.site),
  });
}
