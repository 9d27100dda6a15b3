import { OPEN_JOB_STATUSES, type Job } from '@/domain/records/job';

/** `today` is a calendar date. A job that waits for the office is not overdue. */
export function isOverdue(job: Job, today: string): boolean {
  return OPEN_JOB_STATUSES.includes(job.status) && job.dueDate < today;
}

/** Whether the job's next step is that of the user `userId`. */
export function canWorkOnJob(job: Job, userId: string): boolean {
  return job.assigneeId === userId && OPEN_JOB_STATUSES.includes(job.status);
}
