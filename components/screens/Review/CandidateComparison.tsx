import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RowGroup } from '@/components/Card/RowGroup';
import { Section } from '@/components/Card/Section';
import { AppText } from '@/components/Text/AppText';
import { RADII, SPACING } from '@/constants/theme';
import type { ReportRow } from '@/domain/forms/answer-report';
import { getDistanceM, getPlannedPoint, toPoint } from '@/domain/geo/point';
import type { Candidate } from '@/domain/records/candidate';
import { isSurveyJobType } from '@/domain/records/job';
import { listDifferingAnswers } from '@/domain/review/compare-candidates';
import type { JobReview } from '@/domain/review/job-review';
import { formatDistance } from '@/domain/units/length';
import { useCandidateName } from '@/hooks/sites/useCandidateName';
import { useAnswerText } from '@/hooks/survey/useAnswerText';
import { useUnits } from '@/hooks/useUnits';

const MIN_COLUMN_WIDTH = 108;
const EMPTY_CELL = '–';

function AnswerText({ field, answer }: Pick<ReportRow, 'field' | 'answer'>): string {
  return useAnswerText(field).describeAnswer(answer);
}

/** A table with a column for each candidate. It scrolls sideways when they do not fit. */
export function CandidateComparison({
  review,
}: {
  readonly review: JobReview;
}): ReactElement | null {
  const { job, candidates, surveys, violations } = review;
  const { t } = useTranslation(['review', 'labels']);
  const getCandidateName = useCandidateName();
  const units = useUnits();
  if (candidates.length < 2 || !isSurveyJobType(job.type)) {
    return null;
  }

  function renderRow(
    key: string,
    label: string | null,
    renderCell: (candidate: Candidate) => ReactNode,
  ): ReactElement {
    return (
      <View key={key} accessible style={styles.row}>
        {label !== null && (
          <AppText variant="caption" color="secondary">
            {label}
          </AppText>
        )}
        <View style={styles.cells}>
          {candidates.map((candidate) => (
            <AppText
              key={candidate.id}
              variant="bodyStrong"
              color={label === null ? 'accent' : 'ink'}
              style={styles.cell}
            >
              {renderCell(candidate) ?? EMPTY_CELL}
            </AppText>
          ))}
        </View>
      </View>
    );
  }

  function describeOffset(candidate: Candidate): string | null {
    const point = toPoint(candidate.surveyedLat, candidate.surveyedLng);
    return point && formatDistance(getDistanceM(point, getPlannedPoint(candidate)), units);
  }

  function countViolations({ id }: Candidate): number {
    return violations.filter(({ candidateId }) => candidateId === id).length;
  }

  return (
    <Section
      title={t('comparison.title')}
      footnote={surveys.length > 1 ? t('comparison.footnote') : undefined}
    >
      <ScrollView
        horizontal
        tabIndex={0}
        style={styles.scroller}
        contentContainerStyle={styles.content}
      >
        <View style={[styles.content, { width: candidates.length * MIN_COLUMN_WIDTH }]}>
          <RowGroup>
            {renderRow('name', null, getCandidateName)}
            {renderRow('surveyed', t('comparison.surveyed'), ({ id }) =>
              t(`labels:boolean.${surveys.some(({ candidate }) => candidate.id === id)}`),
            )}
            {renderRow('offset', t('comparison.offset'), describeOffset)}
            {renderRow('violations', t('openViolations'), countViolations)}
            {listDifferingAnswers(surveys).map(({ answerKey, label, cells }) =>
              renderRow(answerKey, label, ({ id }) => {
                const cell = cells.get(id);
                return cell && <AnswerText {...cell} />;
              }),
            )}
          </RowGroup>
        </View>
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  scroller: { borderRadius: RADII.card },
  content: { flexGrow: 1 },
  row: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  cells: { flexDirection: 'row', gap: SPACING.sm },
  cell: { flex: 1 },
});
