import type { EntityRecord } from '@/domain/records/entities';
import type { HistoryEntry } from '@/domain/records/history';
import { createBaseFields } from '@/domain/rules/new-record';
import type { Rule, RuleContext } from '@/domain/rules/rule';
import type { Payload, PushItem } from '@/domain/sync/protocol';
import { listChangedFields, pickFields } from '@/domain/sync/write';

/** Bookkeeping fields, and fields with a narrower audience than their record's history. */
const UNRECORDED_FIELDS = new Set(['updatedAt', 'codeKey', 'serialKey', 'pushToken', 'read']);

export const historyRule: Rule<'history'> = {
  isAllowed: () => false,
  mutableFields: [],
};

/** Adds a history entry for the fields in which `next` differs from `current`, if any. */
export function recordHistory(
  context: RuleContext,
  item: PushItem,
  action: HistoryEntry['action'],
  current: EntityRecord,
  next: Payload,
): void {
  const fields = listChangedFields(current, next).filter((field) => !UNRECORDED_FIELDS.has(field));
  if (fields.length === 0) {
    return;
  }
  context.records.putRecord('history', {
    entity: item.entity,
    entityId: item.entityId,
    action,
    actorId: context.actor.id,
    previousValues: pickFields(current, fields),
    values: pickFields(next, fields),
    ...createBaseFields(context, item.updatedAt),
    updatedAt: context.now,
  });
}
