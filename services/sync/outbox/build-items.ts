import { MAX_PUSH_BYTES, MAX_PUSH_ITEM_COUNT } from '@/domain/limits';
import { getByteLength } from '@/domain/records/fields';
import type { RuleContext } from '@/domain/rules/rule';
import { RuleError } from '@/domain/rules/rule-error';
import { applyGroup } from '@/domain/sync/apply-group';
import type { Payload } from '@/domain/sync/protocol';
import { pickChangedFields, type Write } from '@/domain/sync/write';
import { ensureLaterThan } from '@/services/sync/corrected-clock';
import { formatRecordKey, type NewItem } from '@/services/sync/outbox/items';

function assertFitsOnePush(items: readonly NewItem[]): void {
  if (
    items.length > MAX_PUSH_ITEM_COUNT ||
    getByteLength(JSON.stringify({ items })) > MAX_PUSH_BYTES
  ) {
    throw new RuleError('limit', [{ code: 'change_too_large' }]);
  }
}

/** The fields that the caller wrote, as the rule stored them, and those that the rule derived. */
function completePayload(payload: Payload, previous: Payload, record: Payload): Payload {
  const writtenFields = Object.entries(record).filter(([field]) => payload[field] !== undefined);
  return { ...Object.fromEntries(writtenFields), ...pickChangedFields(previous, record) };
}

function hasChanged(previous: Payload, record: Payload): boolean {
  return Object.keys(pickChangedFields(previous, record)).some((field) => field !== 'updatedAt');
}

/**
 * Applies `writes` to `context.records` as one group, or throws a `RuleError`. Merging the payloads
 * of the returned items into the previous records gives the new records. A write that changes
 * nothing has no item.
 */
export async function buildGroupItems(
  writes: readonly Write[],
  context: RuleContext,
): Promise<NewItem[]> {
  const { records, createId } = context;
  const previousRecords = new Map<string, Payload | null>();
  let updatedAt = context.now;
  for (const write of writes) {
    const record = await records.findRecord(write.entity, write.entityId);
    previousRecords.set(formatRecordKey(write), record);
    updatedAt = ensureLaterThan(updatedAt, record?.updatedAt);
  }
  const groupId = writes.length > 1 ? createId() : null;
  const items = writes.map((write) => ({ ...write, id: createId(), groupId, updatedAt }));
  const failure = await applyGroup(items, { ...context, now: updatedAt });
  if (failure) {
    throw failure.error;
  }

  const lastItems = new Map(items.map((item) => [formatRecordKey(item), item]));
  const completeItems = items.flatMap((item): NewItem[] => {
    const key = formatRecordKey(item);
    const previous = previousRecords.get(key);
    const record = records.peekRecord(item.entity, item.entityId) as Payload;
    if (item !== lastItems.get(key)) {
      previousRecords.set(key, { ...previous, ...item.payload });
      return [item];
    }
    if (!previous) {
      return [{ ...item, payload: record }];
    }
    const op = item.op === 'create' ? 'update' : item.op;
    return hasChanged(previous, record)
      ? [{ ...item, op, payload: completePayload(item.payload, previous, record) }]
      : [];
  });
  assertFitsOnePush(completeItems);
  return completeItems;
}
