import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { ButtonRow } from '@/components/Button/ButtonRow';
import { Card } from '@/components/Card/Card';
import { RowGroup } from '@/components/Card/RowGroup';
import { RecordRow } from '@/components/screens/Queue/RecordRow';
import { Banner } from '@/components/Status/Banner';
import { useSession } from '@/hooks/useSession';
import type { RefusedUpload } from '@/services/photos/upload-queue';
import { confirmAction } from '@/store/dialog-store';

export function RefusedUploadCard({ photo, problem }: RefusedUpload): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { photos } = useSession();

  async function discardPhoto(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('queue.discardPhotoTitle'),
      message: t('queue.discardMessage'),
      confirmLabel: t('common:discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await photos.discardRefusedUpload(photo.fileId, t('queue.photoVoidReason'));
    }
  }

  return (
    <RowGroup>
      <RecordRow entity="photo" entityId={photo.id} />
      <Card>
        <Banner
          tone="warning"
          title={t(`queue.uploadProblem.${problem}`)}
          message={t('queue.uploadHint')}
        />
        <ButtonRow>
          <Button variant="destructive" label={t('common:discard')} onPress={discardPhoto} />
          <Button
            label={t('queue.resend')}
            onPress={() => photos.retryRefusedUpload(photo.fileId)}
          />
        </ButtonRow>
      </Card>
    </RowGroup>
  );
}
