import type { z } from 'zod';
import type { GpsFix } from '@/domain/geo/gps-fix';
import { candidateSchema, PRIMARY_LABEL, type Candidate } from '@/domain/records/candidate';
import { listFreeLabels } from '@/domain/rules/candidate';
import { buildCreate, buildUpdate, type Write } from '@/domain/sync/write';
import {
  plannedPointFormSchema,
  toPlannedPointTexts,
  type PlannedPointTexts,
} from '@/domain/sites/planned-point-form';

const surveyedLocationSchema = candidateSchema.pick({
  surveyedLat: true,
  surveyedLng: true,
  gpsAccuracyM: true,
  gpsMocked: true,
  surveyedAt: true,
});

export const candidateFormSchema = plannedPointFormSchema.extend({
  label: candidateSchema.shape.label,
  surveyedLocation: surveyedLocationSchema,
});

export type SurveyedLocation = z.output<typeof surveyedLocationSchema>;

type CandidateFormValues = PlannedPointTexts & {
  /** `PRIMARY_LABEL` or an alternate's letter. */
  readonly label: string;
  readonly surveyedLocation: SurveyedLocation;
};

type CandidateEdit = {
  readonly siteId: string;
  readonly candidateId: string;
  /** As it was when the editor opened. Null for a new candidate. */
  readonly original: Candidate | null;
  /** All current candidates of the site. */
  readonly candidates: readonly Candidate[];
};

/** A primary has no other choice: it becomes an alternate when another candidate is promoted. */
export function listLabelChoices(
  candidate: Candidate | null,
  candidates: readonly Candidate[],
): string[] {
  const siblings = candidates.filter(({ id }) => id !== candidate?.id);
  return [PRIMARY_LABEL, ...(candidate?.kind === 'primary' ? [] : listFreeLabels(siblings))];
}

/** Empty for a new candidate at a site that has no free letter. */
function getInitialLabel(candidate: Candidate | null, candidates: readonly Candidate[]): string {
  if (!candidate) {
    return listFreeLabels(candidates)[0] ?? '';
  }
  return candidate.kind === 'primary' ? PRIMARY_LABEL : candidate.label;
}

export function toCandidateFormValues(
  candidate: Candidate | null,
  candidates: readonly Candidate[],
): CandidateFormValues {
  return {
    ...toPlannedPointTexts(candidate),
    label: getInitialLabel(candidate, candidates),
    surveyedLocation: surveyedLocationSchema.parse(candidate ?? {}),
  };
}

export function toSurveyedLocation(fix: GpsFix, surveyedAt: string): SurveyedLocation {
  return {
    surveyedLat: fix.lat,
    surveyedLng: fix.lng,
    gpsAccuracyM: fix.accuracyM,
    gpsMocked: fix.isMocked,
    surveyedAt,
  };
}

/** One group, in which the current primary takes `freedLabel` from the promoted alternate. */
function buildPromotion({ candidateId, candidates }: CandidateEdit, freedLabel: string): Write[] {
  const demotions = candidates
    .filter(({ id, kind }) => kind === 'primary' && id !== candidateId)
    .map((primary) => buildUpdate('candidate', primary, { kind: 'alternate', label: freedLabel }));
  const payload = { kind: 'primary', label: PRIMARY_LABEL };
  return [...demotions, { entity: 'candidate', entityId: candidateId, op: 'update', payload }];
}

/** For `saveEach`. A promotion is a change of its own, so that its refusal loses no captured position. */
export function buildCandidateChanges(
  edit: CandidateEdit,
  { label, surveyedLocation, ...plannedPoint }: z.output<typeof candidateFormSchema>,
): (Write | Write[])[] {
  const { siteId, candidateId, original, candidates } = edit;
  const isPromotion = label === PRIMARY_LABEL && original?.kind !== 'primary';
  const fields = {
    ...plannedPoint,
    ...surveyedLocation,
    label: isPromotion ? getInitialLabel(original, candidates) : label,
  };
  const write = original
    ? buildUpdate('candidate', original, fields)
    : buildCreate('candidate', candidateId, { ...fields, siteId, kind: 'alternate' });
  return isPromotion ? [write, buildPromotion(edit, fields.label)] : [write];
}
