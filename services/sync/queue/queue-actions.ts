import type { Transaction } from '@/services/database/local-database';
import type { OutboxItem } from '@/services/database/local-tables';
import { listRecords } from '@/services/database/records';
import type { LocalStore } from '@/services/sync/local-store';
import {
  UNSYNCED_STATES,
  deleteItems,
  listItems,
  matchRecordItems,
} from '@/services/sync/outbox/items';
import { editOverlay } from '@/services/sync/outbox/overlay';
import { listAttentionEntries, type AttentionEntry } from '@/services/sync/queue/attention-entries';
import { mergeDuplicateAsset } from '@/services/sync/queue/merge-duplicate-asset';
import { resendEntry } from '@/services/sync/queue/requeue';

function discardItems(transaction: Transaction, items: readonly OutboxItem[]): Promise<void> {
  return editOverlay(transaction, items, () => deleteItems(transaction, items));
}

/** What the user can do with unsynced items. An action on an entry that is gone does nothing. */
export class QueueActions {
  constructor(private readonly store: LocalStore) {}

  resend(entryId: number): Promise<void> {
    return this.changeEntry(entryId, (transaction, entry) =>
      resendEntry(transaction, this.store, entry),
    );
  }

  discard(entryId: number): Promise<void> {
    return this.changeEntry(entryId, async (transaction, { items }) => {
      await discardItems(transaction, items);
      // Discarding the deletion of a photo makes its file due for upload again.
      transaction.markChanged('queuedItem');
    });
  }

  /**
   * Throws `RuleError` if the existing asset has unsynced changes on this phone, or is
   * decommissioned and the user cannot return it to service.
   */
  mergeDuplicateAsset(entryId: number): Promise<void> {
    return this.changeEntry(entryId, (transaction, entry) =>
      mergeDuplicateAsset(transaction, this.store, entry),
    );
  }

  /** Removes a message and its photo. Returns false if the server may already have the message. */
  deleteQueuedMessage(messageId: string): Promise<boolean> {
    return this.store.database.runTransaction(async (transaction) => {
      const { db } = transaction;
      const items = await listItems(
        db,
        matchRecordItems('message', [messageId], ['queued', 'attention']),
      );
      if (items.length === 0) {
        return false;
      }
      const photoIds = (await listRecords(db, 'photo', 'parentId', [messageId])).map(
        ({ id }) => id,
      );
      const photoItems = await listItems(db, matchRecordItems('photo', photoIds, UNSYNCED_STATES));
      await discardItems(transaction, [...items, ...photoItems]);
      return true;
    });
  }

  private changeEntry(
    entryId: number,
    change: (transaction: Transaction, entry: AttentionEntry) => Promise<void>,
  ): Promise<void> {
    return this.store.database.runTransaction(async (transaction) => {
      const entry = (await listAttentionEntries(transaction.db)).find(({ id }) => id === entryId);
      if (entry) {
        await change(transaction, entry);
      }
    });
  }
}
