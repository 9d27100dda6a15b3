import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/Card/LinkRow';
import { RowGroup } from '@/components/Card/RowGroup';
import { ScrollBody } from '@/components/Layout/ScrollBody';
import { TwoColumns } from '@/components/Layout/TwoColumns';
import { SiteLocationCard } from '@/components/screens/SiteDetail/SiteLocationCard';
import { canWorkOnJob } from '@/domain/jobs/job-state';
import type { Job } from '@/domain/records/job';
import { useSession } from '@/hooks/useSession';
import type { SiteDetail } from '@/services/queries/site-detail';
import { CandidatesSection } from '@/components/screens/SiteDetail/CandidatesSection';
import { JobCard } from '@/components/screens/SiteDetail/JobCard';
import { JobNotices } from '@/components/screens/SiteDetail/JobNotices';
import { OtherJobsSection } from '@/components/screens/SiteDetail/OtherJobsSection';

type SiteOverviewProps = { readonly detail: SiteDetail; readonly job: Job | null };

export function SiteOverview({ detail, job }: SiteOverviewProps): ReactElement {
  const { site, jobItems } = detail;
  const { t } = useTranslation('jobs');
  const { user } = useSession();
  return (
    <ScrollBody>
      {job && <JobNotices job={job} />}
      <TwoColumns
        first={
          <>
            <SiteLocationCard site={site} />
            {job && <JobCard job={job} />}
          </>
        }
        second={
          <>
            <CandidatesSection detail={detail} job={job} />
            {job && canWorkOnJob(job, user.id) && (
              <RowGroup>
                <LinkRow
                  icon="hand-left-outline"
                  label={t('failedVisit.link')}
                  onPress={() => router.navigate(`/job/${job.id}/failed-visit`)}
                />
              </RowGroup>
            )}
            <OtherJobsSection items={jobItems.filter((item) => item.job.id !== job?.id)} />
          </>
        }
      />
    </ScrollBody>
  );
}
