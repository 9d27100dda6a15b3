import type { UseQueryResult } from '@tanstack/react-query';
import { buildAuditChecks } from '@/domain/assets/asset-changes';
import {
  listAuditEntries,
  type AssetWork,
  type AuditAction,
  type AuditEntry,
} from '@/domain/assets/job-work';
import type { Asset } from '@/domain/records/asset';
import type { Job } from '@/domain/records/job';
import { useAssetWork } from '@/hooks/assets/useAssetWork';
import { useSession } from '@/hooks/useSession';
import { saveAssetChange } from '@/services/assets/save-asset-change';

type Audit = {
  readonly query: UseQueryResult<AssetWork[]>;
  readonly entries: readonly AuditEntry[];
  readonly markAssets: (assets: readonly Asset[], action: AuditAction) => Promise<void>;
};

export function useAudit(job: Job): Audit {
  const { store } = useSession();
  const query = useAssetWork(job);
  return {
    query,
    entries: listAuditEntries(query.data ?? [], job.siteId),
    markAssets: (assets, action) =>
      saveAssetChange(store, buildAuditChecks(job.siteId, assets, action), job.id),
  };
}
