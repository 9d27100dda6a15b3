import type { PhotoSize } from '@/services/api/photo-api';

/** Sign-out removes this directory together with the user's database. */
export function getUserDirectory(userId: string): string {
  return `users/${userId}`;
}

/** A file that was captured on this phone. Until it is uploaded it is the only copy. */
export function getOriginalPath(userId: string, fileId: string): string {
  return `${getUserDirectory(userId)}/photos/${fileId}.jpg`;
}

/** Thumbnails and downloads, all of which can be made or fetched again. */
export function getCacheDirectory(userId: string): string {
  return `${getUserDirectory(userId)}/photo-cache`;
}

export function getCachePath(userId: string, fileId: string, size: PhotoSize): string {
  return `${getCacheDirectory(userId)}/${fileId}-${size}.jpg`;
}
