import type { FormField, FormSection } from '@/domain/records/form-template';

type FieldDefinition = Omit<FormField, 'required' | 'section'> & { readonly required?: boolean };

export type SectionDefinition = FormSection & { readonly fields: readonly FieldDefinition[] };

/** The `kind`, `options` and `optionLabels` of a select field, from its labels by option value. */
export function defineOptions(
  optionLabels: Record<string, string>,
): Pick<FormField, 'kind' | 'options' | 'optionLabels'> {
  return { kind: 'select', options: Object.keys(optionLabels), optionLabels };
}
