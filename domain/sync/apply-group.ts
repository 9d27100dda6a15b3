import type { RuleContext } from '@/domain/rules/rule';
import { RuleError } from '@/domain/rules/rule-error';
import { applyItem, type PreparedItem } from '@/domain/sync/apply-item';
import type { PushItem } from '@/domain/sync/protocol';

type GroupFailure = { readonly item: PushItem; readonly error: RuleError };

function finishItem({ request, rule }: PreparedItem): void {
  const record = request.records.peekRecord(request.item.entity, request.item.entityId);
  if (record) {
    rule.finishGroup?.(request, record);
  }
}

/** Applies all of `items` to `context.records`, or none of them. Returns null on success. */
export async function applyGroup(
  items: readonly PushItem[],
  context: RuleContext,
): Promise<GroupFailure | null> {
  const { records } = context;
  const savepoint = records.createSavepoint();
  const unfinishedItems: { item: PushItem; prepared: PreparedItem }[] = [];
  let currentItem: PushItem | undefined;
  try {
    for (const item of items) {
      currentItem = item;
      const prepared = await records.runStep(() => applyItem(item, context));
      if (prepared.rule.finishGroup) {
        unfinishedItems.push({ item, prepared });
      }
    }
    for (const { item, prepared } of unfinishedItems) {
      currentItem = item;
      await records.runStep(() => finishItem(prepared));
    }
    return null;
  } catch (error) {
    if (!(error instanceof RuleError) || !currentItem) {
      throw error;
    }
    records.rollBackTo(savepoint);
    return { item: currentItem, error };
  }
}
