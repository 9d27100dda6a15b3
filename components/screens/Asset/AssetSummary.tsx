import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AssetStatusPill } from '@/components/Asset/AssetStatusPill';
import { useRowStyles } from '@/components/Card/row-styles';
import { RowGroup } from '@/components/Card/RowGroup';
import { ValueRow } from '@/components/Card/ValueRow';
import { WrapRow } from '@/components/Layout/WrapRow';
import { Avatar } from '@/components/Status/Avatar';
import { StatusPill } from '@/components/Status/StatusPill';
import { AppText } from '@/components/Text/AppText';
import { ASSET_TYPE_ICONS } from '@/constants/appearances';
import { SPACING } from '@/constants/theme';
import { formatAssetName } from '@/domain/assets/asset-name';
import type { Asset } from '@/domain/records/asset';
import { useRecordSyncState } from '@/hooks/useRecordSyncState';

export function AssetSummary({ asset }: { readonly asset: Asset }): ReactElement {
  const { t } = useTranslation(['assets', 'labels']);
  const rowStyles = useRowStyles();
  const syncState = useRecordSyncState('asset', asset.id);
  return (
    <RowGroup>
      <View style={[rowStyles.row, styles.heading]}>
        <Avatar icon={ASSET_TYPE_ICONS[asset.type]} size={56} />
        <View style={styles.names}>
          <AppText role="heading" variant="title">
            {formatAssetName(asset)}
          </AppText>
          <WrapRow>
            <AssetStatusPill status={asset.status} />
            {syncState === 'queued' && (
              <StatusPill label={t('detail.queued')} fill="slate" icon="cloud-upload" />
            )}
          </WrapRow>
        </View>
      </View>
      <ValueRow label={t('field.type')} value={t(`labels:assetType.${asset.type}`)} />
      <ValueRow isMono label={t('field.serial')} value={asset.serial} />
      {asset.mac !== null && <ValueRow isMono label={t('field.mac')} value={asset.mac} />}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: SPACING.lg },
  names: { flex: 1, gap: SPACING.xs },
});
