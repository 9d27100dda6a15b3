import { listSubmissions } from '@/domain/forms/latest-surveys';
import { OPEN_JOB_STATUSES, type Job } from '@/domain/records/job';
import type { SurveyResponse } from '@/domain/records/survey-response';

export type SurveyProgress =
  | { readonly stage: 'not_started'; readonly survey: null }
  | { readonly stage: 'draft' | 'returned' | 'submitted'; readonly survey: SurveyResponse };

/** How far the user's survey of one candidate has come, and the record that shows it. */
export function getSurveyProgress(
  job: Job,
  candidateId: string,
  surveys: readonly SurveyResponse[],
  userId: string,
): SurveyProgress {
  const candidateSurveys = surveys.filter(
    (survey) => survey.jobId === job.id && survey.candidateId === candidateId && !survey.deletedAt,
  );
  const [submission] = listSubmissions(candidateSurveys);
  const [draft] = candidateSurveys
    .filter(({ status, authorId }) => status === 'draft' && authorId === userId)
    .sort((first, second) => second.updatedAt.localeCompare(first.updatedAt));
  const isOpen = OPEN_JOB_STATUSES.includes(job.status);

  if (draft && (isOpen || !submission)) {
    return { stage: 'draft', survey: draft };
  }
  if (!submission) {
    return { stage: 'not_started', survey: null };
  }
  const isReturned = isOpen && job.reviewedAt !== null && submission.updatedAt <= job.reviewedAt;
  return { stage: isReturned ? 'returned' : 'submitted', survey: submission };
}
