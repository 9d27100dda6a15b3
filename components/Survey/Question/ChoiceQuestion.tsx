import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { ChoiceField } from '@/components/Input/ChoiceField';
import type { QuestionProps } from '@/components/Survey/Question/question-props';
import type { Answer } from '@/domain/records/survey-response';
import { useFieldChoices } from '@/hooks/survey/useFieldChoices';
import { useFormScope } from '@/hooks/survey/useFormScope';

export function ChoiceQuestion({
  field,
  answerKey,
  answer,
  fieldProps,
}: QuestionProps): ReactElement {
  const { form } = useFormScope();
  const listChoices = useFieldChoices();
  const options = listChoices(field);

  function chooseAnswer(choice: Answer): void {
    Keyboard.dismiss();
    form.setAnswer(answerKey, choice);
  }

  return (
    <ChoiceField
      {...fieldProps}
      options={options}
      value={options.find(({ value }) => value === answer)?.value ?? null}
      onChange={chooseAnswer}
      // A double tap in gloves must not take back a required answer.
      onClear={fieldProps.isRequired ? undefined : () => chooseAnswer(null)}
    />
  );
}
