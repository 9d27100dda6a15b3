import { eq, lt, sql } from 'drizzle-orm';
import { endSessions } from '@/server/auth/sessions';
import { offsetNow } from '@/server/database/columns';
import { accountCodes, rateLimitCounters, sessions } from '@/server/database/schema/auth';
import { receipts } from '@/server/database/schema/receipts';
import { runTransaction } from '@/server/database/transaction';
import type { Task } from '@/server/queue/task';

/** After a restore, phones replay the items of their last 90 days under the same ids. */
const RECEIPT_RETENTION_SECONDS = 365 * 24 * 60 * 60;

export const deleteExpiredData: Task = async ({ database, media }) => {
  const now = sql`now()`;
  await database
    .delete(receipts)
    .where(lt(receipts.createdAt, offsetNow(-RECEIPT_RETENTION_SECONDS)));
  await database.delete(rateLimitCounters).where(lt(rateLimitCounters.expiresAt, now));
  await database.delete(accountCodes).where(lt(accountCodes.expiresAt, now));
  // A transaction for each session, so that no more than one org is locked at a time.
  for (const { id } of await database.select().from(sessions).where(lt(sessions.expiresAt, now))) {
    await runTransaction(database, (transaction) => endSessions(transaction, eq(sessions.id, id)));
  }
  await media.deleteAbandonedFiles();
};
