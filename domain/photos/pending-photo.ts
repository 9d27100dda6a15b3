import { z } from 'zod';
import { photoSchema, type Photo } from '@/domain/records/photo';
import { buildCreate, type Write } from '@/domain/sync/write';

const pendingPhotoSchema = photoSchema.pick({
  id: true,
  caption: true,
  category: true,
  source: true,
  lat: true,
  lng: true,
  takenAt: true,
});
/** A photo whose file is stored on the phone, and whose record is not saved yet. */
export type PendingPhoto = z.infer<typeof pendingPhotoSchema>;

export const pendingPhotosSchema = z.array(pendingPhotoSchema);

export type PhotoDetails = Pick<Photo, 'caption' | 'category'>;

export type PhotoParent = Pick<Photo, 'parentType' | 'parentId'> & Partial<Pick<Photo, 'fieldKey'>>;

/** These writes must follow the one that creates `parent`. */
export function buildPhotoWrites(parent: PhotoParent, photos: readonly PendingPhoto[]): Write[] {
  return photos.map(({ id, ...fields }) => buildCreate('photo', id, { ...fields, ...parent }));
}

/** `photos` with `photo` in place of the one that has its id, or at the end. */
export function upsertPhoto(photos: readonly PendingPhoto[], photo: PendingPhoto): PendingPhoto[] {
  return photos.some(({ id }) => id === photo.id)
    ? photos.map((current) => (current.id === photo.id ? photo : current))
    : [...photos, photo];
}
