import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { Section } from '@/components/Card/Section';
import { ScrollScreen } from '@/components/Layout/ScrollScreen';
import { AttentionCard } from '@/components/screens/Queue/AttentionCard';
import { ConflictCard } from '@/components/screens/Queue/ConflictCard';
import { PendingSection } from '@/components/screens/Queue/PendingSection';
import { RefusedUploadCard } from '@/components/screens/Queue/RefusedUploadCard';
import { EmptyState } from '@/components/State/EmptyState';
import { QueryView } from '@/components/State/QueryView';
import { Banner } from '@/components/Status/Banner';
import { useConflicts } from '@/hooks/history/useConflicts';
import { useLastSyncText } from '@/hooks/useLastSyncText';
import { useManualSync } from '@/hooks/useManualSync';
import { useSyncQueue } from '@/hooks/useSyncQueue';
import { useSyncStatus } from '@/hooks/useSyncStatus';

export function QueueScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const queueQuery = useSyncQueue();
  const { conflicts, dismissConflict } = useConflicts();
  const { pendingCount, attentionCount, lastError, isOnline } = useSyncStatus();
  const lastSyncText = useLastSyncText();
  const manualSync = useManualSync();
  return (
    <ScrollScreen
      title={t('queue.title')}
      subtitle={lastSyncText}
      footer={
        <Button
          icon="sync"
          label={t('syncNow')}
          isBusy={manualSync.isRunning}
          onPress={manualSync.runAction}
        />
      }
    >
      {isOnline && lastError && (
        <Banner tone="error" title={t(`common:syncOutcome.${lastError}`)} />
      )}
      <QueryView query={queueQuery}>
        {(queue) => (
          <>
            {queue.attentionEntries.length + queue.refusedUploads.length + conflicts.length > 0 && (
              <Section title={t('queue.needsAttention')}>
                {queue.refusedUploads.map((upload) => (
                  <RefusedUploadCard key={upload.photo.fileId} {...upload} />
                ))}
                {queue.attentionEntries.map((entry) => (
                  <AttentionCard key={entry.id} entry={entry} />
                ))}
                {conflicts.map((entry) => (
                  <ConflictCard
                    key={entry.id}
                    entry={entry}
                    onDismiss={() => dismissConflict(entry)}
                  />
                ))}
              </Section>
            )}
            <PendingSection queue={queue} />
            {pendingCount + attentionCount + conflicts.length === 0 && (
              <EmptyState
                icon="cloud-done-outline"
                title={t('queue.emptyTitle')}
                message={t('queue.emptyMessage')}
              />
            )}
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
