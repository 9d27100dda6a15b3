import { buildIdLookup, requireRecord } from '@/domain/rules/references';
import type { Rule } from '@/domain/rules/rule';
import { RuleError, assertValid } from '@/domain/rules/rule-error';

export const violationRule: Rule<'violation'> = {
  isAllowed: () => true,
  checkState(_, current) {
    if (current.voidReason !== null) {
      throw new RuleError('read_only', [{ code: 'read_only' }]);
    }
  },
  immutableFields: ['siteId'],
  mutableFields: ['candidateId', 'category', 'severity', 'reference', 'description', 'voidReason'],
  getDefaults: ({ actor }) => ({ createdBy: actor.id }),
  apply(request, next) {
    requireRecord(request, 'site', next.siteId, 'siteId');
    if (next.candidateId !== null) {
      const candidate = requireRecord(request, 'candidate', next.candidateId, 'candidateId');
      assertValid(candidate.siteId === next.siteId, { code: 'wrong_site', field: 'candidateId' });
    }
    return next;
  },
  listLookups: (fields) => [
    ...buildIdLookup('site', 'id', fields.siteId),
    ...buildIdLookup('candidate', 'id', fields.candidateId),
  ],
};
