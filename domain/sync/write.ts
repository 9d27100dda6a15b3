import isEqual from 'fast-deep-equal';
import type { EntityRecord } from '@/domain/records/entities';
import type { EntityName } from '@/domain/records/entity-name';
import type { Job, JobStatus } from '@/domain/records/job';
import type { Payload, PushItem } from '@/domain/sync/protocol';

/** A push item before it has an item id, a timestamp and a group. */
export type Write = Pick<PushItem, 'entity' | 'entityId' | 'op' | 'payload'>;

function changesField(current: Payload, next: Payload, field: string): boolean {
  return next[field] !== undefined && !isEqual(next[field], current[field]);
}

/** The fields of `next` whose values differ from those of `current`. */
export function listChangedFields(current: Payload, next: Payload): string[] {
  return Object.keys(next).filter((field) => changesField(current, next, field));
}

export function pickFields(record: Payload, fields: readonly string[]): Payload {
  return Object.fromEntries(fields.map((field) => [field, record[field]]));
}

export function pickChangedFields(current: Payload, next: Payload): Payload {
  return pickFields(next, listChangedFields(current, next));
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
  return fields.some((field) => changesField(current, next, field));
}
