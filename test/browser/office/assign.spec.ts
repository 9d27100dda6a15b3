import { expect } from '@playwright/test';
import { test } from '@/test/browser/support/fixtures';
import { pickFromSheet, seedJob } from '@/test/browser/support/jobs';
import { openOfficeTool } from '@/test/browser/support/office';
import { chooseOption, getButton, getText } from '@/test/browser/support/phone';

test('a site with an open job of the same type is skipped', async ({ org, openPhone }) => {
  await seedJob(org, { type: 'asset_audit' });
  const { siteId } = await seedJob(org, { type: 'cbrs_survey' });
  const page = await openPhone(org.coordinator, { viewport: { width: 1024, height: 768 } });
  await openOfficeTool(page, 'Assign');
  await getButton(page, 'Select all (2)').click();
  await chooseOption(page, 'Type', 'Asset audit');
  await pickFromSheet(page, 'Assignee', 'Test installer');
  await expect(getText(page, '1 site already has an open job of this type')).toBeVisible();
  await getButton(page, 'Assign 1 job').click();

  await expect
    .poll(async () => (await org.installer.pullAll()).changes.job)
    .toMatchObject([{ siteId }]);
});

test('only the checked jobs are reassigned', async ({ org, openPhone }) => {
  for (const name of ['Blake', 'Colfax', 'Downing']) {
    await seedJob(org, { dueDate: '2999-01-01' }, { name });
  }
  const page = await openPhone(org.coordinator);
  await openOfficeTool(page, 'Reassign');
  await getButton(page, 'Select all (3)').click();
  await page.getByRole('checkbox', { name: 'Colfax' }).click();
  await getButton(page, 'Continue').click();
  await pickFromSheet(page, 'New assignee', 'Test installer');
  await getButton(page, 'Reassign 2 jobs').click();

  await expect.poll(async () => (await org.installer.pullAll()).changes.job).toHaveLength(2);
  await getButton(page, 'Test surveyor: 1').click();
  await expect(getText(page, 'Colfax')).toBeVisible();
});
