import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AssetStatusPill } from '@/components/Asset/AssetStatusPill';
import { SerialText } from '@/components/Asset/SerialText';
import { ListRow } from '@/components/List/ListRow';
import { Avatar } from '@/components/Status/Avatar';
import { ASSET_TYPE_ICONS } from '@/constants/appearances';
import { formatAssetName } from '@/domain/assets/asset-name';
import type { Asset } from '@/domain/records/asset';
import { formatLength } from '@/domain/units/length';
import { useAssetLinks } from '@/hooks/assets/useAssetLinks';
import { useUnits } from '@/hooks/useUnits';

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
  const units = useUnits();
  const heightM = asset.deviceHeightM ?? asset.mountHeightM;
  const details = [
    t(`assetType.${asset.type}`),
    heightM !== null && formatLength(heightM, units),
    siteName,
  ];
  return (
    <ListRow
      title={formatAssetName(asset)}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<Avatar icon={ASSET_TYPE_ICONS[asset.type]} />}
      onPress={() => openAsset(asset.id)}
    >
      {children ?? <AssetStatusPill status={asset.status} />}
      <SerialText serial={asset.serial} />
    </ListRow>
  );
}
