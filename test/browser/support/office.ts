import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { getRow, seedJob } from '@/test/browser/support/jobs';
import { getButton } from '@/test/browser/support/phone';
import { createJpeg } from '@/test/browser/support/photos';
import { SITE_POINT, buildItem, buildPhotoItem, buildUpdateItem } from '@/test/support/push-items';
import type { TestOrg } from '@/test/support/server-org';
import { CBRS_ANSWERS } from '@/test/support/survey-answers';

/** A submitted CBRS job with two photos. With no options, nothing in it is flagged. */
export async function seedSubmittedSurvey(
  org: TestOrg,
  { site = {}, answers = {}, submission = {}, photo = {}, uploadedCount = 2 } = {},
) {
  const { siteId, jobId } = await seedJob(org, { type: 'cbrs_survey' }, site);
  const { changes } = await org.surveyor.pullAll();
  const candidateId = changes.candidate.find((candidate) => candidate.siteId === siteId).id;
  const templateId = changes.formTemplate.find(({ type }) => type === 'cbrs_survey').id;
  const surveyId = randomUUID();
  const photos = [
    buildPhotoItem('survey', surveyId, { fieldKey: 'overviewPhoto' }),
    buildPhotoItem('survey', surveyId, { fieldKey: 'mountPhoto', ...photo }),
  ];
  const [overviewPhoto, mountPhoto] = photos.map(({ entityId }) => [entityId]);
  const values = { ...CBRS_ANSWERS, antennaHeight: 5, overviewPhoto, mountPhoto, ...answers };
  const survey = { jobId, candidateId, templateId, templateVersion: 1, values };
  const move = { status: 'submitted', ...SITE_POINT, ...submission };

  await org.surveyor.seedItems([
    buildUpdateItem('job', jobId, { status: 'in_progress' }),
    buildUpdateItem('candidate', candidateId, {
      surveyedLat: SITE_POINT.lat,
      surveyedLng: SITE_POINT.lng,
      gpsAccuracyM: 4,
    }),
    buildItem('surveyResponse', 'create', surveyId, survey),
    ...photos,
    buildUpdateItem('surveyResponse', surveyId, move),
    buildUpdateItem('job', jobId, move),
  ]);
  for (const { entityId: photoId } of photos.slice(0, uploadedCount)) {
    const fields = { photoId, parentType: 'survey', parentId: surveyId };
    await org.surveyor.uploadPhoto(fields, await createJpeg());
  }
  return { siteId, jobId, survey };
}

export async function seedApprovedSurvey(...args: Parameters<typeof seedSubmittedSurvey>) {
  const [org] = args;
  const seeded = await seedSubmittedSurvey(...args);
  await org.coordinator.seedItems([buildUpdateItem('job', seeded.jobId, { status: 'approved' })]);
  return seeded;
}

/** From Jobs. */
export async function openOfficeTool(page: Page, name: string) {
  await getButton(page, 'Office').click();
  await getButton(page, name).click();
}

export async function chooseImportFile(page: Page, name: string, content: string | Buffer) {
  const chooserPromise = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  const chooser = await chooserPromise;
  const buffer = Buffer.from(content);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

/** Presses the button whose text contains `buttonText`, and returns the file that it shares. */
export async function downloadFile(page: Page, buttonText: string) {
  const downloadPromise = page.waitForEvent('download');
  await getRow(page, buttonText).click();
  const download = await downloadPromise;
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}
