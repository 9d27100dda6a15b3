import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/Card/RowGroup';
import { ValueRow } from '@/components/Card/ValueRow';
import { Sheet } from '@/components/Overlay/Sheet';
import { UPLOAD_APPEARANCES } from '@/components/Photo/upload-appearances';
import { StatusPill } from '@/components/Status/StatusPill';
import { formatPoint, toPoint } from '@/domain/geo/point';
import type { Photo } from '@/domain/records/photo';
import { useDateFormat } from '@/hooks/useDateFormat';
import { usePhotoUploadState } from '@/hooks/usePhotoUploadState';
import { useRecord } from '@/hooks/useRecord';

type PhotoInfoSheetProps = { readonly photo: Photo; readonly onClose: () => void };

export function PhotoInfoSheet({ photo, onClose }: PhotoInfoSheetProps): ReactElement {
  const { t } = useTranslation(['photos', 'labels']);
  const { formatDateTime } = useDateFormat();
  const uploadState = usePhotoUploadState(photo);
  const { data: author } = useRecord('user', photo.authorId);
  const position = toPoint(photo.lat, photo.lng);
  return (
    <Sheet title={t('details')} onClose={onClose}>
      <StatusPill label={t(`upload.${uploadState}`)} {...UPLOAD_APPEARANCES[uploadState]} />
      <RowGroup>
        {photo.caption !== '' && <ValueRow label={t('caption')} value={photo.caption} />}
        <ValueRow label={t('category')} value={t(`labels:photoCategory.${photo.category}`)} />
        <ValueRow
          label={t(photo.source === 'camera' ? 'viewer.taken' : 'viewer.added')}
          value={formatDateTime(photo.takenAt)}
        />
        {author && <ValueRow label={t('viewer.author')} value={author.name} />}
        <ValueRow
          label={t('viewer.position')}
          value={position ? formatPoint(position) : t('camera.untagged')}
          isMono={position !== null}
        />
      </RowGroup>
    </Sheet>
  );
}
