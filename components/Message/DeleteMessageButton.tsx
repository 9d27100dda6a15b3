import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/Button/IconButton';
import { useSession } from '@/hooks/useSession';
import { confirmAction } from '@/store/dialog-store';
import { showErrorToast } from '@/store/toasts';

export function DeleteMessageButton({ messageId }: { readonly messageId: string }): ReactElement {
  const { t } = useTranslation(['messages', 'common']);
  const { queue } = useSession();

  async function deleteMessage(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('delete.title'),
      message: t('delete.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed && !(await queue.deleteQueuedMessage(messageId))) {
      showErrorToast(t('delete.tooLate'));
    }
  }

  return <IconButton icon="trash-outline" label={t('delete.action')} onPress={deleteMessage} />;
}
