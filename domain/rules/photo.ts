import { tagRecord } from '@/domain/records/entities';
import {
  PHOTO_PARENT_ENTITIES,
  PHOTO_PARENT_TYPES,
  getPhotoRemoteUrl,
  type Photo,
} from '@/domain/records/photo';
import { assertCompletePosition } from '@/domain/rules/position';
import { buildIdLookup, requireRecord } from '@/domain/rules/references';
import type { Rule, RuleContext } from '@/domain/rules/rule';
import { RuleError } from '@/domain/rules/rule-error';
import { canRead } from '@/domain/sync/audience';
import { clampInstant } from '@/domain/sync/clamp-instant';
import { getPhotoParentEntity } from '@/domain/sync/photo-parent';

/** The `remoteUrl` of a new photo. It may share a file only with a photo that the actor can read. */
function getInitialRemoteUrl({ actor, records }: RuleContext, photo: Photo): string | null {
  const photosOfFile = records.getRecords('photo', 'fileId', photo.fileId);
  for (const original of photosOfFile) {
    if (canRead(actor, tagRecord('photo', original), records)) {
      return original.remoteUrl === null ? null : getPhotoRemoteUrl(photo.id);
    }
  }
  if (photosOfFile.length > 0) {
    throw new RuleError('forbidden', [{ code: 'forbidden', field: 'fileId' }]);
  }
  return null;
}

export const photoRule: Rule<'photo'> = {
  isAllowed: ({ actor, current }) => current === null || current.authorId === actor.id,
  checkState(_, current) {
    if (current.voidReason !== null) {
      throw new RuleError('read_only', [{ code: 'read_only' }]);
    }
  },
  immutableFields: ['parentType', 'parentId', 'fileId'],
  mutableFields: [
    'fieldKey',
    'caption',
    'category',
    'source',
    'lat',
    'lng',
    'takenAt',
    'voidReason',
  ],
  getDefaults: ({ actor, item }) => ({
    authorId: actor.id,
    fileId: item.entityId,
    takenAt: item.updatedAt,
  }),
  apply(request, next) {
    const parentEntity = getPhotoParentEntity(next, request.records);
    const parent = requireRecord(request, parentEntity, next.parentId, 'parentId');
    if ('authorId' in parent && parent.authorId !== request.actor.id) {
      throw new RuleError('forbidden', [{ code: 'forbidden', field: 'parentId' }]);
    }
    assertCompletePosition(next.lat, next.lng, 'lat');
    return {
      ...next,
      takenAt: clampInstant(next.takenAt, request.now),
      remoteUrl: request.current ? next.remoteUrl : getInitialRemoteUrl(request, next),
    };
  },
  remove({ item, records }, current) {
    const survey =
      current.parentType === 'survey'
        ? records.getRecord('surveyResponse', current.parentId)
        : null;
    if (survey?.status !== 'draft') {
      throw new RuleError('forbidden', [{ code: 'not_deletable' }]);
    }
    records.putRecord('photo', {
      ...current,
      deletedAt: item.updatedAt,
      updatedAt: item.updatedAt,
    });
  },
  listLookups: (fields) => [
    ...buildIdLookup('photo', 'fileId', fields.fileId ?? fields.id),
    ...PHOTO_PARENT_TYPES.filter((type) => type === fields.parentType).flatMap((type) =>
      buildIdLookup(PHOTO_PARENT_ENTITIES[type], 'id', fields.parentId),
    ),
  ],
};
