import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/Card/RowGroup';
import { Section } from '@/components/Card/Section';
import { ValueRow } from '@/components/Card/ValueRow';
import { ScrollBody } from '@/components/Layout/ScrollBody';
import { SiteMapPreview } from '@/components/Map/SiteMapPreview';
import { getGeofenceRadiusM } from '@/domain/geo/geofence';
import { formatPoint, getPlannedPoint } from '@/domain/geo/point';
import type { Job } from '@/domain/records/job';
import { formatDistance } from '@/domain/units/length';
import { useOrg } from '@/hooks/useOrg';
import { useUnits } from '@/hooks/useUnits';
import type { SiteDetail } from '@/services/queries/site-detail';
import { CandidatesSection } from './CandidatesSection';
import { JobCard } from './JobCard';
import { JobNotices } from './JobNotices';
import { OtherJobsSection } from './OtherJobsSection';

type SiteOverviewProps = { readonly detail: SiteDetail; readonly job: Job | null };

export function SiteOverview({ detail, job }: SiteOverviewProps): ReactElement {
  const { site, jobItems } = detail;
  const { t } = useTranslation('sites');
  const org = useOrg();
  const units = useUnits();
  return (
    <ScrollBody>
      {job && <JobNotices job={job} />}
      {job && <JobCard job={job} />}
      <CandidatesSection detail={detail} job={job} />
      <Section title={t('location')}>
        <SiteMapPreview site={site} />
        <RowGroup>
          <ValueRow isMono label={t('planned')} value={formatPoint(getPlannedPoint(site))} />
          {org && (
            <ValueRow
              label={t('radius')}
              value={formatDistance(getGeofenceRadiusM(site, org), units)}
            />
          )}
        </RowGroup>
      </Section>
      <OtherJobsSection items={jobItems.filter((item) => item.job.id !== job?.id)} />
    </ScrollBody>
  );
}
