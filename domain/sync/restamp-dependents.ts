import isEqual from 'fast-deep-equal';
import type { TaggedRecord } from '@/domain/records/entities';
import { getAudience } from '@/domain/sync/audience';
import type { Lookup } from '@/domain/sync/record-source';
import type { UnitOfWork } from '@/domain/sync/unit-of-work';

export function buildHistoryLookup(id: string): Lookup {
  return { entity: 'history', field: 'entityId', value: id };
}

/** Includes the history of those of the record's photos that are already cached. */
export function listDependentLookups(id: string, records: UnitOfWork): Lookup[] {
  return [
    { entity: 'photo', field: 'parentId', value: id },
    buildHistoryLookup(id),
    ...records.peekRecords('photo', 'parentId', id).map((photo) => buildHistoryLookup(photo.id)),
  ];
}

/**
 * When the audience of a record changes, puts its photos and history again, unchanged. They then
 * get new change stamps, and reach the new readers whose cursors have already passed them.
 */
export function restampDependents(
  previous: TaggedRecord,
  next: TaggedRecord,
  records: UnitOfWork,
): void {
  if (isEqual(getAudience(previous, records), getAudience(next, records))) {
    return;
  }
  const photos = records.getRecords('photo', 'parentId', next.record.id);
  const subjectIds = [next.record.id, ...photos.map(({ id }) => id)];
  records.assertLoaded(subjectIds.map(buildHistoryLookup));
  for (const photo of photos) {
    records.putRecord('photo', photo);
  }
  for (const id of subjectIds) {
    for (const entry of records.getRecords('history', 'entityId', id)) {
      records.putRecord('history', entry);
    }
  }
}
