import { expect, type Page } from '@playwright/test';
import { offsetPoint } from '@/domain/geo/point';
import { test } from '@/test/browser/support/fixtures';
import { captureLocation, openCandidate, openJob, seedJob } from '@/test/browser/support/jobs';
import {
  chooseOption,
  getButton,
  getField,
  getInput,
  getText,
  setDevice,
} from '@/test/browser/support/phone';
import { buildCandidateItem, SITE_POINT } from '@/test/support/push-items';

const POINT_30_M_AWAY = offsetPoint(SITE_POINT, 0, 30);

async function startCapture(page: Page) {
  await openJob(page);
  await openCandidate(page);
  await getButton(page, 'Capture surveyed location').click();
}

test('a captured location reaches the server with its accuracy and mocked flag', async ({
  org,
  openPhone,
}) => {
  await seedJob(org);
  const page = await openPhone(org.surveyor, {
    device: { position: POINT_30_M_AWAY, gpsAccuracyM: 8, isMocked: true },
  });
  await openJob(page);
  await captureLocation(page);

  await expect(getField(page, 'Primary')).toContainText('Captured 30 m from planned');
  await expect
    .poll(async () => (await org.coordinator.pullAll()).changes.candidate)
    .toMatchObject([{ surveyedLat: POINT_30_M_AWAY.lat, gpsAccuracyM: 8, gpsMocked: true }]);
});

test('the fifth alternate is the last', async ({ org, openPhone }) => {
  const { siteId } = await seedJob(org);
  await org.coordinator.seedItems(
    [...'ABCD'].map((label) => buildCandidateItem(siteId, { label })),
  );
  const page = await openPhone(org.surveyor);
  await openJob(page);
  await getButton(page, 'Add an alternate').click();
  await getButton(page, 'Capture surveyed location').click();
  await getButton(page, 'Use this position').click();
  await getButton(page, 'Save').click();

  await expect(getField(page, 'Alternate E')).toContainText('Captured 0 m from planned');
  await expect(getButton(page, 'Add an alternate')).toHaveCount(0);
});

test('an alternate is promoted to primary', async ({ org, openPhone }) => {
  const { siteId } = await seedJob(org);
  const alternate = buildCandidateItem(siteId);
  await org.coordinator.seedItems([alternate]);
  const page = await openPhone(org.surveyor);
  await openJob(page);
  await openCandidate(page, 'Alternate A');
  await chooseOption(page, 'Label', 'Primary');
  await getButton(page, 'Save').click();

  await expect
    .poll(() => org.coordinator.pullRecord('candidate', alternate.entityId))
    .toMatchObject({ kind: 'primary' });
});

test('capture names each reason for refusing a position', async ({ org, openPhone }) => {
  await seedJob(org);
  const page = await openPhone(org.surveyor, {
    device: { isLocationEnabled: false, isApproximate: true, gpsMode: 'cached', gpsAccuracyM: 80 },
  });
  await startCapture(page);

  const refusals = [
    ['Location is switched off', { isLocationEnabled: true }],
    ['Only approximate location is allowed', { isApproximate: false }],
    ['This position is old', { gpsMode: 'live' }],
    ['Accuracy is only ±80 m', { gpsAccuracyM: 51 }],
  ] as const;
  for (const [message, remedy] of refusals) {
    await expect(getText(page, message)).toBeVisible();
    await expect(getButton(page, 'Use this position')).toHaveCount(0);
    await setDevice(page, remedy);
    await getButton(page, 'Try again').click();
  }
  await setDevice(page, { gpsAccuracyM: 50 });
  await expect(getButton(page, 'Use this position')).toBeEnabled();
});

test('without a fix, capture times out and the form keeps its input', async ({
  org,
  openPhone,
}) => {
  await seedJob(org);
  const page = await openPhone(org.surveyor, { device: { gpsMode: 'none' } });
  await page.clock.install();
  await openJob(page);
  await openCandidate(page);
  await getInput(page, 'Latitude').fill('39.76');
  await getButton(page, 'Capture surveyed location').click();
  await expect(getText(page, 'Waiting for GPS')).toBeVisible();

  await page.clock.fastForward('00:30');
  await expect(getText(page, 'No GPS signal')).toBeVisible();
  await getButton(page, 'Try again').click();
  await expect(getText(page, 'Waiting for GPS')).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(getInput(page, 'Latitude')).toHaveValue('39.76');
});

test('a captured position survives a rotation, and Back asks before dropping it', async ({
  org,
  openPhone,
}) => {
  await seedJob(org);
  const page = await openPhone(org.surveyor);
  await startCapture(page);
  await getButton(page, 'Use this position').click();
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(getButton(page, 'Capture again')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getText(page, 'Discard your changes?')).toBeVisible();
});
