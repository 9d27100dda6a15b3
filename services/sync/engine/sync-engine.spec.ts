import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { outbox } from '@/services/database/local-tables';
import { readQueue } from '@/services/sync/queue/queue-state';
import { TIMER_FUNCTIONS, createFakeOrg } from '@/test/fake/fake-org';
import type { Phone } from '@/test/support/phone';
import { NETWORK_FAULTS } from '@/test/support/phone-faults';
import { buildAssetItem } from '@/test/support/push-items';

const DAY_MS = 24 * 60 * 60_000;

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['Date', ...TIMER_FUNCTIONS] });
});

afterEach(() => {
  vi.useRealTimers();
});

async function advanceSeconds(phone: Phone, secondCount: number) {
  for (let second = 0; second < secondCount; second += 1) {
    await vi.advanceTimersByTimeAsync(1000);
    await phone.session.sync.waitUntilIdle();
  }
}

describe('triggers', () => {
  it.each([
    ['foreground', (phone: Phone) => phone.device.setForeground(true)],
    ['a push notification', (phone: Phone) => phone.device.receivePush()],
    ['the timer', (phone: Phone) => advanceSeconds(phone, 60)],
  ])('syncs on %s', async (_, trigger) => {
    const { phone, siteId, pushFromOffice } = await createFakeOrg();
    await pushFromOffice(buildAssetItem(siteId));

    await trigger(phone);
    await phone.session.sync.waitUntilIdle();

    expect(await phone.listRecords('asset')).toHaveLength(1);
  });

  it('syncs shortly after a save', async () => {
    const { backend, phone, siteId } = await createFakeOrg();

    await phone.store.save([buildAssetItem(siteId)]);
    await advanceSeconds(phone, 1);

    expect(backend.listRecords('asset')).toHaveLength(1);
  });

  it('syncs on reconnect after an offline start', async () => {
    const { backend, phone, siteId } = await createFakeOrg();
    phone.device.setOnline(false);
    await phone.store.save([buildAssetItem(siteId)]);
    await phone.restart();

    phone.device.setOnline(true);
    await phone.session.sync.waitUntilIdle();

    expect(backend.listRecords('asset')).toHaveLength(1);
  });

  it('does not poll in the background', async () => {
    const { backend, phone } = await createFakeOrg();
    backend.requests.length = 0;

    phone.device.setForeground(false);
    await advanceSeconds(phone, 120);

    expect(backend.requests).toEqual([]);
  });

  it('serves simultaneous requests with one run', async () => {
    const { backend, phone } = await createFakeOrg();
    backend.requests.length = 0;

    await Promise.all([phone.sync(), phone.sync(), phone.sync()]);

    expect(backend.requests).toHaveLength(1);
  });
});

describe('failure', () => {
  async function createOrgInOutage() {
    const org = await createFakeOrg();
    org.phone.device.setForeground(false);
    org.backend.intercept('/sync/push', 'serverError', Infinity);
    await org.phone.store.save([buildAssetItem(org.siteId)]);
    return org;
  }

  async function listSyncErrors(phone: Phone) {
    return (await phone.listRecords('notification')).filter(({ kind }) => kind === 'sync_error');
  }

  it('says why a sync requested offline did not run', async () => {
    const { phone } = await createFakeOrg();
    phone.device.setOnline(false);

    expect(await phone.sync()).toBe('offline');
  });

  it.each([
    ['timeout', 'unreachable'],
    ['captivePortal', 'unreachable'],
    ['serverError', 'server'],
  ])('reports %s as %s and keeps the time of the last sync', async (fault, error) => {
    const { backend, phone } = await createFakeOrg();
    const { lastSyncAt } = phone.status;
    await advanceSeconds(phone, 5);
    backend.intercept('/sync', fault);

    expect(await phone.sync()).toBe(error);

    expect(phone.status).toMatchObject({ lastSyncAt, lastError: error, isSyncing: false });
  });

  it('stops retrying after five attempts and keeps the item', async () => {
    const { backend, phone } = await createOrgInOutage();

    await advanceSeconds(phone, 300);

    expect(backend.listRequests('/sync/push')).toHaveLength(5);
    expect((await readQueue(phone.store.db)).pendingItems).toMatchObject([
      { attempts: 5, lastError: 'server' },
    ]);
  });

  it('raises one notification, at the fifth attempt', async () => {
    const { phone } = await createOrgInOutage();
    const notificationCounts = [];

    for (let attempt = 1; attempt <= 7; attempt += 1) {
      await phone.sync();
      notificationCounts.push((await listSyncErrors(phone)).length);
    }

    expect(notificationCounts).toEqual([0, 0, 0, 0, 1, 1, 1]);
  });

  it('tries again on the next trigger after the fifth attempt', async () => {
    const { backend, phone } = await createOrgInOutage();
    await advanceSeconds(phone, 60);
    backend.clearInterceptors();

    await phone.sync();

    expect(phone.status).toMatchObject({ pendingCount: 0, lastError: null });
  });

  it('marks the notification read without queuing an item', async () => {
    const { phone } = await createOrgInOutage();
    await advanceSeconds(phone, 60);
    const [{ id }] = await listSyncErrors(phone);

    await phone.updateRecord('notification', id, { read: true });

    expect(await listSyncErrors(phone)).toMatchObject([{ read: true }]);
    expect((await readQueue(phone.store.db)).pendingItems).toMatchObject([{ entity: 'asset' }]);
  });

  it('spends no attempt when the connection drops', async () => {
    const { backend, phone, siteId } = await createFakeOrg();
    backend.intercept('/sync/push', (request) => {
      phone.device.setOnline(false);
      return NETWORK_FAULTS.timeout(request);
    });
    await phone.store.save([buildAssetItem(siteId)]);

    await advanceSeconds(phone, 600);

    expect((await readQueue(phone.store.db)).pendingItems).toMatchObject([{ attempts: 0 }]);
  });
});

it.each([
  [89, 1],
  [91, 0],
])('after %d days the journal holds %d items', async (dayCount, itemCount) => {
  const { phone, siteId } = await createFakeOrg();
  await phone.store.save([buildAssetItem(siteId)]);
  await phone.sync();

  vi.setSystemTime(Date.now() + dayCount * DAY_MS);
  await phone.sync();

  expect(await phone.store.db.select().from(outbox)).toHaveLength(itemCount);
});
