import { sql } from 'drizzle-orm';
import {
  check,
  doublePrecision,
  foreignKey,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { MAX_HEIGHT_M } from '@/domain/limits';
import { ASSET_STATUSES, ASSET_TYPES } from '@/domain/records/asset';
import { HEIGHT_METHODS } from '@/domain/records/fields';
import { JOB_ASSET_ACTIONS } from '@/domain/records/job-asset';
import { WIFI_BANDS } from '@/domain/records/wifi-detail';
import { createStampIndex, isBetween, isPosition, recordColumns } from '@/server/database/columns';
import { jobs } from '@/server/database/schema/jobs';
import { users } from '@/server/database/schema/orgs';
import { sites } from '@/server/database/schema/sites';

export const assetType = pgEnum('asset_type', ASSET_TYPES);
export const assetStatus = pgEnum('asset_status', ASSET_STATUSES);
export const heightMethod = pgEnum('height_method', HEIGHT_METHODS);
export const wifiBand = pgEnum('wifi_band', WIFI_BANDS);
export const jobAssetAction = pgEnum('job_asset_action', JOB_ASSET_ACTIONS);

export const assets = pgTable(
  'assets',
  {
    ...recordColumns,
    siteId: uuid()
      .notNull()
      .references(() => sites.id),
    type: assetType().notNull(),
    make: text().notNull(),
    model: text().notNull(),
    serial: text().notNull(),
    /** Unique within the org: see the deferred constraints migration. */
    serialKey: text().notNull(),
    barcode: text(),
    mac: text(),
    mountHeightM: doublePrecision(),
    deviceHeightM: doublePrecision(),
    heightMethod: heightMethod(),
    status: assetStatus().notNull(),
    replacedById: uuid(),
    replacesId: uuid(),
    decommissionReason: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
  },
  (table) => [
    createStampIndex(table, 'assets'),
    index('assets_site_index').on(table.siteId),
    foreignKey({ columns: [table.replacedById], foreignColumns: [table.id] }),
    foreignKey({ columns: [table.replacesId], foreignColumns: [table.id] }),
    check('assets_position', isPosition(table.lat, table.lng)),
    check('assets_mount_height', isBetween(table.mountHeightM, 0, MAX_HEIGHT_M)),
    check('assets_device_height', isBetween(table.deviceHeightM, 0, MAX_HEIGHT_M)),
    check(
      'assets_replacement',
      sql`${table.status} <> 'replaced' or ${table.replacedById} is not null`,
    ),
    check(
      'assets_decommission_reason',
      sql`${table.status} <> 'decommissioned' or ${table.decommissionReason} is not null`,
    ),
  ],
);

export const wifiDetails = pgTable(
  'wifi_details',
  {
    ...recordColumns,
    assetId: uuid()
      .notNull()
      .references(() => assets.id),
    ssid: text().notNull(),
    band: wifiBand().notNull(),
    channel: integer().notNull(),
    mac: text().notNull(),
    signalDbm: integer().notNull(),
    downMbps: doublePrecision().notNull(),
    upMbps: doublePrecision().notNull(),
  },
  (table) => [
    createStampIndex(table, 'wifi_details'),
    check('wifi_details_asset_id', sql`${table.assetId} = ${table.id}`),
    check('wifi_details_signal', isBetween(table.signalDbm, -100, -20)),
    check('wifi_details_speeds', sql`${table.downMbps} >= 0 and ${table.upMbps} >= 0`),
  ],
);

export const jobAssets = pgTable(
  'job_assets',
  {
    ...recordColumns,
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    assetId: uuid()
      .notNull()
      .references(() => assets.id),
    action: jobAssetAction().notNull(),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
  },
  (table) => [createStampIndex(table, 'job_assets'), index('job_assets_job_index').on(table.jobId)],
);
