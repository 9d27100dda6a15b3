import { execFileSync } from 'node:child_process';
import { cpSync, renameSync, rmSync } from 'node:fs';
import axios, { type AxiosAdapter } from 'axios';
import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '@/server/settings';
import { startServer } from '@/server/start-server';
import { signInPhone } from '@/test/phone/sign-in-phone';
import type { Phone } from '@/test/support/phone';
import {
  SITE_POINT,
  buildAssetItem,
  buildCreateItem,
  buildJobItem,
  buildSiteItem,
} from '@/test/support/push-items';
import { createServerEnvironment } from '@/test/support/server-environment';
import { TEST_PASSWORD, createTestOrg, signIn } from '@/test/support/server-org';
import { createNoiseJpeg } from '@/test/support/server-scenario';

async function startRestorableServer() {
  const environment = await createServerEnvironment();
  const { database, mediaDirectory, variables } = environment;
  const databaseOption = `--dbname=${variables.DATABASE_URL}`;
  const mediaBackupDirectory = `${mediaDirectory}-backup`;
  let server = await startServer(readSettings(variables));
  let dump: Buffer;
  onTestFinished(() => server.stop().finally(environment.dispose));

  // The restarted server has another port.
  const httpAdapter: AxiosAdapter = (request) =>
    axios.getAdapter('http')({ ...request, baseURL: server.url });
  const org = await createTestOrg({ url: server.url, database });
  const site = buildSiteItem();
  await org.coordinator.seedItems([site]);

  return {
    org,
    siteId: site.entityId,
    backend: { url: server.url, httpAdapter },
    signInAdmin: () => signIn(server.url, org.admin.email),
    createBackup() {
      dump = execFileSync('pg_dump', ['--format=custom', databaseOption]);
      cpSync(mediaDirectory, mediaBackupDirectory, { recursive: true });
    },
    async restoreBackup() {
      await server.stop();
      execFileSync('pg_restore', ['--clean', '--single-transaction', databaseOption], {
        input: dump,
      });
      rmSync(mediaDirectory, { recursive: true });
      renameSync(mediaBackupDirectory, mediaDirectory);
      server = await startServer(readSettings(variables));
    },
  };
}

async function syncAssetWithPhoto(phone: Phone, siteId: string) {
  const asset = buildAssetItem(siteId);
  const content = await createNoiseJpeg();
  await phone.store.saveEach([asset, buildCreateItem('message', { siteId, text: 'Installed' })]);
  const photoId = await phone.addPhoto(content, { parentType: 'asset', parentId: asset.entityId });
  await phone.sync();
  return { assetId: asset.entityId, photoId, content };
}

test('phones send back the records and photos that they synced after the backup', async () => {
  const { org, siteId, backend, signInAdmin, createBackup, restoreBackup } =
    await startRestorableServer();
  const crewPhone = await signInPhone(backend, org.surveyor);
  const officePhone = await signInPhone(backend, org.coordinator);
  const earlierWork = await syncAssetWithPhoto(crewPhone, siteId);
  createBackup();
  const job = buildJobItem(siteId, org.surveyor.id);
  await officePhone.store.save([job]);
  await officePhone.sync();
  const laterWork = await syncAssetWithPhoto(crewPhone, siteId);
  await crewPhone.updateRecord('asset', earlierWork.assetId, { make: 'Osprey' });
  await crewPhone.updateRecord('job', job.entityId, { status: 'in_progress' });
  await crewPhone.updateRecord('job', job.entityId, { status: 'submitted', ...SITE_POINT });
  await crewPhone.sync();
  [crewPhone, officePhone].forEach(({ device }) => device.setOnline(false));
  await restoreBackup();
  const admin = await signInAdmin();
  expect((await admin.pullAll()).changes.asset).toMatchObject([{ make: 'Kestrel' }]);

  for (const phone of [crewPhone, officePhone, crewPhone]) {
    phone.device.setOnline(true);
    await phone.sync();
  }

  const { changes } = await admin.pullAll();
  expect(changes.asset.map(({ make }) => make).sort()).toEqual(['Kestrel', 'Osprey']);
  expect(changes.job).toMatchObject([{ status: 'submitted' }]);
  expect(changes.message).toHaveLength(2);
  for (const { photoId, content } of [earlierWork, laterWork]) {
    expect(content.equals(await admin.requestBody('GET', `/photos/${photoId}`))).toBe(true);
  }
  expect(crewPhone.status).toMatchObject({ pendingCount: 0, attentionCount: 0 });
});

test('a phone whose session is not in the backup sends its work back after signing in again', async () => {
  const { org, siteId, backend, signInAdmin, createBackup, restoreBackup } =
    await startRestorableServer();
  createBackup();
  const phone = await signInPhone(backend, org.surveyor);
  const { photoId, content } = await syncAssetWithPhoto(phone, siteId);
  phone.device.setOnline(false);
  await restoreBackup();
  phone.device.setOnline(true);
  await phone.sync();
  expect(phone.auth.signOutReason).toBe('expired');

  await phone.signIn(org.surveyor.email, TEST_PASSWORD);

  const admin = await signInAdmin();
  expect(content.equals(await admin.requestBody('GET', `/photos/${photoId}`))).toBe(true);
});
