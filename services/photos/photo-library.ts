import type { AxiosInstance } from 'axios';
import pLimit from 'p-limit';
import { isActivePhoto, type Photo } from '@/domain/records/photo';
import { buildCreate, buildUpdate, type Write } from '@/domain/sync/write';
import { downloadPhotoFile, type PhotoSize } from '@/services/api/photo-api';
import { listRecords } from '@/services/database/records';
import type { DeviceServices } from '@/services/device/device-services';
import type { JpegOptions } from '@/services/device/images';
import { getCacheDirectory, getCachePath, getOriginalPath } from '@/services/photos/photo-paths';
import {
  deleteUnreferencedStagedFiles,
  insertStagedFile,
  listAbandonedFileIds,
} from '@/services/photos/staged-files';
import {
  deleteUpload,
  findUploadState,
  listConfirmedFileIds,
  listUnusedFileIds,
  setUploadState,
} from '@/services/photos/upload-queue';
import { readCheckpoint } from '@/services/sync/checkpoint';
import type { LocalStore } from '@/services/sync/local-store';

const PHOTO_OPTIONS: JpegOptions = { maxEdgePx: 2048, quality: 0.8 };
const THUMBNAIL_OPTIONS: JpegOptions = { maxEdgePx: 400, quality: 0.7 };
const MAX_CONCURRENT_DOWNLOADS = 4;

export type NewPhoto = { readonly sourceUri: string } & Pick<Photo, 'parentType' | 'parentId'> &
  Partial<Pick<Photo, 'id' | 'fieldKey' | 'caption' | 'category' | 'source' | 'lat' | 'lng'>>;

export type PhotoFile = Pick<Photo, 'fileId' | 'remoteUrl'>;

/** One user's photo files on this phone. */
export class PhotoLibrary {
  private readonly userId: string;
  /** A decoded photo takes tens of megabytes, so only one is in memory at a time. */
  private readonly limitEncoding = pLimit(1);
  private readonly limitDownloads = pLimit(MAX_CONCURRENT_DOWNLOADS);

  constructor(
    private readonly store: LocalStore,
    private readonly api: AxiosInstance,
    private readonly device: Pick<DeviceServices, 'files' | 'images'>,
  ) {
    this.userId = store.getUser().id;
  }

  /** Stores a resized copy of `sourceUri`. Saving a photo with the returned id queues its upload. */
  async storeFile(sourceUri: string, photoId = this.store.createId()): Promise<string> {
    // The file of a saved photo never changes.
    if (!(await this.store.findRecord('photo', photoId))) {
      await this.store.database.runTransaction(({ db }) => insertStagedFile(db, photoId));
      await this.encodeFile(sourceUri, getOriginalPath(this.userId, photoId), PHOTO_OPTIONS);
    }
    return photoId;
  }

  /** Removes a file of `storeFile`, unless its photo was saved. */
  async removeUnsavedFile(photoId: string): Promise<void> {
    if ((await findUploadState(this.store.db, photoId)) === null) {
      await this.device.files.remove(getOriginalPath(this.userId, photoId));
    }
  }

  /** Stores the file, then saves `writesBefore` and the photo as one group. Returns the photo's id. */
  async addPhoto(
    { sourceUri, id, ...fields }: NewPhoto,
    writesBefore: readonly Write[] = [],
  ): Promise<string> {
    const photoId = await this.storeFile(sourceUri, id);
    try {
      await this.store.save([...writesBefore, buildCreate('photo', photoId, fields)]);
    } catch (error) {
      await this.removeUnsavedFile(photoId);
      throw error;
    }
    return photoId;
  }

  /**
   * A local URI of `photo`, which is downloaded first if necessary. Null while another phone has
   * yet to upload it. Throws `ApiError` if the download fails.
   */
  async findUri({ fileId, remoteUrl }: PhotoFile, size: PhotoSize): Promise<string | null> {
    const { files } = this.device;
    const cachePath = getCachePath(this.userId, fileId, size);
    const cachedUri = await files.findUri(cachePath);
    if (cachedUri !== null) {
      return cachedUri;
    }
    const originalUri = await files.findUri(getOriginalPath(this.userId, fileId));
    if (originalUri !== null && size === 'full') {
      return originalUri;
    }
    if (originalUri !== null) {
      await this.encodeFile(originalUri, cachePath, THUMBNAIL_OPTIONS);
    } else if (remoteUrl !== null) {
      await this.limitDownloads(async () =>
        files.writeFile(cachePath, await downloadPhotoFile(this.api, remoteUrl, size)),
      );
    }
    return files.findUri(cachePath);
  }

  /** The size of what `clearSyncedFiles` removes. */
  async getSyncedByteCount(): Promise<number> {
    const { files } = this.device;
    let byteCount = await files.getByteCount(getCacheDirectory(this.userId));
    for (const fileId of await this.listSyncedFileIds()) {
      byteCount += await files.getByteCount(getOriginalPath(this.userId, fileId));
    }
    return byteCount;
  }

  async clearSyncedFiles(): Promise<void> {
    await this.device.files.remove(getCacheDirectory(this.userId));
    await this.removeOriginals(await this.listSyncedFileIds());
  }

  /** Call after a complete pull, when every accepted deletion has arrived. */
  async removeUnusedFiles(): Promise<void> {
    await this.removeOriginals(await listUnusedFileIds(this.store.db));
  }

  /** Removes the files of editors that ended with the app. Call before any editor opens. */
  async removeAbandonedFiles(): Promise<void> {
    await this.removeOriginals(await listAbandonedFileIds(this.store.db));
    await this.store.database.runTransaction(({ db }) => deleteUnreferencedStagedFiles(db));
  }

  retryRefusedUpload(fileId: string): Promise<void> {
    return this.store.database.runTransaction(async (transaction) => {
      await setUploadState(transaction, fileId, 'pending');
      transaction.markChanged('queuedItem');
    });
  }

  /** Also voids the user's photos of the file, so that no close-out package waits for it. */
  async discardRefusedUpload(fileId: string, voidReason: string): Promise<void> {
    const photos = await listRecords(this.store.db, 'photo', 'fileId', [fileId]);
    await this.store.saveEach(
      photos
        .filter((photo) => photo.authorId === this.userId && isActivePhoto(photo))
        .map((photo) => buildUpdate('photo', photo, { voidReason })),
    );
    await this.device.files.remove(getOriginalPath(this.userId, fileId));
    await this.store.database.runTransaction(async (transaction) => {
      await deleteUpload(transaction.db, fileId);
      transaction.markChanged('outbox');
    });
  }

  private async listSyncedFileIds(): Promise<string[]> {
    // Until a resync completes, it is unknown which files a restored server still has.
    const { isResyncing } = await readCheckpoint(this.store.db);
    return isResyncing ? [] : listConfirmedFileIds(this.store.db);
  }

  private async removeOriginals(fileIds: readonly string[]): Promise<void> {
    for (const fileId of fileIds) {
      // The file goes first, because deleting the row needs free storage.
      await this.device.files.remove(getOriginalPath(this.userId, fileId));
      await deleteUpload(this.store.db, fileId);
    }
  }

  private encodeFile(sourceUri: string, path: string, options: JpegOptions): Promise<void> {
    const { files, images } = this.device;
    return this.limitEncoding(async () =>
      files.importFile(await images.encodeJpeg(sourceUri, options), path),
    );
  }
}
