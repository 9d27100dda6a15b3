import { useTranslation } from 'react-i18next';
import { getOptionLabel } from '@/domain/forms/format-answer';
import type { FormField } from '@/domain/records/form-template';

type Choice = { readonly value: string | boolean; readonly label: string };

/** Returns a function that lists the possible answers of a `select` or `bool` field. */
export function useFieldChoices(): (field: FormField) => Choice[] {
  const { t } = useTranslation('labels');
  return (field) =>
    field.kind === 'bool'
      ? [true, false].map((value) => ({ value, label: t(`boolean.${value}`) }))
      : (field.options ?? []).map((value) => ({ value, label: getOptionLabel(field, value) }));
}
