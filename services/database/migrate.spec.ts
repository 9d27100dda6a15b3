import { readMigrationFiles } from 'drizzle-orm/migrator';
import { expect, it, onTestFinished } from 'vitest';
import { ENTITY_NAMES } from '@/domain/records/entity-name';
import { LOOKUP_FIELDS } from '@/domain/sync/record-source';
import { migrateDatabase } from '@/services/database/migrate';
import migrations from '@/services/database/migrations/statements.json';
import { RECORD_TABLES } from '@/services/database/record-tables';
import { createFakeOrg } from '@/test/fake/fake-org';
import { buildAssetItem } from '@/test/support/push-items';

const ADD_COLUMN = 'alter table outbox add column priority integer default 7';

/** A connection to a database of the current version with one queued item. */
async function openCurrentDatabase() {
  const { phone, surveyor, siteId } = await createFakeOrg();
  await phone.store.save([buildAssetItem(siteId)]);
  await phone.manager.stop();
  const hexKey = phone.device.secureItems.get(`database-key.${surveyor.id}`);
  const connection = await phone.device.services.database.open(
    `mastline-${surveyor.id}.db`,
    hexKey,
  );
  onTestFinished(() => connection.close());
  return connection;
}

it('bundles the statements of the SQL migration files', () => {
  const files = readMigrationFiles({ migrationsFolder: 'services/database/migrations' });

  expect(migrations).toEqual(files.map(({ sql }) => sql.map((statement) => statement.trim())));
});

it('creates every column of the schema, including those that the rules look up', async () => {
  const { phone } = await createFakeOrg();

  for (const entity of ENTITY_NAMES) {
    expect(Object.keys(RECORD_TABLES[entity])).toEqual(
      expect.arrayContaining([...LOOKUP_FIELDS[entity]]),
    );
    await expect(phone.store.db.select().from(RECORD_TABLES[entity])).resolves.toBeDefined();
  }
});

it('carries queued items across a later migration', async () => {
  const connection = await openCurrentDatabase();

  await migrateDatabase(connection, [...migrations, [ADD_COLUMN]]);

  expect(await connection.execute('select entity, state, priority from outbox')).toEqual([
    ['asset', 'queued', 7],
  ]);
});

it('rolls back a migration that fails halfway', async () => {
  const connection = await openCurrentDatabase();

  await expect(
    migrateDatabase(connection, [...migrations, [ADD_COLUMN, 'invalid']]),
  ).rejects.toThrow('syntax error');

  await expect(connection.execute('select priority from outbox')).rejects.toThrow('no such column');
});

it('refuses a database of a later version', async () => {
  const connection = await openCurrentDatabase();

  await expect(migrateDatabase(connection, [])).rejects.toThrow('newer');
});
