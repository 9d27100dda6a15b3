import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Layout/Screen';
import { ListHeading } from '@/components/List/ListHeading';
import { QueryList } from '@/components/List/QueryList';
import { ReviewQueueRow } from '@/components/screens/Office/ReviewQueueRow';
import { EmptyState } from '@/components/State/EmptyState';
import { useReviewQueue } from '@/hooks/review/useReviewQueue';

export function ReviewQueueScreen(): ReactElement {
  const { t } = useTranslation('office');
  const query = useReviewQueue();
  const firstUnflaggedIndex = query.data?.findIndex(({ flagCount }) => flagCount === 0);
  return (
    <Screen title={t('queue.title')}>
      <QueryList
        query={query}
        keyExtractor={({ job }) => job.id}
        renderItem={({ item, index }) => (
          <>
            {(index === 0 || index === firstUnflaggedIndex) && (
              <ListHeading title={t(item.flagCount > 0 ? 'queue.flagged' : 'queue.unflagged')} />
            )}
            <ReviewQueueRow item={item} />
          </>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="checkmark-done-outline"
            title={t('queue.emptyTitle')}
            message={t('queue.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
