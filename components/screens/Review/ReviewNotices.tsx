import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { Banner } from '@/components/Status/Banner';
import { ProgressBar } from '@/components/Status/ProgressBar';
import type { JobReview } from '@/domain/review/job-review';
import { countPhotoArrival } from '@/domain/review/photo-arrival';
import { useFastPolling } from '@/hooks/useFastPolling';
import { useRecordSyncState } from '@/hooks/useRecordSyncState';

export function ReviewNotices({ review }: { readonly review: JobReview }): ReactElement {
  const { id, status, reviewNote } = review.job;
  const { t } = useTranslation(['review', 'jobs']);
  const syncState = useRecordSyncState('job', id);
  const { arrivedCount, totalCount } = countPhotoArrival(review);
  const isAwaitingPhotos = arrivedCount < totalCount;
  const arrivalText = t('photos.arrived', { arrivedCount, count: totalCount });
  useFastPolling(isAwaitingPhotos);

  return (
    <>
      {syncState === 'attention' && (
        <Banner tone="error" title={t('jobs:notices.refused')}>
          <Button
            variant="secondary"
            label={t('jobs:notices.openQueue')}
            onPress={() => router.navigate('/queue')}
          />
        </Banner>
      )}
      {(status === 'assigned' || status === 'in_progress') && (
        <Banner tone="info" title={t('notSubmitted.title')} message={t('notSubmitted.message')} />
      )}
      {reviewNote !== null && (
        <Banner tone="info" icon="chatbox" title={t('reviewNote')} message={reviewNote} />
      )}
      {isAwaitingPhotos && (
        <Banner
          tone="warning"
          icon="cloud-upload"
          title={arrivalText}
          message={t('photos.waiting')}
        >
          <ProgressBar label={arrivalText} fraction={arrivedCount / totalCount} fill="amber" />
        </Banner>
      )}
    </>
  );
}
