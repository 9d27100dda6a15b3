import { useEffect, useRef } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useSchemaForm,
  type SchemaForm,
  type SchemaFormOptions,
} from '@/hooks/forms/useSchemaForm';
import { useUnsavedChangesGuard } from '@/hooks/forms/useUnsavedChangesGuard';
import { showErrorToast } from '@/store/toasts';

/**
 * `useSchemaForm` for a screen: Back asks before it drops changes, and `save` may navigate away.
 * Make a new record's id once, when the editor mounts, so that a repeated save cannot duplicate it.
 */
export function useEditorForm<Values extends FieldValues, Output>(
  options: SchemaFormOptions<Values, Output>,
): SchemaForm<Values, Output> {
  const { t } = useTranslation();
  const form = useSchemaForm(options);
  // React Compiler would memoize `form.formState` with its first values.
  const { isDirty } = useFormState({ control: form.control });
  const isSavingRef = useRef(false);

  useUnsavedChangesGuard(isDirty, () => isSavingRef.current);
  useEffect(() => {
    isSavingRef.current = false;
  }, [isDirty]);

  async function submitForm(save: (output: Output) => Promise<void>): Promise<boolean> {
    let isSaved = false;
    isSavingRef.current = true;
    try {
      isSaved = await form.submitForm(save);
    } finally {
      isSavingRef.current = isSaved;
    }
    if (isSaved) {
      form.reset(form.getValues());
    } else {
      showErrorToast(t('checkFields'));
    }
    return isSaved;
  }

  return { ...form, submitForm };
}
