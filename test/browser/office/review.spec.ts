import { expect } from '@playwright/test';
import { test } from '@/test/browser/support/fixtures';
import { getRow, openJob, seedJob } from '@/test/browser/support/jobs';
import { openOfficeTool, seedSubmittedSurvey } from '@/test/browser/support/office';
import { getButton, getField, getText, openTab } from '@/test/browser/support/phone';
import { approveJob, openReview, returnJob } from '@/test/browser/support/review';
import {
  POINT_400_M_AWAY,
  SITE_POINT,
  buildCandidateItem,
  buildCreateItem,
  buildUpdateItem,
} from '@/test/support/push-items';

const SUBMISSION = { status: 'submitted', ...SITE_POINT };

test('a review shows what is wrong with a submission', async ({ org, openPhone }) => {
  await seedSubmittedSurvey(org, {
    answers: { antennaHeight: 9 },
    submission: { ...POINT_400_M_AWAY, gpsMocked: true, overrideReason: 'The road was closed' },
    photo: { source: 'gallery', ...POINT_400_M_AWAY },
  });
  const page = await openPhone(org.coordinator);
  await openReview(page);

  for (const text of [
    '250 m outside the geofence',
    'Submitted 400 m from the site: “The road was closed”',
    'an app that fakes GPS',
    '1 photo from the gallery',
    '1 photo taken away from the site',
    'must register as Category B',
    '1 height typed, 0 measured with AR',
  ]) {
    await expect(getText(page, text)).toBeVisible();
  }
});

test('approving asks first while photos are missing', async ({ org, openPhone }) => {
  const { jobId } = await seedSubmittedSurvey(org, { uploadedCount: 1 });
  const page = await openPhone(org.coordinator);
  await openReview(page);
  await expect(getText(page, '1 of 2 photos have arrived')).toBeVisible();

  await getButton(page, 'Approve').click();
  await getButton(page, 'Wait').click();
  await getButton(page, 'Approve').click();
  await getButton(page, 'Approve anyway').click();

  await expect
    .poll(() => org.surveyor.pullRecord('job', jobId))
    .toMatchObject({ status: 'approved' });
});

test('a returned job reaches the crew with its note', async ({ org, openPhone }) => {
  const { jobId } = await seedSubmittedSurvey(org);
  const page = await openPhone(org.coordinator);
  await openReview(page);
  await returnJob(page, 'Measure the height again');

  await expect
    .poll(() => org.surveyor.pullRecord('job', jobId))
    .toMatchObject({ status: 'returned', reviewNote: 'Measure the height again' });
});

test('a job that has not started can be cancelled', async ({ org, openPhone }) => {
  const { jobId } = await seedJob(org);
  const page = await openPhone(org.coordinator);
  await openJob(page);
  await getRow(page, 'cancel').click();
  await getButton(page, 'Cancel this job').click();
  await getButton(page, 'Cancel job').click();

  await expect
    .poll(() => org.surveyor.pullRecord('job', jobId))
    .toMatchObject({ status: 'cancelled' });
});

test('a second review shows what changed since the return', async ({ org, openPhone }) => {
  const { jobId, survey } = await seedSubmittedSurvey(org);
  await org.coordinator.seedItems([
    buildUpdateItem('job', jobId, { status: 'returned', reviewNote: 'Check the gain' }),
  ]);
  const values = { ...survey.values, antennaGain: 12 };
  await org.surveyor.seedItems([
    buildUpdateItem('job', jobId, { status: 'in_progress' }),
    buildCreateItem('surveyResponse', { ...survey, ...SUBMISSION, values }),
    buildUpdateItem('job', jobId, SUBMISSION),
  ]);
  const page = await openPhone(org.coordinator);
  await openReview(page);

  await expect(getText(page, '16 dBi → 12 dBi')).toBeVisible();
});

test('a review compares the candidates and shows the answers of each', async ({
  org,
  openPhone,
}) => {
  const { siteId, survey } = await seedSubmittedSurvey(org);
  const alternate = buildCandidateItem(siteId);
  const fields = { candidateId: alternate.entityId, values: { ...survey.values, antennaGain: 12 } };
  await org.surveyor.seedItems([
    alternate,
    buildCreateItem('surveyResponse', { ...survey, ...SUBMISSION, ...fields }),
  ]);
  const page = await openPhone(org.coordinator);
  await openReview(page);

  await expect(getText(page, /Antenna gain\s*16 dBi\s*12 dBi$/)).toBeVisible();
  await openTab(page, 'Alternate A');
  await expect(getField(page, 'Antenna gain')).toContainText('12 dBi');
});

test('the queue starts with flagged work and leads to the next job', async ({ org, openPhone }) => {
  await seedSubmittedSurvey(org, { site: { name: 'Older and clean' } });
  await seedSubmittedSurvey(org, {
    site: { name: 'Newer but flagged' },
    photo: { source: 'gallery' },
  });
  const page = await openPhone(org.coordinator);
  await openOfficeTool(page, 'Start reviewing');
  await expect(page.getByRole('heading', { name: 'Newer but flagged' })).toBeVisible();

  await approveJob(page);
  await getButton(page, 'Next (1)').click();

  await expect(page.getByRole('heading', { name: 'Older and clean' })).toBeVisible();
  await expect(getText(page, 'Nothing flagged')).toBeVisible();
});
