import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { JobRow } from '@/components/Job/JobRow';
import { ListHeading } from '@/components/List/ListHeading';
import { AppText } from '@/components/Text/AppText';
import { useRecordSyncState } from '@/hooks/useRecordSyncState';
import type { JobListItem } from '@/services/queries/jobs';

type JobListRowProps = { readonly item: JobListItem; readonly isFirstOfStatus: boolean };

export function JobListRow({ item, isFirstOfStatus }: JobListRowProps): ReactElement {
  const { t } = useTranslation(['jobs', 'labels']);
  const syncState = useRecordSyncState('job', item.job.id);
  return (
    <>
      {isFirstOfStatus && <ListHeading title={t(`labels:jobStatus.${item.job.status}`)} />}
      <JobRow item={item}>
        {syncState !== 'synced' && (
          <AppText variant="captionStrong" color={syncState === 'queued' ? 'warning' : 'error'}>
            {t(`syncState.${syncState}`)}
          </AppText>
        )}
      </JobRow>
    </>
  );
}
