import type { z } from 'zod';
import type { baseRecordSchema } from '@/domain/records/fields';
import type { RuleContext } from '@/domain/rules/rule';

/**
 * The base fields of a record that a rule creates as a side effect. Spread them last: V8 is slow to
 * add properties after a leading spread.
 */
export function createBaseFields(
  context: RuleContext,
  createdAt: string,
): z.infer<typeof baseRecordSchema> {
  return { id: context.createId(), orgId: context.actor.orgId, createdAt, updatedAt: createdAt };
}
