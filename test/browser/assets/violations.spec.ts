import { expect } from '@playwright/test';
import { expectServerRecords, openSiteTab, saveEditor } from '@/test/browser/support/assets';
import { test } from '@/test/browser/support/fixtures';
import { getRow, seedJob } from '@/test/browser/support/jobs';
import { chooseOption, getButton, getInput, getText } from '@/test/browser/support/phone';
import { getThumbnails, takePhotos } from '@/test/browser/support/photos';
import { buildViolationItem } from '@/test/support/push-items';

test('a violation is logged with a photo', async ({ org, openPhone }) => {
  const { siteId } = await seedJob(org);
  const page = await openPhone(org.surveyor);
  await openSiteTab(page, 'Violations');
  await getButton(page, 'Log violation').click();
  await chooseOption(page, 'Category', 'Pole condition');
  await chooseOption(page, 'Severity', 'High');
  await getInput(page, 'Pole or attachment').fill('XE-4471');
  await getInput(page, 'Description').fill('Rot at the base');
  await takePhotos(page, page);
  await saveEditor(page);

  await getRow(page, 'Rot at the base').click();
  await expect(getThumbnails(page, 'Uploaded')).toHaveCount(1);
  await expectServerRecords(org, 'violation').toMatchObject([
    { siteId, category: 'pole_condition', severity: 'high', reference: 'XE-4471' },
  ]);
});

test('a voided violation is read-only and leaves the list', async ({ org, openPhone }) => {
  const { siteId } = await seedJob(org);
  await org.coordinator.seedItems([buildViolationItem(siteId)]);
  const page = await openPhone(org.surveyor);
  await openSiteTab(page, 'Violations');
  await getRow(page, 'No bond').click();
  await getButton(page, 'Void violation').click();
  await getInput(page, 'Reason').fill('Wrong pole');
  await getButton(page, 'Void').click();
  await expectServerRecords(org, 'violation').toMatchObject([{ voidReason: 'Wrong pole' }]);
  await expect(getButton(page, 'Edit')).toBeHidden();
  await getButton(page, 'Back').click();
  await expect(getText(page, 'No violations')).toBeVisible();
});
