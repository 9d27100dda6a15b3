import type { Actor } from '@/domain/records/user';
import { applyPush } from '@/domain/sync/apply-push';
import { parsePushEntry } from '@/domain/sync/parse-push';
import type { PushResponse } from '@/domain/sync/protocol';
import type { Database } from '@/server/database/connection';
import { runTransaction } from '@/server/database/transaction';
import { writeRecords } from '@/server/records/write-records';
import { loadReceipts, storeReceipts } from '@/server/sync/receipts';

/** Applies unvalidated push items as `actor`, and commits their changes with their receipts. */
export function pushItems(
  database: Database,
  actor: Actor,
  items: readonly unknown[],
): Promise<PushResponse> {
  const entries = items.map(parsePushEntry);
  return runTransaction(database, (transaction) =>
    writeRecords(transaction, actor.orgId, async (context) => {
      const receipts = await loadReceipts(
        transaction,
        actor.id,
        entries.flatMap(({ id }) => id ?? []),
      );
      const { results, newReceipts } = await applyPush(entries, receipts, { ...context, actor });
      await storeReceipts(transaction, actor.id, newReceipts);
      return { results, serverTime: context.now };
    }),
  );
}
