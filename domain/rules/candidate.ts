import { ALTERNATE_LABELS, PRIMARY_LABEL, type Candidate } from '@/domain/records/candidate';
import { assertCompletePosition } from '@/domain/rules/position';
import { buildIdLookup, requireRecord } from '@/domain/rules/references';
import type { Rule, WriteRequest } from '@/domain/rules/rule';
import { RuleError, assertValid } from '@/domain/rules/rule-error';
import type { Payload } from '@/domain/sync/protocol';
import type { UnitOfWork } from '@/domain/sync/unit-of-work';
import { changesAnyField } from '@/domain/sync/write';

/** The letters that none of the alternates among `candidates` uses. */
export function listFreeLabels(candidates: readonly Candidate[]): string[] {
  return ALTERNATE_LABELS.filter(
    (letter) => !candidates.some(({ kind, label }) => kind === 'alternate' && label === letter),
  );
}

function listSiblings(candidate: Candidate, records: UnitOfWork): Candidate[] {
  const candidates = records.getRecords('candidate', 'siteId', candidate.siteId);
  return candidates.filter(({ id }) => id !== candidate.id);
}

/** Stores `candidate` as an alternate, under its own letter if that is free. */
function putAlternate(candidate: Candidate, records: UnitOfWork): void {
  const freeLabels = listFreeLabels(listSiblings(candidate, records));
  const requestedLabel = candidate.label.toUpperCase().replace(/^ALTERNATE /, '');
  const label = freeLabels.includes(requestedLabel) ? requestedLabel : freeLabels[0];
  if (label === undefined) {
    throw new RuleError('limit', [
      { code: 'too_many_alternates', params: { max: ALTERNATE_LABELS.length } },
    ]);
  }
  if (candidate.kind !== 'alternate' || candidate.label !== label) {
    records.putRecord('candidate', { ...candidate, kind: 'alternate', label });
  }
}

function finishPrimary(request: WriteRequest<'candidate'>, primary: Candidate): void {
  const { current, item, records } = request;
  const otherPrimaries = listSiblings(primary, records).filter(({ kind }) => kind === 'primary');
  for (const otherPrimary of otherPrimaries) {
    // A promotion made offline demotes the primary that its phone knew, which may be outdated.
    const isPromotion = Boolean(item.groupId) && current?.kind === 'alternate';
    assertValid(isPromotion, { code: 'one_primary', field: 'kind' });
    putAlternate(otherPrimary, records);
  }
  if (ALTERNATE_LABELS.includes(primary.label)) {
    records.putRecord('candidate', { ...primary, label: PRIMARY_LABEL });
  }
}

function finishAlternate(
  { current, records }: WriteRequest<'candidate'>,
  alternate: Candidate,
): void {
  if (current?.kind === 'primary') {
    const siblings = listSiblings(alternate, records);
    const hasPrimary = siblings.some(({ kind }) => kind === 'primary');
    assertValid(hasPrimary, { code: 'one_primary', field: 'kind' });
  }
  putAlternate(alternate, records);
}

function affectsSiblings(current: Candidate | null, next: Payload): boolean {
  return !current || current.kind !== next.kind || current.label !== next.label;
}

export const candidateRule: Rule<'candidate'> = {
  isAllowed: () => true,
  immutableFields: ['siteId'],
  mutableFields: [
    'label',
    'kind',
    'plannedLat',
    'plannedLng',
    'surveyedLat',
    'surveyedLng',
    'gpsAccuracyM',
    'gpsMocked',
    'surveyedAt',
  ],
  apply(request, next) {
    const { current, item } = request;
    if (!current) {
      requireRecord(request, 'site', next.siteId, 'siteId');
    }
    assertCompletePosition(next.surveyedLat, next.surveyedLng, 'surveyedLat');
    // A capture that is sent as a whole record may predate a promotion, which it must not undo.
    const isLoneCapture =
      current !== null &&
      !item.groupId &&
      changesAnyField(current, next, ['surveyedLat', 'surveyedLng']);
    return isLoneCapture && next.kind !== current.kind
      ? { ...next, kind: current.kind, label: current.label }
      : next;
  },
  finishGroup(request, candidate) {
    if (affectsSiblings(request.current, candidate)) {
      const finishCandidate = candidate.kind === 'primary' ? finishPrimary : finishAlternate;
      finishCandidate(request, candidate);
    }
  },
  listLookups: (fields, records) =>
    affectsSiblings(records.peekRecord('candidate', String(fields.id)), fields)
      ? [
          ...buildIdLookup('site', 'id', fields.siteId),
          ...buildIdLookup('candidate', 'siteId', fields.siteId),
        ]
      : [],
};
