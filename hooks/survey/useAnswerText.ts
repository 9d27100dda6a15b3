import { useTranslation } from 'react-i18next';
import { formatAnswer } from '@/domain/forms/format-answer';
import type { PlausibilityWarning } from '@/domain/forms/plausibility';
import type { Problem } from '@/domain/problems';
import type { FormField } from '@/domain/records/form-template';
import type { Answer } from '@/domain/records/survey-response';
import { useErrorText } from '@/hooks/useErrorText';
import { useUnits } from '@/hooks/useUnits';

type AnswerText = {
  readonly describeAnswer: (answer: Answer | undefined) => string;
  readonly describeProblem: (problem: Problem) => string;
  readonly describeWarning: (warning: PlausibilityWarning) => string;
};

/** The texts about one field's answer, with each length in the user's units. */
export function useAnswerText(field: FormField): AnswerText {
  const { t } = useTranslation(['survey', 'labels', 'photos']);
  const { describeProblems } = useErrorText();
  const units = useUnits();

  function describeAnswer(answer: Answer | undefined): string {
    if (Array.isArray(answer)) {
      return t('photos:count', { count: answer.length });
    }
    const booleanLabels = { true: t('labels:boolean.true'), false: t('labels:boolean.false') };
    return formatAnswer(field, answer, { units, booleanLabels }) ?? t('answers.none');
  }

  function describeProblem(problem: Problem): string {
    const { code, params } = problem;
    return code === 'too_small' || code === 'too_large'
      ? t(`range.${code}`, { limit: describeAnswer(params?.min ?? params?.max) })
      : describeProblems([problem]);
  }

  return {
    describeAnswer,
    describeProblem,
    describeWarning: ({ code, limit }) => t(`range.${code}`, { limit: describeAnswer(limit) }),
  };
}
