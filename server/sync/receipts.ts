import type { Receipts } from '@/domain/sync/apply-push';
import type { PushResult } from '@/domain/sync/protocol';
import type { Transaction } from '@/server/database/connection';
import { queryPrepared } from '@/server/database/prepared-statement';

type ReceiptKey = { readonly userId: string; readonly itemId: string };
type ReceiptRow = ReceiptKey & { readonly result?: PushResult | null };

const INPUT = 'json_to_recordset($1) as input("userId" uuid, "itemId" text, result json)';

/** `limit` makes the planner probe the primary key once for each item. */
const SELECT_RECEIPTS = `select "userId", "itemId", stored.result from ${INPUT},
  lateral (select result from receipts where user_id = "userId" and item_id = "itemId" limit 1) stored`;

const INSERT_RECEIPTS = `insert into receipts (user_id, item_id)
  select distinct "userId", "itemId" from ${INPUT}`;

const UPSERT_RECEIPTS = `insert into receipts (user_id, item_id, result) select * from ${INPUT}
  on conflict (user_id, item_id) do update set result = excluded.result`;

/** The receipts that one transaction reads and adds. Requires the org's lock. */
export class ReceiptStore {
  private readonly receiptsByUser = new Map<string, Map<string, PushResult>>();
  private readonly failureRows: ReceiptRow[] = [];
  private insertion: Promise<unknown> | undefined;

  constructor(private readonly transaction: Transaction) {}

  /**
   * Also starts to insert an `ok` receipt for each new key, which PostgreSQL does while the rules
   * run.
   */
  async loadReceipts(keys: readonly ReceiptKey[]): Promise<void> {
    const rows = await queryPrepared<ReceiptRow>(this.transaction, SELECT_RECEIPTS, [
      JSON.stringify(keys),
    ]);
    for (const { userId, itemId, result } of rows) {
      this.getReceipts(userId).set(itemId, result ?? { id: itemId, status: 'ok' });
    }
    const newKeys = keys.filter(({ userId, itemId }) => !this.getReceipts(userId).has(itemId));
    this.insertion = queryPrepared(this.transaction, INSERT_RECEIPTS, [JSON.stringify(newKeys)]);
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
      await queryPrepared(this.transaction, UPSERT_RECEIPTS, [JSON.stringify(this.failureRows)]);
    }
  }
}
