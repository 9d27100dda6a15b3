import { randomUUID } from 'node:crypto';
import { and, eq, lte, sql } from 'drizzle-orm';
import type { Database, Transaction } from '@/server/database/connection';
import { orgClocks } from '@/server/database/schema/orgs';
import { runTransaction } from '@/server/database/transaction';
import { ChangeWriter } from '@/server/records/change-writer';
import { lockOrg, writeRecords, type WriteContext } from '@/server/records/write-records';

export type BatchWriter = (batchWork: (context: WriteContext) => Promise<void>) => Promise<void>;
type BatchedWork<Result> = (transaction: Transaction, writeBatch: BatchWriter) => Promise<Result>;

const MAX_UNLOCKED_ATTEMPT_COUNT = 4;

/** Another write of the org invalidated an attempt that ran without the org's lock. */
export class ConcurrentWriteError extends Error {}

async function readClock(
  transaction: Transaction,
  orgId: string,
): Promise<{ stamp: number; nowMs: number }> {
  const [clock] = await transaction
    .select({
      stamp: orgClocks.stamp,
      nowMs: sql`floor(extract(epoch from clock_timestamp()) * 1000)`.mapWith(Number),
    })
    .from(orgClocks)
    .where(eq(orgClocks.orgId, orgId));
  if (!clock) {
    throw new Error(`No org has the id ${orgId}.`);
  }
  return clock;
}

/** A push that waits for one of this transaction's rows holds the org's lock, and stalls all others. */
async function assertBlocksNoWrite(transaction: Transaction): Promise<void> {
  const { rows } = await transaction.execute(sql`select pid from pg_locks
    where not granted and locktype = 'transactionid' and pg_backend_pid() = any(pg_blocking_pids(pid))`);
  if (rows[0]) {
    throw new ConcurrentWriteError(`The batched write blocks the backend with pid ${rows[0].pid}.`);
  }
}

/**
 * Stamps its records `leadMs` ahead of the org's clock, and moves the clock past them to commit.
 * Stamps stay in commit order, because the attempt fails if another write got that far first.
 */
async function writeWithoutLock<Result>(
  transaction: Transaction,
  orgId: string,
  leadMs: number,
  work: BatchedWork<Result>,
): Promise<Result> {
  const clock = await readClock(transaction, orgId);
  const now = new Date(clock.nowMs).toISOString();
  const baseStamp = Math.max(clock.stamp, clock.nowMs * 1000) + leadMs * 1000;
  let lastStamp = baseStamp;

  const result = await work(transaction, async (batchWork) => {
    const writer = new ChangeWriter(transaction, orgId, lastStamp);
    await batchWork({ records: writer.records, now, createId: randomUUID });
    await writer.storeRemainingChanges();
    lastStamp += writer.storedChanges.length;
    await assertBlocksNoWrite(transaction);
  });
  if (lastStamp === baseStamp) {
    return result;
  }

  // Otherwise the deferred checks would run at commit, under the lock.
  await transaction.execute(sql`set constraints all immediate`);
  const { rowCount } = await transaction
    .update(orgClocks)
    .set({ stamp: lastStamp })
    .where(and(eq(orgClocks.orgId, orgId), lte(orgClocks.stamp, baseStamp)));
  if (rowCount === 0) {
    throw new ConcurrentWriteError(
      `The clock of org ${orgId} passed the reserved stamp ${baseStamp}.`,
    );
  }
  return result;
}

/**
 * Commits many batches as one transaction while the org's other writes continue. An attempt that
 * blocks one of them, or takes over `expectedDurationMs` in a busy org, is rolled back and `work`
 * runs again, in the end under the org's lock.
 * `work` must lock the rows that a batch will update before it calls `writeBatch`, and must create
 * no notification.
 */
export async function writeInBatches<Result>(
  database: Database,
  orgId: string,
  expectedDurationMs: number,
  work: BatchedWork<Result>,
): Promise<Result> {
  let attemptCount = 0;

  async function attemptWrite(transaction: Transaction): Promise<Result> {
    attemptCount += 1;
    // Two batched writes of one org would invalidate each other.
    await transaction.execute(
      sql`select pg_advisory_xact_lock(hashtext('batched write'), hashtext(${orgId}))`,
    );
    if (attemptCount <= MAX_UNLOCKED_ATTEMPT_COUNT) {
      return writeWithoutLock(transaction, orgId, expectedDurationMs * attemptCount, work);
    }
    await lockOrg(transaction, orgId);
    return work(transaction, (batchWork) => writeRecords(transaction, orgId, batchWork));
  }

  for (;;) {
    try {
      return await runTransaction(database, attemptWrite);
    } catch (error) {
      if (!(error instanceof ConcurrentWriteError) || attemptCount > MAX_UNLOCKED_ATTEMPT_COUNT) {
        throw error;
      }
    }
  }
}
