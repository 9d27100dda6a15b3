import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WrapRow } from '@/components/Layout/WrapRow';
import { AddPhotoButtons } from '@/components/Photo/AddPhotoButtons';
import { PhotoThumbnail } from '@/components/Photo/PhotoThumbnail';
import { AppText } from '@/components/Text/AppText';
import { buildPhotoWrites, type PhotoParent } from '@/domain/photos/pending-photo';
import type { PhotoSource } from '@/domain/records/photo';
import { usePhotoCapture, type CaptureRequest } from '@/hooks/photos/usePhotoCapture';
import { usePhotos } from '@/hooks/photos/usePhotos';
import { useSession } from '@/hooks/useSession';
import { runWithCaptureTarget } from '@/services/photos/capture-target';

type PhotoGridProps = Pick<CaptureRequest, 'title' | 'category'> & {
  readonly parent: PhotoParent;
  readonly isEditable?: boolean;
};

/** The photos of a saved record. Each added photo is saved at once. */
export function PhotoGrid({ parent, isEditable, title, category }: PhotoGridProps): ReactElement {
  const { t } = useTranslation('photos');
  const { store } = useSession();
  const photos = usePhotos(parent);
  const capturePhotos = usePhotoCapture();

  function addPhotos(source: PhotoSource): Promise<void> {
    return runWithCaptureTarget(store.db, { parent, category }, () =>
      capturePhotos({
        source,
        title,
        category,
        onPhoto: (photo) => store.save(buildPhotoWrites(parent, [photo])),
      }),
    );
  }

  return (
    <WrapRow>
      {photos.map((photo) => (
        <PhotoThumbnail key={photo.id} photo={photo} />
      ))}
      {isEditable && <AddPhotoButtons onAdd={addPhotos} />}
      {!isEditable && photos.length === 0 && <AppText color="secondary">{t('empty')}</AppText>}
    </WrapRow>
  );
}
