import type { Receipts } from '@/domain/sync/apply-push';
import type { PushResult } from '@/domain/sync/protocol';
import { toArrayLiteral } from '@/server/database/array-literal';
import type { Transaction } from '@/server/database/connection';
import { queryPrepared } from '@/server/database/prepared-statement';

type ReceiptKey = { readonly userId: string; readonly itemId: string };
type ReceiptRow = ReceiptKey & { readonly result: PushResult | null };

const SELECT_KEYS = 'select unnest($1::uuid[]) as "userId", unnest($2::text[]) as "itemId"';

/** `limit` makes the planner probe the primary key once for each item. */
const SELECT_RECEIPTS = `select "userId", "itemId", result from (${SELECT_KEYS}) keys,
  lateral (select result from receipts where user_id = "userId" and item_id = "itemId" limit 1) stored`;

const INSERT_RECEIPTS = `insert into receipts (user_id, item_id)
  select distinct * from (${SELECT_KEYS}) keys`;

const UPSERT_RECEIPTS = `insert into receipts (user_id, item_id, result)
  ${SELECT_KEYS}, unnest($3::json[])
  on conflict (user_id, item_id) do update set result = excluded.result`;

function toKeyParameters(keys: readonly ReceiptKey[]): unknown[] {
  return [toArrayLiteral(keys.map(({ userId }) => userId)), keys.map(({ itemId }) => itemId)];
}

/** The receipts that one transaction reads and adds. Requires the org's lock. */
export class ReceiptStore {
  private readonly receiptsByUser = new Map<string, Map<string, PushResult>>();
  private readonly failureRows: ReceiptRow[] = [];
  private insertion: Promise<unknown> | undefined;

  constructor(private readonly transaction: Transaction) {}

  async loadReceipts(keys: readonly ReceiptKey[]): Promise<void> {
    const parameters = toKeyParameters(keys);
    const rows = await queryPrepared<ReceiptRow>(this.transaction, SELECT_RECEIPTS, parameters);
    for (const { userId, itemId, result } of rows) {
      this.getReceipts(userId).set(itemId, result ?? { id: itemId, status: 'ok' });
    }
  }

  /** Adds an `ok` receipt for each loaded key that has none. PostgreSQL does so while the rules run. */
  startInsertion(keys: readonly ReceiptKey[]): void {
    const newKeys = keys.filter(({ userId, itemId }) => !this.getReceipts(userId).has(itemId));
    this.insertion = queryPrepared(this.transaction, INSERT_RECEIPTS, toKeyParameters(newKeys));
    // Marks the rejection as handled until `storeAddedReceipts` reports it.
    this.insertion.catch(() => {});
  }

  getReceipts(userId: string): Map<string, PushResult> {
    const receipts = this.receiptsByUser.get(userId) ?? new Map<string, PushResult>();
    this.receiptsByUser.set(userId, receipts);
    return receipts;
  }

  addReceipts(userId: string, receipts: Receipts): void {
    for (const [itemId, result] of receipts) {
      this.getReceipts(userId).set(itemId, result);
      if (result.status !== 'ok') {
        this.failureRows.push({ userId, itemId, result });
      }
    }
  }

  async storeAddedReceipts(): Promise<void> {
    await this.insertion;
    if (this.failureRows.length > 0) {
      await queryPrepared(this.transaction, UPSERT_RECEIPTS, [
        ...toKeyParameters(this.failureRows),
        this.failureRows.map(({ result }) => result),
      ]);
    }
  }
}
