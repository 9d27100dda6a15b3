import { sql } from 'drizzle-orm';
import { groupBy } from '@/domain/group-by';
import type { User } from '@/domain/records/user';
import { prefetchItems } from '@/domain/sync/prefetch-items';
import { UnitOfWork } from '@/domain/sync/unit-of-work';
import type { Write } from '@/domain/sync/write';
import { toJsonTable } from '@/services/database/json-sql';
import type { Transaction } from '@/services/database/local-database';
import { uploads } from '@/services/database/local-tables';
import { createRecordSource, putRecords } from '@/services/database/records';
import type { CorrectedClock } from '@/services/sync/corrected-clock';
import { buildGroupItems } from '@/services/sync/outbox/build-items';
import {
  UNSYNCED_STATES,
  insertItems,
  listItems,
  matchRecordItems,
  updateItem,
  type NewItem,
} from '@/services/sync/outbox/items';
import { preserveServerCopies } from '@/services/sync/outbox/overlay';

export type Author = {
  readonly clock: CorrectedClock;
  readonly createId: () => string;
  getUser(): User;
};

/** Merges an autosave into the draft's last item if that was never sent. Returns whether it did. */
async function collapseAutosave(transaction: Transaction, item: NewItem): Promise<boolean> {
  if (
    item.entity !== 'surveyResponse' ||
    item.op !== 'update' ||
    item.payload.status === 'submitted'
  ) {
    return false;
  }
  const draftItems = await listItems(
    transaction.db,
    matchRecordItems(item.entity, [item.entityId], UNSYNCED_STATES),
  );
  const lastItem = draftItems.at(-1);
  if (lastItem?.state !== 'queued' || lastItem.op === 'delete') {
    return false;
  }
  await updateItem(transaction, {
    sequence: lastItem.sequence,
    payload: { ...lastItem.payload, ...item.payload },
    updatedAt: item.updatedAt,
  });
  transaction.markChanged('queuedItem');
  return true;
}

async function queueUploads({ db }: Transaction, items: readonly NewItem[]): Promise<void> {
  const fileIds = items
    .filter(
      ({ entity, op, entityId, payload }) =>
        entity === 'photo' && op === 'create' && payload.fileId === entityId,
    )
    .map(({ entityId }) => entityId);
  if (fileIds.length > 0) {
    await db.run(
      sql`insert or ignore into ${uploads} (fileId) select value from ${toJsonTable(fileIds)}`,
    );
  }
}

async function queueItems(transaction: Transaction, items: readonly NewItem[]): Promise<void> {
  const [firstItem] = items;
  if (!firstItem || (items.length === 1 && (await collapseAutosave(transaction, firstItem)))) {
    return;
  }
  await preserveServerCopies(
    transaction,
    items.filter(({ op }) => op !== 'create'),
  );
  await insertItems(transaction, items);
  await queueUploads(transaction, items);
}

function isLocalNotification({ entity, entityId }: NewItem, records: UnitOfWork): boolean {
  return entity === 'notification' && records.peekRecord(entity, entityId)?.kind === 'sync_error';
}

/**
 * Validates each of `groups` with the domain rules, then stores the written records and their
 * outbox items. Side effects on other records, such as history, come from the server.
 */
export async function saveGroups(
  transaction: Transaction,
  author: Author,
  groups: readonly (readonly Write[])[],
): Promise<void> {
  const actor = author.getUser();
  const records = new UnitOfWork(actor.orgId, createRecordSource(transaction.db));
  const now = author.clock.createTimestamp();
  const context = { actor, records, now, createId: author.createId };
  if (groups.length > 1) {
    await prefetchItems(
      groups.flat().map((write) => ({ ...write, updatedAt: now })),
      context,
    );
  }
  const items: NewItem[] = [];
  for (const writes of groups) {
    items.push(...(await buildGroupItems(writes, context)));
  }

  await queueItems(
    transaction,
    items.filter((item) => !isLocalNotification(item, records)),
  );
  for (const [entity, entityItems] of groupBy(items, (item) => item.entity)) {
    await putRecords(
      transaction,
      entity,
      entityItems.flatMap(({ entityId }) => records.peekRecord(entity, entityId) ?? []),
    );
  }
}
