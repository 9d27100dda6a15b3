import {
  buildRegistrationRequests,
  describeMissingValue,
  listMissingValues,
  type MissingValue,
  type RegistrationRequest,
} from '@/domain/cbrs/registration';
import { listLatestSubmissions } from '@/domain/forms/latest-surveys';
import { isSurveyJobType, type Job } from '@/domain/records/job';
import type { SurveyResponse } from '@/domain/records/survey-response';
import type { UnitOfWork } from '@/domain/sync/unit-of-work';
import { ApiError } from '@/server/http/api-error';
import { loadRecord } from '@/server/records/load-record';

function createIncompleteError(missing: readonly MissingValue[]): ApiError {
  const message = `Missing for registration: ${missing.map(describeMissingValue).join('; ')}.`;
  return new ApiError('incomplete', message, { missing });
}

/** A site's radio is installed at one candidate: by default the primary, or the only one surveyed. */
async function chooseSurvey(
  records: UnitOfWork,
  job: Job,
  candidateId: string | undefined,
): Promise<SurveyResponse> {
  const surveys = listLatestSubmissions(
    await records.listRecords('surveyResponse', 'jobId', job.id),
  );
  const candidates = await records.listRecords('candidate', 'siteId', job.siteId);
  const defaultId =
    surveys.length === 1
      ? surveys[0]?.candidateId
      : candidates.find(({ kind }) => kind === 'primary')?.id;
  const survey = surveys.find(
    (submission) => submission.candidateId === (candidateId ?? defaultId),
  );
  if (!survey) {
    throw createIncompleteError([{ name: 'survey' }]);
  }
  return survey;
}

export async function loadRegistrationRequests(
  records: UnitOfWork,
  job: Job,
  candidateId: string | undefined,
): Promise<RegistrationRequest[]> {
  if (!isSurveyJobType(job.type) || job.status !== 'approved') {
    throw new ApiError(
      'not_approved',
      'Only an approved CBRS or HMNO survey has registration data.',
    );
  }
  const survey = await chooseSurvey(records, job, candidateId);
  const requests = buildRegistrationRequests({
    sasUserId: (await loadRecord(records, 'org', job.orgId)).sasUserId,
    form: await loadRecord(records, 'formTemplate', survey.templateId),
    candidate: await loadRecord(records, 'candidate', survey.candidateId),
    survey,
  });
  const missing = listMissingValues(requests);
  if (missing.length > 0) {
    throw createIncompleteError(missing);
  }
  return requests;
}
