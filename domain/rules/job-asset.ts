import { buildIdLookup, requireRecord } from '@/domain/rules/references';
import type { Rule } from '@/domain/rules/rule';

export const jobAssetRule: Rule<'jobAsset'> = {
  isAllowed: () => true,
  immutableFields: ['jobId', 'assetId'],
  mutableFields: ['action'],
  getDefaults: ({ actor }) => ({ createdBy: actor.id }),
  apply(request, next) {
    requireRecord(request, 'job', next.jobId, 'jobId');
    requireRecord(request, 'asset', next.assetId, 'assetId');
    return next;
  },
  listLookups: (fields) => [
    ...buildIdLookup('job', 'id', fields.jobId),
    ...buildIdLookup('asset', 'id', fields.assetId),
  ],
};
