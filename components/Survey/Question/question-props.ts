import type { FieldProps } from '@/components/Input/Field';
import type { FormField } from '@/domain/records/form-template';
import type { Answer } from '@/domain/records/survey-response';

export type QuestionProps = {
  readonly field: FormField;
  readonly answerKey: string;
  readonly answer: Answer;
  readonly fieldProps: FieldProps;
};
