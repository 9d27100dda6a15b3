import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { ButtonRow } from '@/components/Button/ButtonRow';
import type { WorkContext } from '@/hooks/assets/useAssetLinks';

export function AssetListActions(params: WorkContext): ReactElement {
  const { t } = useTranslation('assets');
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="add"
        label={t('list.add')}
        onPress={() => router.navigate({ pathname: '/asset/edit', params })}
      />
      <Button
        icon="barcode-outline"
        label={t('list.scan')}
        onPress={() => router.navigate({ pathname: '/asset/scan', params })}
      />
    </ButtonRow>
  );
}

export function ViolationListActions({ siteId }: { readonly siteId: string }): ReactElement {
  const { t } = useTranslation('violations');
  return (
    <Button
      icon="add"
      label={t('log')}
      onPress={() => router.navigate(`/violation/edit?siteId=${siteId}`)}
    />
  );
}
