import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CountCard } from '@/components/Card/CountCard';
import { LinkRow } from '@/components/Card/LinkRow';
import { RowGroup } from '@/components/Card/RowGroup';
import { Section } from '@/components/Card/Section';
import { JobRow } from '@/components/Job/JobRow';
import { WrapRow } from '@/components/Layout/WrapRow';
import { openJobList } from '@/components/screens/Office/job-list-link';
import { ReviewQueueRow } from '@/components/screens/Office/ReviewQueueRow';
import { QueryView } from '@/components/State/QueryView';
import { Banner } from '@/components/Status/Banner';
import { useReviewQueue } from '@/hooks/review/useReviewQueue';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useToday } from '@/hooks/useToday';
import { JOB_LIST_ENTITIES, countJobs, listJobs } from '@/services/queries/jobs';
import type { ReviewQueueItem } from '@/services/queries/review-queue';

const PREVIEW_ROW_COUNT = 3;

const openQueue = (): void => router.navigate('/office/review');
const openOverdueJobs = (): void => openJobList({ list: 'overdue' });

function QueueSection({ queue }: { readonly queue: readonly ReviewQueueItem[] }): ReactElement {
  const { t } = useTranslation('office');
  return (
    <Section title={t('queue.title')}>
      {queue.length === 0 ? (
        <Banner tone="success" title={t('queue.emptyTitle')} message={t('queue.emptyMessage')} />
      ) : (
        <RowGroup>
          {queue.slice(0, PREVIEW_ROW_COUNT).map((item) => (
            <ReviewQueueRow key={item.job.id} item={item} />
          ))}
          {queue.length > PREVIEW_ROW_COUNT && (
            <LinkRow label={t('showAll', { total: queue.length })} onPress={openQueue} />
          )}
        </RowGroup>
      )}
    </Section>
  );
}

/** Reviews and overdue jobs. `children` stands between their counts and their lists. */
export function AttentionSections({ children }: { readonly children: ReactNode }): ReactElement {
  const { t } = useTranslation('office');
  const today = useToday();
  const queueQuery = useReviewQueue();
  const overdueQuery = useLocalQuery({
    key: ['overduePreview', today],
    entities: JOB_LIST_ENTITIES,
    query: async (db) => ({
      overdueCount: await countJobs(db, { overdueOn: today }),
      overdueItems: await listJobs(db, { overdueOn: today }, PREVIEW_ROW_COUNT),
    }),
  });
  const { overdueCount = 0, overdueItems = [] } = overdueQuery.data ?? {};

  return (
    <>
      <QueryView query={queueQuery}>
        {(queue) => (
          <>
            <WrapRow>
              <CountCard label={t('queue.toReview')} count={queue.length} onPress={openQueue} />
              <CountCard
                color="warning"
                label={t('queue.flagged')}
                count={queue.filter(({ flagCount }) => flagCount > 0).length}
                onPress={openQueue}
              />
              <CountCard
                color="error"
                label={t('overdue.label')}
                count={overdueCount}
                onPress={openOverdueJobs}
              />
            </WrapRow>
            {children}
            <QueueSection queue={queue} />
          </>
        )}
      </QueryView>
      {overdueCount > 0 && (
        <Section title={t('overdue.title')}>
          <RowGroup>
            {overdueItems.map((item) => (
              <JobRow key={item.job.id} item={item} />
            ))}
            {overdueCount > PREVIEW_ROW_COUNT && (
              <LinkRow label={t('showAll', { total: overdueCount })} onPress={openOverdueJobs} />
            )}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
