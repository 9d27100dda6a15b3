import isEqual from 'fast-deep-equal';
import type { TaggedRecord } from '@/domain/records/entities';
import { getAudience } from '@/domain/sync/audience';
import type { Lookup } from '@/domain/sync/record-source';
import type { UnitOfWork } from '@/domain/sync/unit-of-work';

export function listDependentLookups(id: string): Lookup[] {
  return [
    { entity: 'photo', field: 'parentId', value: id },
    { entity: 'history', field: 'entityId', value: id },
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
  records.assertLoaded(
    subjectIds.map((value) => ({ entity: 'history', field: 'entityId', value })),
  );
  for (const photo of photos) {
    records.putRecord('photo', photo);
  }
  for (const id of subjectIds) {
    for (const entry of records.getRecords('history', 'entityId', id)) {
      records.putRecord('history', entry);
    }
  }
}
