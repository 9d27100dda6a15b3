import { useRouter } from 'expo-router';
import type { ScannedLabel } from '@/domain/labels/label';

/** Where the user is working, carried from screen to screen as route parameters. */
export type WorkContext = { readonly siteId?: string; readonly jobId?: string };

type AssetLinks = {
  readonly openAsset: (id: string) => void;
  readonly openNewAsset: (label: ScannedLabel) => void;
};

export function useAssetLinks({ siteId, jobId }: WorkContext): AssetLinks {
  const router = useRouter();
  return {
    openAsset: (id) => router.navigate({ pathname: '/asset/[id]', params: { id, siteId, jobId } }),
    openNewAsset: ({ serial, mac, model, barcode }) =>
      router.navigate({
        pathname: '/asset/edit',
        params: { siteId, jobId, serial, mac, model, barcode },
      }),
  };
}
