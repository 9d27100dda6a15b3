import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { ButtonRow } from '@/components/Button/ButtonRow';
import { Card } from '@/components/Card/Card';
import { Section } from '@/components/Card/Section';
import { HistorySection } from '@/components/History/HistorySection';
import { DeferredContent } from '@/components/Layout/DeferredContent';
import { QueryScreen } from '@/components/Layout/QueryScreen';
import { ScrollScreen } from '@/components/Layout/ScrollScreen';
import { PhotoGrid } from '@/components/Photo/PhotoGrid';
import { AssetActionRows } from '@/components/screens/Asset/AssetActionRows';
import { AssetBanners } from '@/components/screens/Asset/AssetBanners';
import { AssetLocationSection } from '@/components/screens/Asset/AssetLocationSection';
import { AssetSummary } from '@/components/screens/Asset/AssetSummary';
import { AssetWifiSection } from '@/components/screens/Asset/AssetWifiSection';
import { LinkedAssetSection } from '@/components/screens/Asset/LinkedAssetSection';
import type { Asset } from '@/domain/records/asset';
import type { WorkContext } from '@/hooks/assets/useAssetLinks';
import { useRecord } from '@/hooks/useRecord';

function AssetDetail({
  asset,
  siteId,
  jobId,
}: WorkContext & { readonly asset: Asset }): ReactElement {
  const { t } = useTranslation(['assets', 'common']);
  const router = useRouter();
  const isEditable = asset.status !== 'decommissioned';
  const openEditor = (params: Record<string, string>): void =>
    router.navigate({ pathname: '/asset/edit', params: { ...params, jobId } });
  return (
    <ScrollScreen
      title={t('title')}
      footer={
        isEditable && (
          <ButtonRow>
            {asset.status === 'active' && (
              <Button
                variant="secondary"
                icon="swap-horizontal"
                label={t('detail.replace')}
                onPress={() => openEditor({ replacesId: asset.id })}
              />
            )}
            <Button
              icon="create-outline"
              label={t('common:edit')}
              onPress={() => openEditor({ id: asset.id })}
            />
          </ButtonRow>
        )
      }
    >
      <AssetBanners asset={asset} siteId={siteId} jobId={jobId} />
      <AssetSummary asset={asset} />
      <LinkedAssetSection
        title={t('detail.replacedBy')}
        assetId={asset.replacedById}
        jobId={jobId}
      />
      <LinkedAssetSection title={t('detail.replaces')} assetId={asset.replacesId} jobId={jobId} />
      <AssetLocationSection asset={asset} />
      <DeferredContent>
        <AssetWifiSection asset={asset} jobId={jobId} />
        <Section title={t('field.photos')}>
          <Card>
            <PhotoGrid
              parent={{ parentType: 'asset', parentId: asset.id }}
              category="equipment"
              isEditable={isEditable}
            />
          </Card>
        </Section>
        <AssetActionRows asset={asset} jobId={jobId} />
        <HistorySection record={asset} />
      </DeferredContent>
    </ScrollScreen>
  );
}

export function AssetScreen(): ReactElement {
  const { t } = useTranslation('assets');
  const { id, siteId, jobId } = useLocalSearchParams<WorkContext & { id: string }>();
  return (
    <QueryScreen title={t('title')} query={useRecord('asset', id)}>
      {(asset) => <AssetDetail key={asset.id} asset={asset} siteId={siteId} jobId={jobId} />}
    </QueryScreen>
  );
}
