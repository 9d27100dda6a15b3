import type { RuleContext } from '@/domain/rules/rule';
import { selectRule } from '@/domain/rules/select-rule';
import type { PushItem } from '@/domain/sync/protocol';
import type { Lookup } from '@/domain/sync/record-source';
import { buildHistoryLookup, listDependentLookups } from '@/domain/sync/restamp-dependents';

type PrefetchContext = Pick<RuleContext, 'actor' | 'records'>;

function mayChangeAudience({ entity, op, payload }: PushItem): boolean {
  const isReassignment = entity === 'job' && 'assigneeId' in payload;
  const isSubmission = entity === 'surveyResponse' && payload.status === 'submitted';
  return op === 'update' && (isReassignment || isSubmission);
}

function listItemLookups(item: PushItem, { actor, records }: PrefetchContext): Lookup[] {
  const { entity, entityId, payload } = item;
  const current = records.peekRecord(entity, entityId);
  // Several times faster than a spread followed by new properties.
  const fields = Object.assign({}, current, payload, { id: entityId, orgId: actor.orgId });
  return [
    { entity, field: 'id', value: entityId },
    ...(selectRule(entity, payload, current, actor).listLookups?.(fields, records) ?? []),
  ];
}

/** What `restampDependents` will read, also for the photos that `items` themselves create. */
function listRestampLookups(items: readonly PushItem[], { records }: PrefetchContext): Lookup[] {
  const ids = new Set(items.filter(mayChangeAudience).map(({ entityId }) => entityId));
  const photoItems = items.filter(
    ({ entity, payload }) => entity === 'photo' && ids.has(payload.parentId as string),
  );
  return [
    ...[...ids].flatMap((id) => listDependentLookups(id, records)),
    ...photoItems.map(({ entityId }) => buildHistoryLookup(entityId)),
  ];
}

function listLookups(items: readonly PushItem[], context: PrefetchContext): Lookup[] {
  const lookups = listRestampLookups(items, context);
  for (const item of items) {
    lookups.push(...listItemLookups(item, context));
  }
  return lookups;
}

/** Loads what the rules will read for `items`, with at most two calls to the record source. */
export async function prefetchItems(
  items: readonly PushItem[],
  context: PrefetchContext,
): Promise<void> {
  await context.records.prefetch(listLookups(items, context));
  // An update names its references only through the stored record, and a survey through its job.
  const indirectItems = items.filter(
    ({ op, entity }) => op !== 'create' || entity === 'surveyResponse',
  );
  await context.records.prefetch(listLookups(indirectItems, context));
}
