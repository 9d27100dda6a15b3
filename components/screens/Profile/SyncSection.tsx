import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/Card/LinkRow';
import { RowGroup } from '@/components/Card/RowGroup';
import { Section } from '@/components/Card/Section';
import { CountBadge } from '@/components/Status/CountBadge';
import { useConflicts } from '@/hooks/history/useConflicts';
import { useLastSyncText } from '@/hooks/useLastSyncText';
import { useManualSync } from '@/hooks/useManualSync';
import { useSession } from '@/hooks/useSession';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { confirmAction } from '@/store/dialog-store';
import { showSuccessToast } from '@/store/toasts';
import { formatByteCount } from '@/utils/format-byte-count';

export function SyncSection(): ReactElement {
  const { t } = useTranslation('profile');
  const router = useRouter();
  const { photos } = useSession();
  const { pendingCount, attentionCount } = useSyncStatus();
  const { conflicts } = useConflicts();
  const lastSyncText = useLastSyncText();
  const manualSync = useManualSync();
  const problemCount = attentionCount + conflicts.length;

  async function clearSyncedPhotos(): Promise<void> {
    const byteCount = await photos.getSyncedByteCount();
    if (byteCount === 0) {
      showSuccessToast(t('clearPhotos.none'));
      return;
    }
    const size = formatByteCount(byteCount);
    const isConfirmed = await confirmAction({
      title: t('clearPhotos.title'),
      message: t('clearPhotos.message', { size }),
      confirmLabel: t('clearPhotos.confirm'),
    });
    if (isConfirmed) {
      await photos.clearSyncedFiles();
      showSuccessToast(t('clearPhotos.done', { size }));
    }
  }

  return (
    <Section title={t('sync')}>
      <RowGroup>
        <LinkRow
          variant="action"
          icon="sync"
          label={t('syncNow')}
          detail={manualSync.isRunning ? t('syncing') : lastSyncText}
          onPress={manualSync.runAction}
        />
        <LinkRow
          icon="cloud-upload-outline"
          label={t('queue.title')}
          detail={
            problemCount > 0
              ? t('queue.needsAttention')
              : t('pendingCount', { count: pendingCount })
          }
          trailing={<CountBadge count={problemCount} />}
          onPress={() => router.navigate('/queue')}
        />
        <LinkRow
          variant="action"
          icon="images-outline"
          label={t('clearPhotos.label')}
          onPress={clearSyncedPhotos}
        />
      </RowGroup>
    </Section>
  );
}
