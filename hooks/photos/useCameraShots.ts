import { useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { upsertPhoto, type PendingPhoto } from '@/domain/photos/pending-photo';
import type { CameraInput, Shot } from '@/hooks/photos/cameraRoute';
import type { CameraHandle } from '@/services/device/camera';
import { showErrorToast } from '@/store/toasts';

type CameraShots = {
  readonly cameraRef: RefObject<CameraHandle | null>;
  /** The shots that are stored so far. */
  readonly photos: readonly PendingPhoto[];
  readonly takeShot: (details: Omit<Shot, 'uri'>) => Promise<void>;
  readonly editPhoto: (photo: PendingPhoto) => Promise<void>;
};

export function useCameraShots(input: CameraInput, onLimitReached: () => void): CameraShots {
  const { t } = useTranslation('photos');
  const cameraRef = useRef<CameraHandle>(null);
  const shotCountRef = useRef(0);
  const [photos, setPhotos] = useState<readonly PendingPhoto[]>([]);

  function showPhoto(photo: PendingPhoto): void {
    setPhotos((current) => upsertPhoto(current, photo));
  }

  async function takeShot(details: Omit<Shot, 'uri'>): Promise<void> {
    const uri = await cameraRef.current?.takePicture();
    if (!uri) {
      return;
    }
    // Not awaited, so that the next shot need not wait for this one to be resized.
    input
      .addShot({ ...details, uri })
      .then(showPhoto, () => showErrorToast(t('notSaved', { count: 1 })));
    shotCountRef.current += 1;
    if (shotCountRef.current >= input.limit) {
      onLimitReached();
    }
  }

  async function editPhoto(photo: PendingPhoto): Promise<void> {
    await input.updatePhoto(photo);
    showPhoto(photo);
  }

  return { cameraRef, photos, takeShot, editPhoto };
}
