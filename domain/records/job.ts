import { z } from 'zod';
import {
  allowNull,
  baseRecordSchema,
  calendarDateSchema,
  idSchema,
  instantSchema,
  optionalTextSchema,
  textSchema,
} from '@/domain/records/fields';
import { submissionSchema } from '@/domain/records/submission';

export const SURVEY_JOB_TYPES = ['cbrs_survey', 'hmno_survey'] as const;
export type SurveyJobType = (typeof SURVEY_JOB_TYPES)[number];

export const JOB_TYPES = [...SURVEY_JOB_TYPES, 'wifi_install', 'asset_audit'] as const;
export type JobType = (typeof JOB_TYPES)[number];

export const JOB_STATUSES = [
  'assigned',
  'in_progress',
  'submitted',
  'returned',
  'approved',
  'cancelled',
] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

/** The statuses in which the next step is the crew's. */
export const OPEN_JOB_STATUSES: readonly JobStatus[] = ['assigned', 'in_progress', 'returned'];

export const jobSchema = baseRecordSchema.extend({
  siteId: idSchema,
  type: z.enum(JOB_TYPES),
  assigneeId: idSchema,
  formerAssigneeIds: z.array(idSchema).default([]),
  createdBy: idSchema,
  dueDate: calendarDateSchema,
  status: z.enum(JOB_STATUSES).default('assigned'),
  notes: optionalTextSchema,
  ...submissionSchema.shape,
  failedVisitReason: allowNull(textSchema),
  submittedAt: allowNull(instantSchema),
  submittedBy: allowNull(idSchema),
  reviewNote: allowNull(textSchema),
  /** The time and author of the last approval, return or cancellation. */
  reviewedAt: allowNull(instantSchema),
  reviewedBy: allowNull(idSchema),
});
export type Job = z.infer<typeof jobSchema>;

export function isSurveyJobType(type: JobType): type is SurveyJobType {
  return type === 'cbrs_survey' || type === 'hmno_survey';
}
