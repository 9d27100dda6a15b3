import type { SurveyResponse } from '@/domain/records/survey-response';

/** The submitted surveys among `surveys`, newest first. */
export function listSubmissions(surveys: readonly SurveyResponse[]): SurveyResponse[] {
  return surveys
    .filter(({ status }) => status === 'submitted')
    .sort((first, second) => second.updatedAt.localeCompare(first.updatedAt));
}

export function isAfterApproval({ flags }: SurveyResponse): boolean {
  return flags.includes('after_approval');
}

/**
 * The newest submission for each job and candidate. It supersedes those of a returned job, but
 * never what the office has approved.
 */
export function listLatestSubmissions(surveys: readonly SurveyResponse[]): SurveyResponse[] {
  const latestSurveys = new Map<string, SurveyResponse>();
  const submissions = listSubmissions(surveys).filter((survey) => !isAfterApproval(survey));
  for (const survey of submissions.reverse()) {
    latestSurveys.set(`${survey.jobId}/${survey.candidateId}`, survey);
  }
  return [...latestSurveys.values()];
}
