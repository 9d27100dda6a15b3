import { sql } from 'drizzle-orm';
import { tagRecord, type EntityRecord, type TaggedRecord } from '@/domain/records/entities';
import type { EntityName } from '@/domain/records/entity-name';
import type { LookupField, RecordSource } from '@/domain/sync/record-source';
import { isAnyOf } from '@/services/database/json-sql';
import type { Db, Transaction } from '@/services/database/local-database';
import { RECORD_TABLES } from '@/services/database/record-tables';

/** The records of `entity` whose `field` is one of `values`. */
export async function listRecords<Entity extends EntityName>(
  db: Db,
  entity: Entity,
  field: LookupField<Entity>,
  values: readonly string[],
): Promise<EntityRecord<Entity>[]> {
  const rows = await db.values<[string]>(
    sql`select data from ${RECORD_TABLES[entity]} where ${isAnyOf(sql.identifier(field), values)}`,
  );
  return rows.map(([data]) => JSON.parse(data));
}

export async function findRecord<Entity extends EntityName>(
  db: Db,
  entity: Entity,
  id: string,
): Promise<EntityRecord<Entity> | null> {
  const [record] = await listRecords(db, entity, 'id', [id]);
  return record ?? null;
}

export function createRecordSource(db: Db): RecordSource {
  return {
    async loadRecords(queries) {
      const results: TaggedRecord[][] = [];
      for (const { entity, field, values } of queries) {
        const records = await listRecords(db, entity, field, values);
        results.push(records.map((record) => tagRecord(entity, record)));
      }
      return results.flat();
    },
  };
}

/** Inserts or replaces the records of the JSON array `json`. Only a pull passes `generation`. */
export async function putSerializedRecords(
  transaction: Transaction,
  entity: EntityName,
  json: string,
  generation = 0,
): Promise<void> {
  await transaction.db.run(sql`
    insert into ${RECORD_TABLES[entity]} (id, generation, data)
    select value ->> 'id', ${generation}, value from json_each(${json}) where true
    on conflict (id) do update
    set data = excluded.data, generation = max(generation, excluded.generation)`);
  transaction.markChanged(entity);
}

export async function putRecords(
  transaction: Transaction,
  entity: EntityName,
  records: readonly EntityRecord[],
): Promise<void> {
  if (records.length > 0) {
    await putSerializedRecords(transaction, entity, JSON.stringify(records));
  }
}

export async function deleteRecords(
  transaction: Transaction,
  entity: EntityName,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) {
    return;
  }
  const table = RECORD_TABLES[entity];
  await transaction.db.delete(table).where(isAnyOf(table.id, ids));
  transaction.markChanged(entity);
}
