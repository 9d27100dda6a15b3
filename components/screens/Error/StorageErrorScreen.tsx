import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { ErrorPage } from '@/components/screens/Error/ErrorPage';
import { useAuth } from '@/hooks/useAuth';

export function StorageErrorScreen(): ReactElement {
  const { t } = useTranslation();
  const { retry } = useAuth();
  return (
    <ErrorPage
      icon="lock-closed-outline"
      title={t('storageFailed.title')}
      message={t('storageFailed.message')}
    >
      <Button label={t('retry')} onPress={retry} />
    </ErrorPage>
  );
}
