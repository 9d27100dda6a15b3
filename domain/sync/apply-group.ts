import type { RuleContext } from '@/domain/rules/rule';
import { RuleError } from '@/domain/rules/rule-error';
import { applyItem, prepareItem, type PreparedItem } from '@/domain/sync/apply-item';
import type { PushItem } from '@/domain/sync/protocol';

type GroupFailure = { readonly item: PushItem; readonly error: RuleError };

async function finishItem({ request, rule }: PreparedItem): Promise<void> {
  const record = request.records.peekRecord(request.item.entity, request.item.entityId);
  if (record) {
    await rule.finishGroup?.(request, record);
  }
}

/** Applies all of `items` to `context.records`, or none of them. Returns null on success. */
export async function applyGroup(
  items: readonly PushItem[],
  context: RuleContext,
): Promise<GroupFailure | null> {
  const savepoint = context.records.createSavepoint();
  const appliedItems: [PushItem, PreparedItem][] = [];
  let currentItem: PushItem | undefined;
  try {
    for (const item of items) {
      currentItem = item;
      const prepared = await prepareItem(item, context);
      await applyItem(prepared);
      appliedItems.push([item, prepared]);
    }
    for (const [item, prepared] of appliedItems) {
      currentItem = item;
      await finishItem(prepared);
    }
    return null;
  } catch (error) {
    if (!(error instanceof RuleError) || !currentItem) {
      throw error;
    }
    context.records.rollBackTo(savepoint);
    return { item: currentItem, error };
  }
}
