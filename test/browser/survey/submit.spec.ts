import { expect } from '@playwright/test';
import { test } from '@/test/browser/support/fixtures';
import { getButton, getField, getInput, getText } from '@/test/browser/support/phone';
import { getThumbnails } from '@/test/browser/support/photos';
import { openDraft, openSection, seedDraft } from '@/test/browser/support/survey';
import { POINT_400_M_AWAY, buildCandidateItem, buildUpdateItem } from '@/test/support/push-items';
import { CBRS_ANSWERS } from '@/test/support/survey-answers';

test('acceptance check 3: a blank required field blocks Submit with an inline error', async ({
  org,
  openPhone,
}) => {
  const { surveyId } = await seedDraft(org, { ...CBRS_ANSWERS, grounded: null });
  const page = await openPhone(org.surveyor, { viewport: { width: 360, height: 560 } });
  await openDraft(page);

  await getButton(page, 'Submit').click();

  const error = getField(page, 'Grounded?').getByRole('alert');
  await expect(error).toHaveText('This is required.');
  await expect(error).toBeInViewport();
  expect(await org.surveyor.pullRecord('surveyResponse', surveyId)).toMatchObject({
    status: 'draft',
  });
});

test('acceptance check 4: a submission 400 m away needs a reason and is flagged', async ({
  org,
  openPhone,
}) => {
  const { surveyId, jobId } = await seedDraft(org, CBRS_ANSWERS);
  const page = await openPhone(org.surveyor, { device: { position: POINT_400_M_AWAY } });
  await openDraft(page);
  const overrideReason = 'The road is closed past the gate';

  await getButton(page, 'Submit').click();
  const dialog = page.getByRole('dialog').filter({ has: page.getByRole('textbox') });
  await dialog.getByRole('textbox').fill(overrideReason);
  await dialog.getByRole('button', { name: /^Submit/ }).click();

  const expected = { status: 'submitted', insideGeofence: false, overrideReason };
  await expect
    .poll(() => org.coordinator.pullRecord('surveyResponse', surveyId))
    .toMatchObject(expected);
  await expect.poll(() => org.coordinator.pullRecord('job', jobId)).toMatchObject(expected);
});

test('a double tap on Submit submits once, and the survey is then read-only', async ({
  org,
  openPhone,
}) => {
  const { surveyId, jobId } = await seedDraft(org, CBRS_ANSWERS);
  const page = await openPhone(org.surveyor);
  await openDraft(page);

  await getButton(page, 'Submit').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expect
    .poll(() => org.coordinator.pullRecord('job', jobId))
    .toMatchObject({ status: 'submitted' });
  expect(await page.getByRole('alert').count()).toBe(0);
  await page.goto(`/survey/${surveyId}`);
  await expect(getField(page, 'Antenna gain')).toContainText('16 dBi');
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test("an alternate's survey starts from the primary's answers, without its photos", async ({
  org,
  openPhone,
}) => {
  const { siteId } = await seedDraft(org, { ...CBRS_ANSWERS, owner: 'Larimer Holdings' });
  await org.coordinator.seedItems([buildCandidateItem(siteId)]);
  const page = await openPhone(org.surveyor);
  await openDraft(page);
  await getButton(page, 'Submit').click();
  await expect(getText(page, 'Still to survey: Alternate A.')).toBeVisible();
  await getButton(page, 'This survey only').click();

  await getField(page, 'Alternate A').getByRole('button').last().click();
  await getButton(page, /^Start from the primary's answers/).click();

  await expect(getInput(page, 'Property owner')).toHaveValue('Larimer Holdings');
  await openSection(page, 'Photos');
  await expect(getField(page, 'Overview photo')).toBeVisible();
  await expect(getThumbnails(page)).toHaveCount(0);
});

test('the survey of a cancelled job still reaches the office', async ({ org, openPhone }) => {
  const { surveyId, jobId } = await seedDraft(org, CBRS_ANSWERS);
  await org.coordinator.seedItems([buildUpdateItem('job', jobId, { status: 'cancelled' })]);
  const page = await openPhone(org.surveyor);
  await page.goto(`/survey/${surveyId}`);
  await expect(getText(page, 'This job is no longer open for you')).toBeVisible();

  await getButton(page, 'Submit').click();

  await expect
    .poll(() => org.coordinator.pullRecord('surveyResponse', surveyId))
    .toMatchObject({ status: 'submitted' });
});

test('a deleted draft gives way to an empty one', async ({ org, openPhone }) => {
  await seedDraft(org, { owner: 'Larimer Holdings' });
  const page = await openPhone(org.surveyor);
  await openDraft(page);

  await getButton(page, 'Delete draft').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Start survey').click();

  await expect(getInput(page, 'Property owner')).toHaveValue('');
});
