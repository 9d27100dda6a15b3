import { router } from 'expo-router';
import { z } from 'zod';
import { idSchema, instantSchema } from '@/domain/records/fields';
import { JOB_STATUSES } from '@/domain/records/job';

/** The parameters of `/office/jobs`: one variant for each kind of figure on the overview. */
export const jobListParamsSchema = z.discriminatedUnion('list', [
  z.object({ list: z.literal('overdue') }),
  z.object({ list: z.literal('status'), status: z.enum(JOB_STATUSES) }),
  z.object({ list: z.literal('assignee'), assigneeId: idSchema }),
  z.object({ list: z.literal('approvals'), start: instantSchema, end: instantSchema }),
]);
export type JobListParams = z.infer<typeof jobListParamsSchema>;

export function openJobList(params: JobListParams): void {
  router.navigate({ pathname: '/office/jobs', params });
}
