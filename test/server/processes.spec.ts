import { beforeAll, expect, test } from 'vitest';
import { buildSiteItem, buildViolationItem } from '@/test/support/push-items';
import { createApiClient } from '@/test/support/server-client';
import { createServerEnvironment, type ServerEnvironment } from '@/test/support/server-environment';
import { TEST_PASSWORD, createTestOrg, signIn } from '@/test/support/server-org';
import { startServerProcess, type ServerProcess } from '@/test/support/server-process';
import {
  createNoiseJpeg,
  holdLock,
  registerPushToken,
  seedPhoto,
  seedSite,
  waitForMail,
  waitUntil,
} from '@/test/support/server-scenario';

let environment: ServerEnvironment;
let servers: ServerProcess[];

// Both start at once on an empty database, and so race to migrate it.
beforeAll(async () => {
  environment = await createServerEnvironment();
  servers = await Promise.all(
    [1, 2].map(() => startServerProcess(environment, { variables: { LOG_LEVEL: 'debug' } })),
  );
  return async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await environment.dispose();
  };
});

test("one process accepts the other's token, and serves its epoch and its photo", async () => {
  const org = await createTestOrg(servers[0]);
  const upload = await seedPhoto(org.admin, 'asset', (await seedSite(org)).assetId);
  const { body } = await org.admin.uploadPhoto(upload, await createNoiseJpeg());
  const secondClient = createApiClient(servers[1].url, org.admin.accessToken);
  expect((await secondClient.pullPage()).epoch).toBe((await org.admin.pullPage()).epoch);
  expect((await secondClient.get(body.remoteUrl)).status).toBe(200);
});

test('a cursor never skips a slow transaction', async () => {
  const org = await createTestOrg(servers[0]);
  const slowItem = buildViolationItem((await seedSite(org)).siteId);
  const fastItem = buildSiteItem();
  const secondClient = createApiClient(servers[1].url, org.admin.accessToken);
  const lock = await holdLock(environment, 'lock table violations in share mode');
  const slowPush = org.surveyor.seedItems([slowItem]);
  await lock.waitForBlocked();
  const fastPush = secondClient.seedItems([fastItem]);
  await lock.waitForBlocked(2);
  const { cursor } = await secondClient.pullAll();
  await Promise.all([lock.release(), slowPush, fastPush]);
  expect((await secondClient.pullAll(cursor)).changes).toMatchObject({
    violation: [{ id: slowItem.entityId }],
    site: [{ id: fastItem.entityId }],
  });
});

test('failed logins count across processes', async () => {
  const { email } = (await createTestOrg(servers[0])).surveyor;
  for (let attempt = 0; attempt < 10; attempt += 1) {
    await expect(signIn(servers[attempt % 2].url, email, 'wrong')).rejects.toThrow('401');
  }
  await expect(signIn(servers[0].url, email)).rejects.toThrow('429');
});

test('logs hold no password, token or code', async () => {
  const { admin } = await createTestOrg(servers[0]);
  const { email, accessToken, refreshToken } = admin;
  const pushToken = await registerPushToken(admin);
  await admin.get(`/missing?token=${accessToken}`);
  await admin.post('/auth/login', `{"email":"${email}","password":${TEST_PASSWORD}}`);
  await admin.post('/auth/refresh', { refreshToken });
  await admin.post('/auth/forgot-password', { email });
  const { code } = await waitForMail(environment, email);
  // The error of a failed query holds its parameters and its row.
  await environment.queryRows(
    'alter table passwords add constraint failing check (false) not valid',
  );
  await admin.post('/auth/reset-password', { email, code, password: TEST_PASSWORD });
  await environment.queryRows('alter table passwords drop constraint failing');
  await waitUntil(() => servers[0].getOutput().includes('"statusCode":500'));
  const output = servers.map((server) => server.getOutput()).join('');
  for (const secret of [TEST_PASSWORD, accessToken, refreshToken, pushToken, code, '$argon2']) {
    expect(output).not.toContain(secret);
  }
});
