import { memo, type ReactElement } from 'react';
import type { FieldProps } from '@/components/Input/Field';
import { ChoiceQuestion } from '@/components/Survey/Question/ChoiceQuestion';
import { PhotoQuestion } from '@/components/Survey/Question/PhotoQuestion';
import { QuestionNotices } from '@/components/Survey/Question/QuestionNotices';
import { TypedQuestion } from '@/components/Survey/Question/TypedQuestion';
import type { Question } from '@/domain/forms/layout';
import { checkPlausibility } from '@/domain/forms/plausibility';
import { findTypingProblem } from '@/domain/forms/typed-answer';
import { useAnswerText } from '@/hooks/survey/useAnswerText';
import { useFormSelector } from '@/hooks/survey/useFormSelector';
import { useUnits } from '@/hooks/useUnits';

const INPUT_COMPONENTS = {
  text: TypedQuestion,
  number: TypedQuestion,
  height: TypedQuestion,
  barcode: TypedQuestion,
  select: ChoiceQuestion,
  bool: ChoiceQuestion,
  photo: PhotoQuestion,
};

/** Selects only its own answer and problem, so a keystroke in another field does not render it. */
export const QuestionField = memo(function QuestionField({
  field,
  answerKey,
  isRequired,
}: Question): ReactElement {
  const units = useUnits();
  const { describeProblem, describeWarning } = useAnswerText(field);
  const answer = useFormSelector(({ draft }) => draft.values[answerKey] ?? null);
  const error = useFormSelector(({ evaluation, showsAllErrors }) => {
    const problem = evaluation.problems.find((candidate) => candidate.field === answerKey);
    const isShown = problem && (showsAllErrors || problem.code !== 'required');
    return isShown ? describeProblem(findTypingProblem(field, answer, units) ?? problem) : null;
  });
  const warning = checkPlausibility(field, answer);
  const fieldProps: FieldProps = {
    label: field.label,
    hint: field.hint,
    isRequired,
    error,
    warning: warning && describeWarning(warning),
  };
  const Input = INPUT_COMPONENTS[field.kind];
  return (
    <>
      <Input field={field} answerKey={answerKey} answer={answer} fieldProps={fieldProps} />
      <QuestionNotices answerKey={answerKey} />
    </>
  );
});
