import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { Banner } from '@/components/Status/Banner';
import { ProgressCard } from '@/components/Status/ProgressCard';
import type { FileDownload } from '@/hooks/office/useFileDownload';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { formatByteCount } from '@/utils/format-byte-count';

/** The size is an estimate, so the bar is never full before the file is. */
const MAX_FRACTION = 0.97;

type DownloadStatusProps = { readonly download: FileDownload };

export function DownloadStatus({ download }: DownloadStatusProps): ReactElement | null {
  const { progress, errorText, cancelDownload } = download;
  const { t } = useTranslation(['office', 'common']);
  const isOnline = useSyncStatus((status) => status.isOnline);

  if (progress) {
    const { byteCount, estimatedByteCount } = progress;
    const size = formatByteCount(byteCount);
    return (
      <ProgressCard
        label={byteCount === 0 ? t('download.preparing') : t('download.received', { size })}
        fraction={
          estimatedByteCount ? Math.min(byteCount / estimatedByteCount, MAX_FRACTION) : null
        }
        trailing={<Button variant="link" label={t('common:cancel')} onPress={cancelDownload} />}
      />
    );
  }
  if (!isOnline) {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline"
        title={t('needsConnection')}
        message={t('download.offline')}
      />
    );
  }
  return errorText ? (
    <Banner tone="error" title={t('download.failed')} message={errorText} />
  ) : null;
}
