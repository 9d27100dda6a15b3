import { OPEN_JOB_STATUSES, type Job } from '@/domain/records/job';
import { buildUpdate, type Write } from '@/domain/sync/write';

/** Skips a job that `assigneeId` already has, or that is no longer open. */
export function buildReassignments(jobs: readonly Job[], assigneeId: string): Write[] {
  return jobs
    .filter((job) => job.assigneeId !== assigneeId && OPEN_JOB_STATUSES.includes(job.status))
    .map((job) => buildUpdate('job', job, { assigneeId }));
}
