import { z } from 'zod';
import { allowNull, baseRecordSchema, idSchema, optionalTextSchema } from '@/domain/records/fields';
import { JOB_STATUSES } from '@/domain/records/job';

export const NOTIFICATION_KINDS = ['assignment', 'message', 'review', 'sync_error'] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const notificationSchema = baseRecordSchema.extend({
  userId: idSchema,
  kind: z.enum(NOTIFICATION_KINDS),
  /** The job's id, or for a message the site's. */
  refId: idSchema,
  read: z.boolean().default(false),
  actorId: allowNull(idSchema),
  /** For a review, the status that the job moved to. */
  jobStatus: allowNull(z.enum(JOB_STATUSES)),
  /** The start of the message or of the review note. */
  excerpt: optionalTextSchema,
});
export type Notification = z.infer<typeof notificationSchema>;
