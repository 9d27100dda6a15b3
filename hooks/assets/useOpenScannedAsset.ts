import { useAssetLinks, type WorkContext } from '@/hooks/assets/useAssetLinks';
import type { LabelHandler } from '@/hooks/capture/useLabelReader';
import { useSession } from '@/hooks/useSession';
import { findAssetByLabel } from '@/services/queries/assets';

/** Opens the asset that a label names, or a prefilled editor if its serial is unknown. */
export function useOpenScannedAsset(context: WorkContext): LabelHandler {
  const { store } = useSession();
  const { openAsset, openNewAsset } = useAssetLinks(context);
  return async (label) => {
    const asset = await findAssetByLabel(store.db, label);
    if (asset) {
      await openAsset(asset.id);
    } else if (label.serial) {
      openNewAsset(label);
    } else {
      return 'refused';
    }
    return 'finished';
  };
}
