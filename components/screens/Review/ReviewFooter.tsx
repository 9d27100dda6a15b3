import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { ButtonRow } from '@/components/Button/ButtonRow';
import type { JobReview } from '@/domain/review/job-review';
import { useReviewActions } from '@/hooks/review/useReviewActions';
import { useReviewQueue } from '@/hooks/review/useReviewQueue';
import { useGoBack } from '@/hooks/useGoBack';

function DoneButton(): ReactElement {
  const { t } = useTranslation();
  return <Button variant="secondary" label={t('done')} onPress={useGoBack()} />;
}

/** Decides a submitted job, and then leads to the next one in the queue. */
function QueueActions({ review }: { readonly review: JobReview }): ReactElement {
  const { t } = useTranslation('review');
  const { approveJob, returnJob } = useReviewActions(review);
  const waitingItems = useReviewQueue().data?.filter(({ job }) => job.id !== review.job.id) ?? [];
  const [nextItem] = waitingItems;

  if (review.job.status === 'submitted') {
    return (
      <ButtonRow>
        <Button variant="secondary" icon="arrow-undo" label={t('return')} onPress={returnJob} />
        <Button icon="checkmark" label={t('approve')} onPress={approveJob} />
      </ButtonRow>
    );
  }
  // An approval is final. If the next job opened by itself, a double tap would approve it unread.
  return nextItem ? (
    <Button
      variant="accent"
      icon="arrow-forward"
      label={t('nextJob', { total: waitingItems.length })}
      onPress={() => router.replace(`/office/review/${nextItem.job.id}`)}
    />
  ) : (
    <DoneButton />
  );
}

export function ReviewFooter({ review }: { readonly review: JobReview }): ReactElement {
  const isSubmitted = review.job.status === 'submitted';
  const [wasSubmitted] = useState(isSubmitted);
  return isSubmitted || wasSubmitted ? <QueueActions review={review} /> : <DoneButton />;
}
