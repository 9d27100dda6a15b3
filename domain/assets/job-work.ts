import type { Asset } from '@/domain/records/asset';
import type { Job } from '@/domain/records/job';
import type { JobAsset, JobAssetAction } from '@/domain/records/job-asset';
import type { WifiDetail } from '@/domain/records/wifi-detail';
import { buildCreate, buildUpdate, type Write } from '@/domain/sync/write';

export const AUDIT_RESULTS = ['missing', 'new', 'confirmed'] as const;
export type AuditResult = (typeof AUDIT_RESULTS)[number];

export type AuditAction = 'confirmed' | 'missing';
export type AuditEntry = { readonly asset: Asset; readonly result: AuditResult | null };

export type AssetAction = Pick<JobAsset, 'assetId' | 'action'>;

/** An asset, with what one job did to it, oldest first. */
export type AssetWork = {
  readonly asset: Asset;
  readonly wifiDetail: WifiDetail | null;
  readonly actions: readonly JobAssetAction[];
};

function isAuditAction(action: JobAssetAction): action is AuditAction {
  return action === 'confirmed' || action === 'missing';
}

/** Null while the asset is unchecked. */
export function getAuditResult(actions: readonly JobAssetAction[]): AuditResult | null {
  const lastCheck = actions.filter(isAuditAction).at(-1) ?? null;
  return lastCheck !== 'missing' && actions.includes('added') ? 'new' : lastCheck;
}

export function isInServiceAt(asset: Asset, siteId: string): boolean {
  return asset.status === 'active' && asset.siteId === siteId;
}

export function listAuditEntries(works: readonly AssetWork[], siteId: string): AuditEntry[] {
  return works
    .filter(({ asset }) => isInServiceAt(asset, siteId))
    .map(({ asset, actions }) => ({ asset, result: getAuditResult(actions) }));
}

/** A job records each action on an asset once, and a later check replaces an earlier one. */
export function buildJobAssetWrites(
  jobId: string,
  recorded: readonly JobAsset[],
  actions: readonly AssetAction[],
  createId: () => string,
): Write[] {
  return actions.flatMap(({ assetId, action }) => {
    const earlier = recorded.filter((record) => record.assetId === assetId);
    const checks = earlier.filter((record) => isAuditAction(record.action));
    if (isAuditAction(action) && checks.length > 0) {
      return checks.map((check) => buildUpdate('jobAsset', check, { action }));
    }
    const isCovered = earlier.some(
      (record) => record.action === action || (action === 'edited' && record.action === 'added'),
    );
    return isCovered ? [] : [buildCreate('jobAsset', createId(), { jobId, assetId, action })];
  });
}

/** The job that work counts for: `jobId` if it is the user's, or else the one they have started. */
export function selectWorkJob(
  siteJobs: readonly Job[],
  userId: string,
  jobId?: string,
): Job | null {
  const openedJob = siteJobs.find(
    ({ id, status, assigneeId, formerAssigneeIds }) =>
      id === jobId && status !== 'approved' && [assigneeId, ...formerAssigneeIds].includes(userId),
  );
  const startedJob = siteJobs.find(
    ({ status, assigneeId }) => status === 'in_progress' && assigneeId === userId,
  );
  return openedJob ?? startedJob ?? null;
}
