import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AssetStatusPill } from '@/components/Asset/AssetStatusPill';
import { SerialText } from '@/components/Asset/SerialText';
import { ListRow } from '@/components/List/ListRow';
import { Avatar } from '@/components/Status/Avatar';
import { ASSET_TYPE_ICONS } from '@/constants/appearances';
import { formatAssetName } from '@/domain/assets/asset-name';
import type { Asset } from '@/domain/records/asset';
import { useAssetLinks } from '@/hooks/assets/useAssetLinks';

type AssetRowProps = {
  readonly asset: Asset;
  readonly jobId?: string;
  readonly siteName?: string | null;
  /** Pills to show instead of the asset's status. */
  readonly children?: ReactNode;
};

export function AssetRow({ asset, jobId, siteName, children }: AssetRowProps): ReactElement {
  const { t } = useTranslation('labels');
  const { openAsset } = useAssetLinks({ jobId });
  return (
    <ListRow
      title={formatAssetName(asset)}
      subtitle={[t(`assetType.${asset.type}`), siteName].filter(Boolean).join(' · ')}
      leading={<Avatar icon={ASSET_TYPE_ICONS[asset.type]} />}
      onPress={() => openAsset(asset.id)}
    >
      {children ?? <AssetStatusPill status={asset.status} />}
      <SerialText serial={asset.serial} />
    </ListRow>
  );
}
