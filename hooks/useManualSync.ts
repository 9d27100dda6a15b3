import { useTranslation } from 'react-i18next';
import { useAction, type ActionState } from '@/hooks/useAction';
import { useSession } from '@/hooks/useSession';
import { showErrorToast } from '@/store/toasts';

/** A sync that the user asks for, which says why when it cannot complete. */
export function useManualSync(): ActionState {
  const { t } = useTranslation();
  const { sync } = useSession();
  return useAction(async () => {
    const outcome = await sync.requestSync();
    if (outcome !== 'completed') {
      showErrorToast(t(`syncOutcome.${outcome}`));
    }
  });
}
