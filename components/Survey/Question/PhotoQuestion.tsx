import type { ReactElement } from 'react';
import { Field } from '@/components/Input/Field';
import { WrapRow } from '@/components/Layout/WrapRow';
import { AddPhotoButtons } from '@/components/Photo/AddPhotoButtons';
import { PhotoGrid } from '@/components/Photo/PhotoGrid';
import type { QuestionProps } from '@/components/Survey/Question/question-props';
import { inferPhotoCategory } from '@/domain/photos/infer-category';
import { useFormScope } from '@/hooks/survey/useFormScope';

export function PhotoQuestion({ field, answerKey, fieldProps }: QuestionProps): ReactElement {
  const { subject } = useFormScope();
  return (
    <Field {...fieldProps}>
      {subject ? (
        <PhotoGrid
          isEditable
          parent={{ parentType: 'survey', parentId: subject.surveyId, fieldKey: answerKey }}
          title={field.label}
          category={inferPhotoCategory(field.key)}
        />
      ) : (
        <WrapRow>
          <AddPhotoButtons />
        </WrapRow>
      )}
    </Field>
  );
}
