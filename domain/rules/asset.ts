import type { Asset } from '@/domain/records/asset';
import { toComparisonKey } from '@/domain/records/fields';
import { isOfficeRole } from '@/domain/records/user';
import { assertCompletePosition } from '@/domain/rules/position';
import { buildIdLookup, buildKeyLookup, requireRecord } from '@/domain/rules/references';
import type { Rule, RuleContext, WriteRequest } from '@/domain/rules/rule';
import { RuleError, assertValid } from '@/domain/rules/rule-error';

export function assertNotDecommissioned(asset: Asset): void {
  if (asset.status === 'decommissioned') {
    throw new RuleError('read_only', [{ code: 'asset_decommissioned' }]);
  }
}

function isRecommission({ current, item }: WriteRequest<'asset'>): boolean {
  return current?.status === 'decommissioned' && item.payload.status === 'active';
}

function assertUniqueSerial({ records }: RuleContext, asset: Asset): void {
  const assets = records.getRecords('asset', 'serialKey', asset.serialKey);
  const existing = assets.find(({ id }) => id !== asset.id);
  if (existing) {
    throw new RuleError(
      'duplicate_serial',
      [{ code: 'duplicate_serial', field: 'serial', params: { serial: existing.serial } }],
      existing.id,
    );
  }
}

/** Requires the field that the status needs, and clears those that it does not have. */
function applyStatus(current: Asset | null, next: Asset): Asset {
  switch (next.status) {
    case 'active':
      return { ...next, replacedById: null, decommissionReason: null };
    case 'decommissioned':
      assertValid(Boolean(next.decommissionReason?.trim()), {
        code: 'required',
        field: 'decommissionReason',
      });
      return { ...next, replacedById: current?.replacedById ?? null };
    case 'replaced':
      assertValid(next.replacedById !== null, { code: 'required', field: 'replacedById' });
      if (current?.status === 'replaced' && current.replacedById !== next.replacedById) {
        throw new RuleError('bad_transition', [{ code: 'asset_not_active' }]);
      }
      return { ...next, decommissionReason: null };
  }
}

/** Links the replacement back to `replaced`, and copies the location if it has none. */
function linkReplacement(context: RuleContext, replaced: Asset, replacementId: string): void {
  const replacement = requireRecord(context, 'asset', replacementId, 'replacedById');
  assertValid(replacement.status === 'active' && replacement.siteId === replaced.siteId, {
    code: 'invalid_replacement',
    field: 'replacedById',
  });
  context.records.putRecord('asset', {
    ...replacement,
    replacesId: replaced.id,
    lat: replacement.lat ?? replaced.lat,
    lng: replacement.lng ?? replaced.lng,
  });
}

export const assetRule: Rule<'asset'> = {
  isAllowed: (request) => !isRecommission(request) || isOfficeRole(request.actor.role),
  checkState(request, current) {
    if (!isRecommission(request)) {
      assertNotDecommissioned(current);
    }
  },
  mutableFields: [
    'siteId',
    'type',
    'make',
    'model',
    'serial',
    'barcode',
    'mac',
    'mountHeightM',
    'deviceHeightM',
    'heightMethod',
    'status',
    'replacedById',
    'decommissionReason',
    'lat',
    'lng',
  ],
  getDefaults: ({ actor }) => ({ createdBy: actor.id }),
  apply(request, next) {
    const asset = {
      ...applyStatus(request.current, next),
      serialKey: toComparisonKey(next.serial),
    };
    requireRecord(request, 'site', asset.siteId, 'siteId');
    assertCompletePosition(asset.lat, asset.lng, 'lat');
    assertUniqueSerial(request, asset);
    return asset;
  },
  finishGroup(request, asset) {
    if (asset.replacedById !== null && asset.replacedById !== request.current?.replacedById) {
      linkReplacement(request, asset, asset.replacedById);
    }
  },
  listLookups: (fields) => [
    ...buildIdLookup('site', 'id', fields.siteId),
    ...buildKeyLookup('asset', 'serialKey', fields.serial),
  ],
};
