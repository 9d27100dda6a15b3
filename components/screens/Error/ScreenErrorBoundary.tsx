import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { ErrorPage } from '@/components/screens/Error/ErrorPage';
import { useGoBack } from '@/hooks/useGoBack';

export function ScreenErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <ErrorPage
      icon="alert-circle-outline"
      title={t('screenFailed.title')}
      message={t('screenFailed.message')}
    >
      <Button label={t('retry')} onPress={retry} />
      <Button variant="secondary" label={t('back')} onPress={goBack} />
    </ErrorPage>
  );
}
