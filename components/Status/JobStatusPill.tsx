import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '@/components/Status/StatusPill';
import { JOB_STATUS_APPEARANCES } from '@/constants/appearances';
import type { JobStatus } from '@/domain/records/job';

export function JobStatusPill({ status }: { readonly status: JobStatus }): ReactElement {
  const { t } = useTranslation('labels');
  return <StatusPill label={t(`jobStatus.${status}`)} {...JOB_STATUS_APPEARANCES[status]} />;
}
