import { and, eq, or, sql } from 'drizzle-orm';
import type { AssetWork } from '@/domain/assets/job-work';
import { groupBy } from '@/domain/group-by';
import type { Job } from '@/domain/records/job';
import type { JobAsset } from '@/domain/records/job-asset';
import { isAnyOf } from '@/services/database/json-sql';
import type { Db } from '@/services/database/local-database';
import { assets, jobAssets, wifiDetails } from '@/services/database/record-tables';

/** Oldest first. */
export async function listJobAssets(db: Db, jobId: string): Promise<JobAsset[]> {
  const rows = await db
    .select({ jobAsset: jobAssets.data })
    .from(jobAssets)
    .where(eq(jobAssets.jobId, jobId))
    .orderBy(sql`${jobAssets.data} ->> 'updatedAt'`);
  return rows.map(({ jobAsset }) => jobAsset);
}

/** The assets that `job` touched, and the other active assets of its site. */
export async function listAssetWork(db: Db, job: Pick<Job, 'id' | 'siteId'>): Promise<AssetWork[]> {
  const recordsByAssetId = groupBy(await listJobAssets(db, job.id), ({ assetId }) => assetId);
  const rows = await db
    .select({ asset: assets.data, wifiDetail: wifiDetails.data })
    .from(assets)
    .leftJoin(wifiDetails, eq(wifiDetails.id, assets.id))
    .where(
      or(
        isAnyOf(assets.id, [...recordsByAssetId.keys()]),
        and(eq(assets.siteId, job.siteId), eq(assets.status, 'active')),
      ),
    )
    .orderBy(assets.make, assets.model, assets.serialKey);
  return rows.map((row) => ({
    ...row,
    actions: (recordsByAssetId.get(row.asset.id) ?? []).map(({ action }) => action),
  }));
}
