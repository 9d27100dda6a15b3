import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '@/store/dialog-store';

/**
 * Asks before any way of leaving the screen drops typed input. `isSaving` is read at the moment
 * of leaving, because a save navigates before the screen renders again.
 */
export function useUnsavedChangesGuard(
  hasChanges: boolean,
  isSaving: () => boolean = () => false,
): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePreventRemove(hasChanges, async ({ data }) => {
    const canLeave =
      isSaving() ||
      (await confirmAction({
        title: t('unsavedChanges.title'),
        message: t('unsavedChanges.message'),
        confirmLabel: t('discard'),
        cancelLabel: t('unsavedChanges.keepEditing'),
        isDestructive: true,
      }));
    if (canLeave) {
      // By default `source` would be this screen, and a parent stack then ignores a replace.
      navigation.dispatch({ source: undefined, ...data.action });
    }
  });
}
