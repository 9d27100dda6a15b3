import { buildDraftCopy } from '@/domain/forms/draft-copy';
import { getSurveyProgress } from '@/domain/forms/survey-progress';
import { buildStartMoves } from '@/domain/jobs/job-moves';
import { canWorkOnJob } from '@/domain/jobs/job-state';
import type { Candidate } from '@/domain/records/candidate';
import type { Job } from '@/domain/records/job';
import type { SurveyResponse } from '@/domain/records/survey-response';
import { assertValid } from '@/domain/rules/rule-error';
import { buildCreate } from '@/domain/sync/write';
import { listRecords } from '@/services/database/records';
import { listPhotos } from '@/services/queries/photos';
import { findLatestTemplate } from '@/services/queries/templates';
import type { LocalStore } from '@/services/sync/local-store';

async function createDraft(store: LocalStore, job: Job, candidate: Candidate): Promise<string> {
  const template = await findLatestTemplate(store.db, job.type);
  assertValid(template !== null, { code: 'not_found', field: 'templateId' });
  const draftId = store.createId();
  await store.save([
    buildCreate('surveyResponse', draftId, {
      jobId: job.id,
      candidateId: candidate.id,
      candidateKind: candidate.kind,
      templateId: template.id,
      templateVersion: template.version,
    }),
  ]);
  return draftId;
}

/** Saves a draft with the answers and photos of `submission`, and returns its id. */
async function copyToDraft(store: LocalStore, submission: SurveyResponse): Promise<string> {
  const photos = await listPhotos(store.db, 'survey', submission.id);
  const writes = buildDraftCopy(submission, photos, store.createId);
  await store.saveEach(writes);
  return writes[0].entityId;
}

/** The id of the survey to open for `candidate`. Starts the job and makes a draft where needed. */
export async function prepareSurvey(
  store: LocalStore,
  jobId: string,
  candidate: Candidate,
): Promise<string> {
  const userId = store.getUser().id;
  const job = await store.findRecord('job', jobId);
  assertValid(job !== null, { code: 'not_found', field: 'jobId' });
  const surveys = await listRecords(store.db, 'surveyResponse', 'jobId', [jobId]);
  const { stage, survey } = getSurveyProgress(job, candidate.id, surveys, userId);

  if (!canWorkOnJob(job, userId)) {
    assertValid(survey !== null, { code: 'bad_transition' });
    return survey.id;
  }
  await store.saveEach(buildStartMoves(job));
  if (stage === 'not_started') {
    return createDraft(store, job, candidate);
  }
  return stage === 'returned' ? copyToDraft(store, survey) : survey.id;
}

/** Like `prepareSurvey`, but a survey that is already submitted is copied to a new draft. */
export async function prepareCorrection(
  store: LocalStore,
  jobId: string,
  candidate: Candidate,
): Promise<string> {
  const surveyId = await prepareSurvey(store, jobId, candidate);
  const survey = await store.findRecord('surveyResponse', surveyId);
  return survey?.status === 'submitted' ? copyToDraft(store, survey) : surveyId;
}
