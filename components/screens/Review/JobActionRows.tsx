import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/Card/LinkRow';
import { RowGroup } from '@/components/Card/RowGroup';
import { PackageSheet } from '@/components/screens/Review/PackageSheet';
import type { JobReview } from '@/domain/review/job-review';
import { canMoveJob } from '@/domain/rules/job-move';
import { useReviewActions } from '@/hooks/review/useReviewActions';

export function JobActionRows({ review }: { readonly review: JobReview }): ReactElement {
  const { job } = review;
  const { t } = useTranslation('review');
  const { cancelJob } = useReviewActions(review);
  const [isPackageOpen, setIsPackageOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <LinkRow
          icon="business-outline"
          label={t('openSite')}
          onPress={() => router.navigate(`/site/${job.siteId}?jobId=${job.id}`)}
        />
        {job.submittedAt !== null && job.status !== 'approved' && (
          <LinkRow
            icon="document-text-outline"
            label={t('package.title')}
            onPress={() => setIsPackageOpen(true)}
          />
        )}
        {canMoveJob(job.status, 'cancelled') && (
          <LinkRow
            variant="destructive"
            icon="close-circle-outline"
            label={t('cancelJob')}
            onPress={cancelJob}
          />
        )}
      </RowGroup>
      {isPackageOpen && <PackageSheet review={review} onClose={() => setIsPackageOpen(false)} />}
    </>
  );
}
