import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LabelScanner } from '@/components/Capture/LabelScanner';
import { Screen } from '@/components/Layout/Screen';
import type { WorkContext } from '@/hooks/assets/useAssetLinks';
import { useOpenScannedAsset } from '@/hooks/assets/useOpenScannedAsset';
import { useRecord } from '@/hooks/useRecord';

export function SiteScanScreen(): ReactElement {
  const { t } = useTranslation('capture');
  const context = useLocalSearchParams<WorkContext>();
  const site = useRecord('site', context.siteId).data;
  const openScannedAsset = useOpenScannedAsset(context);
  return (
    <Screen title={t('scan.title')} subtitle={site?.name}>
      <LabelScanner onLabel={openScannedAsset} />
    </Screen>
  );
}
