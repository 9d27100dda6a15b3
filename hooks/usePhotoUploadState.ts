import { useLocalQuery } from '@/hooks/useLocalQuery';
import type { UploadState } from '@/services/database/local-tables';
import type { PhotoFile } from '@/services/photos/photo-library';
import { findUploadState } from '@/services/photos/upload-queue';

/** For a photo from another phone, `pending` means that its file has not reached the server. */
export function usePhotoUploadState({ fileId, remoteUrl }: PhotoFile): UploadState {
  const { data } = useLocalQuery({
    key: ['uploadState', fileId],
    entities: ['outbox'],
    query: (db) => findUploadState(db, fileId),
    enabled: remoteUrl === null,
  });
  return remoteUrl === null ? (data ?? 'pending') : 'uploaded';
}
