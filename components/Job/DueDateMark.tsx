import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/Text/AppText';
import { isOverdue } from '@/domain/jobs/job-state';
import type { Job } from '@/domain/records/job';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useToday } from '@/hooks/useToday';

export function DueDateMark({ job }: { readonly job: Job }): ReactElement {
  const { t } = useTranslation('jobs');
  const today = useToday();
  const date = useDateFormat().formatShortDate(job.dueDate);
  if (isOverdue(job, today)) {
    return (
      <AppText variant="captionStrong" color="error">
        {t('due.overdue', { date })}
      </AppText>
    );
  }
  if (job.dueDate === today) {
    return <AppText variant="captionStrong">{t('due.today')}</AppText>;
  }
  return (
    <AppText variant="caption" color="secondary">
      {t('due.date', { date })}
    </AppText>
  );
}
