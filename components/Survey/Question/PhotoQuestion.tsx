import type { ReactElement } from 'react';
import { Field } from '@/components/Input/Field';
import { WrapRow } from '@/components/Layout/WrapRow';
import { AddPhotoTiles } from '@/components/Photo/AddPhotoTiles';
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
          <AddPhotoTiles />
        </WrapRow>
      )}
    </Field>
  );
}
