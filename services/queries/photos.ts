import { isActivePhoto, type Photo, type PhotoParentType } from '@/domain/records/photo';
import type { Db } from '@/services/database/local-database';
import { listRecords } from '@/services/database/records';

/** The photos of one record that are neither voided nor deleted, oldest first. */
export async function listPhotos(
  db: Db,
  parentType: PhotoParentType,
  parentId: string,
): Promise<Photo[]> {
  return (await listRecords(db, 'photo', 'parentId', [parentId]))
    .filter((photo) => photo.parentType === parentType && isActivePhoto(photo))
    .sort((first, second) => first.takenAt.localeCompare(second.takenAt));
}
