import { expect, it } from 'vitest';
import { markAllRead } from '@/services/notifications/mark-read';
import { countQueue, readQueue, readSyncStates } from '@/services/sync/queue/queue-state';
import { createFakeOrg } from '@/test/fake/fake-org';

it('queues a read mark without counting it as pending work', async () => {
  const { phone } = await createFakeOrg();
  const { db } = phone.store;
  phone.device.setOnline(false);

  await markAllRead(phone.store);

  expect(Object.values(await readSyncStates(db, 'notification'))).toEqual(['queued']);
  expect(await countQueue(db)).toMatchObject({ pendingCount: 0 });
  expect(await readQueue(db)).toMatchObject({ pendingItems: [] });
});
