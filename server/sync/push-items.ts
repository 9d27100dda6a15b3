import type { Actor } from '@/domain/records/user';
import { applyPush } from '@/domain/sync/apply-push';
import { listValidItems, parsePushEntry, type PushEntry } from '@/domain/sync/parse-push';
import { prefetchItems } from '@/domain/sync/prefetch-items';
import type { PushResponse } from '@/domain/sync/protocol';
import type { Database } from '@/server/database/connection';
import { runTransaction } from '@/server/database/transaction';
import { writeRecords } from '@/server/records/write-records';
import { ReceiptStore } from '@/server/sync/receipts';

export type Push = { readonly actor: Actor; readonly entries: readonly PushEntry[] };

/** Applies pushes of one org in order, and commits their changes and receipts together. */
export function commitPushes(
  database: Database,
  pushes: readonly [Push, ...Push[]],
): Promise<PushResponse[]> {
  const firstActor = pushes[0].actor;
  const receiptKeys = pushes.flatMap(({ actor, entries }) =>
    entries.flatMap(({ id }) => (id === undefined ? [] : { userId: actor.id, itemId: id })),
  );
  return runTransaction(database, (transaction) =>
    writeRecords(transaction, firstActor.orgId, async (context) => {
      const receipts = new ReceiptStore(transaction);
      await receipts.loadReceipts(receiptKeys);
      if (pushes.length > 1) {
        // Saves each push its own queries. A prefetch changes no result, whoever its actor is.
        await prefetchItems(listValidItems(pushes.flatMap(({ entries }) => entries)), {
          ...context,
          actor: firstActor,
        });
      }
      const responses: PushResponse[] = [];
      for (const { actor, entries } of pushes) {
        const { results, newReceipts } = await applyPush(entries, receipts.getReceipts(actor.id), {
          ...context,
          actor,
        });
        receipts.addReceipts(actor.id, newReceipts);
        responses.push({ results, serverTime: context.now });
      }
      await receipts.storeAddedReceipts();
      return responses;
    }),
  );
}

/** Applies unvalidated push items as `actor`, in a transaction of their own. */
export async function pushItems(
  database: Database,
  actor: Actor,
  items: readonly unknown[],
): Promise<PushResponse> {
  const [response] = await commitPushes(database, [{ actor, entries: items.map(parsePushEntry) }]);
  return response as PushResponse;
}
