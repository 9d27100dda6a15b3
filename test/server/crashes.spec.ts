import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { afterEach, beforeAll, describe, expect, test } from 'vitest';
import { buildAssetItem, buildJobItem, buildSiteItem } from '@/test/support/push-items';
import { createApiClient } from '@/test/support/server-client';
import { createServerEnvironment, type ServerEnvironment } from '@/test/support/server-environment';
import { createTestOrg } from '@/test/support/server-org';
import {
  SERVER_COMMAND,
  startServerProcess,
  type ServerProcess,
} from '@/test/support/server-process';
import {
  createNoiseJpeg,
  holdLock,
  seedPhoto,
  seedSite,
  waitForMail,
  waitUntil,
} from '@/test/support/server-scenario';

const jpeg = await createNoiseJpeg();

let environment: ServerEnvironment;
const processes: ServerProcess[] = [];

beforeAll(async () => {
  environment = await createServerEnvironment();
  return environment.dispose;
});

afterEach(() => Promise.all(processes.splice(0).map((server) => server.stop())));

async function startProcess(options = {}) {
  processes.push(await startServerProcess(environment, options));
  return processes.at(-1);
}

async function startScenario(options = {}) {
  const server = await startProcess(options);
  const org = await createTestOrg(server);
  const site = await seedSite(org);
  return { server, org, site, upload: await seedPhoto(org.surveyor, 'asset', site.assetId) };
}

/** Kills `server` while `sendRequest` is stalled on its write to `table`, and starts another. */
async function killDuring(
  server: ServerProcess,
  table: string,
  sendRequest: () => Promise<unknown>,
) {
  const lock = await holdLock(environment, `lock table ${table} in share mode`);
  const failure = expect(sendRequest()).rejects.toThrow('fetch failed');
  await lock.waitForBlocked();
  await server.stop('SIGKILL');
  await Promise.all([failure, lock.release()]);
  return startProcess();
}

describe('SIGKILL', () => {
  test('in mid-push stores none of it, and the repeat stores all of it', async () => {
    const { server, org, site } = await startScenario();
    const items = [buildAssetItem(site.siteId), buildJobItem(site.siteId, org.installer.id)];
    const { cursor } = await org.admin.pullAll();
    // Records and receipts are written by the time that the push reaches this table.
    const { url } = await killDuring(server, 'pending_pushes', () => org.admin.pushItems(items));
    const admin = createApiClient(url, org.admin.accessToken);
    expect((await admin.pullAll(cursor)).changes).toMatchObject({ asset: [], job: [] });
    await admin.seedItems(items);
    expect((await admin.pullAll(cursor)).changes).toMatchObject({
      asset: [{ id: items[0].entityId }],
      job: [{ id: items[1].entityId }],
    });
  });

  test('in mid-upload confirms no photo, and the repeat stores it whole', async () => {
    const { server, org, upload } = await startScenario();
    const { url } = await killDuring(server, 'photos', () =>
      org.surveyor.uploadPhoto(upload, jpeg),
    );
    const surveyor = createApiClient(url, org.surveyor.accessToken);
    expect((await surveyor.pullRecord('photo', upload.photoId)).remoteUrl).toBeNull();
    const { body } = await surveyor.uploadPhoto(upload, jpeg);
    expect((await surveyor.get(body.remoteUrl)).body.equals(jpeg)).toBe(true);
  });
});

describe('lost database connections', () => {
  test('fail the push in flight, and its repeat succeeds', async () => {
    const { org } = await startScenario();
    const item = buildSiteItem();
    const lock = await holdLock(environment, 'lock table sites in share mode');
    const response = org.admin.post('/sync/push', { items: [item] });
    await environment.queryRows('select pg_terminate_backend($1)', await lock.waitForBlocked());
    expect(await response).toMatchObject({ status: 500, body: { error: 'internal' } });
    await lock.release();
    expect(await org.admin.pullRecord('site', item.entityId)).toBeUndefined();
    await org.admin.seedItems([item]);
    expect(await org.admin.pullRecord('site', item.entityId)).toBeDefined();
  });

  test('stop neither requests nor the queue', async () => {
    const { org } = await startScenario();
    const requestCode = async (email: string) =>
      (await org.admin.post('/auth/forgot-password', { email })).status === 204;
    const lock = await holdLock(environment, 'lock table account_codes in share mode');
    await requestCode(org.admin.email);
    await lock.waitForBlocked();
    await environment.queryRows(`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid() and query not like '%lock table%'`);
    await lock.release();
    await waitUntil(() => requestCode(org.surveyor.email));
    expect((await waitForMail(environment, org.admin.email)).code).toBeDefined();
    expect((await waitForMail(environment, org.surveyor.email)).code).toBeDefined();
  });
});

test('a photo that does not fit on the disk leaves no file, and one that fits is stored', async () => {
  // The file size limit makes the kernel cut the write short, as a full disk does.
  const { org, upload } = await startScenario({
    command: ['sh', '-c', 'ulimit -f 32 && exec "$@"', 'sh', ...SERVER_COMMAND],
    variables: {
      TSX_DISABLE_CACHE: '1',
      MEDIA_DIR: path.join(environment.mediaDirectory, 'small'),
    },
  });
  expect(await org.surveyor.uploadPhoto(upload, jpeg)).toMatchObject({
    status: 507,
    body: { error: 'storage_full' },
  });
  expect(
    await readdir(path.join(environment.mediaDirectory, 'small'), { recursive: true }),
  ).toEqual(['staging']);
  expect((await org.surveyor.pullRecord('photo', upload.photoId)).remoteUrl).toBeNull();
  expect((await org.surveyor.uploadPhoto(upload, await createNoiseJpeg(32, 32))).status).toBe(200);
});

test.for([
  ['the server', SERVER_COMMAND],
  ['npm', ['npm', 'run', 'server']],
])('SIGTERM to %s finishes the request in flight', async ([, command]) => {
  const { server, org } = await startScenario({ command });
  const lock = await holdLock(environment, 'lock table sites in share mode');
  const result = org.admin.pushItem(buildSiteItem());
  await lock.waitForBlocked();
  const exitCode = server.stop('SIGTERM');
  await waitUntil(() => server.getOutput().includes('stopping'));
  await lock.release();
  expect((await result).status).toBe('ok');
  expect(await exitCode).toBe(0);
});
