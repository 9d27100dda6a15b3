import { z } from 'zod';
import {
  allowNull,
  distanceSchema,
  latitudeSchema,
  longitudeSchema,
  textSchema,
} from '@/domain/records/fields';

/** Changes that the office made while the crew was offline. */
export const SUBMISSION_FLAGS = ['site_moved', 'primary_changed', 'after_approval'] as const;
export type SubmissionFlag = (typeof SUBMISSION_FLAGS)[number];

/** Where a job or a survey was submitted. The rules set `insideGeofence`, `distanceM` and `flags`. */
export const submissionSchema = z.object({
  lat: allowNull(latitudeSchema),
  lng: allowNull(longitudeSchema),
  gpsAccuracyM: allowNull(distanceSchema),
  gpsMocked: z.boolean().default(false),
  overrideReason: allowNull(textSchema),
  insideGeofence: allowNull(z.boolean()),
  distanceM: allowNull(distanceSchema),
  flags: z.array(z.enum(SUBMISSION_FLAGS)).default([]),
});
export type Submission = z.infer<typeof submissionSchema>;

export const SUBMISSION_INPUT_FIELDS = [
  'lat',
  'lng',
  'gpsAccuracyM',
  'gpsMocked',
  'overrideReason',
] as const;
export type SubmissionInput = Pick<Submission, (typeof SUBMISSION_INPUT_FIELDS)[number]>;
