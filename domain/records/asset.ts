import { z } from 'zod';
import {
  HEIGHT_METHODS,
  allowNull,
  baseRecordSchema,
  heightSchema,
  idSchema,
  identifierSchema,
  latitudeSchema,
  longitudeSchema,
  macSchema,
  requiredTextSchema,
  textSchema,
} from '@/domain/records/fields';

export const ASSET_TYPES = ['radio', 'antenna', 'cpe', 'access_point', 'mount', 'other'] as const;
export type AssetType = (typeof ASSET_TYPES)[number];

export const ASSET_STATUSES = ['active', 'replaced', 'decommissioned'] as const;
export type AssetStatus = (typeof ASSET_STATUSES)[number];

export const assetSchema = baseRecordSchema.extend({
  siteId: idSchema,
  type: z.enum(ASSET_TYPES),
  make: requiredTextSchema,
  model: requiredTextSchema,
  serial: identifierSchema,
  /** `toComparisonKey(serial)`, set by the asset rule and unique within the org. */
  serialKey: z.string().default(''),
  barcode: allowNull(textSchema),
  mac: allowNull(macSchema),
  mountHeightM: allowNull(heightSchema),
  deviceHeightM: allowNull(heightSchema),
  heightMethod: allowNull(z.enum(HEIGHT_METHODS)),
  status: z.enum(ASSET_STATUSES).default('active'),
  replacedById: allowNull(idSchema),
  replacesId: allowNull(idSchema),
  decommissionReason: allowNull(textSchema),
  lat: allowNull(latitudeSchema),
  lng: allowNull(longitudeSchema),
  createdBy: idSchema,
});
export type Asset = z.infer<typeof assetSchema>;
