import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/Card/LinkRow';
import { useRowStyles } from '@/components/Card/row-styles';
import { RowGroup } from '@/components/Card/RowGroup';
import { Section } from '@/components/Card/Section';
import { ValueRow } from '@/components/Card/ValueRow';
import { DueDateMark } from '@/components/Job/DueDateMark';
import { WrapRow } from '@/components/Layout/WrapRow';
import { PackageSheet } from '@/components/screens/Review/PackageSheet';
import { JobStatusPill } from '@/components/Status/JobStatusPill';
import type { JobReview } from '@/domain/review/job-review';
import { countPhotoArrival } from '@/domain/review/photo-arrival';
import { canMoveJob } from '@/domain/rules/job-move';
import { formatDistance } from '@/domain/units/length';
import { useReviewActions } from '@/hooks/review/useReviewActions';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useRecord } from '@/hooks/useRecord';
import { useUnits } from '@/hooks/useUnits';

type PersonRowProps = {
  readonly label: string;
  readonly userId: string;
  readonly instant?: string | null;
};

function PersonRow({ label, userId, instant }: PersonRowProps): ReactElement {
  const { formatDateTime } = useDateFormat();
  const details = [useRecord('user', userId).data?.name, instant && formatDateTime(instant)];
  return <ValueRow label={label} value={details.filter(Boolean).join(' · ')} />;
}

export function JobSummary({ review }: { readonly review: JobReview }): ReactElement {
  const { job } = review;
  const { t } = useTranslation(['review', 'jobs', 'labels']);
  const rowStyles = useRowStyles();
  const units = useUnits();
  const { cancelJob } = useReviewActions(review);
  const { arrivedCount, totalCount } = countPhotoArrival(review);
  const [isPackageOpen, setIsPackageOpen] = useState(false);

  return (
    <Section title={t('labels:entity.job')}>
      <RowGroup>
        <WrapRow style={rowStyles.row}>
          <JobStatusPill status={job.status} />
          <DueDateMark job={job} />
        </WrapRow>
        {job.assigneeId !== job.submittedBy && (
          <PersonRow label={t('jobs:fields.assignee')} userId={job.assigneeId} />
        )}
        {job.submittedBy !== null && (
          <PersonRow label={t('submittedBy')} userId={job.submittedBy} instant={job.submittedAt} />
        )}
        {job.reviewedBy !== null && (
          <PersonRow label={t('reviewedBy')} userId={job.reviewedBy} instant={job.reviewedAt} />
        )}
        {job.distanceM !== null && (
          <ValueRow label={t('distanceFromSite')} value={formatDistance(job.distanceM, units)} />
        )}
        {totalCount > 0 && (
          <ValueRow
            label={t('photos.label')}
            value={t('photos.ratio', { arrivedCount, totalCount })}
          />
        )}
        <LinkRow
          icon="chatbubbles-outline"
          label={t('messageCrew')}
          onPress={() => router.navigate(`/site/${job.siteId}?jobId=${job.id}&tab=messages`)}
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
    </Section>
  );
}
