import { z } from 'zod';
import {
  allowNull,
  baseRecordSchema,
  geofenceRadiusSchema,
  heightSchema,
  identifierSchema,
  requiredTextSchema,
  textSchema,
} from '@/domain/records/fields';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

const DEFAULT_GEOFENCE_RADIUS_M = 150;

function isTileUrlTemplate(url: string): boolean {
  return /^https?:\/\/\S+$/.test(url) && ['{z}', '{x}', '{y}'].every((part) => url.includes(part));
}

export const orgSchema = baseRecordSchema.extend({
  name: requiredTextSchema,
  geofenceRadiusM: geofenceRadiusSchema.default(DEFAULT_GEOFENCE_RADIUS_M),
  units: z.enum(UNIT_SYSTEMS).default('metric'),
  /** Overrides of the built-in make-ready minimums, in metres, by clearance key. */
  clearanceMinimumsM: z.record(identifierSchema, heightSchema).default({}),
  tileUrlTemplate: allowNull(textSchema.refine(isTileUrlTemplate, { error: 'invalid_tile_url' })),
  sasUserId: allowNull(identifierSchema),
});
export type Org = z.infer<typeof orgSchema>;
