import type { RuleContext } from '@/domain/rules/rule';
import { RuleError } from '@/domain/rules/rule-error';
import { ensurePrimaryCandidate } from '@/domain/rules/site';
import { applyGroup } from '@/domain/sync/apply-group';
import { groupPushEntries, listValidItems, type PushEntry } from '@/domain/sync/parse-push';
import type { PushResult } from '@/domain/sync/protocol';
import { reportFailure, toPushResult } from '@/domain/sync/report-failure';

/** The first result of each of one user's item ids. */
export type Receipts = ReadonlyMap<string, PushResult>;

type PushOutcome = {
  /** One for each entry, in order. */
  readonly results: readonly PushResult[];
  /** To store in the same transaction as `context.records.listChanges()`. */
  readonly newReceipts: Receipts;
};

const OK_RESULT: PushResult = { status: 'ok' };
const GROUP_FAILED_RESULT = toPushResult(new RuleError('group_failed', [{ code: 'group_failed' }]));

/** Applies one group, and returns one result for each of its entries. */
async function applyEntries(
  entries: readonly PushEntry[],
  hasFailedBefore: boolean,
  context: RuleContext,
): Promise<PushResult[]> {
  const items = listValidItems(entries);
  if (hasFailedBefore || items.length < entries.length) {
    return entries.map(({ validation }) =>
      validation.isValid
        ? GROUP_FAILED_RESULT
        : toPushResult(new RuleError('invalid', validation.problems)),
    );
  }
  const failure = await applyGroup(items, context);
  if (!failure) {
    return items.map(() => OK_RESULT);
  }
  const failedResult = await context.records.runStep(() =>
    reportFailure(failure.item, failure.error, context),
  );
  return items.map((item) => (item === failure.item ? failedResult : GROUP_FAILED_RESULT));
}

/**
 * Applies a push to `context.records`. An entry whose id is in `receipts`, or earlier in
 * `entries`, gets its first result again and has no effect. Call `prefetchItems` first, or each
 * record is read by itself.
 * When `afterGroup` is called, no change made so far can be rolled back any more.
 */
export async function applyPush(
  entries: readonly PushEntry[],
  receipts: Receipts,
  context: RuleContext,
  afterGroup?: () => Promise<void>,
): Promise<PushOutcome> {
  // An entry without an id is its own key, and so is never a replay.
  const results = new Map<string | PushEntry, PushResult>(receipts);
  const getKey = (entry: PushEntry): string | PushEntry => entry.id ?? entry;
  const newReceipts = new Map<string, PushResult>();

  const newItems = listValidItems(entries.filter((entry) => !results.has(getKey(entry))));

  for (const group of groupPushEntries(entries)) {
    const hasFailedBefore = group.some(
      (entry) => (results.get(getKey(entry)) ?? OK_RESULT).status !== 'ok',
    );
    const newEntries = group.filter(
      (entry) =>
        !results.has(getKey(entry)) &&
        group.find((other) => getKey(other) === getKey(entry)) === entry,
    );
    const groupResults = await applyEntries(newEntries, hasFailedBefore, context);
    for (const [index, entry] of newEntries.entries()) {
      const result = { id: entry.id, ...(groupResults[index] as PushResult) };
      results.set(getKey(entry), result);
      if (entry.id !== undefined) {
        newReceipts.set(entry.id, result);
      }
    }
    await afterGroup?.();
  }

  for (const { entity, op, entityId } of newItems) {
    if (entity === 'site' && op === 'create') {
      await context.records.runStep(() => ensurePrimaryCandidate(context, entityId));
    }
  }
  return { results: entries.map((entry) => results.get(getKey(entry)) as PushResult), newReceipts };
}
