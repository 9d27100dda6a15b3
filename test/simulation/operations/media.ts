import { PHOTO_PARENT_ENTITIES } from '@/domain/records/photo';
import { buildCreate, buildDelete, buildUpdate } from '@/domain/sync/write';
import { IS_DRAFT } from '@/test/simulation/operations/surveys';
import type { Operation, StepContext, Weighted } from '@/test/simulation/step-context';

function matchOwnPhotos({ user }: StepContext) {
  return `data ->> 'authorId' = '${user.id}' and voidReason is null and deletedAt is null`;
}

export const PHOTO_OPERATIONS: Weighted<Operation> = {
  addPhoto: [
    5,
    async (context) => {
      const parentType = context.chooseValue(['asset', 'violation', 'install', 'survey', 'survey']);
      const parent = await context.chooseRecord(
        PHOTO_PARENT_ENTITIES[parentType],
        parentType === 'survey' ? IS_DRAFT : 'true',
      );
      return [await context.buildPhoto(parentType, parent.id)];
    },
  ],
  editCaption: [2, (context) => context.buildTextEdit('photo', 'caption', matchOwnPhotos(context))],
  voidPhoto: [
    1,
    (context) => context.buildTextEdit('photo', 'voidReason', matchOwnPhotos(context)),
  ],
  deletePhoto: [
    1,
    async (context) => {
      const isOfDraft = `parentId in (select id from surveyResponse where ${IS_DRAFT})`;
      const photo = await context.chooseRecord(
        'photo',
        `${matchOwnPhotos(context)} and ${isOfDraft}`,
      );
      return [buildDelete('photo', photo.id)];
    },
  ],
};

export const MESSAGE_OPERATIONS: Weighted<Operation> = {
  sendMessage: [
    4,
    async (context) => [
      context.buildCreate('message', {
        text: context.createMarker(),
        siteId: (await context.chooseRecord('site')).id,
      }),
    ],
  ],
  sendPhotoMessage: [
    1,
    async (context) => {
      const { id: siteId } = await context.chooseRecord('site');
      const messageId = context.session.store.createId();
      const photo = await context.buildPhoto('message', messageId);
      return [
        [
          buildCreate('message', messageId, {
            text: context.createMarker(),
            siteId,
            photoId: photo.entityId,
          }),
          photo,
        ],
      ];
    },
  ],
  readNotification: [
    3,
    async (context) => [
      buildUpdate(
        'notification',
        await context.chooseRecord('notification', `not read and kind != 'sync_error'`),
        { read: true },
      ),
    ],
  ],
  registerPushToken: [
    1,
    async ({ user, session }) => [
      buildUpdate('user', user, { pushToken: `ExponentPushToken[${session.store.createId()}]` }),
    ],
  ],
};
