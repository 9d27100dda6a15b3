import { inArray, sql } from 'drizzle-orm';
import { notificationSchema } from '@/domain/records/notification';
import { ApiError } from '@/services/api/api-error';
import type { Transaction } from '@/services/database/local-database';
import { outbox } from '@/services/database/local-tables';
import { putRecords } from '@/services/database/records';
import { readCheckpoint, updateCheckpoint } from '@/services/sync/checkpoint';
import { PENDING_STATES } from '@/services/sync/outbox/items';
import type { Author } from '@/services/sync/outbox/save-writes';
import type { SyncError } from '@/services/sync/sync-status';

export function classifyError(error: unknown): SyncError {
  if (error instanceof ApiError) {
    return error.kind === 'unreachable' ? 'unreachable' : 'server';
  }
  return 'storage';
}

export async function countFailedAttempt({ db }: Transaction, error: SyncError): Promise<void> {
  await db
    .update(outbox)
    .set({ attempts: sql`attempts + 1`, lastError: error })
    .where(inArray(outbox.state, PENDING_STATES));
}

/** Adds a `sync_error` notification, which exists only on this phone, once for each outage. */
export async function notifySyncFailure(transaction: Transaction, author: Author): Promise<void> {
  if ((await readCheckpoint(transaction.db)).hasNotifiedFailure) {
    return;
  }
  const { id: userId, orgId } = author.getUser();
  const createdAt = author.clock.getNow();
  const notification = notificationSchema.parse({
    id: author.createId(),
    orgId,
    createdAt,
    updatedAt: createdAt,
    userId,
    kind: 'sync_error',
    refId: userId,
  });
  await putRecords(transaction, 'notification', [notification]);
  await updateCheckpoint(transaction.db, { hasNotifiedFailure: true });
}
