import { expect, it } from 'vitest';
import { buildJobMove } from '@/domain/sync/write';
import { listRecords } from '@/services/database/records';
import { findSurveyContext } from '@/services/queries/surveys';
import { prepareCorrection, prepareSurvey } from '@/services/surveys/prepare-survey';
import { buildDraftUpdate } from '@/services/surveys/survey-writes';
import { SUBMISSION, createFakeOrg } from '@/test/fake/fake-org';
import { SITE_POINT, buildUpdateItem } from '@/test/support/push-items';

async function createSurveyJob() {
  const org = await createFakeOrg();
  const { store } = org.phone;
  const [candidate] = await listRecords(store.db, 'candidate', 'siteId', [org.siteId]);
  const openSurvey = () => prepareSurvey(store, org.jobId, candidate!);

  async function submitSurvey() {
    const surveyId = await openSurvey();
    const fields = { ...SUBMISSION, values: { note: 'First visit' } };
    await store.save([await buildDraftUpdate(store, surveyId, fields)]);
    return surveyId;
  }

  return { ...org, store, candidate: candidate!, openSurvey, submitSurvey };
}

it('starts an assigned job', async () => {
  const { store, jobId, openSurvey } = await createSurveyJob();
  await openSurvey();
  expect(await store.findRecord('job', jobId)).toMatchObject({ status: 'in_progress' });
});

it('opens the same draft again', async () => {
  const { openSurvey } = await createSurveyJob();
  expect(await openSurvey()).toBe(await openSurvey());
});

it('opens the submission of a candidate that is done', async () => {
  const { openSurvey, submitSurvey } = await createSurveyJob();
  const surveyId = await submitSurvey();
  expect(await openSurvey()).toBe(surveyId);
});

it('copies the submission of a returned job to a new draft', async () => {
  const { store, phone, jobId, pushFromOffice, openSurvey, submitSurvey } = await createSurveyJob();
  await submitSurvey();
  await store.save([buildJobMove(jobId, 'submitted', SITE_POINT)]);
  await phone.sync();
  await pushFromOffice(buildUpdateItem('job', jobId, { status: 'returned', reviewNote: 'Redo' }));
  await phone.sync();

  const draft = await store.findRecord('surveyResponse', await openSurvey());

  expect(draft).toMatchObject({ status: 'draft', values: { note: 'First visit' } });
});

it('makes one draft however often a submission is corrected', async () => {
  const { store, jobId, candidate, submitSurvey } = await createSurveyJob();
  await submitSurvey();

  await prepareCorrection(store, jobId, candidate);
  await prepareCorrection(store, jobId, candidate);

  const surveys = await listRecords(store.db, 'surveyResponse', 'jobId', [jobId]);
  expect(surveys.map(({ status }) => status).sort()).toEqual(['draft', 'submitted']);
});

it("leaves the survey screen's query result equal after an autosave", async () => {
  const { store, openSurvey } = await createSurveyJob();
  const surveyId = await openSurvey();
  const context = await findSurveyContext(store.db, surveyId);

  await store.save([await buildDraftUpdate(store, surveyId, { values: { note: 'a' } })]);

  expect(await findSurveyContext(store.db, surveyId)).toEqual({ ...context, surveyId });
});
