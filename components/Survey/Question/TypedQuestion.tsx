import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { LengthField } from '@/components/Input/LengthField';
import { MacField } from '@/components/Input/MacField';
import { NumberField } from '@/components/Input/NumberField';
import { TextField, type TextFieldProps } from '@/components/Input/TextField';
import { QuestionTool } from '@/components/Survey/Question/QuestionTool';
import type { QuestionProps } from '@/components/Survey/Question/question-props';
import { isLengthField } from '@/domain/forms/format-answer';
import { formatTypedAnswer, parseTypedAnswer } from '@/domain/forms/typed-answer';
import { MAX_TEXT_LENGTH } from '@/domain/limits';
import type { Answer } from '@/domain/records/survey-response';
import { useFormScope } from '@/hooks/survey/useFormScope';
import { useFormSelector } from '@/hooks/survey/useFormSelector';
import { useUnits } from '@/hooks/useUnits';

type TypedText = { readonly text: string; readonly answer: Answer };

export function TypedQuestion({
  field,
  answerKey,
  answer,
  fieldProps,
}: QuestionProps): ReactElement {
  const { t } = useTranslation('labels');
  const { form } = useFormScope();
  const units = useUnits();
  const isMeasured = useFormSelector(({ draft }) => draft.heightMethods[answerKey] === 'ar');
  const [typed, setTyped] = useState<TypedText | null>(null);
  const [isTyping, setIsTyping] = useState(false);
  const inputRef = useRef<TextInput>(null);

  function handleChange(text: string): void {
    const typedAnswer = parseTypedAnswer(field, text, units);
    setTyped({ text, answer: typedAnswer });
    // The sign key changes the text without focusing the input, so no blur would follow.
    setIsTyping(inputRef.current?.isFocused() ?? false);
    form.setAnswer(answerKey, typedAnswer, field.kind === 'height' ? 'manual' : undefined);
  }

  const inputProps: TextFieldProps = {
    ...fieldProps,
    ref: inputRef,
    // Text such as a lone "-" is not judged until the user leaves the field.
    ...(isTyping && { error: null, warning: null }),
    ...(isMeasured && { hint: t('heightMethod.ar') }),
    // The text stays as typed until a tool or a removed sector replaces the answer.
    value: typed?.answer === answer ? typed.text : formatTypedAnswer(field, answer, units),
    maxLength: MAX_TEXT_LENGTH,
    trailing: <QuestionTool field={field} answerKey={answerKey} />,
    onChange: handleChange,
    onBlur: () => setIsTyping(false),
  };
  if (isLengthField(field)) {
    return <LengthField {...inputProps} />;
  }
  if (field.kind === 'number') {
    return <NumberField {...inputProps} unit={field.unit} isSigned={(field.min ?? -1) < 0} />;
  }
  if (field.kind === 'barcode') {
    return <TextField {...inputProps} isMono autoCapitalize="characters" />;
  }
  if (field.format === 'mac') {
    return <MacField {...inputProps} />;
  }
  // One-line answers are mostly tags and identifiers, which autocorrect would damage.
  const isProse = field.format === 'multiline';
  return <TextField {...inputProps} multiline={isProse} autoCorrect={isProse} />;
}
