import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { ButtonRow } from '@/components/Button/ButtonRow';
import { useFormScope } from '@/hooks/survey/useFormScope';
import { useFormSelector } from '@/hooks/survey/useFormSelector';
import type { Action } from '@/hooks/useAction';
import { selectPageIndex } from '@/store/survey-form';

type FormFooterProps = { readonly submitLabel: string; readonly onSubmit: Action };

/** Submit never takes the position of Next, so that one tap too many cannot submit. */
export function FormFooter({ submitLabel, onSubmit }: FormFooterProps): ReactElement {
  const { t } = useTranslation('survey');
  const { form } = useFormScope();
  const pageIndex = useFormSelector(selectPageIndex);
  const pageCount = useFormSelector(({ evaluation }) => evaluation.pages.length);
  const isLastPage = pageIndex >= pageCount - 1;
  return (
    <ButtonRow>
      <Button
        variant={isLastPage ? 'primary' : 'secondary'}
        label={submitLabel}
        onPress={onSubmit}
      />
      {pageCount > 1 && (
        <Button
          variant={isLastPage ? 'secondary' : 'primary'}
          label={t('nextSection')}
          isDisabled={isLastPage}
          onPress={() => form.openPage(pageIndex + 1)}
        />
      )}
    </ButtonRow>
  );
}
