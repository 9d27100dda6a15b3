import { tagRecord, type EntityRecord } from '@/domain/records/entities';
import type { EntityName } from '@/domain/records/entity-name';
import { recordHistory } from '@/domain/rules/history';
import type { Rule, RuleContext, WriteRequest } from '@/domain/rules/rule';
import { RuleError } from '@/domain/rules/rule-error';
import { selectRule } from '@/domain/rules/select-rule';
import { canRead } from '@/domain/sync/audience';
import { clampInstant } from '@/domain/sync/clamp-instant';
import { mergeRecord } from '@/domain/sync/merge-record';
import type { PushItem } from '@/domain/sync/protocol';
import { restampDependents } from '@/domain/sync/restamp-dependents';

export type PreparedItem = {
  readonly request: WriteRequest<EntityName>;
  readonly rule: Rule<EntityName>;
};

/** Loads the record that `pushedItem` targets and selects the rule that judges it. */
export function prepareItem(pushedItem: PushItem, context: RuleContext): PreparedItem {
  const { actor, records, now, createId } = context;
  const item = { ...pushedItem, updatedAt: clampInstant(pushedItem.updatedAt, now) };
  const current = records.getRecord(item.entity, item.entityId);
  return {
    request: { actor, records, now, createId, item, current },
    rule: selectRule(item.entity, item.payload, current, actor),
  };
}

function authorizeItem({ request, rule }: PreparedItem): void {
  const { actor, current, item, records } = request;
  if (!current && (item.op !== 'create' || records.isOwnedByOtherOrg(item.entity, item.entityId))) {
    throw new RuleError('not_found', [{ code: 'not_found' }]);
  }
  const isReadable = !current || canRead(actor, tagRecord(item.entity, current), records);
  if (!isReadable || !rule.isAllowed(request)) {
    throw new RuleError('forbidden', [{ code: 'forbidden' }]);
  }
  if (item.op === 'delete' && !rule.remove) {
    throw new RuleError('forbidden', [{ code: 'not_deletable' }]);
  }
}

function assertLatestWrite({ request, rule }: PreparedItem): void {
  const { current, item } = request;
  if (current && !rule.ignoresUpdatedAt && item.updatedAt < current.updatedAt) {
    throw new RuleError('conflict', [{ code: 'newer_change' }]);
  }
}

function storeRecord(request: WriteRequest<EntityName>, record: EntityRecord): void {
  const { current, item, records } = request;
  records.putRecord(item.entity, record);
  if (!current) {
    return;
  }
  // Autosaves are not history, and a submitted survey never changes.
  if (item.entity !== 'surveyResponse') {
    recordHistory(request, item, 'update', current, record);
  }
  restampDependents(tagRecord(item.entity, current), tagRecord(item.entity, record), records);
}

/** Applies one item to `context.records`, or throws a `RuleError`. A repeated create is an update. */
export function applyItem(pushedItem: PushItem, context: RuleContext): PreparedItem {
  const prepared = prepareItem(pushedItem, context);
  const { request, rule } = prepared;
  const { current, item } = request;
  authorizeItem(prepared);
  if (current) {
    rule.checkState?.(request, current);
  }
  if (current && item.op === 'delete') {
    assertLatestWrite(prepared);
    rule.remove?.(request, current);
    return prepared;
  }
  const next = mergeRecord(request, rule);
  assertLatestWrite(prepared);
  storeRecord(request, rule.apply ? rule.apply(request, next) : next);
  return prepared;
}
