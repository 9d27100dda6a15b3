import { z } from 'zod';
import { baseRecordSchema, idSchema } from '@/domain/records/fields';

export const JOB_ASSET_ACTIONS = [
  'added',
  'edited',
  'replaced',
  'decommissioned',
  'confirmed',
  'missing',
] as const;
export type JobAssetAction = (typeof JOB_ASSET_ACTIONS)[number];

/** One thing that a job did with an asset. */
export const jobAssetSchema = baseRecordSchema.extend({
  jobId: idSchema,
  assetId: idSchema,
  action: z.enum(JOB_ASSET_ACTIONS),
  createdBy: idSchema,
});
export type JobAsset = z.infer<typeof jobAssetSchema>;
