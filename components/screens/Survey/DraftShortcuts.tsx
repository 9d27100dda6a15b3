import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/Card/LinkRow';
import { RowGroup } from '@/components/Card/RowGroup';
import { copyAnswers } from '@/domain/forms/draft-state';
import type { FormState } from '@/domain/forms/layout';
import { getPlannedPoint } from '@/domain/geo/point';
import { toSurveyedLocation } from '@/domain/sites/candidate-form';
import { buildUpdate } from '@/domain/sync/write';
import { useFormScope } from '@/hooks/survey/useFormScope';
import { useFormSelector } from '@/hooks/survey/useFormSelector';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useSession } from '@/hooks/useSession';
import { listCandidateProgress, type SurveyContext } from '@/services/queries/surveys';
import { requestPosition } from '@/store/position-request-store';
import { selectPageIndex } from '@/store/survey-form';
import { showSuccessToast } from '@/store/toasts';

/** On the first and last page, offers to copy the primary's answers and to capture the location. */
export function DraftShortcuts({
  context: { job, candidate },
}: {
  readonly context: SurveyContext;
}): ReactElement | null {
  const { t } = useTranslation('survey');
  const { store, user } = useSession();
  const { form } = useFormScope();
  const isFirstOrLastPage = useFormSelector((state) =>
    [0, state.evaluation.pages.length - 1].includes(selectPageIndex(state)),
  );
  const canCopy = useFormSelector(
    ({ evaluation }) => candidate.kind === 'alternate' && !evaluation.progress.hasAnswers,
  );
  const { data: primarySurvey } = useLocalQuery({
    key: ['primarySurvey', job],
    entities: ['surveyResponse', 'candidate'],
    enabled: canCopy,
    async query(db) {
      const progress = job ? await listCandidateProgress(db, job, user.id) : [];
      return progress.find((entry) => entry.candidate.kind === 'primary')?.survey ?? null;
    },
  });
  const source = canCopy ? primarySurvey : null;
  const needsLocation = candidate.surveyedLat === null;

  function copyPrimaryAnswers(primary: FormState): void {
    form.setInputs({ draft: copyAnswers(form.template, primary) });
    showSuccessToast(t('copyPrimary.done'));
  }

  async function captureLocation(): Promise<void> {
    const plannedPoint = getPlannedPoint(candidate);
    const fix = await requestPosition({ needsConfirmation: true, plannedPoint });
    if (fix) {
      const location = toSurveyedLocation(fix, store.getNow());
      await store.save([buildUpdate('candidate', candidate, location)]);
      showSuccessToast(t('captureLocation.done'));
    }
  }

  if (!isFirstOrLastPage || !(source || needsLocation)) {
    return null;
  }
  return (
    <RowGroup>
      {source && (
        <LinkRow
          variant="action"
          icon="copy-outline"
          label={t('copyPrimary.action')}
          detail={t('copyPrimary.detail')}
          onPress={() => copyPrimaryAnswers(source)}
        />
      )}
      {needsLocation && (
        <LinkRow
          variant="action"
          icon="locate"
          label={t('captureLocation.action')}
          detail={t('captureLocation.detail')}
          onPress={captureLocation}
        />
      )}
    </RowGroup>
  );
}
