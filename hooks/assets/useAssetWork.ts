import type { UseQueryResult } from '@tanstack/react-query';
import type { AssetWork } from '@/domain/assets/job-work';
import type { Job } from '@/domain/records/job';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { listAssetWork } from '@/services/queries/job-assets';

export function useAssetWork({ id, siteId }: Job): UseQueryResult<AssetWork[]> {
  return useLocalQuery({
    key: ['assetWork', id, siteId],
    entities: ['asset', 'jobAsset', 'wifiDetail'],
    query: (db) => listAssetWork(db, { id, siteId }),
  });
}
