import { expect, type Page } from '@playwright/test';
import { test } from '@/test/browser/support/fixtures';
import { getRow, returnToJobs, seedJob } from '@/test/browser/support/jobs';
import { getMessage } from '@/test/browser/support/messages';
import {
  getButton,
  getText,
  openTab,
  setDevice,
  signInAndSync,
} from '@/test/browser/support/phone';
import { buildCreateItem, buildUpdateItem } from '@/test/support/push-items';
import type { TestUser } from '@/test/support/server-org';

async function fetchPushToken(user: TestUser) {
  return (await user.pullRecord('user', user.id)).pushToken;
}

/** Starts the app with a tap on the push of the only notification of `user`. */
async function launchFromPush(page: Page, user: TestUser) {
  const [{ id, kind, refId }] = (await user.pullAll()).changes.notification;
  // The tap is delivered when the stand-ins are created, before the app mounts.
  await page.addInitScript(
    (pushData) => {
      Object.defineProperty(window, 'mastlineDevice', {
        configurable: true,
        set(device) {
          Object.defineProperty(window, 'mastlineDevice', { value: device });
          device.tapPush(pushData);
        },
      });
    },
    { notificationId: id, kind, refId, count: 1 },
  );
  await page.goto('/');
}

test('an inbox item opens its record and becomes read', async ({ org, openPhone }) => {
  const { siteId } = await seedJob(org);
  await org.coordinator.seedItems([buildCreateItem('message', { siteId, text: 'Gate code 4417' })]);
  const page = await openPhone(org.surveyor);
  await getButton(page, 'Notifications, 2 unread').click();

  await getButton(page, /^Message from Test coordinator/).click();

  await expect(getMessage(page, 'Gate code 4417')).toBeVisible();
  await returnToJobs(page);
  await expect(getButton(page, 'Notifications, 1 unread')).toBeVisible();
});

test("an inbox item's age advances while it is shown", async ({ org, openPhone }) => {
  await seedJob(org);
  const page = await openPhone(org.surveyor);
  // A sync would set the app's clock back to the server's.
  await setDevice(page, { isOffline: true });
  await page.clock.install();
  await getButton(page, /^Notifications/).click();
  await expect(getButton(page, /Larimer rooftop/)).toContainText('just now');

  await page.clock.fastForward('02:00:00');

  await expect(getButton(page, /Larimer rooftop/)).toContainText('2 hours ago');
});

test('the inbox shows a review result with its site and note', async ({ org, openPhone }) => {
  const { jobId } = await seedJob(org);
  await org.coordinator.seedItems([
    buildUpdateItem('job', jobId, { status: 'cancelled', reviewNote: 'Lease ended' }),
  ]);
  const page = await openPhone(org.surveyor);

  await getButton(page, /^Notifications/).click();

  await expect(getButton(page, /^Job cancelled/)).toContainText(
    /Larimer rooftop · Asset audit.*Lease ended/,
  );
});

test('marking all as read reaches the server', async ({ org, openPhone }) => {
  await seedJob(org);
  await seedJob(org);
  const page = await openPhone(org.surveyor);
  await getButton(page, 'Notifications, 2 unread').click();

  await getButton(page, 'Mark all as read').click();

  await expect
    .poll(async () => (await org.surveyor.pullAll()).changes.notification)
    .toMatchObject([{ read: true }, { read: true }]);
});

test('a sync failure appears in the inbox and opens the queue', async ({ org, openPhone }) => {
  const page = await openPhone(org.surveyor);
  await page.route(/\/sync\?/, (route) => route.fulfill({ status: 500 }));
  await getButton(page, 'Notifications').click();
  const failureRow = getButton(page, /^Sync failed/);
  // Each received push starts an attempt without waiting for the backoff.
  await expect(async () => {
    await page.evaluate(() => window.mastlineDevice.receivePush({}));
    await expect(failureRow).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 60_000 });

  await failureRow.click();

  await expect(page).toHaveURL('/queue');
});

test('a push tap from a cold start opens a job that has not synced yet', async ({
  org,
  openPhone,
}) => {
  const page = await openPhone(org.surveyor);
  await page.route('/closed', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/closed');
  const { siteId, jobId } = await seedJob(org);

  await launchFromPush(page, org.surveyor);

  await expect(page).toHaveURL(`/site/${siteId}?jobId=${jobId}`);
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Notifications')).toBeVisible();
});

test('a push tap while offline opens its job once the phone reconnects', async ({
  org,
  openPhone,
}) => {
  const page = await openPhone(org.surveyor);
  await setDevice(page, { isOffline: true });
  await seedJob(org);
  await launchFromPush(page, org.surveyor);
  await expect(getText(page, "Can't sync while offline")).toBeVisible();

  await setDevice(page, { isOffline: false });

  await expect(page.getByRole('heading', { name: 'Larimer rooftop' })).toBeVisible();
});

test('the push token moves to the next user who signs in', async ({ org, openPhone }) => {
  const page = await openPhone(org.surveyor);
  await expect.poll(() => fetchPushToken(org.surveyor)).not.toBeNull();
  const pushToken = await fetchPushToken(org.surveyor);

  await openTab(page, 'Profile');
  await getRow(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await signInAndSync(page, org.installer);

  await expect.poll(() => fetchPushToken(org.installer)).toBe(pushToken);
  expect(await fetchPushToken(org.surveyor)).toBeNull();
});
