import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DueDateMark } from '@/components/Job/DueDateMark';
import { ListRow } from '@/components/List/ListRow';
import { Avatar } from '@/components/Status/Avatar';
import { JobStatusPill } from '@/components/Status/JobStatusPill';
import { JOB_TYPE_ICONS } from '@/constants/appearances';
import { useOpenSite } from '@/hooks/sites/useOpenSite';
import { useSession } from '@/hooks/useSession';
import type { JobListItem } from '@/services/queries/jobs';

type JobRowProps = {
  readonly item: JobListItem;
  /** Defaults to opening the job in Site detail. */
  readonly onPress?: () => void;
  /** Further pills. */
  readonly children?: ReactNode;
};

export function JobRow({ item, onPress, children }: JobRowProps): ReactElement {
  const { job, siteName, siteCode, assigneeName } = item;
  const { t } = useTranslation(['jobs', 'labels']);
  const { user } = useSession();
  const openSite = useOpenSite();
  const details = [
    siteCode,
    t(`labels:jobType.${job.type}`),
    job.assigneeId !== user.id && assigneeName,
  ];
  return (
    <ListRow
      leading={<Avatar icon={JOB_TYPE_ICONS[job.type]} />}
      title={siteName ?? t('siteNotSynced')}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={onPress ?? (() => openSite(job.siteId, job.id))}
    >
      <JobStatusPill status={job.status} />
      <DueDateMark job={job} />
      {children}
    </ListRow>
  );
}
