import { addPhotoAnswers, type DraftState } from '@/domain/forms/draft-state';
import type { FormDefinition } from '@/domain/forms/layout';
import type { SubmissionInput } from '@/domain/records/submission';
import type { SurveyResponse } from '@/domain/records/survey-response';
import { assertValid } from '@/domain/rules/rule-error';
import { buildUpdate, type Write } from '@/domain/sync/write';
import { waitForCaptures } from '@/services/photos/capture-target';
import { listPhotos } from '@/services/queries/photos';
import type { LocalStore } from '@/services/sync/local-store';

/** An update of the stored draft. It carries the candidate's kind as the phone knows it now. */
export async function buildDraftUpdate(
  store: LocalStore,
  surveyId: string,
  fields: Partial<SurveyResponse>,
): Promise<Write> {
  const survey = await store.findRecord('surveyResponse', surveyId);
  assertValid(survey !== null, { code: 'not_found' });
  const candidate = await store.findRecord('candidate', survey.candidateId);
  return buildUpdate('surveyResponse', survey, { ...fields, candidateKind: candidate?.kind });
}

/** The write that submits a draft, with the ids of all its photos. */
export async function buildSubmission(
  store: LocalStore,
  surveyId: string,
  form: FormDefinition,
  fields: DraftState & SubmissionInput,
): Promise<Write> {
  await waitForCaptures();
  const values = addPhotoAnswers(form, fields, await listPhotos(store.db, 'survey', surveyId));
  return buildDraftUpdate(store, surveyId, { ...fields, values, status: 'submitted' });
}
