import type { Actor } from '@/domain/records/user';
import { settleAll } from '@/domain/settle-all';
import { applyPush } from '@/domain/sync/apply-push';
import { listValidItems, type PushEntry } from '@/domain/sync/parse-push';
import { prefetchItems } from '@/domain/sync/prefetch-items';
import type { PushResponse } from '@/domain/sync/protocol';
import type { UnitOfWork } from '@/domain/sync/unit-of-work';
import type { Database } from '@/server/database/connection';
import { runTransaction } from '@/server/database/transaction';
import type { ChangeWriter } from '@/server/records/change-writer';
import { writeRecords, type WriteContext } from '@/server/records/write-records';
import { ReceiptStore } from '@/server/sync/receipts';

export type Push = { readonly actor: Actor; readonly entries: readonly PushEntry[] };
type Pushes = readonly [Push, ...Push[]];

async function preloadPushes(
  pushes: Pushes,
  receipts: ReceiptStore,
  records: UnitOfWork,
): Promise<void> {
  const receiptKeys = pushes.flatMap(({ actor, entries }) =>
    entries.flatMap(({ id }) => (id === undefined ? [] : { userId: actor.id, itemId: id })),
  );
  const items = pushes.flatMap(({ entries }) => listValidItems(entries));
  await settleAll([
    receipts.loadReceipts(receiptKeys),
    // A prefetch changes no result, whoever its actor is.
    prefetchItems(items, { actor: pushes[0].actor, records }),
  ]);
  receipts.startInsertion(receiptKeys);
}

async function applyPushes(
  pushes: Pushes,
  receipts: ReceiptStore,
  context: WriteContext,
  writer: ChangeWriter,
): Promise<PushResponse[]> {
  const responses: PushResponse[] = [];
  for (const { actor, entries } of pushes) {
    const outcome = await applyPush(
      entries,
      receipts.getReceipts(actor.id),
      { ...context, actor },
      () => writer.storeFullChunk(),
    );
    receipts.addReceipts(actor.id, outcome.newReceipts);
    responses.push({ results: outcome.results, serverTime: context.now });
  }
  await Promise.all([writer.storeRemainingChanges(), receipts.storeAddedReceipts()]);
  return responses;
}

/** Applies pushes of one org in order, and commits their changes and receipts together. */
export function commitPushes(database: Database, pushes: Pushes): Promise<PushResponse[]> {
  return runTransaction(database, (transaction) => {
    const receipts = new ReceiptStore(transaction);
    return writeRecords(
      transaction,
      pushes[0].actor.orgId,
      (context, writer) => applyPushes(pushes, receipts, context, writer),
      (records) => preloadPushes(pushes, receipts, records),
    );
  });
}
