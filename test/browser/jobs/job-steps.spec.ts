import { expect, type Page } from '@playwright/test';
import { test } from '@/test/browser/support/fixtures';
import { openJob, returnToJobs, seedJob, waitForPendingCount } from '@/test/browser/support/jobs';
import { getButton, getField, getInput, getText, setDevice } from '@/test/browser/support/phone';
import { takePhotos } from '@/test/browser/support/photos';
import {
  buildCreateItem,
  buildUpdateItem,
  POINT_400_M_AWAY,
  SITE_POINT,
} from '@/test/support/push-items';
import type { TestOrg } from '@/test/support/server-org';
import { CBRS_ANSWERS } from '@/test/support/survey-answers';

async function fillFailedVisit(page: Page) {
  await openJob(page);
  await getButton(page, 'Report a failed visit').click();
  await getButton(page, 'Gate locked').click();
  await takePhotos(page, getField(page, 'Photos'));
}

/** A started CBRS job whose primary has a submitted survey. */
async function seedSurveyedJob(org: TestOrg) {
  const { jobId } = await seedJob(org, { type: 'cbrs_survey' });
  const { candidate, formTemplate } = (await org.surveyor.pullAll()).changes;
  const template = formTemplate.find(({ type }) => type === 'cbrs_survey');
  await org.surveyor.seedItems([
    buildUpdateItem('job', jobId, { status: 'in_progress' }),
    buildCreateItem('surveyResponse', {
      jobId,
      candidateId: candidate[0].id,
      templateId: template.id,
      templateVersion: template.version,
      status: 'submitted',
      values: CBRS_ANSWERS,
      ...SITE_POINT,
    }),
  ]);
  return jobId;
}

test('the survey opens on the second tap, and a double tap makes one draft', async ({
  org,
  openPhone,
}) => {
  await seedJob(org, { type: 'cbrs_survey' });
  const page = await openPhone(org.surveyor);
  await openJob(page);
  await getButton(page, 'Start survey').dblclick();
  await expect(page).toHaveURL(/\/survey\//);
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Continue survey')).toBeVisible();
  await returnToJobs(page);
  await waitForPendingCount(page, 0);
  expect((await org.surveyor.pullAll()).changes.surveyResponse).toHaveLength(1);
});

test('Submit waits for an accurate fix, then continues by itself', async ({ org, openPhone }) => {
  const jobId = await seedSurveyedJob(org);
  const page = await openPhone(org.surveyor, { device: { gpsAccuracyM: 80 } });
  await openJob(page);
  await getButton(page, 'Submit job').dblclick();
  await expect(getText(page, 'Accuracy is only ±80 m')).toBeVisible();
  await setDevice(page, { gpsAccuracyM: 12 });

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect
    .poll(() => org.coordinator.pullRecord('job', jobId))
    .toMatchObject({ status: 'submitted', gpsAccuracyM: 12, insideGeofence: true });
  await returnToJobs(page);
  await waitForPendingCount(page, 0);
});

test("a returned job keeps the reviewer's note in view during the correction", async ({
  org,
  openPhone,
}) => {
  const jobId = await seedSurveyedJob(org);
  await org.surveyor.seedItems([
    buildUpdateItem('job', jobId, { status: 'submitted', ...SITE_POINT }),
  ]);
  await org.coordinator.seedItems([
    buildUpdateItem('job', jobId, { status: 'returned', reviewNote: 'Check the azimuth' }),
  ]);
  const page = await openPhone(org.surveyor);
  await openJob(page);
  await getButton(page, 'Correct survey').click();
  await expect(page).toHaveURL(/\/survey\//);
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Continue survey')).toBeVisible();
  await expect(getText(page, 'Check the azimuth')).toBeVisible();
});

test('a failed visit needs a reason and a photo', async ({ org, openPhone }) => {
  await seedJob(org);
  const page = await openPhone(org.surveyor);
  await openJob(page);
  await getButton(page, 'Report a failed visit').click();
  await getButton(page, 'Submit failed visit').click();
  await expect(getField(page, 'Reason')).toContainText('This is required.');
  await expect(getField(page, 'Photos')).toContainText('This is required.');
});

test('a failed visit outside the geofence needs an override reason', async ({ org, openPhone }) => {
  await seedJob(org, { type: 'cbrs_survey' });
  const page = await openPhone(org.surveyor, { device: { position: POINT_400_M_AWAY } });
  await fillFailedVisit(page);
  await getButton(page, 'Submit failed visit').click();
  await expect(getText(page, 'You are 400 m from the site, and the limit is 150 m.')).toBeVisible();
  await getInput(page, 'Override reason').fill('Gate');
  await getButton(page, 'Submit anyway').click();
  await expect(getText(page, 'Write at least 10 characters.')).toBeVisible();
  await getInput(page, 'Override reason').fill('The gate is at the road');
  await getButton(page, 'Submit anyway').click();

  await expect(getText(page, 'Submitted outside the geofence')).toBeVisible();
  await expect
    .poll(async () => (await org.coordinator.pullAll()).changes)
    .toMatchObject({
      job: [
        {
          status: 'submitted',
          failedVisitReason: 'Gate locked',
          insideGeofence: false,
          overrideReason: 'The gate is at the road',
        },
      ],
      photo: [{ fieldKey: 'failedVisit', remoteUrl: expect.any(String) }],
    });
});

test('denied location blocks Submit, links to settings and keeps the input', async ({
  org,
  openPhone,
}) => {
  await seedJob(org);
  const page = await openPhone(org.surveyor, { device: { permissions: { location: 'denied' } } });
  await fillFailedVisit(page);
  await getButton(page, 'Submit failed visit').click();
  await expect(getText(page, 'Location access is blocked')).toBeVisible();
  await getButton(page, 'Open settings').click();
  expect(await page.evaluate(() => window.mastlineDevice.getState().settingsOpenCount)).toBe(1);

  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await expect(getText(page, 'Discard your changes?')).toBeVisible();
});
