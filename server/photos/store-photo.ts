import { eq } from 'drizzle-orm';
import { getPhotoRemoteUrl, type Photo } from '@/domain/records/photo';
import type { Actor } from '@/domain/records/user';
import type { RuleContext } from '@/domain/rules/rule';
import { applyGroup } from '@/domain/sync/apply-group';
import { getReadableRecord } from '@/domain/sync/audience';
import { buildCreate } from '@/domain/sync/write';
import type { ServerContext } from '@/server/context';
import type { Transaction } from '@/server/database/connection';
import { photos } from '@/server/database/schema/photos';
import { runTransaction } from '@/server/database/transaction';
import { ApiError } from '@/server/http/api-error';
import type { PhotoUpload } from '@/server/photos/read-upload';
import { writeRecords } from '@/server/records/write-records';

/** Older than any phone's timestamp, so that the phone's own create wins when it arrives. */
const PLACEHOLDER_UPDATED_AT = new Date(0).toISOString();

function createForbiddenError(): ApiError {
  return new ApiError('forbidden', 'Only the author of a photo may upload its file.');
}

async function createPlaceholder(
  context: RuleContext,
  { photoId, parentType, parentId }: PhotoUpload,
): Promise<void> {
  const fields = { parentType, parentId, createdAt: context.now, takenAt: context.now };
  const item = { ...buildCreate('photo', photoId, fields), updatedAt: PLACEHOLDER_UPDATED_AT };
  const failure = await applyGroup([item], context);
  if (
    failure?.error.problems.some(({ code, field }) => code === 'not_found' && field === 'parentId')
  ) {
    throw new ApiError('parent_not_synced', `The photo's parent ${parentId} has not synced yet.`);
  }
}

async function findOrCreatePhoto(context: RuleContext, upload: PhotoUpload): Promise<Photo> {
  if (!(await context.records.findRecord('photo', upload.photoId))) {
    await createPlaceholder(context, upload);
  }
  const photo = await context.records.runStep(() =>
    getReadableRecord(context.actor, 'photo', upload.photoId, context.records),
  );
  if (!photo) {
    throw createForbiddenError();
  }
  if (photo.parentType !== upload.parentType || photo.parentId !== upload.parentId) {
    throw new ApiError(
      'invalid',
      `parentType and parentId differ from those of photo ${photo.id}.`,
    );
  }
  return photo;
}

/** The author of the first photo that named the file. Copies of it may have other authors. */
async function findFileOwnerId(transaction: Transaction, photo: Photo): Promise<string> {
  const photosOfFile = await transaction
    .select({ orgId: photos.orgId, authorId: photos.authorId })
    .from(photos)
    .where(eq(photos.fileId, photo.fileId))
    .orderBy(photos.receivedAt);
  return (photosOfFile.find(({ orgId }) => orgId === photo.orgId) ?? photo).authorId;
}

/** Stores the file, then sets `remoteUrl` on every photo that shares it. Safe to repeat. */
export function storePhoto(
  { database, media }: ServerContext,
  actor: Actor,
  upload: PhotoUpload,
): Promise<void> {
  return media.stageFile(upload.file, (stagingPath) =>
    runTransaction(database, (transaction) =>
      writeRecords(transaction, actor.orgId, async (context) => {
        const photo = await findOrCreatePhoto({ ...context, actor }, upload);
        if ((await findFileOwnerId(transaction, photo)) !== actor.id) {
          throw createForbiddenError();
        }
        await media.commitFile(stagingPath, photo);
        for (const copy of await context.records.listRecords('photo', 'fileId', photo.fileId)) {
          if (copy.remoteUrl === null) {
            context.records.putRecord('photo', { ...copy, remoteUrl: getPhotoRemoteUrl(copy.id) });
          }
        }
      }),
    ),
  );
}
