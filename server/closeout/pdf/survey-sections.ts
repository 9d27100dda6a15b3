import { formatAnswer } from '@/domain/forms/format-answer';
import { listSectionInstances, type Question, type SectionInstance } from '@/domain/forms/layout';
import type { SurveyResponse } from '@/domain/records/survey-response';
import labels from '@/locales/en/labels.json';
import { formatCandidateName, joinDetails } from '@/server/closeout/format-values';
import { drawFields, drawHeading, drawSubheading, type Field } from '@/server/closeout/pdf/layout';
import { formatPhotoReference } from '@/server/closeout/pdf/photo-section';
import { listSubmissionFields } from '@/server/closeout/pdf/submission-fields';
import type { Pdf } from '@/server/closeout/pdf/text';
import type { Report } from '@/server/closeout/report';

function formatSectionTitle({ section, instanceIndex }: SectionInstance): string {
  if (!section) {
    return 'General';
  }
  return section.repeatLabel
    ? `${section.title}: ${section.repeatLabel} ${instanceIndex + 1}`
    : section.title;
}

function buildAnswerField(
  { field, answerKey }: Question,
  survey: SurveyResponse,
  { org, photos }: Report,
): Field {
  if (field.kind === 'photo') {
    const fieldPhotos = photos.filter(({ fieldKey }) => fieldKey === answerKey);
    return { label: field.label, text: formatPhotoReference(fieldPhotos, survey.id) };
  }
  const text = formatAnswer(field, survey.values[answerKey], {
    units: org.units,
    booleanLabels: labels.boolean,
  });
  const isMeasured = text !== null && survey.heightMethods[answerKey] === 'ar';
  return { label: field.label, text, note: isMeasured ? labels.heightMethod.ar : null };
}

export async function drawSurveySections(pdf: Pdf, report: Report): Promise<void> {
  for (const { survey, template, candidate } of report.surveys) {
    const submittedAt = survey.submittedAt && report.formatInstant(survey.submittedAt);
    drawHeading(pdf, `Survey: ${formatCandidateName(candidate)}`);
    await drawFields(pdf, [
      {
        label: 'Surveyed by',
        text: report.getUserName(survey.authorId),
        note: joinDetails([submittedAt, `Form v${template.version}`]),
      },
      ...listSubmissionFields(survey, report.org.units),
    ]);
    for (const instance of listSectionInstances(template, survey)) {
      drawSubheading(pdf, formatSectionTitle(instance), instance.questions.length);
      await drawFields(
        pdf,
        instance.questions.map((question) => buildAnswerField(question, survey, report)),
      );
    }
  }
}
