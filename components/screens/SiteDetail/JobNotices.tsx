import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { Banner } from '@/components/Status/Banner';
import { OPEN_JOB_STATUSES, type Job } from '@/domain/records/job';
import { useRecordSyncState } from '@/hooks/useRecordSyncState';
import { useSession } from '@/hooks/useSession';

/** What the user must know about `job` before anything else on the screen. */
export function JobNotices({ job }: { readonly job: Job }): ReactElement {
  const { t } = useTranslation('jobs');
  const { user } = useSession();
  const syncState = useRecordSyncState('job', job.id);
  const { status, reviewNote, failedVisitReason } = job;
  const isSubmitted = status === 'submitted';
  return (
    <>
      {syncState === 'attention' && (
        <Banner tone="error" title={t('notices.refused')}>
          <Button
            variant="secondary"
            label={t('notices.openQueue')}
            onPress={() => router.navigate('/queue')}
          />
        </Banner>
      )}
      {isSubmitted && syncState === 'queued' && job.submittedBy === user.id && (
        <Banner
          tone="info"
          icon="cloud-upload"
          title={t('notices.queued')}
          message={t('notices.queuedMessage')}
        />
      )}
      {job.formerAssigneeIds.includes(user.id) && (
        <Banner
          tone="warning"
          title={t('notices.reassigned')}
          message={t('notices.reassignedMessage')}
        />
      )}
      {status === 'cancelled' && (
        <Banner tone="warning" title={t('notices.cancelled')} message={reviewNote} />
      )}
      {/* The note stays in view while the crew corrects the job. */}
      {OPEN_JOB_STATUSES.includes(status) && reviewNote !== null && (
        <Banner
          tone="warning"
          icon="arrow-undo"
          title={t('notices.returned')}
          message={reviewNote}
        />
      )}
      {status === 'approved' && reviewNote !== null && (
        <Banner tone="success" title={t('notices.approved')} message={reviewNote} />
      )}
      {failedVisitReason !== null && (
        <Banner tone="info" title={t('failedVisit.title')} message={failedVisitReason} />
      )}
      {isSubmitted && job.insideGeofence === false && (
        <Banner tone="warning" title={t('notices.outsideGeofence')} message={job.overrideReason} />
      )}
    </>
  );
}
