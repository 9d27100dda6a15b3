import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { Banner } from '@/components/Status/Banner';
import type { Asset } from '@/domain/records/asset';
import { useAssetActions } from '@/hooks/assets/useAssetActions';
import type { WorkContext } from '@/hooks/assets/useAssetLinks';
import { useRecord } from '@/hooks/useRecord';
import { useRecordSyncState } from '@/hooks/useRecordSyncState';

export function AssetBanners({
  asset,
  siteId,
  jobId,
}: WorkContext & { readonly asset: Asset }): ReactElement {
  const { t } = useTranslation('assets');
  const router = useRouter();
  const syncState = useRecordSyncState('asset', asset.id);
  const workSite = useRecord('site', siteId).data;
  const { putInService } = useAssetActions(asset, jobId);
  const isDecommissioned = asset.status === 'decommissioned';
  return (
    <>
      {syncState === 'attention' && (
        <Banner tone="error" title={t('detail.refused')}>
          <Button
            variant="secondary"
            label={t('detail.resolve')}
            onPress={() => router.navigate('/queue')}
          />
        </Banner>
      )}
      {isDecommissioned && (
        <Banner
          tone="info"
          icon="archive"
          title={t('decommission.readOnly')}
          message={t('decommission.reasonText', { reason: asset.decommissionReason })}
        />
      )}
      {!isDecommissioned && workSite && workSite.id !== asset.siteId && (
        <Banner
          tone="warning"
          title={t('move.elsewhere')}
          message={t('move.elsewhereMessage', { site: workSite.name })}
        >
          <Button
            variant="secondary"
            label={t('move.here')}
            onPress={() => putInService(workSite)}
          />
        </Banner>
      )}
    </>
  );
}
