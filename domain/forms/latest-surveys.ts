import type { SurveyResponse } from '@/domain/records/survey-response';

/** The submitted surveys among `surveys`, newest first. */
export function listSubmissions(surveys: readonly SurveyResponse[]): SurveyResponse[] {
  return surveys
    .filter(({ status }) => status === 'submitted')
    .sort((first, second) => second.updatedAt.localeCompare(first.updatedAt));
}

/** The newest submission for each job and candidate. It supersedes those of a returned job. */
export function listLatestSubmissions(surveys: readonly SurveyResponse[]): SurveyResponse[] {
  const latestSurveys = new Map<string, SurveyResponse>();
  for (const survey of listSubmissions(surveys).reverse()) {
    latestSurveys.set(`${survey.jobId}/${survey.candidateId}`, survey);
  }
  return [...latestSurveys.values()];
}
