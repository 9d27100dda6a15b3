import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { ButtonRow } from '@/components/Button/ButtonRow';
import { PackageSheet } from '@/components/screens/Review/PackageSheet';
import type { JobReview } from '@/domain/review/job-review';
import { useReviewActions } from '@/hooks/review/useReviewActions';
import { useReviewQueue } from '@/hooks/review/useReviewQueue';
import { useGoBack } from '@/hooks/useGoBack';

const DOUBLE_TAP_MS = 400;

function DoneButton(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return <Button variant="secondary" label={t('done')} onPress={goBack} />;
}

function NextJobButton({ jobId }: { readonly jobId: string }): ReactElement {
  const { t } = useTranslation('review');
  const waitingItems = useReviewQueue().data?.filter(({ job }) => job.id !== jobId) ?? [];
  const [nextItem] = waitingItems;
  return nextItem ? (
    <Button
      variant="accent"
      label={t('nextJob', { total: waitingItems.length })}
      onPress={() => router.replace(`/office/review/${nextItem.job.id}`)}
    />
  ) : (
    <DoneButton />
  );
}

function DecisionButtons({ review }: { readonly review: JobReview }): ReactElement {
  const { t } = useTranslation('review');
  const { approveJob, returnJob } = useReviewActions(review);
  // An approval is final, so the second tap of a double tap on "Review" or "Next" must not reach it.
  const [canApprove, setCanApprove] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setCanApprove(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <ButtonRow>
      <Button variant="secondary" icon="arrow-undo" label={t('return')} onPress={returnJob} />
      <Button icon="checkmark" label={t('approve')} isDisabled={!canApprove} onPress={approveJob} />
    </ButtonRow>
  );
}

export function ReviewFooter({ review }: { readonly review: JobReview }): ReactElement {
  const { id, status } = review.job;
  const { t } = useTranslation('review');
  const [wasInQueue] = useState(status === 'submitted');
  const [isPackageOpen, setIsPackageOpen] = useState(false);

  if (status === 'submitted') {
    return <DecisionButtons review={review} />;
  }
  return (
    <>
      <ButtonRow>
        {status === 'approved' && (
          <Button
            variant={wasInQueue ? 'secondary' : 'primary'}
            label={t('package.title')}
            onPress={() => setIsPackageOpen(true)}
          />
        )}
        {wasInQueue ? <NextJobButton jobId={id} /> : status !== 'approved' && <DoneButton />}
      </ButtonRow>
      {isPackageOpen && <PackageSheet review={review} onClose={() => setIsPackageOpen(false)} />}
    </>
  );
}
