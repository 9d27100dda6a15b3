import { expect, type Page } from '@playwright/test';
import { test } from '@/test/browser/support/fixtures';
import { getButton, getInput, getText, setDevice } from '@/test/browser/support/phone';
import { openDraft, seedDraft } from '@/test/browser/support/survey';

let page: Page;

test.beforeEach(async ({ org, openPhone }) => {
  await seedDraft(org);
  page = await openPhone(org.surveyor, { device: { isArBroken: true } });
  await openDraft(page, 'Structure');
  await getInput(page, 'Structure height').fill('12.5');
  await getButton(page, 'Measure Antenna center height').click();
  await expect(getText(page, 'This screen stopped working')).toBeVisible();
});

test('an error in one screen shows a way back and keeps the draft', async () => {
  await getButton(page, 'Back').click();

  await expect(getInput(page, 'Structure height')).toHaveValue('12.5');
});

test('a tool that failed can be opened again, and returns its value', async () => {
  await setDevice(page, { isArSupported: false });
  await getButton(page, 'Try again').click();
  await getButton(page, 'Measure Antenna center height').click();
  await getInput(page, 'Height').fill('7.5');
  await getButton(page, 'Accept').click();

  await expect(getInput(page, 'Antenna center height')).toHaveValue('7.5');
});
