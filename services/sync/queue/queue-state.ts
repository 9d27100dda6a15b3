import { and, count, eq, inArray, ne } from 'drizzle-orm';
import type { EntityName } from '@/domain/records/entity-name';
import type { Db } from '@/services/database/local-database';
import { outbox } from '@/services/database/local-tables';
import {
  countReadyUploads,
  listReadyUploads,
  listRefusedUploads,
  type ReadyUpload,
  type RefusedUpload,
} from '@/services/photos/upload-queue';
import { PENDING_STATES, UNSYNCED_STATES } from '@/services/sync/outbox/items';
import {
  attachRecords,
  listAttentionEntries,
  type AttentionEntry,
  type QueueItem,
} from '@/services/sync/queue/attention-entries';

const MAX_LISTED_ITEM_COUNT = 200;

/** A notification's read mark syncs like any item, but losing it loses no work. */
const IS_PENDING_WORK = and(
  inArray(outbox.state, PENDING_STATES),
  ne(outbox.entity, 'notification'),
);

export type QueueCounts = {
  /** Outbox items and photo files. A photo counts once, until the server has both record and file. */
  readonly pendingCount: number;
  readonly attentionCount: number;
};

export type QueueContent = {
  readonly attentionEntries: readonly AttentionEntry[];
  readonly refusedUploads: readonly RefusedUpload[];
  /** The oldest `MAX_LISTED_ITEM_COUNT` pending items. */
  readonly pendingItems: readonly QueueItem[];
  readonly pendingUploads: readonly ReadyUpload[];
};

export type RecordSyncState = 'synced' | 'queued' | 'attention';

export async function countQueue(db: Db): Promise<QueueCounts> {
  const [items] = await db.select({ count: count() }).from(outbox).where(IS_PENDING_WORK);
  return {
    pendingCount: (items?.count ?? 0) + (await countReadyUploads(db)),
    attentionCount: (await listAttentionEntries(db)).length + (await listRefusedUploads(db)).length,
  };
}

export async function readQueue(db: Db): Promise<QueueContent> {
  const items = await db
    .select()
    .from(outbox)
    .where(IS_PENDING_WORK)
    .orderBy(outbox.sequence)
    .limit(MAX_LISTED_ITEM_COUNT);
  return {
    attentionEntries: await listAttentionEntries(db),
    refusedUploads: await listRefusedUploads(db),
    pendingItems: await attachRecords(db, items),
    pendingUploads: await listReadyUploads(db),
  };
}

/** The state of each unsynced record of `entity`, by id. */
export async function readSyncStates(
  db: Db,
  entity: EntityName,
): Promise<Record<string, RecordSyncState>> {
  const rows = await db
    .select({ entityId: outbox.entityId, state: outbox.state })
    .from(outbox)
    .where(and(inArray(outbox.state, UNSYNCED_STATES), eq(outbox.entity, entity)));
  const states: Record<string, RecordSyncState> = {};
  for (const { entityId, state } of rows) {
    states[entityId] = state === 'attention' ? 'attention' : (states[entityId] ?? 'queued');
  }
  return states;
}
