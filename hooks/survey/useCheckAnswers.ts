import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { SurveyForm } from '@/store/survey-form';
import { showErrorToast } from '@/store/toasts';

/** Returns a function that tells whether the form is valid, and shows its problems if not. */
export function useCheckAnswers(form: SurveyForm): () => boolean {
  const { t } = useTranslation('survey');
  return () => {
    Keyboard.dismiss();
    const count = form.showProblems();
    if (count > 0) {
      showErrorToast(t('submit.blocked', { count }));
    }
    return count === 0;
  };
}
