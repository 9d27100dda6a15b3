import { tagRecord, type EntityRecord, type TaggedRecord } from '@/domain/records/entities';
import type { EntityName } from '@/domain/records/entity-name';
import type { Photo } from '@/domain/records/photo';
import { isOfficeRole, type Actor, type User } from '@/domain/records/user';
import { getPhotoParentEntity } from '@/domain/sync/photo-parent';
import type { UnitOfWork } from '@/domain/sync/unit-of-work';

const OFFICE_PRINCIPAL = 'office';

/** Who may read a record: null for the whole org, or a list of user ids and `office`. */
export type Audience = readonly string[] | null;

/** The audience entries that match `actor`. */
export function listPrincipals(actor: Actor): string[] {
  return isOfficeRole(actor.role) ? [actor.id, OFFICE_PRINCIPAL] : [actor.id];
}

function getParentAudience(entity: EntityName, id: string, records: UnitOfWork): Audience {
  const parent = records.getRecord(entity, id);
  return parent ? getAudience(tagRecord(entity, parent), records) : [];
}

function getPhotoAudience(photo: Photo, records: UnitOfWork): Audience {
  // A photo that was deleted from a draft stays private when the draft is submitted.
  if (photo.deletedAt !== null) {
    return [photo.authorId];
  }
  const parentEntity = getPhotoParentEntity(photo, records);
  const audience = getParentAudience(parentEntity, photo.parentId, records);
  // An author who has lost access to the job must still be able to upload the file.
  return audience && [...new Set([...audience, photo.authorId])];
}

export function getAudience({ entity, record }: TaggedRecord, records: UnitOfWork): Audience {
  switch (entity) {
    case 'job':
      return [OFFICE_PRINCIPAL, ...record.formerAssigneeIds, record.assigneeId];
    case 'surveyResponse':
      return record.status === 'draft' ? [record.authorId] : null;
    case 'notification':
      return [record.userId];
    case 'photo':
      return getPhotoAudience(record, records);
    case 'history':
      return getParentAudience(record.entity, record.entityId, records);
    default:
      return null;
  }
}

export function canRead(actor: Actor, tagged: TaggedRecord, records: UnitOfWork): boolean {
  const audience = getAudience(tagged, records);
  return audience === null || listPrincipals(actor).some((entry) => audience.includes(entry));
}

export function redactUser(user: User, reader: Actor): User {
  if (user.id === reader.id) {
    return user;
  }
  return { ...user, pushToken: null, email: reader.role === 'admin' ? user.email : null };
}

/** The copy of a record that `actor` may receive, or null if there is none. */
export function getReadableRecord<Entity extends EntityName>(
  actor: Actor,
  entity: Entity,
  id: string,
  records: UnitOfWork,
): EntityRecord<Entity> | null {
  const record = records.getRecord(entity, id);
  const tagged = record && tagRecord(entity, record);
  if (!tagged || !canRead(actor, tagged, records)) {
    return null;
  }
  return tagged.entity === 'user'
    ? (redactUser(tagged.record, actor) as EntityRecord<Entity>)
    : record;
}
