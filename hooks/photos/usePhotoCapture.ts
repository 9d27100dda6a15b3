import { useTranslation } from 'react-i18next';
import { upsertPhoto, type PendingPhoto } from '@/domain/photos/pending-photo';
import type { PhotoCategory, PhotoSource } from '@/domain/records/photo';
import { cameraRoute, type Shot } from '@/hooks/photos/cameraRoute';
import { useDevice } from '@/hooks/useDevice';
import { useSession } from '@/hooks/useSession';
import { showErrorToast } from '@/store/toasts';

/** Android's photo picker accepts no higher limit on some devices. */
const MAX_GALLERY_SELECTION = 100;

export type CaptureRequest = {
  readonly source: PhotoSource;
  /** What to photograph. The camera shows it. */
  readonly title?: string;
  readonly category?: PhotoCategory;
  readonly limit?: number;
  /** Called as soon as a photo's file is stored, and again when its caption or category changes. */
  readonly onPhoto?: (photo: PendingPhoto) => unknown;
};

/** Opens the camera or the gallery. Resolves to the photos whose files were stored. */
export function usePhotoCapture(): (request: CaptureRequest) => Promise<PendingPhoto[]> {
  const { t } = useTranslation('photos');
  const { gallery } = useDevice();
  const { photos, store } = useSession();

  return async ({ source, title, category = 'other', limit = Infinity, onPhoto }) => {
    const additions: Promise<PendingPhoto>[] = [];
    let capturedPhotos: PendingPhoto[] = [];

    async function updatePhoto(photo: PendingPhoto): Promise<void> {
      await onPhoto?.(photo);
      capturedPhotos = upsertPhoto(capturedPhotos, photo);
    }

    async function storeShot(shot: Shot): Promise<PendingPhoto> {
      const photo = {
        id: store.createId(),
        caption: '',
        category: shot.category,
        source,
        lat: shot.position?.lat ?? null,
        lng: shot.position?.lng ?? null,
        takenAt: store.getNow(),
      };
      await photos.storeFile(shot.uri, photo.id);
      try {
        await updatePhoto(photo);
      } catch (error) {
        await photos.removeUnsavedFile(photo.id);
        throw error;
      }
      return photo;
    }

    function addShot(shot: Shot): Promise<PendingPhoto> {
      const addition = storeShot(shot);
      additions.push(addition);
      return addition;
    }

    if (source === 'camera') {
      await cameraRoute.open({ title, category, limit, addShot, updatePhoto });
    } else {
      for (const uri of await gallery.pickImages(Math.min(limit, MAX_GALLERY_SELECTION))) {
        // The phone's position says nothing about where a gallery photo was taken.
        void addShot({ uri, category, position: null });
      }
    }

    const results = await Promise.allSettled(additions);
    const failureCount = results.filter(({ status }) => status === 'rejected').length;
    if (failureCount > 0) {
      showErrorToast(t('notSaved', { count: failureCount }));
    }
    return capturedPhotos;
  };
}
