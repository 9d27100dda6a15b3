import { inArray } from 'drizzle-orm';
import type { Transaction } from '@/services/database/local-database';
import { outbox, type OutboxItem } from '@/services/database/local-tables';
import { ensureLaterThan } from '@/services/sync/corrected-clock';
import {
  deleteItems,
  formatRecordKey,
  listItems,
  matchRecordItems,
  updateItem,
} from '@/services/sync/outbox/items';
import { editOverlay } from '@/services/sync/outbox/overlay';
import type { Author } from '@/services/sync/outbox/save-writes';
import {
  listAttentionEntries,
  type AttentionEntry,
  type QueueItem,
} from '@/services/sync/queue/attention-entries';

/** A change to one of these is a step of its own, whose position among the other items matters. */
const STATE_FIELDS = ['status', 'kind', 'voidReason'];

/** The server repeats its first result for a known item id, so each item gets a new one. */
async function requeueItems(
  transaction: Transaction,
  author: Author,
  items: readonly OutboxItem[],
): Promise<void> {
  for (const { sequence, entityId, op, payload, retryCursor } of items) {
    await updateItem(transaction, {
      sequence,
      entityId,
      op,
      payload,
      retryCursor,
      id: author.createId(),
      state: 'queued',
      result: null,
    });
  }
}

/** Gives `items` a new timestamp, and also the later items of their records, which must not be older. */
async function restampItems(
  transaction: Transaction,
  author: Author,
  items: readonly QueueItem[],
): Promise<void> {
  const updatedAt = items
    .flatMap(({ record, result }) => [record?.updatedAt, result?.server?.updatedAt])
    .reduce<string>(ensureLaterThan, author.clock.createTimestamp());
  const recordKeys = new Set(items.map(formatRecordKey));
  for (const item of await listItems(transaction.db, inArray(outbox.state, ['queued', 'sent']))) {
    if (recordKeys.has(formatRecordKey(item))) {
      const payload = 'updatedAt' in item.payload ? { ...item.payload, updatedAt } : item.payload;
      await updateItem(transaction, { sequence: item.sequence, payload, updatedAt });
    }
  }
}

/** Queues the items of `entry` again as `items`, at their old positions, with new ids and timestamps. */
export async function replaceEntryItems(
  transaction: Transaction,
  author: Author,
  entry: AttentionEntry,
  items: readonly QueueItem[],
): Promise<void> {
  await editOverlay(transaction, [...entry.items, ...items], async () => {
    await requeueItems(transaction, author, items);
    await restampItems(transaction, author, items);
  });
  transaction.markChanged('queuedItem');
}

function isCorrection(item: OutboxItem, failedItem: OutboxItem): boolean {
  const changesState = STATE_FIELDS.some(
    (field) => field in item.payload && item.payload[field] !== failedItem.payload[field],
  );
  const isJobMove =
    failedItem.entity === 'job' && failedItem.op === 'update' && 'status' in failedItem.payload;
  return item.op === 'update' && failedItem.op !== 'delete' && !changesState && !isJobMove;
}

/** An edit stays in place if an earlier item that stays in place would overwrite one of its fields. */
function listCorrections(recordItems: readonly OutboxItem[], failedItem: OutboxItem): OutboxItem[] {
  const corrections: OutboxItem[] = [];
  const unfoldedFields = new Set<string>();
  for (const item of recordItems.filter(({ sequence }) => sequence > failedItem.sequence)) {
    const fields = Object.keys(item.payload).filter((field) => field !== 'updatedAt');
    if (isCorrection(item, failedItem) && !fields.some((field) => unfoldedFields.has(field))) {
      corrections.push(item);
    } else {
      fields.forEach((field) => unfoldedFields.add(field));
    }
  }
  return corrections;
}

/** A later edit of the refused record is the user's fix, so it is folded into the refused item. */
export async function resendEntry(
  transaction: Transaction,
  author: Author,
  entry: AttentionEntry,
): Promise<void> {
  const { failedItem } = entry;
  const recordItems = await listItems(
    transaction.db,
    matchRecordItems(failedItem.entity, [failedItem.entityId], ['queued', 'sent', 'attention']),
  );
  const corrections = listCorrections(recordItems, failedItem);
  const payload = Object.assign({}, failedItem.payload, ...corrections.map((item) => item.payload));
  await deleteItems(transaction, corrections);
  await replaceEntryItems(
    transaction,
    author,
    entry,
    entry.items.map((item) => (item === failedItem ? { ...item, payload } : item)),
  );
}

/**
 * After a restore, an item may need a record or a job move that another phone has yet to send
 * again. Such an item is retried whenever the pull cursor has advanced.
 */
export async function retryWaitingEntries(
  transaction: Transaction,
  author: Author,
  cursor: string,
): Promise<void> {
  for (const { failedItem, items } of await listAttentionEntries(transaction.db)) {
    const { result, acknowledgedAt, retryCursor } = failedItem;
    const isWaiting =
      result?.status === 'rejected' && (result.reason === 'not_found' || acknowledgedAt !== null);
    if (isWaiting && retryCursor !== cursor) {
      // A pending item may have been applied already, so it keeps its id.
      const rejectedItems = items.filter(({ state }) => state === 'attention');
      await requeueItems(
        transaction,
        author,
        rejectedItems.map((item) => ({ ...item, retryCursor: cursor })),
      );
    }
  }
}
