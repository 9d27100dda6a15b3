import { existsSync } from 'node:fs';
import { mkdir, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect } from 'vitest';
import { enqueueJob } from '@/server/queue/enqueue-job';
import { buildSiteItem } from '@/test/support/push-items';
import type { TestServer } from '@/test/support/server';
import {
  getPushToken,
  registerPushToken,
  waitForMail,
  waitUntil,
} from '@/test/support/server-scenario';
import { test } from '@/test/support/server-test';

async function runCleanup(server: TestServer) {
  await enqueueJob(server.database, 'delete_expired_data', { key: 'test' });
  const query = `select from graphile_worker.jobs where task_identifier = 'delete_expired_data'`;
  await waitUntil(async () => (await server.queryRows(query)).length === 0);
}

test('receipts are kept for a year', async ({ server, org }) => {
  const [keptItem, expiredItem] = [buildSiteItem(), buildSiteItem()];
  await org.admin.seedItems([keptItem, expiredItem]);
  const backdate = 'update receipts set created_at = now() - $2::interval where item_id = $1';
  await server.queryRows(backdate, [keptItem.id, '364 days']);
  await server.queryRows(backdate, [expiredItem.id, '366 days']);
  await runCleanup(server);
  expect(
    await server.queryRows('select item_id from receipts where user_id = $1', [org.admin.id]),
  ).toEqual([{ item_id: keptItem.id }]);
});

test('an expired session loses its push token', async ({ server, org }) => {
  await registerPushToken(org.surveyor);
  const activeToken = await registerPushToken(org.installer);
  await server.queryRows('update sessions set expires_at = now() where user_id = $1', [
    org.surveyor.id,
  ]);
  await runCleanup(server);
  expect(await getPushToken(server, org.surveyor)).toBeNull();
  expect(await getPushToken(server, org.installer)).toBe(activeToken);
});

test('only old staging files are deleted', async ({ server }) => {
  const stagingDirectory = path.join(server.mediaDirectory, 'staging');
  const paths = ['abandoned', 'in-progress'].map((name) => path.join(stagingDirectory, name));
  await mkdir(stagingDirectory, { recursive: true });
  await Promise.all(paths.map((filePath) => writeFile(filePath, 'partial')));
  await utimes(paths[0], 0, 0);
  await runCleanup(server);
  expect(paths.map((filePath) => existsSync(filePath))).toEqual([false, true]);
});

test('a mail whose job a killed process left locked is sent', async ({ server, org }) => {
  const payload = { email: org.admin.email, language: 'en' };
  await enqueueJob(server.database, 'send_code', { key: 'killed', payload, delaySeconds: 3600 });
  await server.queryRows(`update graphile_worker._private_jobs
    set run_at = now(), locked_by = 'killed', locked_at = now() - interval '3 minutes'
    where key = 'send_code:killed'`);
  await enqueueJob(server.database, 'release_abandoned_jobs', { key: 'test' });
  expect((await waitForMail(server, org.admin.email)).code).toBeDefined();
});
