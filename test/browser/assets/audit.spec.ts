import { expect } from '@playwright/test';
import {
  expectServerRecords,
  fillEquipment,
  saveEditor,
  seedAssets,
} from '@/test/browser/support/assets';
import { scanBarcode, showBarcode } from '@/test/browser/support/capture';
import { test } from '@/test/browser/support/fixtures';
import { getRow, openJob } from '@/test/browser/support/jobs';
import { getButton, getText } from '@/test/browser/support/phone';

test('an audit reports confirmed, missing and new assets to the office', async ({
  org,
  openPhone,
}) => {
  const { jobId } = await seedAssets(
    org,
    ...['KR1', 'KR2', 'KR3', 'KR4', 'KR5'].map((serial) => ({ serial })),
  );
  const page = await openPhone(org.surveyor);
  await openJob(page);
  await getButton(page, 'Start audit').click();
  await page.getByRole('checkbox', { name: 'KR1' }).click();

  await getButton(page, 'Scan labels').click();
  await showBarcode(page, 'KR2');
  await expect(getText(page, '2 of 5 checked')).toBeVisible();
  await showBarcode(page, 'S/N: kr3');
  await expect(getText(page, '3 of 5 checked')).toBeVisible();
  await scanBarcode(page, 'KR6');
  await fillEquipment(page);
  await saveEditor(page);
  await getButton(page, 'Done').click();

  await getButton(page, 'Options for KR4').click();
  await getButton(page, 'Mark missing').click();
  await expect(getText(page, '5 of 6 checked')).toBeVisible();
  await getButton(page, 'Complete').click();
  await getButton(page, 'Mark missing and complete').click();
  await expectServerRecords(org, 'job').toMatchObject([{ status: 'submitted' }]);

  const officePage = await openPhone(org.coordinator);
  await officePage.goto(`/job/${jobId}/audit`);
  await expect(getRow(officePage, 'Kestrel')).toHaveText([
    /MissingKR4/,
    /MissingKR5/,
    /AddedKR6/,
    /ConfirmedKR1/,
    /ConfirmedKR2/,
    /ConfirmedKR3/,
  ]);
});
