import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WifiCard } from '@/components/Asset/WifiCard';
import { Section } from '@/components/Card/Section';
import { WIFI_ASSET_TYPES } from '@/domain/assets/wifi-form';
import type { Asset } from '@/domain/records/asset';
import { useRecord } from '@/hooks/useRecord';

type AssetWifiSectionProps = { readonly asset: Asset; readonly jobId?: string };

export function AssetWifiSection({ asset, jobId }: AssetWifiSectionProps): ReactElement | null {
  const { t } = useTranslation('assets');
  const wifiDetail = useRecord('wifiDetail', asset.id).data ?? null;
  const isEditable = asset.status !== 'decommissioned';
  const canAddDetail = isEditable && WIFI_ASSET_TYPES.includes(asset.type);
  if (!wifiDetail && !canAddDetail) {
    return null;
  }
  return (
    <Section title={t('section.wifi')}>
      <WifiCard assetId={asset.id} wifiDetail={wifiDetail} jobId={jobId} isEditable={isEditable} />
    </Section>
  );
}
