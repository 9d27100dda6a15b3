import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { ButtonRow } from '@/components/Button/ButtonRow';
import { OPEN_JOB_STATUSES, type Job } from '@/domain/records/job';

type OfficeActionsProps = { readonly siteId: string; readonly job: Job | null };

export function OfficeActions({ siteId, job }: OfficeActionsProps): ReactElement {
  const { t } = useTranslation('jobs');
  const isSubmitted = job?.status === 'submitted';
  const isOpen = job !== null && OPEN_JOB_STATUSES.includes(job.status);
  return (
    <ButtonRow>
      <Button
        variant={isSubmitted || isOpen ? 'secondary' : 'primary'}
        icon="add"
        label={t('newJob')}
        onPress={() => router.navigate(`/office/job-editor?siteId=${siteId}`)}
      />
      {isSubmitted && (
        <Button
          label={t('steps.review')}
          onPress={() => router.navigate(`/office/review/${job.id}`)}
        />
      )}
    </ButtonRow>
  );
}
