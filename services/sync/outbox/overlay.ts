import { and, eq, sql, type SQL } from 'drizzle-orm';
import { groupBy } from '@/domain/group-by';
import type { EntityRecord } from '@/domain/records/entities';
import type { EntityName } from '@/domain/records/entity-name';
import { isAnyOf } from '@/services/database/json-sql';
import type { Db, Transaction } from '@/services/database/local-database';
import { outbox, serverCopies, type OutboxState } from '@/services/database/local-tables';
import { RECORD_TABLES } from '@/services/database/record-tables';
import { deleteRecords, putRecords } from '@/services/database/records';
import { listItems, matchRecordItems, type RecordKey } from '@/services/sync/outbox/items';

/** The items whose payloads are laid over the server's copy. */
export const OVERLAY_STATES: OutboxState[] = ['queued', 'sent', 'acknowledged', 'attention'];

function groupIdsByEntity(keys: readonly RecordKey[]): [EntityName, string[]][] {
  return [...groupBy(keys, ({ entity }) => entity)].map(([entity, entityKeys]) => [
    entity,
    entityKeys.map(({ entityId }) => entityId),
  ]);
}

function matchServerCopies(entity: EntityName, ids: readonly string[]): SQL | undefined {
  return and(eq(serverCopies.entity, entity), isAnyOf(serverCopies.entityId, ids));
}

function selectOverlaidIds(entity: EntityName, ids: readonly string[]): SQL {
  return sql`select entityId from ${outbox} where ${matchRecordItems(entity, ids, OVERLAY_STATES)}`;
}

async function listOverlaidIds(
  db: Db,
  entity: EntityName,
  ids: readonly string[],
): Promise<string[]> {
  return (await db.values<[string]>(selectOverlaidIds(entity, ids))).flat();
}

async function copyRecords(db: Db, entity: EntityName, condition: SQL): Promise<void> {
  await db.run(sql`
    insert or replace into ${serverCopies} (entity, entityId, data)
    select ${entity}, id, data from ${RECORD_TABLES[entity]} where ${condition}`);
}

/** Call before adding overlay items for `keys`, so that removing them can restore the records. */
export async function preserveServerCopies(
  { db }: Transaction,
  keys: readonly RecordKey[],
): Promise<void> {
  for (const [entity, ids] of groupIdsByEntity(keys)) {
    const isListed = isAnyOf(RECORD_TABLES[entity].id, ids);
    await copyRecords(
      db,
      entity,
      sql`${isListed} and id not in (${selectOverlaidIds(entity, ids)})`,
    );
  }
}

async function rebuildEntityRecords(
  transaction: Transaction,
  entity: EntityName,
  ids: readonly string[],
): Promise<void> {
  const { db } = transaction;
  const copies = await db.select().from(serverCopies).where(matchServerCopies(entity, ids));
  const items = await listItems(db, matchRecordItems(entity, ids, OVERLAY_STATES));
  const records = new Map(copies.map(({ entityId, data }) => [entityId, data]));
  for (const { entityId, op, payload } of items) {
    const record = records.get(entityId);
    if (record || op === 'create') {
      records.set(entityId, { ...record, ...payload } as EntityRecord);
    }
  }
  await putRecords(transaction, entity, [...records.values()]);
  await deleteRecords(
    transaction,
    entity,
    ids.filter((id) => !records.has(id)),
  );

  const overlaidIds = new Set(items.map(({ entityId }) => entityId));
  const restoredIds = ids.filter((id) => !overlaidIds.has(id));
  await db.delete(serverCopies).where(matchServerCopies(entity, restoredIds));
}

/** Call after changing or removing overlay items of `keys`. */
export async function rebuildRecords(
  transaction: Transaction,
  keys: readonly RecordKey[],
): Promise<void> {
  for (const [entity, ids] of groupIdsByEntity(keys)) {
    await rebuildEntityRecords(transaction, entity, ids);
  }
}

/** Runs `changeItems`, which may add, change or remove any items of `keys`, and updates the records. */
export async function editOverlay(
  transaction: Transaction,
  keys: readonly RecordKey[],
  changeItems: () => Promise<void>,
): Promise<void> {
  await preserveServerCopies(transaction, keys);
  await changeItems();
  await rebuildRecords(transaction, keys);
}

/** Call after storing pulled records. Lays their unsynced items over them again. */
export async function restoreOverlay(
  transaction: Transaction,
  entity: EntityName,
  pulledIds: readonly string[],
): Promise<void> {
  const { db } = transaction;
  const overlaidIds = await listOverlaidIds(db, entity, pulledIds);
  if (overlaidIds.length === 0) {
    return;
  }
  // No pull overlaps a push, so a pulled record includes every acknowledged item.
  await db
    .update(outbox)
    .set({ state: 'journal' })
    .where(matchRecordItems(entity, overlaidIds, ['acknowledged']));
  await db.delete(serverCopies).where(matchServerCopies(entity, overlaidIds));
  const unsyncedIds = await listOverlaidIds(db, entity, overlaidIds);
  if (unsyncedIds.length > 0) {
    await copyRecords(db, entity, isAnyOf(RECORD_TABLES[entity].id, unsyncedIds));
    await rebuildEntityRecords(transaction, entity, unsyncedIds);
  }
}

/** Removes the server's copies that the pulls of `generation` did not deliver. */
export async function dropStaleRecords(
  transaction: Transaction,
  entity: EntityName,
  generation: number,
): Promise<void> {
  const { db } = transaction;
  const rows = await db.values<[string]>(
    sql`select id from ${RECORD_TABLES[entity]} where generation < ${generation}`,
  );
  const staleIds = rows.flat();
  await db.delete(serverCopies).where(matchServerCopies(entity, staleIds));
  await rebuildEntityRecords(transaction, entity, staleIds);
}
