import { PHOTO_PARENT_ENTITIES, type Photo, type PhotoParentType } from '@/domain/records/photo';
import type { UnitOfWork } from '@/domain/sync/unit-of-work';

/** The parent of an `install` photo is its job, or the asset that was installed. */
export function getPhotoParentEntity(
  { parentType, parentId }: Photo,
  records: UnitOfWork,
): (typeof PHOTO_PARENT_ENTITIES)[PhotoParentType] {
  const isAsset = parentType === 'install' && !records.getRecord('job', parentId);
  return isAsset ? 'asset' : PHOTO_PARENT_ENTITIES[parentType];
}
