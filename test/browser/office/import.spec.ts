import { expect, type Page } from '@playwright/test';
import { test } from '@/test/browser/support/fixtures';
import { pickFromSheet, seedJob } from '@/test/browser/support/jobs';
import { chooseImportFile, openOfficeTool } from '@/test/browser/support/office';
import { getButton, getText } from '@/test/browser/support/phone';
import type { TestOrg } from '@/test/support/server-org';

const HEADER = 'Code,Name,Latitude,Longitude';

async function previewRows(page: Page, rows: readonly string[]) {
  await openOfficeTool(page, 'Import');
  await chooseImportFile(page, 'sites.csv', rows.join('\n'));
}

async function pullSites(org: TestOrg) {
  return (await org.coordinator.pullAll()).changes.site;
}

test('the preview says what changes, and saves nothing', async ({ org, openPhone }) => {
  await seedJob(org, {}, { code: 'A-1' });
  const page = await openPhone(org.coordinator);
  await previewRows(page, [HEADER, 'a-1,Larimer mast,39.7535,-104.995', 'A-2,Blake,39.76,-104.99']);

  await expect(getText(page, 'Was “Larimer rooftop” · Moves 111 m')).toBeVisible();
  await getButton(page, 'New: 1').click();
  await expect(getText(page, 'A-2 · 39.760000, -104.990000')).toBeVisible();
  expect(await pullSites(org)).toMatchObject([{ name: 'Larimer rooftop' }]);
});

test('a row with a problem blocks the import until it is left out', async ({ org, openPhone }) => {
  const page = await openPhone(org.coordinator);
  await previewRows(page, [HEADER, 'A-1,Larimer,39.75,-104.99', 'A-2,Blake,,']);
  await expect(getText(page, /^Row 3\s*Latitude and longitude are blank/)).toBeVisible();
  await expect(getButton(page, 'Import 1 site')).toBeDisabled();

  await page.getByRole('switch', { name: 'Leave out 1 row' }).click();
  await getButton(page, 'Import 1 site').click();

  await expect.poll(() => pullSites(org)).toMatchObject([{ code: 'A-1' }]);
});

test('one tap corrects swapped columns', async ({ org, openPhone }) => {
  const page = await openPhone(org.coordinator);
  await previewRows(page, [HEADER, 'A-1,Larimer,-104.99,39.75']);
  await getButton(page, 'Swap latitude and longitude').click();
  await getButton(page, 'Import 1 site').click();

  await expect
    .poll(() => pullSites(org))
    .toMatchObject([{ plannedLat: 39.75, plannedLng: -104.99 }]);
});

test('an unusual position can be accepted', async ({ org, openPhone }) => {
  await seedJob(org);
  const page = await openPhone(org.coordinator);
  await previewRows(page, [HEADER, 'A-1,Alxa,39.75,104.99']);
  await page.getByRole('switch', { name: 'The unusual positions are right' }).click();
  await getButton(page, 'Import 1 site').click();

  await expect(getText(page, '1 site imported')).toBeVisible();
});

test('the chooser reads a field from another column', async ({ org, openPhone }) => {
  const page = await openPhone(org.coordinator);
  await previewRows(page, [`${HEADER},Landmark`, 'A-1,Larimer,39.75,-104.99,Clock tower']);
  await getButton(page, 'Columns').click();
  await pickFromSheet(page, 'Name', 'Landmark');
  await getButton(page, 'Use these columns').click();
  await getButton(page, 'Import 1 site').click();

  await expect.poll(() => pullSites(org)).toMatchObject([{ name: 'Clock tower' }]);
});

test('an import of 10,000 rows shows its progress', async ({ org, openPhone }) => {
  const rows = Array.from({ length: 10_000 }, (_, index) =>
    [`S-${index}`, `Pole ${index}`, 39 + (index % 100) / 100, -105 + index / 10_000].join(),
  );
  const page = await openPhone(org.coordinator);
  await previewRows(page, [HEADER, ...rows]);
  await getButton(page, 'Import 10,000 sites').click();

  await expect(getText(page, 'Saving the sites…')).toBeVisible();
  const progressBar = page.getByRole('progressbar', { name: 'Syncing the sites' });
  await expect(progressBar).toHaveAttribute('aria-valuenow', /^[1-9]/, { timeout: 90_000 });
  await expect(getButton(page, 'Assign these sites')).toBeEnabled({ timeout: 90_000 });
});
