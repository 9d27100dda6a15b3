import { expect, type Page } from '@playwright/test';
import { test } from '@/test/browser/support/fixtures';
import { openJob, returnToJobs, seedJob } from '@/test/browser/support/jobs';
import { chooseOption, getButton, getField, getInput, getText } from '@/test/browser/support/phone';
import { enterAnswer, openDraft, openSection, seedDraft } from '@/test/browser/support/survey';
import { CBRS_ANSWERS } from '@/test/support/survey-answers';

function expandSection(page: Page, title: string) {
  return getButton(page, new RegExp(`^${title} \\d+ field`)).click();
}

test('a new version reaches new surveys, while an open draft finishes on its own', async ({
  org,
  openPhone,
}) => {
  const { surveyId } = await seedDraft(org, CBRS_ANSWERS);
  const pullSurvey = () => org.surveyor.pullRecord('surveyResponse', surveyId);
  const surveyor = await openPhone(org.surveyor);
  await openDraft(surveyor);

  const admin = await openPhone(org.admin);
  await admin.goto('/admin/forms');
  await getButton(admin, /^CBRS survey/).click();
  await expandSection(admin, 'Access');
  await getButton(admin, 'Add field').click();
  await getInput(admin, 'Label').fill('Gate code');
  await admin.getByRole('switch', { name: 'Required' }).click();
  await getButton(admin, 'Save').click();
  await getButton(admin, 'Publish').click();
  await admin.getByRole('dialog').getByRole('button', { name: 'Publish' }).click();
  await expect.poll(async () => (await org.admin.pullAll()).changes.formTemplate).toHaveLength(3);
  await seedJob(org, { type: 'cbrs_survey' }, { name: 'Blake pole' });

  await enterAnswer(surveyor, 'Address', '1430 Larimer St');
  await expect.poll(pullSurvey).toHaveProperty('values.address');
  await getButton(surveyor, 'Submit').click();
  await expect.poll(pullSurvey).toMatchObject({ status: 'submitted', templateVersion: 1 });

  await returnToJobs(surveyor);
  await openJob(surveyor, 'Blake pole');
  await getButton(surveyor, 'Start survey').click();
  await expect(getInput(surveyor, 'Gate code')).toBeVisible();
});

test('unpublished edits survive a reload and work in the preview', async ({ org, openPhone }) => {
  const page = await openPhone(org.admin);
  await page.goto('/admin/forms/cbrs_survey');
  await getButton(page, 'Add section').click();
  await getInput(page, 'Title').fill('Roof safety');
  await getButton(page, 'Show it: Always').click();
  await getButton(page, 'Access method').click();
  await page.getByRole('checkbox', { name: 'Roof' }).click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Add field').click();
  await getInput(page, 'Label').fill('Fall protection');
  await chooseOption(page, 'Type of answer', 'Choice');
  await getInput(page, 'Option 1').fill('Guardrail');
  await getInput(page, 'Option 2').fill('Anchor');
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Fall protection/)).toBeVisible();

  await page.reload();
  await getButton(page, 'Move Roof safety up').click();
  await getButton(page, 'Preview').click();
  await chooseOption(page, 'Access method', 'Roof');
  await openSection(page, 'Roof safety');

  const options = getField(page, 'Fall protection').getByRole('radio');
  await expect(options).toHaveText(['Guardrail', 'Anchor']);
  await expect(page.getByRole('tab').last()).toContainText('Outcome');
});

test('removing a field that SAS registration reads warns first', async ({ org, openPhone }) => {
  const page = await openPhone(org.admin);
  await page.goto('/admin/forms/cbrs_survey');
  await expandSection(page, 'Radio');
  await getButton(page, /^FCC ID/).click();

  await getButton(page, 'Remove field').click();
  await expect(getText(page, 'SAS registration data reads: FCC ID.')).toBeVisible();
  await getButton(page, 'Remove').click();

  await expect(getButton(page, 'Radio 7 fields')).toBeVisible();
});
