import type { ReactElement } from 'react';
import { RowGroup } from '@/components/Card/RowGroup';
import { Section } from '@/components/Card/Section';
import { LoadingState } from '@/components/State/LoadingState';
import { AnswerRow } from '@/components/Survey/AnswerRow';
import { buildAnswerReport } from '@/domain/forms/answer-report';
import type { SurveyResponse } from '@/domain/records/survey-response';
import { usePhotos } from '@/hooks/photos/usePhotos';
import { useSectionTitle } from '@/hooks/survey/useSectionTitle';
import { useTemplate } from '@/hooks/survey/useTemplate';

type SurveyAnswersProps = {
  readonly survey: SurveyResponse;
  /** Marks the answers that differ from this version's. */
  readonly previousSurvey?: SurveyResponse | null;
};

/** A survey's answers and photos by section, read-only. */
export function SurveyAnswers({ survey, previousSurvey }: SurveyAnswersProps): ReactElement {
  const getSectionTitle = useSectionTitle();
  const template = useTemplate(survey.templateId);
  const baseline = previousSurvey ?? survey;
  const photos = usePhotos({ parentType: 'survey', parentId: survey.id });
  const baselinePhotos = usePhotos({ parentType: 'survey', parentId: baseline.id });
  if (!template) {
    return <LoadingState />;
  }
  const report = buildAnswerReport(
    template,
    { ...survey, photos },
    { ...baseline, photos: baselinePhotos },
  );
  return (
    <>
      {report.map(({ section, instanceIndex, rows }) => (
        <Section
          key={`${section?.key}/${instanceIndex}`}
          title={getSectionTitle(section, instanceIndex)}
        >
          <RowGroup>
            {rows.map((row) => (
              <AnswerRow key={row.answerKey} row={row} survey={survey} />
            ))}
          </RowGroup>
        </Section>
      ))}
    </>
  );
}
