import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/List/ListRow';
import { Avatar } from '@/components/Status/Avatar';
import { StatusPill } from '@/components/Status/StatusPill';
import { AppText } from '@/components/Text/AppText';
import { JOB_TYPE_ICONS } from '@/constants/appearances';
import { useJobRowText } from '@/hooks/office/useJobRowText';
import { useTimeAgo } from '@/hooks/useTimeAgo';
import type { ReviewQueueItem } from '@/services/queries/review-queue';

export function ReviewQueueRow({ item }: { readonly item: ReviewQueueItem }): ReactElement {
  const { job, flagCount } = item;
  const { t } = useTranslation('office');
  const timeAgo = useTimeAgo(job.submittedAt);
  const getRowText = useJobRowText();
  return (
    <ListRow
      leading={<Avatar icon={JOB_TYPE_ICONS[job.type]} />}
      {...getRowText({ ...item, siteCode: null })}
      onPress={() => router.navigate(`/office/review/${job.id}`)}
    >
      {flagCount > 0 && (
        <StatusPill fill="amber" icon="flag" label={t('queue.flags', { count: flagCount })} />
      )}
      {job.submittedAt !== null && (
        <AppText variant="caption" color="secondary">
          {t('queue.submitted', { time: timeAgo })}
        </AppText>
      )}
    </ListRow>
  );
}
