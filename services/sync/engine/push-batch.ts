import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import { groupBy } from '@/domain/group-by';
import { MAX_PUSH_ITEM_COUNT } from '@/domain/limits';
import type { Transaction } from '@/services/database/local-database';
import { outbox } from '@/services/database/local-tables';
import { PENDING_STATES, matchItems } from '@/services/sync/outbox/items';

/** Far below the server's limit, so that a batch finishes on a weak link. One group may exceed it. */
const TARGET_BATCH_BYTES = 512 * 1024;

export type BatchItem = {
  readonly sequence: number;
  readonly groupId: string | null;
  /** The push item as JSON. */
  readonly json: string;
  readonly byteCount: number;
};

const ITEM_JSON = sql<string>`json_object(
  'id', id, 'entity', entity, 'entityId', entityId, 'op', op,
  'updatedAt', updatedAt, 'groupId', groupId, 'payload', json(payload))`;

export function splitIntoGroups(items: readonly BatchItem[]): BatchItem[][] {
  return [...groupBy(items, ({ groupId, sequence }) => groupId ?? sequence).values()];
}

function takeWholeGroups(items: readonly BatchItem[]): BatchItem[] {
  const batch: BatchItem[] = [];
  let byteCount = 0;
  for (const group of splitIntoGroups(items)) {
    byteCount += group.reduce((total, item) => total + item.byteCount, 0);
    const isFull =
      batch.length + group.length > MAX_PUSH_ITEM_COUNT || byteCount > TARGET_BATCH_BYTES;
    if (isFull && batch.length > 0) {
      break;
    }
    batch.push(...group);
  }
  return batch;
}

/** Returns the next pending items after `lastSequence`, and marks them so that they no longer change. */
export async function claimBatch({ db }: Transaction, lastSequence: number): Promise<BatchItem[]> {
  const nextSequences = db
    .select({ sequence: outbox.sequence })
    .from(outbox)
    .where(and(inArray(outbox.state, PENDING_STATES), gt(outbox.sequence, lastSequence)))
    .orderBy(outbox.sequence)
    // The extra item shows whether the last group continues past the limit.
    .limit(MAX_PUSH_ITEM_COUNT + 1);
  const items = await db
    .select({
      sequence: outbox.sequence,
      groupId: outbox.groupId,
      json: ITEM_JSON,
      byteCount: sql<number>`octet_length(payload)`,
    })
    .from(outbox)
    .where(inArray(outbox.sequence, nextSequences))
    .orderBy(outbox.sequence);
  const batch = takeWholeGroups(items);
  if (batch.length > 0) {
    await db
      .update(outbox)
      .set({ state: 'sent' })
      .where(and(matchItems(batch), eq(sql`+${outbox.state}`, 'queued')));
  }
  return batch;
}
