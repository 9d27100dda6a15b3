import type { Job } from '@/domain/records/job';
import type { SubmissionInput } from '@/domain/records/submission';
import { canMoveJob } from '@/domain/rules/job-move';
import { buildJobMove, type Write } from '@/domain/sync/write';

/** Empty unless `job` is assigned or returned. */
export function buildStartMoves(job: Job): Write[] {
  return canMoveJob(job.status, 'in_progress') ? [buildJobMove(job.id, 'in_progress')] : [];
}

/** The moves from any open status to `submitted`. Save them with `saveEach`. */
export function buildSubmitMoves(
  job: Job,
  submission: SubmissionInput,
  failedVisitReason: string | null = null,
): Write[] {
  return [
    ...buildStartMoves(job),
    buildJobMove(job.id, 'submitted', { ...submission, failedVisitReason }),
  ];
}
