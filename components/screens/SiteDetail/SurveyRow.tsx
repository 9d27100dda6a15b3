import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/Card/LinkRow';
import { JobStatusPill } from '@/components/Status/JobStatusPill';
import { StatusPill } from '@/components/Status/StatusPill';
import type { SurveyResponse } from '@/domain/records/survey-response';
import type { Action } from '@/hooks/useAction';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useRecord } from '@/hooks/useRecord';

type SurveyRowProps = {
  readonly survey: SurveyResponse;
  readonly stage: 'draft' | 'returned' | 'submitted';
  readonly onPress: Action;
};

export function SurveyRow({ survey, stage, onPress }: SurveyRowProps): ReactElement {
  const { t } = useTranslation('labels');
  const { formatShortDate } = useDateFormat();
  // A submitted survey reaches users who don't have its job.
  const template = useRecord('formTemplate', survey.templateId).data;
  const pill =
    stage === 'draft' ? (
      <StatusPill fill="blue" icon="create" label={t('surveyStatus.draft')} />
    ) : (
      <JobStatusPill status={stage} />
    );
  return (
    <LinkRow
      icon="document-text-outline"
      label={template ? t(`jobType.${template.type}`) : t('entity.surveyResponse')}
      detail={formatShortDate(survey.updatedAt)}
      trailing={pill}
      onPress={onPress}
    />
  );
}
