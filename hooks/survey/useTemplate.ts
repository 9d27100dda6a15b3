import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { localizeTemplate } from '@/domain/forms/format-answer';
import type { FormTemplate } from '@/domain/records/form-template';
import { useRecord } from '@/hooks/useRecord';

/** The template in the user's language. Null while it loads, and until sync delivers it. */
export function useTemplate(templateId: string): FormTemplate | null {
  const { language } = useTranslation().i18n;
  const { data: template } = useRecord('formTemplate', templateId);
  return useMemo(
    () => (template ? localizeTemplate(template, language) : null),
    [template, language],
  );
}
