import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { Touchable } from '@/components/Button/Touchable';
import { Field, type FieldProps } from '@/components/Input/Field';
import { WrapRow } from '@/components/Layout/WrapRow';
import { AddPhotoButtons } from '@/components/Photo/AddPhotoButtons';
import { PhotoDetailsSheet } from '@/components/Photo/PhotoDetailsSheet';
import { PhotoImage } from '@/components/Photo/PhotoImage';
import { upsertPhoto, type PendingPhoto, type PhotoDetails } from '@/domain/photos/pending-photo';
import type { PhotoSource } from '@/domain/records/photo';
import { usePhotoCapture, type CaptureRequest } from '@/hooks/photos/usePhotoCapture';
import { useSession } from '@/hooks/useSession';

type PendingPhotosFieldProps = FieldProps &
  Pick<CaptureRequest, 'category' | 'limit'> & {
    readonly value: readonly PendingPhoto[];
    readonly onChange: (photos: PendingPhoto[]) => void;
  };

/** The photos of a record that is not saved yet. Save them with `buildPhotoWrites`. */
export function PendingPhotosField({
  value,
  onChange,
  category,
  limit = Infinity,
  ...fieldProps
}: PendingPhotosFieldProps): ReactElement {
  const { t } = useTranslation(['photos', 'labels']);
  const { photos: library } = useSession();
  const capturePhotos = usePhotoCapture();
  const [editedPhoto, setEditedPhoto] = useState<PendingPhoto | null>(null);
  // A capture delivers several photos to the callback of the render that started it.
  const photosRef = useRef(value);

  useEffect(() => {
    photosRef.current = value;
  }, [value]);
  useEffect(
    () => () => {
      // At sign-out the database is already closed, and the removal fails harmlessly.
      void Promise.allSettled(photosRef.current.map(({ id }) => library.removeUnsavedFile(id)));
    },
    [library],
  );

  function setPhotos(photos: PendingPhoto[]): void {
    photosRef.current = photos;
    onChange(photos);
  }

  function addPhotos(source: PhotoSource): Promise<unknown> {
    return capturePhotos({
      source,
      category,
      title: fieldProps.label,
      limit: limit - value.length,
      onPhoto: (photo) => setPhotos(upsertPhoto(photosRef.current, photo)),
    });
  }

  function saveDetails(photoId: string, details: PhotoDetails): void {
    setEditedPhoto(null);
    setPhotos(
      photosRef.current.map((photo) => (photo.id === photoId ? { ...photo, ...details } : photo)),
    );
  }

  function removePhoto(photoId: string): Promise<void> {
    setEditedPhoto(null);
    setPhotos(photosRef.current.filter(({ id }) => id !== photoId));
    return library.removeUnsavedFile(photoId);
  }

  return (
    <Field {...fieldProps}>
      <WrapRow>
        {value.map((photo) => (
          <Touchable
            key={photo.id}
            aria-label={t('thumbnail', {
              name: photo.caption || t(`labels:photoCategory.${photo.category}`),
            })}
            onPress={() => setEditedPhoto(photo)}
          >
            <PhotoImage file={{ fileId: photo.id, remoteUrl: null }} />
          </Touchable>
        ))}
        {value.length < limit && <AddPhotoButtons onAdd={addPhotos} />}
      </WrapRow>
      {editedPhoto && (
        <PhotoDetailsSheet
          photo={editedPhoto}
          onDone={(details) => saveDetails(editedPhoto.id, details)}
        >
          <Button
            variant="destructive"
            label={t('delete.action')}
            onPress={() => removePhoto(editedPhoto.id)}
          />
        </PhotoDetailsSheet>
      )}
    </Field>
  );
}
