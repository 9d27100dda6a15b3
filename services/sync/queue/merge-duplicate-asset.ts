import type { Asset } from '@/domain/records/asset';
import { isOfficeRole } from '@/domain/records/user';
import { assertNotDecommissioned } from '@/domain/rules/asset';
import { RuleError } from '@/domain/rules/rule-error';
import type { Payload } from '@/domain/sync/protocol';
import type { Db, Transaction } from '@/services/database/local-database';
import { findRecord, putRecords } from '@/services/database/records';
import { INCOMPLETE_STATES, listItems, matchRecordItems } from '@/services/sync/outbox/items';
import type { Author } from '@/services/sync/outbox/save-writes';
import {
  REFERENCE_FIELDS,
  type AttentionEntry,
  type QueueItem,
} from '@/services/sync/queue/attention-entries';
import { replaceEntryItems } from '@/services/sync/queue/requeue';

/** The existing asset keeps its own values of these. */
const IDENTITY_FIELDS = ['id', 'orgId', 'createdAt', 'createdBy', 'serial', 'serialKey'];
const ID_FIELDS = ['id', 'replacesId', ...REFERENCE_FIELDS];

function replaceId(payload: Payload, oldId: string, newId: string): Payload {
  const fields = ID_FIELDS.filter((field) => payload[field] === oldId);
  return { ...payload, ...Object.fromEntries(fields.map((field) => [field, newId])) };
}

function retargetItem(item: QueueItem, duplicateId: string, existing: Asset): QueueItem {
  const payload = replaceId(item.payload, duplicateId, existing.id);
  if (item.entityId !== duplicateId) {
    return { ...item, payload };
  }
  if (item.entity !== 'asset') {
    return { ...item, entityId: existing.id, payload };
  }
  // A field that the duplicate left empty does not clear the existing value.
  const details = Object.entries(payload).filter(
    ([field, value]) =>
      !IDENTITY_FIELDS.includes(field) && (item.op !== 'create' || value !== null),
  );
  return {
    ...item,
    op: 'update',
    entityId: existing.id,
    payload: Object.fromEntries(details),
    record: existing,
  };
}

/**
 * Of two items of one record, the later is taken as a correction of the earlier. The duplicate's
 * items and the existing asset's were saved independently, so either could drop the other's values.
 */
async function assertNoIncompleteItems(db: Db, assetId: string): Promise<void> {
  for (const entity of ['asset', 'wifiDetail'] as const) {
    const items = await listItems(db, matchRecordItems(entity, [assetId], INCOMPLETE_STATES));
    if (items.length > 0) {
      throw new RuleError('invalid', [{ code: 'asset_unsynced' }]);
    }
  }
}

/** Queues the items of a duplicate asset again for the existing one, which moves to its site. */
export async function mergeDuplicateAsset(
  transaction: Transaction,
  author: Author,
  entry: AttentionEntry,
): Promise<void> {
  const { existingAsset, failedItem, items } = entry;
  if (!existingAsset) {
    throw new RuleError('not_found', [{ code: 'not_found' }]);
  }
  await assertNoIncompleteItems(transaction.db, existingAsset.id);
  const pulledAsset = await findRecord(transaction.db, 'asset', existingAsset.id);
  if (!pulledAsset) {
    await putRecords(transaction, 'asset', [existingAsset]);
  }
  const existing = pulledAsset ?? existingAsset;
  if (!isOfficeRole(author.getUser().role)) {
    assertNotDecommissioned(existing);
  }
  await replaceEntryItems(
    transaction,
    author,
    entry,
    items.map((item) => retargetItem(item, failedItem.entityId, existing)),
  );
}
