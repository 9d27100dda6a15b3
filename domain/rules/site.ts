import { PRIMARY_LABEL, candidateSchema } from '@/domain/records/candidate';
import { toComparisonKey } from '@/domain/records/fields';
import type { Site } from '@/domain/records/site';
import { isOfficeRole } from '@/domain/records/user';
import { createBaseFields } from '@/domain/rules/new-record';
import { buildIdLookup, buildKeyLookup } from '@/domain/rules/references';
import type { Rule, RuleContext } from '@/domain/rules/rule';
import { assertValid } from '@/domain/rules/rule-error';

/** A primary candidate that was planned at the site's own point moves with the site. */
function movePrimaryCandidate(
  { records }: RuleContext,
  current: Site,
  { plannedLat, plannedLng }: Site,
): void {
  const candidates = records.getRecords('candidate', 'siteId', current.id);
  const primary = candidates.find(({ kind }) => kind === 'primary');
  if (primary?.plannedLat === current.plannedLat && primary.plannedLng === current.plannedLng) {
    records.putRecord('candidate', { ...primary, plannedLat, plannedLng });
  }
}

export const siteRule: Rule<'site'> = {
  isAllowed: ({ actor }) => isOfficeRole(actor.role),
  mutableFields: ['code', 'name', 'plannedLat', 'plannedLng', 'geofenceRadiusM'],
  apply(request, next) {
    const { current, records } = request;
    const codeKey = toComparisonKey(next.code);
    const sitesWithCode = records.getRecords('site', 'codeKey', codeKey);
    assertValid(
      sitesWithCode.every(({ id }) => id === next.id),
      { code: 'duplicate_site_code', field: 'code', params: { code: next.code } },
    );
    if (
      current &&
      (current.plannedLat !== next.plannedLat || current.plannedLng !== next.plannedLng)
    ) {
      movePrimaryCandidate(request, current, next);
    }
    return { ...next, codeKey };
  },
  listLookups: (fields) => [
    ...buildKeyLookup('site', 'codeKey', fields.code),
    ...buildIdLookup('candidate', 'siteId', fields.id),
  ],
};

/** Gives a site that arrived without a primary candidate one at its planned point. */
export function ensurePrimaryCandidate(context: RuleContext, siteId: string): void {
  const site = context.records.getRecord('site', siteId);
  const candidates = context.records.getRecords('candidate', 'siteId', siteId);
  if (!site || candidates.some(({ kind }) => kind === 'primary')) {
    return;
  }
  const primary = candidateSchema.parse({
    siteId,
    kind: 'primary',
    label: PRIMARY_LABEL,
    plannedLat: site.plannedLat,
    plannedLng: site.plannedLng,
    ...createBaseFields(context, site.createdAt),
  });
  context.records.putRecord('candidate', primary);
}
