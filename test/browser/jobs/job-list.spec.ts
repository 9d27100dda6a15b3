import { expect } from '@playwright/test';
import { test } from '@/test/browser/support/fixtures';
import {
  captureLocation,
  getRow,
  getSyncBadge,
  openJob,
  pickFromSheet,
  returnToJobs,
  seedJob,
  waitForPendingCount,
} from '@/test/browser/support/jobs';
import {
  chooseOption,
  getButton,
  getText,
  setDevice,
  submitSignIn,
} from '@/test/browser/support/phone';
import { buildJobItem, buildSiteItem, buildUpdateItem } from '@/test/support/push-items';

test('the office narrows the list by count card, filter and search', async ({ org, openPhone }) => {
  await seedJob(org, { dueDate: '2020-01-01' }, { name: 'Late audit' });
  await seedJob(org, { dueDate: '2099-01-01', type: 'wifi_install' }, { name: 'Cafe install' });
  await seedJob(
    org,
    { dueDate: '2099-01-01', assigneeId: org.installer.id },
    { name: 'Depot audit' },
  );
  const page = await openPhone(org.coordinator);
  const rows = getRow(page, 'DEN-');

  await getButton(page, 'Overdue: 1').click();
  await expect(rows).toHaveText([/Late audit.*Overdue · Jan 1, 2020/]);

  await getButton(page, 'To do: 3').click();
  await getButton(page, 'Filters').click();
  await chooseOption(page, 'Type', 'Asset audit');
  await pickFromSheet(page, 'Assignee', 'Test installer');
  await getButton(page, 'Done').click();
  await expect(rows).toHaveText([/Depot audit/]);

  await page.getByRole('searchbox').fill('café');
  await getButton(page, 'Search all jobs').click();
  await expect(rows).toHaveText([/Cafe install/]);
});

test('a job opens with its loading state while the database is busy', async ({
  org,
  openPhone,
}) => {
  await seedJob(org);
  const page = await openPhone(org.surveyor);
  const row = getRow(page, 'Larimer rooftop');
  await expect(row).toBeVisible();
  await setDevice(page, { databaseMode: 'stalled' });

  await row.click();

  await expect(page.getByRole('heading', { name: 'Site', exact: true })).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('the list loads further pages as it scrolls', async ({ org, openPhone }) => {
  const sites = Array.from({ length: 60 }, (_, index) =>
    buildSiteItem({ code: `DEN-${100 + index}` }),
  );
  await org.coordinator.seedItems([
    ...sites,
    ...sites.map(({ entityId }) => buildJobItem(entityId, org.surveyor.id)),
  ]);
  const page = await openPhone(org.surveyor);
  await getRow(page, 'DEN-100').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(getRow(page, 'DEN-159')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('a due date is the same day in every time zone', async ({ org, openPhone }) => {
  await seedJob(org, { dueDate: '2099-03-01' });
  for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Kiritimati']) {
    const page = await openPhone(org.surveyor, { timezoneId });
    await expect(getText(page, 'Due Mar 1, 2099')).toBeVisible();
  }
});

test('"No jobs assigned" waits for an interrupted first sync to complete', async ({
  org,
  openPhone,
}) => {
  const page = await openPhone(null);
  await page.route(
    ({ pathname }) => pathname === '/sync',
    async (route) => {
      if (route.request().url().includes('since=')) {
        return route.abort();
      }
      const response = await route.fetch();
      return route.fulfill({ response, json: { ...(await response.json()), hasMore: true } });
    },
  );
  await submitSignIn(page, org.surveyor);
  await expect(getText(page, "The download isn't finished")).toBeVisible();
  await expect(getText(page, 'No jobs assigned')).toHaveCount(0);

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await expect(getText(page, 'No jobs assigned')).toBeVisible();
});

test('the sync badge counts offline work until it is sent', async ({ org, openPhone }) => {
  await seedJob(org);
  const page = await openPhone(org.surveyor);
  await setDevice(page, { isOffline: true });
  await openJob(page);
  await captureLocation(page);
  await returnToJobs(page);
  await waitForPendingCount(page, 1);

  await setDevice(page, { isOffline: false });
  await waitForPendingCount(page, 0);
  await getSyncBadge(page).click();
  await expect(page).toHaveURL('/queue');
});

test('a draft stays reachable after its job is reassigned', async ({ org, openPhone }) => {
  const { jobId } = await seedJob(org, { type: 'cbrs_survey' });
  const page = await openPhone(org.surveyor);
  await openJob(page);
  await getButton(page, 'Start survey').click();
  await expect
    .poll(() => org.coordinator.pullRecord('job', jobId))
    .toMatchObject({ status: 'in_progress' });
  await org.coordinator.seedItems([
    buildUpdateItem('job', jobId, { assigneeId: org.installer.id }),
  ]);

  await page.goto('/');
  await expect(getText(page, 'Your drafts for cancelled or reassigned jobs')).toBeVisible();
  await expect(getText(page, 'No jobs assigned')).toBeVisible();
  await openJob(page);
  await expect(getText(page, "This job is now someone else's")).toBeVisible();
  await getRow(page, 'Draft').click();
  await expect(page).toHaveURL(/\/survey\//);
});
