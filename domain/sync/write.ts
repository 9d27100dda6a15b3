import isEqual from 'fast-deep-equal';
import type { EntityRecord } from '@/domain/records/entities';
import type { EntityName } from '@/domain/records/entity-name';
import type { Job, JobStatus } from '@/domain/records/job';
import type { Payload, PushItem } from '@/domain/sync/protocol';

/** A push item before it has an item id, a timestamp and a group. */
export type Write = Pick<PushItem, 'entity' | 'entityId' | 'op' | 'payload'>;

/** The entries of `next` whose values differ from those of `current`. */
export function pickChangedFields(current: Payload, next: Payload): Payload {
  return Object.fromEntries(
    Object.entries(next).filter(
      ([field, value]) => value !== undefined && !isEqual(value, current[field]),
    ),
  );
}

export function buildCreate<Entity extends EntityName>(
  entity: Entity,
  entityId: string,
  fields: Partial<EntityRecord<Entity>>,
): Write {
  return { entity, entityId, op: 'create', payload: fields };
}

/** The payload holds only those of `fields` that differ from `current`. */
export function buildUpdate<Entity extends EntityName>(
  entity: Entity,
  current: EntityRecord<Entity>,
  fields: Partial<EntityRecord<Entity>>,
): Write {
  return {
    entity,
    entityId: current.id,
    op: 'update',
    payload: pickChangedFields(current, fields),
  };
}

/** A status move carries all of `fields`, changed or not, and is never grouped with other writes. */
export function buildJobMove(jobId: string, status: JobStatus, fields: Partial<Job> = {}): Write {
  return { entity: 'job', entityId: jobId, op: 'update', payload: { ...fields, status } };
}

export function buildDelete(entity: 'surveyResponse' | 'photo', entityId: string): Write {
  return { entity, entityId, op: 'delete', payload: {} };
}

export function changesAnyField(
  current: Payload,
  next: Payload,
  fields: readonly string[],
): boolean {
  const changedFields = pickChangedFields(current, next);
  return fields.some((field) => field in changedFields);
}
