import { expect } from 'vitest';
import { buildCreateItem, buildJobItem, buildUpdateItem } from '@/test/support/push-items';
import type { TestServer } from '@/test/support/server';
import {
  getPushToken,
  registerPushToken,
  waitForRetry,
  waitUntil,
} from '@/test/support/server-scenario';
import { test as serverTest } from '@/test/support/server-test';

const test = serverTest.extend({
  pushToken: async ({ org }, provide) => provide(await registerPushToken(org.installer)),
  /** Assigns `count` jobs to the installer in one push, and resolves to the last job's id. */
  assignJobs: ({ org, site }, provide) =>
    provide(async (count = 1) => {
      const items = Array.from({ length: count }, () =>
        buildJobItem(site.siteId, org.installer.id),
      );
      await org.coordinator.seedItems(items);
      return items.at(-1).entityId;
    }),
});

/** The messages that `pushToken` has received once no push is pending. */
async function waitForMessages(server: TestServer, pushToken: string) {
  await waitUntil(async () => (await server.queryRows('select from pending_pushes')).length === 0);
  return server.push.messages.filter(({ to }) => to === pushToken);
}

test('an assignment names its job and its notification', async ({
  server,
  org,
  pushToken,
  assignJobs,
}) => {
  const jobId = await assignJobs();
  const [notification] = (await org.installer.pullAll()).changes.notification;
  expect(await waitForMessages(server, pushToken)).toMatchObject([
    {
      title: 'New job assigned',
      body: 'Asset audit · Larimer rooftop',
      data: { notificationId: notification.id, kind: 'assignment', refId: jobId, count: 1 },
    },
  ]);
});

test('a message and a review carry their text', async ({
  server,
  org,
  site,
  pushToken,
  assignJobs,
}) => {
  const jobId = await assignJobs();
  await org.coordinator.seedItems([
    buildCreateItem('message', { siteId: site.siteId, text: 'The gate is open' }),
    buildUpdateItem('job', jobId, { status: 'cancelled', reviewNote: 'Lease ended' }),
  ]);
  const messages = await waitForMessages(server, pushToken);
  expect(messages.filter(({ data }) => data.kind !== 'assignment')).toMatchObject([
    {
      title: 'Test coordinator · Larimer rooftop',
      body: 'The gate is open',
      data: { refId: site.siteId },
    },
    {
      title: 'Job cancelled',
      body: 'Asset audit · Larimer rooftop: Lease ended',
      data: { refId: jobId },
    },
  ]);
});

test('assignments over several pushes during an outage arrive after it as one message', async ({
  server,
  pushToken,
  assignJobs,
}) => {
  await server.push.stop();
  await assignJobs(30);
  await assignJobs(20);
  await waitForRetry(server, 'send_pushes');
  await server.push.restart();
  expect(await waitForMessages(server, pushToken)).toMatchObject([
    { title: '50 new jobs assigned', data: { count: 50 } },
  ]);
});

test('messages go in batches of up to 100', async ({ server, org, site }) => {
  const pushToken = await registerPushToken(org.coordinator);
  await waitForMessages(server, pushToken);
  await org.surveyor.seedItems(
    Array.from({ length: 150 }, () =>
      buildCreateItem('message', { siteId: site.siteId, text: 'Hi' }),
    ),
  );
  expect(await waitForMessages(server, pushToken)).toHaveLength(150);
  expect(server.push.batchSizes.slice(-2)).toEqual([100, 50]);
});

test('marking a notification read sends no second message', async ({
  server,
  org,
  pushToken,
  assignJobs,
}) => {
  await assignJobs();
  const [{ data }] = await waitForMessages(server, pushToken);
  await org.installer.seedItems([
    buildUpdateItem('notification', data.notificationId, { read: true }),
  ]);
  expect(await waitForMessages(server, pushToken)).toHaveLength(1);
});

test('a disabled user gets no message', async ({ server, org, site }) => {
  const pushToken = await registerPushToken(org.coordinator);
  await org.admin.seedItems([
    buildUpdateItem('user', org.coordinator.id, { authorized: false }),
    buildCreateItem('message', { siteId: site.siteId, text: 'New gate code' }),
  ]);
  expect(await waitForMessages(server, pushToken)).toEqual([]);
});

test('a message is in the language of the phone that registered the token', async ({
  server,
  org,
  assignJobs,
}) => {
  const pushToken = 'ExponentPushToken[spanish]';
  const items = [buildUpdateItem('user', org.installer.id, { pushToken })];
  await org.installer.post('/sync/push', { items }, { 'accept-language': 'es' });
  await assignJobs();
  expect(await waitForMessages(server, pushToken)).toMatchObject([
    { title: 'Nuevo trabajo asignado' },
  ]);
});

test("a token of another Expo project does not block the batch's other messages", async ({
  server,
  org,
  site,
}) => {
  const pushToken = await registerPushToken(org.coordinator);
  server.push.otherProjectTokens.add(await registerPushToken(org.surveyor));
  await org.admin.seedItems([buildCreateItem('message', { siteId: site.siteId, text: 'Hi' })]);
  expect(await waitForMessages(server, pushToken)).toHaveLength(1);
});

test('a rate-limited message is sent again', async ({ server, pushToken, assignJobs }) => {
  server.push.ticketErrors.set(pushToken, 'MessageRateExceeded');
  await assignJobs();
  await waitForRetry(server, 'send_pushes');
  server.push.ticketErrors.delete(pushToken);
  expect(await waitForMessages(server, pushToken)).toHaveLength(1);
});

test('a token that a ticket reports dead is dropped', async ({
  server,
  org,
  pushToken,
  assignJobs,
}) => {
  server.push.ticketErrors.set(pushToken, 'DeviceNotRegistered');
  await assignJobs();
  await expect.poll(() => getPushToken(server, org.installer), { timeout: 45_000 }).toBeNull();
});

test('a token that a receipt reports dead is dropped', async ({
  server,
  org,
  pushToken,
  assignJobs,
}) => {
  server.push.receiptErrors.set(pushToken, 'DeviceNotRegistered');
  await assignJobs();
  await waitForMessages(server, pushToken);
  await server.queryRows(
    'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())',
  );
  await expect.poll(() => getPushToken(server, org.installer), { timeout: 45_000 }).toBeNull();
});
