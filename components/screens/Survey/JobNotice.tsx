import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Status/Banner';
import { canWorkOnJob } from '@/domain/jobs/job-state';
import type { Job } from '@/domain/records/job';
import { useSession } from '@/hooks/useSession';

/** The reviewer's note on a returned job, or word that the job is no longer the user's to do. */
export function JobNotice({ job }: { readonly job: Job }): ReactElement | null {
  const { t } = useTranslation('survey');
  const { user } = useSession();
  if (!canWorkOnJob(job, user.id)) {
    return <Banner tone="info" title={t('jobClosed.title')} message={t('jobClosed.message')} />;
  }
  return job.reviewNote ? (
    <Banner tone="warning" icon="arrow-undo" title={t('returned')} message={job.reviewNote} />
  ) : null;
}
