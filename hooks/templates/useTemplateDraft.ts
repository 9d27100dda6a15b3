import isEqual from 'fast-deep-equal';
import { useTranslation } from 'react-i18next';
import type { EditableForm } from '@/domain/forms/editing/form-edits';
import { localizeTemplate } from '@/domain/forms/format-answer';
import type { FormTemplate } from '@/domain/records/form-template';
import { useLocalValue } from '@/hooks/useLocalValue';

type StoredDraft = { readonly baseVersion: number; readonly form: EditableForm };

export type TemplateDraft = StoredDraft & {
  readonly published: FormTemplate;
  /** `form` in the user's language, for display only. */
  readonly localizedForm: EditableForm;
  readonly hasChanges: boolean;
  readonly saveForm: (form: EditableForm) => Promise<void>;
  readonly discardChanges: () => Promise<void>;
};

/** The unpublished edits of a form, which stay on this phone. Null while they load. */
export function useTemplateDraft(published: FormTemplate): TemplateDraft | null {
  const { type, version, sections, fields, translations } = published;
  const { language } = useTranslation().i18n;
  const [storedDraft, setStoredDraft, isLoaded] = useLocalValue<StoredDraft | null>(
    `templateDraft.${type}`,
    null,
  );
  const publishedForm = { sections, fields, translations };
  const draft = storedDraft ?? { baseVersion: version, form: publishedForm };

  function saveForm(editedForm: EditableForm): Promise<void> {
    // JSON drops the undefined properties, which would otherwise count as changes.
    const form: EditableForm = JSON.parse(JSON.stringify(editedForm));
    return setStoredDraft(isEqual(form, publishedForm) ? null : { ...draft, form });
  }

  if (!isLoaded) {
    return null;
  }
  return {
    ...draft,
    published,
    localizedForm: localizeTemplate(draft.form, language),
    hasChanges: storedDraft !== null,
    saveForm,
    discardChanges: () => setStoredDraft(null),
  };
}
