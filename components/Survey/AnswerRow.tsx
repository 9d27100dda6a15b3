import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ValueRow } from '@/components/Card/ValueRow';
import { WrapRow } from '@/components/Layout/WrapRow';
import { PhotoGrid } from '@/components/Photo/PhotoGrid';
import { StatusPill } from '@/components/Status/StatusPill';
import { AppText } from '@/components/Text/AppText';
import { SPACING } from '@/constants/theme';
import type { ReportRow } from '@/domain/forms/answer-report';
import { checkPlausibility } from '@/domain/forms/plausibility';
import type { SurveyResponse } from '@/domain/records/survey-response';
import { useAnswerText } from '@/hooks/survey/useAnswerText';

type AnswerRowProps = { readonly row: ReportRow; readonly survey: SurveyResponse };

export function AnswerRow({ row, survey }: AnswerRowProps): ReactElement {
  const { field, answerKey, answer, change } = row;
  const { t } = useTranslation(['survey', 'labels']);
  const { describeAnswer, describeWarning } = useAnswerText(field);
  const warning = checkPlausibility(field, answer);
  return (
    <View role="group" aria-label={field.label}>
      <ValueRow
        label={field.label}
        value={describeAnswer(answer)}
        isMono={answer !== null && (field.kind === 'barcode' || field.format === 'mac')}
      />
      {field.kind === 'height' && answer !== null && (
        <AppText variant="caption" color="secondary" style={[styles.note, styles.method]}>
          {t(`labels:heightMethod.${survey.heightMethods[answerKey] ?? 'manual'}`)}
        </AppText>
      )}
      {warning && (
        <AppText variant="captionStrong" color="warning" style={styles.note}>
          {describeWarning(warning)}
        </AppText>
      )}
      {field.kind === 'photo' && answer !== null && (
        <View style={styles.note}>
          <PhotoGrid parent={{ parentType: 'survey', parentId: survey.id, fieldKey: answerKey }} />
        </View>
      )}
      {change && (
        <WrapRow style={[styles.note, styles.change]}>
          <StatusPill fill="blue" icon="pencil" label={t('answers.changed')} />
          <AppText variant="caption" color="secondary" style={styles.previousAnswer}>
            {t('answers.previous', { answer: describeAnswer(change.previousAnswer) })}
          </AppText>
        </WrapRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  method: { marginTop: -SPACING.md, textAlign: 'right' },
  change: { alignItems: 'center' },
  previousAnswer: { maxWidth: '100%' },
});
