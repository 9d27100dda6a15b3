import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { User } from '@/domain/records/user';
import type { RuleContext } from '@/domain/rules/rule';
import { settleAll } from '@/domain/settle-all';
import type { UnitOfWork } from '@/domain/sync/unit-of-work';
import type { Transaction } from '@/server/database/connection';
import { queryPrepared } from '@/server/database/prepared-statement';
import { users } from '@/server/database/schema/orgs';
import { enqueuePushes } from '@/server/push/enqueue-pushes';
import { ChangeWriter } from '@/server/records/change-writer';

/** With an `actor`, this is the context that the domain rules take. */
export type WriteContext = Omit<RuleContext, 'actor'>;

/** Locks the org until the transaction ends, and returns the database's time once it has the lock. */
export async function lockOrg(transaction: Transaction, orgId: string): Promise<string> {
  const [clock] = await queryPrepared<{ now: Date }>(
    transaction,
    'select clock_timestamp() as now from (select from org_clocks where org_id = $1 for update) clock',
    [orgId],
  );
  if (!clock) {
    throw new Error(`No org has the id ${orgId}.`);
  }
  return clock.now.toISOString();
}

/** Clears `pushToken` from `user`, unless the user has registered a different one. */
export async function clearPushToken(
  transaction: Transaction,
  { id, orgId }: Pick<User, 'id' | 'orgId'>,
  pushToken: string,
): Promise<void> {
  await writeRecords(transaction, orgId, async ({ records }) => {
    const user = await records.findRecord('user', id);
    if (user?.pushToken === pushToken) {
      records.putRecord('user', { ...user, pushToken: null });
    }
  });
}

/** A push token identifies a phone, and belongs to the last user who registered it, in any org. */
async function claimPushToken(
  transaction: Transaction,
  userId: string,
  pushToken: string,
): Promise<void> {
  const holders = await transaction
    .select({ id: users.id, orgId: users.orgId })
    .from(users)
    .where(eq(users.pushToken, pushToken));
  if (holders.some(({ id }) => id === userId)) {
    for (const holder of holders.filter(({ id }) => id !== userId)) {
      await clearPushToken(transaction, holder, pushToken);
    }
  }
}

/**
 * The one write path for records. Locks the org, runs `work`, and stores what it put in `records`.
 * A large write can call this once for each chunk within one transaction.
 * The queries of `preload` are sent right behind the lock's, which saves a round trip.
 */
export async function writeRecords<Result>(
  transaction: Transaction,
  orgId: string,
  work: (context: WriteContext, writer: ChangeWriter) => Promise<Result>,
  preload?: (records: UnitOfWork) => Promise<void>,
): Promise<Result> {
  const writer = new ChangeWriter(transaction, orgId);
  const { records } = writer;
  const [now] = await settleAll([lockOrg(transaction, orgId), preload?.(records)]);
  const result = await work({ records, now, createId: randomUUID }, writer).finally(() =>
    writer.waitForChunks(),
  );
  await writer.storeRemainingChanges();

  const newNotifications = writer.storedChanges.filter(
    ({ entity, previous }) => entity === 'notification' && !previous,
  );
  await enqueuePushes(
    transaction,
    orgId,
    newNotifications.map(({ record }) => record.id),
  );
  for (const { entity, record, previous } of writer.storedChanges.toReversed()) {
    const isNewToken =
      entity === 'user' && record.pushToken !== (previous as User | undefined)?.pushToken;
    if (isNewToken && record.pushToken !== null) {
      await claimPushToken(transaction, record.id, record.pushToken);
    }
  }
  return result;
}
