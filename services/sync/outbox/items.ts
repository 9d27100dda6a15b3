import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { EntityName } from '@/domain/records/entity-name';
import { isAnyOf, toJsonTable } from '@/services/database/json-sql';
import type { Db, Transaction } from '@/services/database/local-database';
import { outbox, type OutboxItem, type OutboxState } from '@/services/database/local-tables';

/** The items that the next push sends. */
export const PENDING_STATES: OutboxState[] = ['queued', 'sent', 'replay'];
/** The items whose work may exist only on this phone. */
export const UNSYNCED_STATES: OutboxState[] = [...PENDING_STATES, 'attention'];
/** The items whose outcome no pull has delivered yet. */
export const INCOMPLETE_STATES: OutboxState[] = [...UNSYNCED_STATES, 'acknowledged'];

export type RecordKey = Pick<OutboxItem, 'entity' | 'entityId'>;
export type NewItem = RecordKey &
  Pick<OutboxItem, 'id' | 'op' | 'groupId' | 'updatedAt' | 'payload'>;
type ItemKey = Pick<OutboxItem, 'sequence'>;

export function formatRecordKey({ entity, entityId }: RecordKey): string {
  return `${entity}/${entityId}`;
}

export function isSameRecord(first: RecordKey, second: RecordKey): boolean {
  return first.entity === second.entity && first.entityId === second.entityId;
}

export function matchItems(items: readonly ItemKey[]): SQL {
  return isAnyOf(
    outbox.sequence,
    items.map(({ sequence }) => sequence),
  );
}

export function matchRecordItems(
  entity: EntityName,
  ids: readonly string[],
  states: OutboxState[],
): SQL | undefined {
  // The unary plus keeps the planner on the entityId index: one state may hold every row.
  return and(
    isAnyOf(outbox.entityId, ids),
    eq(outbox.entity, entity),
    inArray(sql`+${outbox.state}`, states),
  );
}

/** The items that match `condition`, in the order they were saved. */
export function listItems(db: Db, condition: SQL | undefined): Promise<OutboxItem[]> {
  return db.select().from(outbox).where(condition).orderBy(outbox.sequence);
}

export async function hasItems(db: Db, states: OutboxState[]): Promise<boolean> {
  const rows = await db
    .select({ sequence: outbox.sequence })
    .from(outbox)
    .where(inArray(outbox.state, states))
    .limit(1);
  return rows.length > 0;
}

export async function insertItems(
  transaction: Transaction,
  items: readonly NewItem[],
): Promise<void> {
  await transaction.db.run(sql`
    insert into ${outbox} (id, entity, entityId, op, groupId, updatedAt, payload)
    select value ->> 'id', value ->> 'entity', value ->> 'entityId', value ->> 'op',
      value ->> 'groupId', value ->> 'updatedAt', value -> 'payload'
    from ${toJsonTable(items)} order by key`);
  transaction.markChanged('queuedItem');
  transaction.markChanged('outbox');
}

export async function updateItem(
  transaction: Transaction,
  { sequence, ...changes }: ItemKey & Partial<OutboxItem>,
): Promise<void> {
  await transaction.db.update(outbox).set(changes).where(eq(outbox.sequence, sequence));
  transaction.markChanged('outbox');
}

export async function deleteItems(
  transaction: Transaction,
  items: readonly ItemKey[],
): Promise<void> {
  await transaction.db.delete(outbox).where(matchItems(items));
  transaction.markChanged('outbox');
}
