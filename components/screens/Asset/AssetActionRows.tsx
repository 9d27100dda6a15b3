import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/Card/LinkRow';
import { RowGroup } from '@/components/Card/RowGroup';
import { SitePickerSheet } from '@/components/Picker/SitePickerSheet';
import type { Asset } from '@/domain/records/asset';
import type { Site } from '@/domain/records/site';
import { isOfficeRole } from '@/domain/records/user';
import { useAssetActions } from '@/hooks/assets/useAssetActions';
import { useErrorText } from '@/hooks/useErrorText';
import { useRecord } from '@/hooks/useRecord';
import { useSession } from '@/hooks/useSession';
import { showErrorToast } from '@/store/toasts';

type AssetActionRowsProps = { readonly asset: Asset; readonly jobId?: string };

export function AssetActionRows({ asset, jobId }: AssetActionRowsProps): ReactElement | null {
  const { t } = useTranslation('assets');
  const { user } = useSession();
  const { describeError } = useErrorText();
  const { decommissionAsset, putInService } = useAssetActions(asset, jobId);
  const site = useRecord('site', asset.siteId).data;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isDecommissioned = asset.status === 'decommissioned';
  if (isDecommissioned && !isOfficeRole(user.role)) {
    return null;
  }

  function moveToSite(destination: Site): void {
    putInService(destination).catch((error) => showErrorToast(describeError(error)));
  }

  return (
    <>
      <RowGroup>
        {asset.status !== 'active' && site && (
          <LinkRow
            variant="action"
            icon="refresh"
            label={t('recommission.action')}
            onPress={() => putInService(site)}
          />
        )}
        <LinkRow
          variant="action"
          icon="arrow-redo-outline"
          label={t('move.action')}
          onPress={() => setIsPickerOpen(true)}
        />
        {!isDecommissioned && (
          <LinkRow
            variant="destructive"
            icon="archive-outline"
            label={t('decommission.action')}
            onPress={decommissionAsset}
          />
        )}
      </RowGroup>
      {isPickerOpen && (
        <SitePickerSheet
          title={t('move.action')}
          onSelect={moveToSite}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
