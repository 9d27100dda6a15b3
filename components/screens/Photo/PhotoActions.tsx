import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { ButtonRow } from '@/components/Button/ButtonRow';
import { PhotoDetailsSheet } from '@/components/Photo/PhotoDetailsSheet';
import type { PhotoDetails } from '@/domain/photos/pending-photo';
import type { Photo } from '@/domain/records/photo';
import { buildDelete, buildUpdate } from '@/domain/sync/write';
import { useGoBack } from '@/hooks/useGoBack';
import { useRecord } from '@/hooks/useRecord';
import { useSession } from '@/hooks/useSession';
import { confirmAction, promptForText } from '@/store/dialog-store';

/** For the photo's author. Only a draft's photo can be deleted; any other is voided. */
export function PhotoActions({ photo }: { readonly photo: Photo }): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const { store } = useSession();
  const goBack = useGoBack();
  const [isEditing, setIsEditing] = useState(false);
  const survey = useRecord('surveyResponse', photo.parentType === 'survey' ? photo.parentId : null);
  const isDeletable = survey.data?.status === 'draft';

  function saveDetails(details: PhotoDetails): Promise<void> {
    setIsEditing(false);
    return store.save([buildUpdate('photo', photo, details)]);
  }

  async function deletePhoto(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('delete.title'),
      message: t('delete.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await store.save([buildDelete('photo', photo.id)]);
      goBack();
    }
  }

  async function voidPhoto(): Promise<void> {
    const voidReason = await promptForText({
      title: t('void.title'),
      message: t('void.message'),
      confirmLabel: t('void.action'),
      isDestructive: true,
      input: { label: t('void.reason') },
    });
    if (voidReason !== null) {
      await store.save([buildUpdate('photo', photo, { voidReason })]);
      goBack();
    }
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="destructive"
          label={t(isDeletable ? 'delete.action' : 'void.action')}
          isDisabled={survey.isPending}
          onPress={isDeletable ? deletePhoto : voidPhoto}
        />
        <Button label={t('viewer.edit')} onPress={() => setIsEditing(true)} />
      </ButtonRow>
      {isEditing && <PhotoDetailsSheet photo={photo} onDone={saveDetails} />}
    </>
  );
}
