import type { AssetAction, AuditAction } from '@/domain/assets/job-work';
import type { Asset } from '@/domain/records/asset';
import type { JobAssetAction } from '@/domain/records/job-asset';
import type { WifiDetail } from '@/domain/records/wifi-detail';
import { buildCreate, buildUpdate, type Write } from '@/domain/sync/write';

/** One step of a crew's work at a site: a group of writes, and what a job records of it. */
export type AssetChange = {
  readonly siteId: string;
  readonly writes: readonly Write[];
  readonly actions: readonly AssetAction[];
};

function buildChange(asset: Asset, action: JobAssetAction, fields: Partial<Asset>): AssetChange {
  return {
    siteId: fields.siteId ?? asset.siteId,
    writes: [buildUpdate('asset', asset, fields)],
    actions: [{ assetId: asset.id, action }],
  };
}

export function appendWrites(change: AssetChange, writes: readonly Write[]): AssetChange {
  return { ...change, writes: [...change.writes, ...writes] };
}

export function buildAddition(
  assetId: string,
  fields: Partial<Asset> & Pick<Asset, 'siteId'>,
): AssetChange {
  return {
    siteId: fields.siteId,
    writes: [buildCreate('asset', assetId, fields)],
    actions: [{ assetId, action: 'added' }],
  };
}

export function buildEdit(asset: Asset, fields: Partial<Asset>): AssetChange {
  return buildChange(asset, 'edited', fields);
}

export function buildWifiEdit(
  asset: Asset,
  current: WifiDetail | null,
  fields: Partial<WifiDetail>,
): AssetChange {
  const write = current
    ? buildUpdate('wifiDetail', current, fields)
    : buildCreate('wifiDetail', asset.id, fields);
  // An install stores one MAC on both records, and a correction must reach both.
  const assetFields = asset.mac === current?.mac ? { mac: fields.mac } : {};
  return appendWrites(buildEdit(asset, assetFields), [write]);
}

/** `arrival` adds or moves in the asset `replacementId`. The asset rule links it back to `asset`. */
export function buildReplacement(
  asset: Asset,
  replacementId: string,
  arrival: AssetChange,
): AssetChange {
  const removal = buildChange(asset, 'replaced', {
    status: 'replaced',
    replacedById: replacementId,
  });
  return {
    ...appendWrites(arrival, removal.writes),
    actions: [...arrival.actions, ...removal.actions],
  };
}

export function buildDecommission(asset: Asset, decommissionReason: string): AssetChange {
  return buildChange(asset, 'decommissioned', { status: 'decommissioned', decommissionReason });
}

/** Puts `asset` in service at `siteId`. Its position and heights do not carry over to another site. */
export function buildMove(asset: Asset, siteId: string, fields: Partial<Asset> = {}): AssetChange {
  const clearedLocation = {
    lat: null,
    lng: null,
    mountHeightM: null,
    deviceHeightM: null,
    heightMethod: null,
  };
  return buildChange(asset, 'added', {
    siteId,
    status: 'active',
    ...(siteId !== asset.siteId && clearedLocation),
    ...fields,
  });
}

export function buildAuditChecks(
  siteId: string,
  assets: readonly Asset[],
  action: AuditAction,
): AssetChange {
  return { siteId, writes: [], actions: assets.map(({ id }) => ({ assetId: id, action })) };
}

export function isEmptyEdit({ writes }: AssetChange): boolean {
  return writes.length > 0 && writes.every(({ payload }) => Object.keys(payload).length === 0);
}
