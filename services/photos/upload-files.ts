import type { AxiosInstance } from 'axios';
import pLimit from 'p-limit';
import type { Photo } from '@/domain/records/photo';
import { ApiError } from '@/services/api/api-error';
import { uploadPhotoFile } from '@/services/api/photo-api';
import type { FileService } from '@/services/device/files';
import { getOriginalPath } from '@/services/photos/photo-paths';
import { listReadyUploads, setUploadState } from '@/services/photos/upload-queue';
import type { LocalStore } from '@/services/sync/local-store';

const MAX_CONCURRENT_UPLOADS = 3;

type UploadOutcome = { readonly uploadedCount: number; readonly errors: readonly unknown[] };

/** Tries once to upload each file whose photo record is on the server. */
export async function uploadReadyFiles(
  store: LocalStore,
  api: AxiosInstance,
  files: FileService,
): Promise<UploadOutcome> {
  const errors: unknown[] = [];
  let uploadedCount = 0;

  async function tryUpload(photo: Photo): Promise<boolean> {
    try {
      const uri = await files.findUri(getOriginalPath(store.getUser().id, photo.fileId));
      if (uri === null) {
        throw new Error(`The file of photo ${photo.id} is missing from the app's storage.`);
      }
      await uploadPhotoFile(api, files, photo, uri);
      uploadedCount += 1;
      return true;
    } catch (error) {
      errors.push(error);
      return false;
    }
  }

  async function uploadFile(photo: Photo): Promise<void> {
    const isUnreachable = errors.some(
      (error) => error instanceof ApiError && error.kind === 'unreachable',
    );
    if (!isUnreachable) {
      const state = (await tryUpload(photo)) ? 'uploaded' : 'failed';
      await store.database
        .runTransaction((transaction) => setUploadState(transaction, photo.fileId, state))
        .catch((error: unknown) => errors.push(error));
    }
  }

  const limitUploads = pLimit(MAX_CONCURRENT_UPLOADS);
  const readyUploads = await listReadyUploads(store.db);
  await Promise.all(readyUploads.map(({ photo }) => limitUploads(uploadFile, photo)));
  return { uploadedCount, errors };
}
