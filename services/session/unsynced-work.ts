import type { SignOutReason } from '@/services/api/authenticated-client';
import type { Db } from '@/services/database/local-database';
import { listUnsyncedFileIds } from '@/services/photos/upload-queue';
import { readCheckpoint } from '@/services/sync/checkpoint';
import { hasItems } from '@/services/sync/outbox/items';
import { countQueue } from '@/services/sync/queue/queue-state';

/** Whether the phone may hold the only copy of some work when the session ends for `signOutReason`. */
export async function mayHoldUnsyncedWork(
  db: Db,
  signOutReason: SignOutReason | null,
): Promise<boolean> {
  const { pendingCount, attentionCount } = await countQueue(db);
  const fileCount = (await listUnsyncedFileIds(db)).length;
  // Until a resync completes, it is unknown which photo files the server has lost.
  const { isResyncing } = await readCheckpoint(db);
  // A restored server refuses the tokens issued since its backup, before the phone sees its epoch.
  const mayNeedReplay =
    signOutReason === 'expired' && (await hasItems(db, ['acknowledged', 'journal']));
  return pendingCount + attentionCount + fileCount > 0 || isResyncing || mayNeedReplay;
}
