import { expect, type Page } from '@playwright/test';
import { test } from '@/test/browser/support/fixtures';
import { getRow, seedJob } from '@/test/browser/support/jobs';
import { downloadFile, openOfficeTool, seedApprovedSurvey } from '@/test/browser/support/office';
import { chooseOption, getButton, getText, setDevice } from '@/test/browser/support/phone';
import { buildUpdateItem } from '@/test/support/push-items';

async function openPackageSheet(page: Page) {
  await openOfficeTool(page, 'Approved: 1');
  await getRow(page, 'Larimer rooftop').click();
  await getButton(page, 'Close-out package').click();
}

test('a package names the photos that have not arrived', async ({ org, openPhone }) => {
  await seedApprovedSurvey(org, { uploadedCount: 1, photo: { caption: 'North bracket' } });
  const page = await openPhone(org.coordinator);
  await openPackageSheet(page);
  await getRow(page, 'PDF report').click();

  await expect(page.getByRole('alert')).toContainText('North bracket · Test surveyor');
});

test('registration data names the missing values', async ({ org, openPhone }) => {
  await seedApprovedSurvey(org);
  const page = await openPhone(org.coordinator);
  await openPackageSheet(page);
  await getRow(page, 'CBRS registration data').click();

  await expect(page.getByRole('alert')).toContainText(/SAS user ID.*FCC ID.*Radio serial/s);
});

test('complete registration data is shared as a file', async ({ org, openPhone }) => {
  const radio = { fccId: '2AG32SC4800', cbsdSerialNumber: 'SN-0042' };
  await org.admin.seedItems([buildUpdateItem('org', org.id, { sasUserId: 'harbor' })]);
  await seedApprovedSurvey(org, { answers: radio });
  const page = await openPhone(org.coordinator);
  await openPackageSheet(page);

  const { content } = await downloadFile(page, 'CBRS registration data');
  expect(JSON.parse(String(content)).registrationRequest).toMatchObject([
    { userId: 'harbor', ...radio },
  ]);
});

test('an export is shared in the chosen format', async ({ org, openPhone }) => {
  await seedJob(org, {}, { name: 'Peña Boulevard' });
  const page = await openPhone(org.coordinator);
  await openOfficeTool(page, 'Export');
  await chooseOption(page, 'Format', 'CSV');

  const { name, content } = await downloadFile(page, 'Save or share');
  expect(name).toMatch(/^sites-[\d-]+\.csv$/);
  expect(String(content)).toContain('Peña Boulevard');
});

test('a download that is cut off says so', async ({ org, openPhone }) => {
  const page = await openPhone(org.coordinator);
  await page.route('**/exports/*', (route) => route.abort());
  await openOfficeTool(page, 'Export');
  await getButton(page, 'Save or share').click();

  await expect(page.getByRole('alert')).toContainText("The file wasn't downloaded");
});

test('offline, an export says that it needs a connection', async ({ org, openPhone }) => {
  const page = await openPhone(org.coordinator);
  await setDevice(page, { isOffline: true });
  await openOfficeTool(page, 'Export');

  await expect(getText(page, 'This needs a connection')).toBeVisible();
});
