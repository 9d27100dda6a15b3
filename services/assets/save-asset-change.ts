import { isEmptyEdit, type AssetChange } from '@/domain/assets/asset-changes';
import { buildJobAssetWrites, selectWorkJob } from '@/domain/assets/job-work';
import { listRecords } from '@/services/database/records';
import { listJobAssets } from '@/services/queries/job-assets';
import type { LocalStore } from '@/services/sync/local-store';

/** The job's records are items of their own, so that a refusal of one never holds the asset back. */
export async function saveAssetChange(
  store: LocalStore,
  change: AssetChange,
  jobId?: string,
): Promise<void> {
  const { siteId, writes, actions } = change;
  const userId = store.getUser().id;
  const job = selectWorkJob(await listRecords(store.db, 'job', 'siteId', [siteId]), userId, jobId);
  if (!job || isEmptyEdit(change)) {
    return store.save(writes);
  }
  const recorded = await listJobAssets(store.db, job.id);
  return store.saveEach([
    writes,
    ...buildJobAssetWrites(job.id, recorded, actions, store.createId),
  ]);
}
