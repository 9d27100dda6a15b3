import type { Transaction } from '@/server/database/connection';
import { queryPrepared } from '@/server/database/prepared-statement';
import { enqueueJob } from '@/server/queue/enqueue-job';

const INSERT_PENDING_PUSHES =
  'insert into pending_pushes (notification_id) select unnest($1::uuid[])';

export async function enqueuePushes(
  transaction: Transaction,
  orgId: string,
  notificationIds: readonly string[],
): Promise<void> {
  if (notificationIds.length === 0) {
    return;
  }
  await Promise.all([
    queryPrepared(transaction, INSERT_PENDING_PUSHES, [notificationIds]),
    // A key for each org, so that the transactions of two orgs never wait on one job row.
    enqueueJob(transaction, 'send_pushes', { key: orgId }),
  ]);
}
