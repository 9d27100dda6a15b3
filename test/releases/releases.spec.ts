import { hash } from 'node:crypto';
import { cpSync, readFileSync, readdirSync } from 'node:fs';
import { Client } from 'pg';
import { beforeAll, describe, expect, it } from 'vitest';
import { groupBy } from '@/domain/group-by';
import type { EntityName } from '@/domain/records/entity-name';
import type { Changes } from '@/domain/sync/protocol';
import { readSettings } from '@/server/settings';
import { startServer } from '@/server/start-server';
import { formatRecordKey } from '@/services/sync/outbox/items';
import { getSamplePaths, type SampleManifest } from '@/test/releases/sample';
import { Phone } from '@/test/support/phone';
import { createServerEnvironment } from '@/test/support/server-environment';
import { signIn, type TestUser } from '@/test/support/server-org';

const RELEASES = readdirSync(__dirname).filter((name) => /^\d+\.\d+$/.test(name));
/** Includes instants, which the server clamps if its clock is before the day of the sample. */
const SERVER_SET_FIELD = /^remoteUrl$|At$/;

async function loadDump(databaseUrl: string, dumpPath: string) {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();
  await client.query(readFileSync(dumpPath, 'utf8')).finally(() => client.end());
}

function indexById(records: readonly { id: string }[]) {
  return Object.fromEntries(records.map((record) => [record.id, record]));
}

/** The last item of each record that the server must accept, with the fields of all of its items. */
function listSavedRecords({ outboxItems }: SampleManifest) {
  const validItems = outboxItems.filter(({ state }) => state !== 'attention');
  return [...groupBy(validItems, formatRecordKey).values()].map((items) => {
    const fields = items
      .flatMap(({ payload }) => Object.entries(payload))
      .filter(([name]) => !SERVER_SET_FIELD.test(name));
    return { ...items.at(-1), payload: Object.fromEntries(fields) };
  });
}

describe.each(RELEASES)('the sample of release %s', (release) => {
  const paths = getSamplePaths(release);
  const manifest: SampleManifest = JSON.parse(readFileSync(paths.manifest, 'utf8'));
  const entities = Object.keys(manifest.serverRecords) as EntityName[];

  let user: TestUser;
  let phone: Phone;
  let recordsBeforeSync: Changes;
  let recordsAfterSync: Changes;

  beforeAll(async () => {
    const environment = await createServerEnvironment();
    await loadDump(environment.variables.DATABASE_URL, paths.serverDump);
    cpSync(paths.media, environment.mediaDirectory, { recursive: true });
    const server = await startServer(readSettings(environment.variables));
    user = await signIn(server.url, manifest.email, manifest.password);
    recordsBeforeSync = (await user.pullAll()).changes;

    phone = new Phone(server);
    cpSync(paths.phone, phone.directory, { recursive: true });
    for (const [key, value] of Object.entries(manifest.secureItems)) {
      phone.device.secureItems.set(key, value);
    }
    await phone.signIn(manifest.email, manifest.password);
    await phone.sync();
    recordsAfterSync = (await user.pullAll()).changes;

    return async () => {
      await phone.destroy();
      await server.stop();
      await environment.dispose();
    };
  });

  it.each(entities)('keeps each stored %s on the server', (entity) => {
    expect(indexById(recordsBeforeSync[entity])).toMatchObject(
      indexById(manifest.serverRecords[entity]),
    );
  });

  it.each(listSavedRecords(manifest))(
    'has the $entity of the $state item on the server after a sync',
    ({ entity, entityId, payload }) => {
      expect(indexById(recordsAfterSync[entity])[entityId]).toMatchObject(payload);
    },
  );

  it('leaves nothing pending', () => {
    expect(phone.status).toMatchObject({ pendingCount: 0, lastError: null });
  });

  it('keeps the rejected item under "Needs attention"', async () => {
    const { entityId, payload } = manifest.outboxItems.find(({ state }) => state === 'attention');
    expect(await phone.listAttentionEntries()).toMatchObject([
      { failedItem: { entityId, payload } },
    ]);
  });

  it.each(entities)("gives the phone the server's copy of each %s", async (entity) => {
    expect(indexById(await phone.listRecords(entity))).toMatchObject(
      indexById(recordsAfterSync[entity]),
    );
  });

  it('serves the stored photo and the pending one unchanged', async () => {
    const photoHashes = {};
    for (const { id, remoteUrl } of recordsAfterSync.photo) {
      photoHashes[id] = hash('sha256', await user.requestBody('GET', remoteUrl));
    }
    expect(photoHashes).toEqual(manifest.photoHashes);
  });
});
