import type { Asset } from '@/domain/records/asset';
import type { JobAsset, JobAssetAction } from '@/domain/records/job-asset';
import type { WifiDetail } from '@/domain/records/wifi-detail';
import { buildCreate, buildUpdate, type Write } from '@/domain/sync/write';

export const AUDIT_RESULTS = ['missing', 'new', 'confirmed'] as const;
export type AuditResult = (typeof AUDIT_RESULTS)[number];

export type AssetAction = Pick<JobAsset, 'assetId' | 'action'>;

/** An asset, with what one job did to it, oldest first. */
export type AssetWork = {
  readonly asset: Asset;
  readonly wifiDetail: WifiDetail | null;
  readonly actions: readonly JobAssetAction[];
};

function isAuditAction(action: JobAssetAction): action is 'confirmed' | 'missing' {
  return action === 'confirmed' || action === 'missing';
}

/** Null while the asset is unchecked. */
export function getAuditResult(actions: readonly JobAssetAction[]): AuditResult | null {
  const lastCheck = actions.filter(isAuditAction).at(-1) ?? null;
  return lastCheck !== 'missing' && actions.includes('added') ? 'new' : lastCheck;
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

export function isWifiDevice(work: AssetWork): work is AssetWork & { wifiDetail: WifiDetail } {
  return work.asset.status === 'active' && work.wifiDetail !== null;
}
