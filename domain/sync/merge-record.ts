import isEqual from 'fast-deep-equal';
import type { z } from 'zod';
import { MAX_NESTED_VALUE_COUNT } from '@/domain/limits';
import { validateSchema } from '@/domain/problems';
import { RECORD_SCHEMAS, type EntityRecord } from '@/domain/records/entities';
import type { EntityName } from '@/domain/records/entity-name';
import type { Rule, WriteRequest } from '@/domain/rules/rule';
import { RuleError } from '@/domain/rules/rule-error';
import { clampInstant } from '@/domain/sync/clamp-instant';
import type { Payload } from '@/domain/sync/protocol';

function assertNestedValueLimit(field: string, collection: object): void {
  const values: unknown[] = [collection];
  // Not recursive, because a payload can nest deeper than the call stack.
  for (const value of values) {
    const children = typeof value === 'object' && value !== null ? Object.values(value) : [];
    if (values.length - 1 + children.length > MAX_NESTED_VALUE_COUNT) {
      throw new RuleError('limit', [
        { code: 'too_many_values', field, params: { max: MAX_NESTED_VALUE_COUNT } },
      ]);
    }
    values.push(...children);
  }
}

function parseRecord(entity: EntityName, fields: Payload): EntityRecord {
  const schema: z.ZodType<EntityRecord> = RECORD_SCHEMAS[entity];
  const validation = validateSchema(schema, fields);
  if (validation.isValid) {
    return validation.value;
  }
  const exceedsLimit = validation.problems.some(({ code }) => code === 'too_long');
  throw new RuleError(exceedsLimit ? 'limit' : 'invalid', validation.problems);
}

/** The current record, or a new one, with the payload fields that `rule` accepts, validated. */
export function mergeRecord(
  request: WriteRequest<EntityName>,
  rule: Rule<EntityName>,
): EntityRecord {
  const { actor, current, item, now } = request;
  const { immutableFields = [], mutableFields } = rule;
  const fields: Record<string, unknown> = current
    ? { ...current }
    : {
        id: item.entityId,
        orgId: actor.orgId,
        createdAt: item.payload.createdAt ?? item.updatedAt,
        ...rule.getDefaults?.(request),
      };
  for (const field of [...immutableFields, ...mutableFields]) {
    // In a create, null selects the field's default.
    const value = current ? item.payload[field] : (item.payload[field] ?? undefined);
    if (typeof value === 'object' && value !== null) {
      assertNestedValueLimit(field, value);
    }
    if (value !== undefined) {
      fields[field] = value;
    }
  }
  if (!rule.ignoresUpdatedAt) {
    fields.updatedAt = item.updatedAt;
  }
  const next = parseRecord(item.entity, fields);
  next.createdAt = clampInstant(next.createdAt, current?.createdAt ?? now);
  const changedField =
    current && immutableFields.find((name) => !isEqual(current[name], next[name]));
  if (changedField) {
    throw new RuleError('read_only', [{ code: 'immutable_field', field: changedField }]);
  }
  return next;
}
