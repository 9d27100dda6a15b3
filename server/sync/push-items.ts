import type { Actor } from '@/domain/records/user';
import { applyPush } from '@/domain/sync/apply-push';
import { listValidItems, type PushEntry } from '@/domain/sync/parse-push';
import { prefetchItems } from '@/domain/sync/prefetch-items';
import type { PushResponse } from '@/domain/sync/protocol';
import type { Database } from '@/server/database/connection';
import { runTransaction } from '@/server/database/transaction';
import type { ChangeWriter } from '@/server/records/change-writer';
import { writeRecords, type WriteContext } from '@/server/records/write-records';
import { ReceiptStore } from '@/server/sync/receipts';

export type Push = { readonly actor: Actor; readonly entries: readonly PushEntry[] };
type Pushes = readonly [Push, ...Push[]];

async function applyPushes(
  pushes: Pushes,
  receipts: ReceiptStore,
  context: WriteContext,
  writer: ChangeWriter,
): Promise<PushResponse[]> {
  const receiptKeys = pushes.flatMap(({ actor, entries }) =>
    entries.flatMap(({ id }) => (id === undefined ? [] : { userId: actor.id, itemId: id })),
  );
  // One prefetch saves each of several pushes its own. It changes no result, whoever its actor is.
  const sharedItems =
    pushes.length > 1 ? pushes.flatMap(({ entries }) => listValidItems(entries)) : [];
  await Promise.all([
    receipts.loadReceipts(receiptKeys),
    prefetchItems(sharedItems, { ...context, actor: pushes[0].actor }),
  ]);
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
  return runTransaction(database, (transaction) =>
    writeRecords(transaction, pushes[0].actor.orgId, (context, writer) =>
      applyPushes(pushes, new ReceiptStore(transaction), context, writer),
    ),
  );
}
