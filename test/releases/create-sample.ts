// Stores a server database and a phone database of this release, for later releases to open.
import { execFileSync } from 'node:child_process';
import { hash } from 'node:crypto';
import { cpSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import type { PhotoParentType } from '@/domain/records/photo';
import type { Write } from '@/domain/sync/write';
import { version } from '@/package.json';
import { outbox, type OutboxState } from '@/services/database/local-tables';
import { getSamplePaths, type SampleManifest } from '@/test/releases/sample';
import { Phone } from '@/test/support/phone';
import {
  SITE_POINT,
  buildAssetItem,
  buildCandidateItem,
  buildCreateItem,
  buildJobItem,
  buildSiteItem,
  buildUpdateItem,
  buildViolationItem,
  buildWifiDetailItem,
} from '@/test/support/push-items';
import { startTestServer, type TestServer } from '@/test/support/server';
import { TEST_PASSWORD, createTestOrg } from '@/test/support/server-org';
import { CBRS_ANSWERS } from '@/test/support/survey-answers';

/** Queued edits must win also on a machine whose clock is before the day of the sample. */
const EARLY_INSTANT = '2020-01-01T00:00:00.000Z';
/** Comments, psql commands, and a setting that PostgreSQL lacks before version 17. */
const UNPORTABLE_DUMP_LINE = /^(--.*|\\.*|SET transaction_timeout.*|)\n/gm;

const paths = getSamplePaths(version.split('.').slice(0, 2).join('.'));
const photoHashes: SampleManifest['photoHashes'] = {};

function saveItems(phone: Phone, items: object[]) {
  return phone.store.saveEach(items as Write[]);
}

async function savePhoto(phone: Phone, parentType: PhotoParentType, parentId: string) {
  const background = `#${parentId.slice(0, 6)}`;
  const jpeg = await sharp({ create: { width: 32, height: 24, channels: 3, background } })
    .jpeg()
    .toBuffer();
  photoHashes[await phone.addPhoto(jpeg, { parentType, parentId })] = hash('sha256', jpeg);
}

/** Saves a site with one record of each entity that belongs to a site. */
async function saveSiteVisit(phone: Phone) {
  const site = buildSiteItem();
  const siteId = site.entityId;
  const candidate = buildCandidateItem(siteId);
  const job = buildJobItem(siteId, phone.store.getUser().id, { type: 'cbrs_survey' });
  const jobId = job.entityId;
  const asset = buildAssetItem(siteId, { type: 'cpe' });
  const templates = await phone.listRecords('formTemplate');
  await saveItems(phone, [
    site,
    candidate,
    job,
    buildCreateItem('surveyResponse', {
      jobId,
      candidateId: candidate.entityId,
      templateId: templates.find(({ type }) => type === 'cbrs_survey').id,
      templateVersion: 1,
      values: CBRS_ANSWERS,
      status: 'submitted',
      ...SITE_POINT,
    }),
    asset,
    buildWifiDetailItem(asset.entityId),
    buildCreateItem('jobAsset', { jobId, assetId: asset.entityId, action: 'added' }),
    buildViolationItem(siteId),
    buildCreateItem('message', { siteId, text: 'The gate on Peña Street is locked.' }),
  ]);
  await saveItems(phone, [buildUpdateItem('job', jobId, { status: 'in_progress' })]);
  await savePhoto(phone, 'asset', asset.entityId);
  return siteId;
}

function storeServer(server: TestServer) {
  const options = ['--inserts', '--no-owner', '--no-privileges'];
  const dump = execFileSync('pg_dump', [...options, server.variables.DATABASE_URL]).toString();
  writeFileSync(paths.serverDump, dump.replace(UNPORTABLE_DUMP_LINE, ''));
  cpSync(server.mediaDirectory, paths.media, { recursive: true });
}

/** For the states that an item has only in the middle of a sync. */
async function setItemState(phone: Phone, { entityId }: { entityId: string }, state: OutboxState) {
  await phone.store.database.runTransaction(({ db }) =>
    db.update(outbox).set({ state }).where(eq(outbox.entityId, entityId)),
  );
}

async function storeSample(server: TestServer, phone: Phone) {
  const org = await createTestOrg(server);
  for (const table of ['orgs', 'users']) {
    await server.queryRows(`update ${table} set created_at = $1, updated_at = $1`, [EARLY_INSTANT]);
  }
  await phone.signIn(org.admin.email, TEST_PASSWORD);
  const siteId = await saveSiteVisit(phone);
  const [acknowledged, lost, sent] = [1, 2, 3].map(() => buildAssetItem(siteId));
  await saveItems(phone, [acknowledged]);
  await phone.sync();

  phone.device.setOnline(false);
  await org.coordinator.seedItems([
    buildJobItem(siteId, org.admin.id),
    buildAssetItem(siteId, { serial: 'DUPLICATE' }),
  ]);
  const { changes: serverRecords } = await org.admin.pullAll();
  storeServer(server);
  await saveItems(phone, [lost, buildAssetItem(siteId, { serial: 'DUPLICATE' })]);
  phone.device.setOnline(true);
  await phone.sync();

  phone.device.setOnline(false);
  await saveSiteVisit(phone);
  await saveItems(phone, [
    sent,
    buildUpdateItem('org', org.id, { units: 'imperial' }),
    buildUpdateItem('user', org.installer.id, { role: 'surveyor' }),
    buildUpdateItem('notification', serverRecords.notification[0].id, { read: true }),
    buildCreateItem('formTemplate', {
      type: 'hmno_survey',
      version: 2,
      fields: [{ key: 'poleTag', label: 'Pole tag', kind: 'text' }],
    }),
  ]);
  await setItemState(phone, acknowledged, 'acknowledged');
  await setItemState(phone, lost, 'replay');
  await setItemState(phone, sent, 'sent');

  const { state, entity, entityId, payload } = outbox;
  const { credentials, ...secureItems } = Object.fromEntries(phone.device.secureItems);
  const manifest: SampleManifest = {
    email: org.admin.email,
    password: TEST_PASSWORD,
    secureItems,
    serverRecords,
    outboxItems: await phone.store.db.select({ state, entity, entityId, payload }).from(outbox),
    photoHashes,
  };
  writeFileSync(paths.manifest, JSON.stringify(manifest));
  await phone.manager.stop();
  cpSync(phone.directory, paths.phone, {
    recursive: true,
    filter: (source) => !source.includes('capture-'),
  });
}

async function createSample() {
  rmSync(paths.directory, { recursive: true, force: true });
  mkdirSync(paths.directory);
  const server = await startTestServer();
  const phone = new Phone(server);
  try {
    await storeSample(server, phone);
  } finally {
    await phone.destroy();
    await server.stop();
  }
}

void createSample();
