import { useState, type ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { ButtonRow } from '@/components/Button/ButtonRow';
import { Card } from '@/components/Card/Card';
import { ChoiceField } from '@/components/Input/ChoiceField';
import { Controlled } from '@/components/Input/Controlled';
import { ScrollScreen } from '@/components/Layout/ScrollScreen';
import { PlannedPointFields } from '@/components/Location/PlannedPointFields';
import { parsePoint } from '@/domain/geo/parse-coordinate';
import { PRIMARY_LABEL, type Candidate } from '@/domain/records/candidate';
import type { Site } from '@/domain/records/site';
import {
  buildCandidateChanges,
  candidateFormSchema,
  listLabelChoices,
  toCandidateFormValues,
  toSurveyedLocation,
} from '@/domain/sites/candidate-form';
import { formatCoordinate } from '@/domain/sites/planned-point-form';
import { useEditorForm } from '@/hooks/forms/useEditorForm';
import { useCandidateName } from '@/hooks/sites/useCandidateName';
import { useGoBack } from '@/hooks/useGoBack';
import { useSession } from '@/hooks/useSession';
import { requestPosition } from '@/store/position-request-store';
import { showSuccessToast } from '@/store/toasts';
import { SurveyedLocationSection } from '@/components/screens/Candidate/SurveyedLocationSection';

type CandidateEditorProps = {
  readonly site: Site;
  readonly candidates: readonly Candidate[];
  readonly candidate: Candidate | null;
};

export function CandidateEditor({
  site,
  candidates,
  candidate,
}: CandidateEditorProps): ReactElement {
  const { t } = useTranslation(['sites', 'common', 'labels']);
  const { store } = useSession();
  const goBack = useGoBack();
  const getCandidateName = useCandidateName();
  const [candidateId] = useState(() => candidate?.id ?? store.createId());
  const form = useEditorForm({
    schema: candidateFormSchema,
    defaultValues: toCandidateFormValues(candidate, candidates),
  });
  const [lat, lng, surveyedLocation] = useWatch({
    control: form.control,
    name: ['plannedLat', 'plannedLng', 'surveyedLocation'],
  });
  const parsedPoint = parsePoint({ lat, lng });
  const plannedPoint = parsedPoint.isValid ? parsedPoint.value : null;
  const isCaptured = surveyedLocation.surveyedLat !== null;
  const labelOptions = listLabelChoices(candidate, candidates).map((value) => ({
    value,
    label: value === PRIMARY_LABEL ? t('labels:candidateKind.primary') : value,
  }));

  async function captureLocation(): Promise<void> {
    const fix = await requestPosition({ needsConfirmation: true, plannedPoint });
    if (!fix) {
      return;
    }
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('surveyedLocation', toSurveyedLocation(fix, store.getNow()), options);
    // An alternate that the crew finds on site has no plan other than where it stands.
    if (lat === '' && lng === '') {
      form.setValue('plannedLat', formatCoordinate(fix.lat), options);
      form.setValue('plannedLng', formatCoordinate(fix.lng), options);
    }
  }

  function saveCandidate(): Promise<boolean> {
    return form.submitForm(async (values) => {
      const edit = { siteId: site.id, candidateId, original: candidate, candidates };
      await store.saveEach(buildCandidateChanges(edit, values));
      showSuccessToast(t('candidate.saved'));
      goBack();
    });
  }

  const footer = (
    <ButtonRow>
      <Button
        variant={isCaptured ? 'secondary' : 'primary'}
        label={t(isCaptured ? 'candidate.captureAgain' : 'candidate.capture')}
        onPress={captureLocation}
      />
      <Button
        variant={isCaptured ? 'primary' : 'secondary'}
        label={t('common:save')}
        onPress={saveCandidate}
      />
    </ButtonRow>
  );

  return (
    <ScrollScreen
      title={candidate ? getCandidateName(candidate) : t('candidate.new')}
      subtitle={site.name}
      footer={footer}
    >
      <SurveyedLocationSection
        location={surveyedLocation}
        plannedPoint={plannedPoint}
        site={site}
      />
      {labelOptions.length > 1 && (
        <Card>
          <Controlled control={form.control} name="label">
            {(input) => (
              <ChoiceField
                {...input}
                label={t('candidate.label')}
                options={labelOptions}
                hint={t(
                  input.value === PRIMARY_LABEL ? 'candidate.promotionHint' : 'candidate.labelHint',
                )}
              />
            )}
          </Controlled>
        </Card>
      )}
      <FormProvider {...form}>
        <PlannedPointFields site={site} />
      </FormProvider>
    </ScrollScreen>
  );
}
