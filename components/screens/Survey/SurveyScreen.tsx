import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@/components/Layout/QueryScreen';
import { DraftScreen } from '@/components/screens/Survey/DraftScreen';
import { SubmittedSurveyScreen } from '@/components/screens/Survey/SubmittedSurveyScreen';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { findSurveyContext } from '@/services/queries/surveys';

export function SurveyScreen(): ReactElement {
  const { t } = useTranslation('labels');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLocalQuery({
    key: ['surveyContext', id],
    entities: ['surveyResponse', 'formTemplate', 'site', 'candidate', 'job'],
    query: (db) => findSurveyContext(db, id),
  });
  return (
    <QueryScreen title={t('entity.surveyResponse')} query={query}>
      {(context) =>
        context.status === 'draft' ? (
          <DraftScreen key={id} context={context} />
        ) : (
          <SubmittedSurveyScreen context={context} />
        )
      }
    </QueryScreen>
  );
}
