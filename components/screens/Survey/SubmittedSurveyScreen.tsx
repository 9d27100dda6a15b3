import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { QueryScreen } from '@/components/Layout/QueryScreen';
import { ScrollScreen } from '@/components/Layout/ScrollScreen';
import { Banner } from '@/components/Status/Banner';
import { SurveyAnswers } from '@/components/Survey/SurveyAnswers';
import { canWorkOnJob } from '@/domain/jobs/job-state';
import type { SurveyResponse } from '@/domain/records/survey-response';
import { formatDistance } from '@/domain/units/length';
import { useSurveyTitles } from '@/hooks/survey/useSurveyTitles';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useRecord } from '@/hooks/useRecord';
import { useSession } from '@/hooks/useSession';
import { useUnits } from '@/hooks/useUnits';
import type { SurveyContext } from '@/services/queries/surveys';
import { prepareCorrection } from '@/services/surveys/prepare-survey';

export function SubmittedSurveyScreen({
  context,
}: {
  readonly context: SurveyContext;
}): ReactElement {
  const { t } = useTranslation('survey');
  const router = useRouter();
  const { store, user } = useSession();
  const { formatDateTime } = useDateFormat();
  const units = useUnits();
  const titles = useSurveyTitles(context);
  const query = useRecord('surveyResponse', context.surveyId);
  const { data: author } = useRecord('user', query.data?.authorId);
  const canCorrect = context.job !== null && canWorkOnJob(context.job, user.id);

  async function correctSurvey({ jobId }: SurveyResponse): Promise<void> {
    router.replace(`/survey/${await prepareCorrection(store, jobId, context.candidate)}`);
  }

  return (
    <QueryScreen title={titles.title} query={query}>
      {(survey) => (
        <ScrollScreen
          {...titles}
          footer={
            canCorrect && (
              <Button
                variant="secondary"
                icon="create-outline"
                label={t('submitted.correct')}
                onPress={() => correctSurvey(survey)}
              />
            )
          }
        >
          <Banner
            tone="success"
            title={t('submitted.title', {
              time: formatDateTime(survey.submittedAt ?? survey.updatedAt),
            })}
            message={author?.name}
          />
          {survey.insideGeofence === false && (
            <Banner
              tone="warning"
              title={t('submitted.outside', {
                distance: formatDistance(survey.distanceM ?? 0, units),
              })}
              message={survey.overrideReason}
            />
          )}
          <SurveyAnswers survey={survey} />
        </ScrollScreen>
      )}
    </QueryScreen>
  );
}
