import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/Card/RowGroup';
import { Section } from '@/components/Card/Section';
import { RecordRow } from '@/components/screens/Queue/RecordRow';
import { StatusPill } from '@/components/Status/StatusPill';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import type { QueueContent } from '@/services/sync/queue/queue-state';

const MAX_ROW_COUNT = 50;

export function PendingSection({ queue }: { readonly queue: QueueContent }): ReactElement | null {
  const { t } = useTranslation('profile');
  const pendingCount = useSyncStatus((status) => status.pendingCount);
  const rows = [
    ...queue.pendingItems.map(({ id, entity, entityId, attempts }) => ({
      id,
      entity,
      entityId,
      hasFailed: attempts > 0,
    })),
    ...queue.pendingUploads.map(({ photo, state }) => ({
      id: photo.id,
      entity: 'photo' as const,
      entityId: photo.id,
      hasFailed: state === 'failed',
    })),
  ].slice(0, MAX_ROW_COUNT);
  if (rows.length === 0) {
    return null;
  }
  const unlistedCount = pendingCount - rows.length;
  return (
    <Section
      title={t('queue.pending')}
      footnote={unlistedCount > 0 ? t('queue.unlisted', { count: unlistedCount }) : undefined}
    >
      <RowGroup>
        {rows.map(({ id, entity, entityId, hasFailed }) => (
          <RecordRow key={id} entity={entity} entityId={entityId}>
            {hasFailed && <StatusPill fill="amber" icon="refresh" label={t('queue.willRetry')} />}
          </RecordRow>
        ))}
      </RowGroup>
    </Section>
  );
}
