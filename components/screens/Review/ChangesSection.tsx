import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/Card/RowGroup';
import { Section } from '@/components/Card/Section';
import { ValueRow } from '@/components/Card/ValueRow';
import { Banner } from '@/components/Status/Banner';
import { listAnswers, type JobReview, type LabeledAnswer } from '@/domain/review/job-review';
import { useCandidateName } from '@/hooks/sites/useCandidateName';
import { useAnswerText } from '@/hooks/survey/useAnswerText';

function ChangeRow({ label, field, answer, change }: LabeledAnswer): ReactElement {
  const { t } = useTranslation('review');
  const { describeAnswer } = useAnswerText(field);
  const previous = describeAnswer(change?.previousAnswer);
  const current = describeAnswer(answer);
  const isRetake = field.kind === 'photo' && previous === current;
  return (
    <ValueRow label={label} value={isRetake ? t('changes.retaken') : `${previous} → ${current}`} />
  );
}

export function ChangesSection({ review }: { readonly review: JobReview }): ReactElement | null {
  const { surveys, photos } = review;
  const { t } = useTranslation('review');
  const getCandidateName = useCandidateName();
  if (!surveys.some(({ returnedSurvey }) => returnedSurvey)) {
    return null;
  }

  const rows = surveys.flatMap((reviewedSurvey) => {
    const name = getCandidateName(reviewedSurvey.candidate);
    if (!reviewedSurvey.returnedSurvey) {
      return <ValueRow key={name} label={name} value={t('changes.newSurvey')} />;
    }
    return listAnswers(reviewedSurvey, photos)
      .filter(({ change }) => change !== null)
      .map((row) => (
        <ChangeRow
          key={`${name}/${row.answerKey}`}
          {...row}
          label={surveys.length > 1 ? `${name} · ${row.label}` : row.label}
        />
      ));
  });
  return (
    <Section title={t('changes.title')}>
      {rows.length > 0 ? (
        <RowGroup>{rows}</RowGroup>
      ) : (
        <Banner tone="warning" title={t('changes.none')} />
      )}
    </Section>
  );
}
