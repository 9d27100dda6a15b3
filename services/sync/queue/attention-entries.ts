import { inArray } from 'drizzle-orm';
import { groupBy } from '@/domain/group-by';
import type { Problem } from '@/domain/problems';
import type { Asset } from '@/domain/records/asset';
import type { EntityRecord } from '@/domain/records/entities';
import type { Payload } from '@/domain/sync/protocol';
import type { Db } from '@/services/database/local-database';
import { outbox, type OutboxItem } from '@/services/database/local-tables';
import { listRecords } from '@/services/database/records';
import {
  UNSYNCED_STATES,
  formatRecordKey,
  hasItems,
  listItems,
} from '@/services/sync/outbox/items';

/** The payload fields that hold the id of a record which must exist first. */
export const REFERENCE_FIELDS = [
  'siteId',
  'jobId',
  'candidateId',
  'templateId',
  'assetId',
  'parentId',
  'replacedById',
];

/** An outbox item with its record as the screens show it. */
export type QueueItem = OutboxItem & { readonly record: EntityRecord | null };

/** A rejected item or group, with the items that depend on it. */
export type AttentionEntry = {
  readonly id: number;
  /** The item that the server refused. */
  readonly failedItem: QueueItem;
  readonly problems: readonly Problem[];
  /** Includes `failedItem`, in the order of saving. */
  readonly items: readonly QueueItem[];
  /** For a new asset with a duplicate serial, the asset that it can be merged into. */
  readonly existingAsset: Asset | null;
};

export async function attachRecords(db: Db, items: readonly OutboxItem[]): Promise<QueueItem[]> {
  const records = new Map<string, EntityRecord>();
  for (const [entity, entityItems] of groupBy(items, (item) => item.entity)) {
    const ids = entityItems.map(({ entityId }) => entityId);
    for (const record of await listRecords(db, entity, 'id', ids)) {
      records.set(formatRecordKey({ entity, entityId: record.id }), record);
    }
  }
  return items.map((item) => ({ ...item, record: records.get(formatRecordKey(item)) ?? null }));
}

/** What later items lack while `item` is not applied. */
function listProvidedKeys(item: QueueItem): string[] {
  const record: Payload = item.record ?? item.payload;
  return [
    `record:${formatRecordKey(item)}`,
    // A Wi-Fi detail has the id of its asset, and nothing refers to it.
    ...(item.op === 'create' && item.entity !== 'wifiDetail' ? [`id:${item.entityId}`] : []),
    ...(item.entity === 'surveyResponse' ? [`survey_required:${record.jobId}`] : []),
    ...(item.entity === 'asset' ? [`wifi_device_required:${record.siteId}`] : []),
  ];
}

function listRequiredKeys(item: QueueItem): string[] {
  const record: Payload = item.record ?? item.payload;
  const referencedIds = [
    item.entityId,
    ...REFERENCE_FIELDS.flatMap((field) => item.payload[field] ?? []),
  ];
  const problemCodes = (item.result?.problems ?? []).map(({ code }) => code);
  return [
    ...referencedIds.map((id) => `id:${id}`),
    ...(item.state === 'attention' ? [`record:${formatRecordKey(item)}`] : []),
    ...problemCodes.flatMap((code) => [`${code}:${item.entityId}`, `${code}:${record.siteId}`]),
  ];
}

function toEntry(firstItem: QueueItem, items: readonly QueueItem[]): AttentionEntry {
  const failedItem =
    items.find(({ result }) => result && result.reason !== 'group_failed') ?? firstItem;
  const { op, result } = failedItem;
  const isDuplicateAsset = op === 'create' && result?.reason === 'duplicate_serial';
  return {
    id: firstItem.sequence,
    failedItem,
    problems: result?.problems ?? [],
    items,
    existingAsset: isDuplicateAsset && result.server ? (result.server as Asset) : null,
  };
}

/** The "Needs attention" list, oldest first. */
export async function listAttentionEntries(db: Db): Promise<AttentionEntry[]> {
  if (!(await hasItems(db, ['attention']))) {
    return [];
  }
  const items = await attachRecords(
    db,
    await listItems(db, inArray(outbox.state, UNSYNCED_STATES)),
  );
  const itemsByRoot = new Map<QueueItem, QueueItem[]>();
  const rootsByKey = new Map<string, QueueItem>();
  for (const group of groupBy(items, (item) => item.groupId ?? item.sequence).values()) {
    const root =
      group.flatMap(listRequiredKeys).flatMap((key) => rootsByKey.get(key) ?? [])[0] ??
      group.find(({ state }) => state === 'attention');
    if (root) {
      itemsByRoot.set(root, [...(itemsByRoot.get(root) ?? []), ...group]);
      group.flatMap(listProvidedKeys).forEach((key) => rootsByKey.set(key, root));
    }
  }
  return [...itemsByRoot].map(([root, entryItems]) => toEntry(root, entryItems));
}
