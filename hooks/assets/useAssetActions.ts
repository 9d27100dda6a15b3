import { useTranslation } from 'react-i18next';
import { buildDecommission, buildMove } from '@/domain/assets/asset-changes';
import type { Asset } from '@/domain/records/asset';
import type { Site } from '@/domain/records/site';
import { useSession } from '@/hooks/useSession';
import { saveAssetChange } from '@/services/assets/save-asset-change';
import { confirmAction, promptForText } from '@/store/dialog-store';
import { showSuccessToast } from '@/store/toasts';

type AssetActions = {
  readonly decommissionAsset: () => Promise<void>;
  readonly putInService: (site: Site) => Promise<void>;
};

export function useAssetActions(asset: Asset, jobId?: string): AssetActions {
  const { t } = useTranslation('assets');
  const { store } = useSession();

  async function decommissionAsset(): Promise<void> {
    const reason = await promptForText({
      title: t('decommission.title'),
      message: t('decommission.message'),
      input: { label: t('decommission.reason') },
      confirmLabel: t('decommission.action'),
      isDestructive: true,
    });
    if (reason !== null) {
      await saveAssetChange(store, buildDecommission(asset, reason), jobId);
      showSuccessToast(t('decommission.done'));
    }
  }

  async function putInService(site: Site): Promise<void> {
    const isMove = site.id !== asset.siteId;
    if (!isMove && asset.status === 'active') {
      return;
    }
    const isConfirmed = await confirmAction({
      title: t('move.title', { site: site.name }),
      message: isMove ? t('move.message') : undefined,
      confirmLabel: t('move.confirm'),
    });
    if (isConfirmed) {
      await saveAssetChange(store, buildMove(asset, site.id), jobId);
      showSuccessToast(t('move.done', { site: site.name }));
    }
  }

  return { decommissionAsset, putInService };
}
