import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@/components/Layout/QueryScreen';
import { useRecord } from '@/hooks/useRecord';
import { FailedVisitForm } from '@/components/screens/Jobs/FailedVisitForm';

export function FailedVisitScreen(): ReactElement {
  const { t } = useTranslation('jobs');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRecord('job', id);
  return (
    <QueryScreen title={t('failedVisit.title')} query={query}>
      {(job) => <FailedVisitForm job={job} />}
    </QueryScreen>
  );
}
