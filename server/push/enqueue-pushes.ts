import type { Transaction } from '@/server/database/connection';
import { queryPrepared } from '@/server/database/prepared-statement';
import { enqueueJob } from '@/server/queue/enqueue-job';

export async function enqueuePushes(
  transaction: Transaction,
  orgId: string,
  notificationIds: readonly string[],
): Promise<void> {
  if (notificationIds.length === 0) {
    return;
  }
  await queryPrepared(
    transaction,
    'insert into pending_pushes (notification_id) select unnest($1::uuid[])',
    [notificationIds],
  );
  // A key for each org, so that the transactions of two orgs never wait on one job row.
  await enqueueJob(transaction, 'send_pushes', { key: orgId });
}
