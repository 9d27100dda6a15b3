import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { JobStatusPill } from '@/components/Status/JobStatusPill';
import { StatusPill } from '@/components/Status/StatusPill';
import { NO_JOB_APPEARANCE } from '@/constants/map-style';
import type { JobStatus } from '@/domain/records/job';

export function SiteStatusPill({ status }: { readonly status: JobStatus | null }): ReactElement {
  const { t } = useTranslation('map');
  return status ? (
    <JobStatusPill status={status} />
  ) : (
    <StatusPill label={t('noJob')} {...NO_JOB_APPEARANCE} />
  );
}
