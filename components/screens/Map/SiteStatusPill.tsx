import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { JobStatusPill } from '@/components/Status/JobStatusPill';
import { StatusPill } from '@/components/Status/StatusPill';
import { NO_JOB_APPEARANCE } from '@/constants/map-style';
import type { JobStatus } from '@/domain/records/job';
import { isOfficeRole } from '@/domain/records/user';
import { useSession } from '@/hooks/useSession';

export function SiteStatusPill({ status }: { readonly status: JobStatus | null }): ReactElement {
  const { t } = useTranslation('map');
  const { user } = useSession();
  return status ? (
    <JobStatusPill status={status} />
  ) : (
    <StatusPill label={t(isOfficeRole(user.role) ? 'noJob' : 'noOwnJob')} {...NO_JOB_APPEARANCE} />
  );
}
