import { isSameDay } from 'date-fns/isSameDay';
import { subDays } from 'date-fns/subDays';
import { and, eq, inArray, lt, sql } from 'drizzle-orm';
import { ENTITY_NAMES, type EntityName } from '@/domain/records/entity-name';
import type { PullResponse } from '@/domain/sync/protocol';
import type { Db, Transaction } from '@/services/database/local-database';
import { outbox } from '@/services/database/local-tables';
import { putSerializedRecords } from '@/services/database/records';
import { requeueLostUploads } from '@/services/photos/upload-queue';
import { readCheckpoint, updateCheckpoint, type Checkpoint } from '@/services/sync/checkpoint';
import { hasItems } from '@/services/sync/outbox/items';
import {
  OVERLAY_STATES,
  dropStaleRecords,
  rebuildRecords,
  restoreOverlay,
} from '@/services/sync/outbox/overlay';

const JOURNAL_RETENTION_DAYS = 90;

type EntityChanges = { readonly entity: EntityName; readonly ids: string[]; readonly json: string };
export type Page = Omit<PullResponse, 'changes'> & { readonly changes: readonly EntityChanges[] };

/** Call when a response arrives, so that it is serialized while SQLite stores earlier pages. */
export function serializePage(response: PullResponse): Page {
  const changes = ENTITY_NAMES.flatMap((entity): EntityChanges[] => {
    const records = response.changes[entity] ?? [];
    const ids = records.map(({ id }) => id);
    return ids.length === 0 ? [] : [{ entity, ids, json: JSON.stringify(records) }];
  });
  return { ...response, changes };
}

async function pruneJournal(db: Db, serverTime: string): Promise<void> {
  const cutoff = subDays(serverTime, JOURNAL_RETENTION_DAYS).toISOString();
  await db
    .delete(outbox)
    .where(and(eq(outbox.state, 'journal'), lt(outbox.acknowledgedAt, cutoff)));
}

/** The server answers a replayed item that it still has from its receipt, with no second effect. */
async function beginResync(
  transaction: Transaction,
  epoch: string,
  generation: number,
): Promise<void> {
  await transaction.db
    .update(outbox)
    .set({ state: sql`iif(state = 'journal', 'replay', 'sent')` })
    .where(inArray(outbox.state, ['journal', 'acknowledged']));
  await updateCheckpoint(transaction.db, { cursor: null, epoch, generation, isResyncing: true });
  transaction.markChanged('outbox');
}

/** Takes the acknowledged items that changed nothing new, such as conflicts, out of the overlay. */
async function retireAcknowledgedItems(transaction: Transaction): Promise<void> {
  const keys = await transaction.db
    .update(outbox)
    .set({ state: 'journal' })
    .where(eq(outbox.state, 'acknowledged'))
    .returning({ entity: outbox.entity, entityId: outbox.entityId });
  await rebuildRecords(transaction, keys);
}

async function finishPull(
  transaction: Transaction,
  checkpoint: Checkpoint,
  serverTime: string,
): Promise<void> {
  const { generation, isResyncing, lastSyncAt } = checkpoint;
  await retireAcknowledgedItems(transaction);
  if (isResyncing) {
    for (const entity of ENTITY_NAMES) {
      await dropStaleRecords(transaction, entity, generation);
    }
    await requeueLostUploads(transaction);
  }
  if (lastSyncAt !== null && !isSameDay(lastSyncAt, serverTime)) {
    await pruneJournal(transaction.db, serverTime);
  }
}

/**
 * Stores a page with its cursor. Returns false if the journal must be replayed first: until then,
 * the records of a restored server would hide the work that it lost.
 */
export async function storePage(
  transaction: Transaction,
  { changes, cursor, epoch, hasMore, serverTime }: Page,
): Promise<boolean> {
  const { db } = transaction;
  const checkpoint = await readCheckpoint(db);
  if (checkpoint.epoch !== null && checkpoint.epoch !== epoch) {
    await beginResync(transaction, epoch, checkpoint.generation + 1);
    return false;
  }
  if (checkpoint.isResyncing && (await hasItems(db, ['replay']))) {
    return false;
  }
  const hasOverlay = await hasItems(db, OVERLAY_STATES);
  for (const { entity, ids, json } of changes) {
    await putSerializedRecords(transaction, entity, json, checkpoint.generation);
    if (hasOverlay) {
      await restoreOverlay(transaction, entity, ids);
    }
  }
  if (!hasMore) {
    await finishPull(transaction, checkpoint, serverTime);
  }
  await updateCheckpoint(db, { cursor, epoch, isResyncing: checkpoint.isResyncing && hasMore });
  return true;
}
