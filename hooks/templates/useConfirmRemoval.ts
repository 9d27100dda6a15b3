import { useTranslation } from 'react-i18next';
import { listFieldUses } from '@/domain/forms/editing/field-dependencies';
import { translateFormText } from '@/domain/forms/format-answer';
import type { FormField } from '@/domain/records/form-template';
import type { TemplateDraft } from '@/hooks/templates/useTemplateDraft';
import { confirmAction } from '@/store/dialog-store';

/** Returns a function that asks before `fields` are removed, and names what reads them. */
export function useConfirmRemoval({
  published,
  localizedForm: form,
}: TemplateDraft): (name: string, fields: readonly FormField[]) => Promise<boolean> {
  const { t, i18n } = useTranslation('templates');
  return (name, fields) => {
    const warnings = listFieldUses(published.type, form, fields).map(({ usedBy, labels }) =>
      t(`remove.${usedBy}`, { labels: labels.join(', ') }),
    );
    return confirmAction({
      title: t('remove.title', { name: translateFormText(form, i18n.language, name) }),
      message: [...warnings, t('remove.message')].join('\n\n'),
      confirmLabel: t('remove.confirm'),
      isDestructive: true,
    });
  };
}
