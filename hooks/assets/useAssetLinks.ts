import { router } from 'expo-router';
import type { ScannedLabel } from '@/domain/labels/label';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import { buildRecordQuery } from '@/hooks/useRecord';

/** Where the user is working, carried from screen to screen as route parameters. */
export type WorkContext = { readonly siteId?: string; readonly jobId?: string };

type AssetLinks = {
  readonly openAsset: (id: string) => Promise<void>;
  readonly openNewAsset: (label: ScannedLabel) => void;
};

export function useAssetLinks({ siteId, jobId }: WorkContext): AssetLinks {
  const openScreen = useOpenScreen();
  return {
    openAsset: (id) =>
      openScreen(
        { pathname: '/asset/[id]', params: { id, siteId, jobId } },
        buildRecordQuery('asset', id),
      ),
    openNewAsset: ({ serial, mac, model, barcode }) =>
      router.navigate({
        pathname: '/asset/edit',
        params: { siteId, jobId, serial, mac, model, barcode },
      }),
  };
}
