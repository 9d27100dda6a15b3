import { z } from 'zod';
import {
  allowNull,
  baseRecordSchema,
  geofenceRadiusSchema,
  identifierSchema,
  latitudeSchema,
  longitudeSchema,
  requiredTextSchema,
} from '@/domain/records/fields';

export const siteSchema = baseRecordSchema.extend({
  code: identifierSchema,
  /** `toComparisonKey(code)`, set by the site rule and unique within the org. */
  codeKey: z.string().default(''),
  name: requiredTextSchema,
  plannedLat: latitudeSchema,
  plannedLng: longitudeSchema,
  /** Null means the org's default radius. */
  geofenceRadiusM: allowNull(geofenceRadiusSchema),
});
export type Site = z.infer<typeof siteSchema>;
