import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LinkRow } from '@/components/Card/LinkRow';
import { RowGroup } from '@/components/Card/RowGroup';
import { ListRow } from '@/components/List/ListRow';
import { Icon } from '@/components/Text/Icon';
import { getSurveyProgress } from '@/domain/forms/survey-progress';
import { getDistanceM, getPlannedPoint, toPoint } from '@/domain/geo/point';
import { canWorkOnJob } from '@/domain/jobs/job-state';
import type { Candidate } from '@/domain/records/candidate';
import type { Job } from '@/domain/records/job';
import type { SurveyResponse } from '@/domain/records/survey-response';
import { formatDistance } from '@/domain/units/length';
import { useCandidateName } from '@/hooks/sites/useCandidateName';
import { useOpenSurvey } from '@/hooks/survey/useOpenSurvey';
import { useSession } from '@/hooks/useSession';
import { useUnits } from '@/hooks/useUnits';
import { SurveyRow } from '@/components/screens/SiteDetail/SurveyRow';

type CandidateCardProps = {
  readonly candidate: Candidate;
  readonly surveyJob: Job | null;
  /** Of this candidate, from any job. */
  readonly surveys: readonly SurveyResponse[];
};

export function CandidateCard({ candidate, surveyJob, surveys }: CandidateCardProps): ReactElement {
  const { t } = useTranslation('sites');
  const { user } = useSession();
  const units = useUnits();
  const openSurvey = useOpenSurvey();
  const name = useCandidateName()(candidate);
  const surveyedPoint = toPoint(candidate.surveyedLat, candidate.surveyedLng);
  const distance =
    surveyedPoint && formatDistance(getDistanceM(surveyedPoint, getPlannedPoint(candidate)), units);
  const ownJob = surveyJob && canWorkOnJob(surveyJob, user.id) ? surveyJob : null;
  const progress = ownJob && getSurveyProgress(ownJob, candidate.id, surveys, user.id);

  return (
    <View role="group" aria-label={name}>
      <RowGroup>
        <ListRow
          leading={
            <Icon
              name={surveyedPoint ? 'location' : 'location-outline'}
              color={surveyedPoint ? 'success' : 'icon'}
            />
          }
          title={name}
          subtitle={distance ? t('candidate.captured', { distance }) : t('candidate.notCaptured')}
          onPress={() =>
            router.navigate(`/candidate/edit?siteId=${candidate.siteId}&id=${candidate.id}`)
          }
        />
        {ownJob && progress?.stage === 'not_started' && (
          <LinkRow
            icon="document-text-outline"
            label={t('candidate.survey')}
            onPress={() => openSurvey(ownJob, candidate)}
          />
        )}
        {ownJob && progress?.survey && (
          <SurveyRow
            survey={progress.survey}
            stage={progress.stage}
            onPress={() => openSurvey(ownJob, candidate)}
          />
        )}
        {surveys
          .filter(({ id }) => id !== progress?.survey?.id)
          .map((survey) => (
            <SurveyRow
              key={survey.id}
              survey={survey}
              stage={survey.status}
              onPress={() => router.navigate(`/survey/${survey.id}`)}
            />
          ))}
      </RowGroup>
    </View>
  );
}
