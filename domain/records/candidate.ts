import { z } from 'zod';
import {
  allowNull,
  baseRecordSchema,
  distanceSchema,
  idSchema,
  identifierSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
} from '@/domain/records/fields';

export const CANDIDATE_KINDS = ['primary', 'alternate'] as const;
export const PRIMARY_LABEL = 'Primary';
export const ALTERNATE_LABELS: readonly string[] = ['A', 'B', 'C', 'D', 'E'];

export const candidateSchema = baseRecordSchema.extend({
  siteId: idSchema,
  label: identifierSchema,
  kind: z.enum(CANDIDATE_KINDS),
  plannedLat: latitudeSchema,
  plannedLng: longitudeSchema,
  surveyedLat: allowNull(latitudeSchema),
  surveyedLng: allowNull(longitudeSchema),
  gpsAccuracyM: allowNull(distanceSchema),
  gpsMocked: z.boolean().default(false),
  surveyedAt: allowNull(instantSchema),
});
export type Candidate = z.infer<typeof candidateSchema>;
