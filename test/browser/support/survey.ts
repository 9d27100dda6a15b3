import { expect, type Page } from '@playwright/test';
import { omitPhotoAnswers } from '@/domain/forms/draft-copy';
import type { Answers } from '@/domain/records/survey-response';
import { openJob, seedJob } from '@/test/browser/support/jobs';
import { getButton, getInput, getText, openTab } from '@/test/browser/support/phone';
import { createJpeg } from '@/test/browser/support/photos';
import { buildCreateItem, buildPhotoItem, buildUpdateItem } from '@/test/support/push-items';
import type { TestOrg } from '@/test/support/server-org';

/** Adds a started job and its draft through the API, with one photo for each photo answer. */
export async function seedDraft(org: TestOrg, answers: Answers = {}, type = 'cbrs_survey') {
  const { siteId, jobId } = await seedJob(org, { type });
  const { changes } = await org.surveyor.pullAll();
  const draft = buildCreateItem('surveyResponse', {
    jobId,
    candidateId: changes.candidate.find((candidate) => candidate.siteId === siteId).id,
    templateId: changes.formTemplate.find((template) => template.type === type).id,
    templateVersion: 1,
    values: omitPhotoAnswers(answers),
  });
  const surveyId = draft.entityId;
  const photos = Object.keys(answers)
    .filter((fieldKey) => Array.isArray(answers[fieldKey]))
    .map((fieldKey) => buildPhotoItem('survey', surveyId, { fieldKey }));
  const start = buildUpdateItem('job', jobId, { status: 'in_progress' });
  await org.surveyor.seedItems([start, draft, ...photos]);
  for (const { entityId: photoId } of photos) {
    const fields = { photoId, parentType: 'survey', parentId: surveyId };
    await org.surveyor.uploadPhoto(fields, await createJpeg());
  }
  return { siteId, jobId, surveyId };
}

export function openSection(page: Page, title: string) {
  return openTab(page, new RegExp(`^${title},`));
}

/** From Jobs to a section of the draft of `seedDraft`. */
export async function openDraft(page: Page, sectionTitle = 'Access') {
  await openJob(page);
  await getButton(page, 'Continue survey').click();
  await openSection(page, sectionTitle);
}

/** Types an answer and leaves its field. */
export async function enterAnswer(page: Page, label: string, text: string) {
  await getInput(page, label).fill(text);
  await getInput(page, label).blur();
}

export function waitForAutosave(page: Page) {
  return expect(getText(page, 'Draft saved')).toBeVisible();
}
