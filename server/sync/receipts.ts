import type { Receipts } from '@/domain/sync/apply-push';
import type { PushResult } from '@/domain/sync/protocol';
import type { Transaction } from '@/server/database/connection';
import { queryPrepared } from '@/server/database/prepared-statement';

export async function loadReceipts(
  transaction: Transaction,
  userId: string,
  itemIds: readonly string[],
): Promise<Receipts> {
  const rows = await queryPrepared<{ id: string; result: PushResult | null }>(
    transaction,
    `select id, result from unnest($2::text[]) as id,
      lateral (select result from receipts where user_id = $1 and item_id = id limit 1) receipt`,
    [userId, itemIds],
  );
  return new Map(rows.map(({ id, result }) => [id, result ?? { id, status: 'ok' }]));
}

export async function storeReceipts(
  transaction: Transaction,
  userId: string,
  receipts: Receipts,
): Promise<void> {
  const results = [...receipts.values()].map((result) =>
    result.status === 'ok' ? null : JSON.stringify(result),
  );
  await queryPrepared(
    transaction,
    'insert into receipts (user_id, item_id, result) select $1, * from unnest($2::text[], $3::json[])',
    [userId, [...receipts.keys()], results],
  );
}
