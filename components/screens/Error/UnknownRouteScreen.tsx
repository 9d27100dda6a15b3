import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { ErrorPage } from '@/components/screens/Error/ErrorPage';
import { useGoBack } from '@/hooks/useGoBack';

export function UnknownRouteScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <ErrorPage
      icon="help-outline"
      title={t('unknownRoute.title')}
      message={t('unknownRoute.message')}
    >
      <Button label={t('back')} onPress={goBack} />
    </ErrorPage>
  );
}
