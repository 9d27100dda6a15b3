import type { AxiosInstance } from 'axios';
import pLimit from 'p-limit';
import type { Photo } from '@/domain/records/photo';
import { ApiError } from '@/services/api/api-error';
import { uploadPhotoFile } from '@/services/api/photo-api';
import type { UploadProblem, UploadState } from '@/services/database/local-tables';
import type { FileService } from '@/services/device/files';
import { getOriginalPath } from '@/services/photos/photo-paths';
import { listReadyUploads, setUploadState } from '@/services/photos/upload-queue';
import type { LocalStore } from '@/services/sync/local-store';

const MAX_CONCURRENT_UPLOADS = 3;

type UploadOutcome = { readonly uploadedCount: number; readonly errors: readonly unknown[] };

type UploadResult = { readonly state: UploadState; readonly problem?: UploadProblem };

/** A 413 may come from a proxy. A 400 or 403 without our error code may be a captive portal. */
function findUploadProblem(error: unknown): UploadProblem | undefined {
  if (!(error instanceof ApiError)) {
    return undefined;
  }
  if (error.status === 413) {
    return 'too_large';
  }
  return error.code === 'invalid' || error.code === 'forbidden' ? error.code : undefined;
}

/** Tries once to upload each file whose photo record is on the server. */
export async function uploadReadyFiles(
  store: LocalStore,
  api: AxiosInstance,
  files: FileService,
): Promise<UploadOutcome> {
  const errors: unknown[] = [];
  let uploadedCount = 0;

  async function tryUpload(photo: Photo): Promise<UploadResult> {
    try {
      const uri = await files.findUri(getOriginalPath(store.getUser().id, photo.fileId));
      if (uri === null) {
        return { state: 'failed', problem: 'missing' };
      }
      await uploadPhotoFile(api, files, photo, uri);
      uploadedCount += 1;
      return { state: 'uploaded' };
    } catch (error) {
      const problem = findUploadProblem(error);
      if (!problem) {
        errors.push(error);
      }
      return { state: 'failed', problem };
    }
  }

  async function uploadFile(photo: Photo): Promise<void> {
    const isUnreachable = errors.some(
      (error) => error instanceof ApiError && error.kind === 'unreachable',
    );
    if (!isUnreachable) {
      const { state, problem } = await tryUpload(photo);
      await store.database
        .runTransaction((transaction) => setUploadState(transaction, photo.fileId, state, problem))
        .catch((error: unknown) => errors.push(error));
    }
  }

  const limitUploads = pLimit(MAX_CONCURRENT_UPLOADS);
  const readyUploads = await listReadyUploads(store.db);
  await Promise.all(readyUploads.map(({ photo }) => limitUploads(uploadFile, photo)));
  return { uploadedCount, errors };
}
