import { tagRecord, type EntityRecord } from '@/domain/records/entities';
import type { EntityName } from '@/domain/records/entity-name';
import { idSchema, identifierSchema, toComparisonKey } from '@/domain/records/fields';
import type { RuleContext } from '@/domain/rules/rule';
import { RuleError } from '@/domain/rules/rule-error';
import { canRead } from '@/domain/sync/audience';
import type { Lookup, LookupField } from '@/domain/sync/record-source';

/** The record that `field` refers to, which the actor must be able to read. */
export function requireRecord<Entity extends EntityName>(
  { actor, records }: RuleContext,
  entity: Entity,
  id: string,
  field: string,
): EntityRecord<Entity> {
  const record = records.getRecord(entity, id);
  if (!record) {
    throw new RuleError('not_found', [{ code: 'not_found', field }]);
  }
  if (!canRead(actor, tagRecord(entity, record), records)) {
    throw new RuleError('forbidden', [{ code: 'forbidden', field }]);
  }
  return record;
}

/** A lookup by an unvalidated id, or none if `value` is not an id. */
export function buildIdLookup<Entity extends EntityName>(
  entity: Entity,
  field: LookupField<Entity>,
  value: unknown,
): Lookup[] {
  const id = typeof value === 'string' ? idSchema.safeParse(value).data : undefined;
  return id === undefined ? [] : [{ entity, field, value: id }];
}

/** A lookup by the comparison key of an unvalidated serial or site code. */
export function buildKeyLookup<Entity extends EntityName>(
  entity: Entity,
  field: LookupField<Entity>,
  value: unknown,
): Lookup[] {
  const identifier = typeof value === 'string' ? identifierSchema.safeParse(value).data : undefined;
  return identifier === undefined ? [] : [{ entity, field, value: toComparisonKey(identifier) }];
}
