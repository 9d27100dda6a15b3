import { useTranslation } from 'react-i18next';
import { validateForm } from '@/domain/forms/validate-form';
import { assertNoProblems } from '@/domain/rules/rule-error';
import { buildCreate } from '@/domain/sync/write';
import type { TemplateDraft } from '@/hooks/templates/useTemplateDraft';
import { useSession } from '@/hooks/useSession';
import { findLatestTemplate } from '@/services/queries/templates';
import { confirmAction } from '@/store/dialog-store';
import { showErrorToast, showSuccessToast } from '@/store/toasts';

export function usePublishTemplate(draft: TemplateDraft): () => Promise<void> {
  const { t } = useTranslation('templates');
  const { store, sync } = useSession();
  const { type } = draft.published;

  return async function publishTemplate() {
    assertNoProblems(validateForm(draft.localizedForm));
    // The server refuses a version number that another admin has taken meanwhile.
    if ((await sync.requestSync()) !== 'completed') {
      showErrorToast(t('publish.offline'));
      return;
    }
    const latest = (await findLatestTemplate(store.db, type)) ?? draft.published;
    const version = latest.version + 1;
    const isConfirmed = await confirmAction({
      title: t('publish.title', { version }),
      message:
        latest.version > draft.baseVersion
          ? t('outdated.message', { version: latest.version })
          : t('publish.message'),
      confirmLabel: t('publish.action'),
    });
    if (isConfirmed) {
      const template = { ...draft.form, type, version };
      await store.save([buildCreate('formTemplate', store.createId(), template)]);
      await draft.discardChanges();
      showSuccessToast(t('publish.done', { version }));
    }
  };
}
