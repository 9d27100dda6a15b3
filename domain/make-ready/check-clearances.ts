import { pickValidAnswers } from '@/domain/forms/draft-state';
import type { FormDefinition, FormState } from '@/domain/forms/layout';
import {
  CLEARANCE_KEYS,
  getMinimumM,
  toInches,
  type ClearanceKey,
  type ClearanceOverrides,
} from '@/domain/make-ready/clearances';
import type { Answer } from '@/domain/records/survey-response';
import { roundTo } from '@/domain/units/decimal';

/** The fields of the HMNO form that the checks read. */
export const CLEARANCE_FIELD_KEYS = [
  'antennaHeight',
  'attachmentHeight',
  'midSpanHeight',
  'surfaceCrossed',
  'isBonded',
  'lowestPowerKind',
  'powerHeightAtPole',
  'topCableHeightAtPole',
  'powerHeightMidSpan',
  'topCableHeightMidSpan',
  'neighborCableHeightAtPole',
  'neighborCableHeightMidSpan',
  'dripLoopHeight',
  'isDripLoopCovered',
  'lightBracketHeight',
] as const;
type FieldKey = (typeof CLEARANCE_FIELD_KEYS)[number];
type ClearanceAnswers = Partial<Record<FieldKey, Answer>>;

type Measurement = { readonly measuredM: number; readonly fields: readonly FieldKey[] };

export type Shortfall = {
  readonly key: ClearanceKey;
  /** The answer key of the question to show it beside: the last one that the measurement reads. */
  readonly field: string;
  readonly measuredM: number;
  readonly requiredM: number;
  readonly shortByM: number;
};

/** The height of `upperField` above each answered one of `lowerFields`. */
function listGaps(
  answers: ClearanceAnswers,
  upperField: FieldKey,
  lowerFields: readonly FieldKey[],
): Measurement[] {
  const upperM = answers[upperField];
  return lowerFields.flatMap((lowerField) => {
    const lowerM = answers[lowerField];
    return typeof upperM === 'number' && typeof lowerM === 'number'
      ? [{ measuredM: roundTo(upperM - lowerM, 5), fields: [upperField, lowerField] }]
      : [];
  });
}

/** Like `listGaps`, for an object that may be above or below the cables. */
function listDistances(...args: Parameters<typeof listGaps>): Measurement[] {
  return listGaps(...args).map((gap) => ({ ...gap, measuredM: Math.abs(gap.measuredM) }));
}

function measureClearances(answers: ClearanceAnswers): Map<ClearanceKey, Measurement[]> {
  const clearances = new Map<ClearanceKey, Measurement[]>();
  const surface = CLEARANCE_KEYS.find((key) => key === answers.surfaceCrossed);
  if (surface && typeof answers.midSpanHeight === 'number') {
    clearances.set(surface, [
      { measuredM: answers.midSpanHeight, fields: ['midSpanHeight', 'surfaceCrossed'] },
    ]);
  }

  const isBondedNeutral = answers.lowestPowerKind === 'neutral' && answers.isBonded === true;
  const poleCables = ['topCableHeightAtPole', 'attachmentHeight'] as const;
  const spanCables = ['topCableHeightMidSpan', 'midSpanHeight'] as const;
  // A pole mount has no strand, so the radio itself is the attachment.
  const attachment = 'attachmentHeight' in answers ? 'attachmentHeight' : 'antennaHeight';
  return clearances
    .set(
      isBondedNeutral ? 'neutral_at_pole' : 'power_at_pole',
      listGaps(answers, 'powerHeightAtPole', poleCables),
    )
    .set(
      isBondedNeutral ? 'neutral_mid_span' : 'power_mid_span',
      listGaps(answers, 'powerHeightMidSpan', spanCables),
    )
    .set('cable_at_pole', listDistances(answers, 'neighborCableHeightAtPole', [attachment]))
    .set('cable_mid_span', listDistances(answers, 'neighborCableHeightMidSpan', ['midSpanHeight']))
    .set(
      answers.isDripLoopCovered === true ? 'covered_drip_loop' : 'drip_loop',
      listDistances(answers, 'dripLoopHeight', ['topCableHeightAtPole', attachment]),
    )
    .set(
      'light_bracket',
      listDistances(answers, 'lightBracketHeight', ['topCableHeightAtPole', attachment]),
    );
}

/** The clearances that the visible, valid answers break. They never block a submission. */
export function listShortfalls(
  form: FormDefinition,
  state: FormState,
  overrides: ClearanceOverrides = {},
): Shortfall[] {
  const answers = pickValidAnswers(form, state);
  const answerKeys = Object.keys(answers);

  return [...measureClearances(answers)].flatMap(([key, measurements]) => {
    const [smallest] = measurements.sort((first, second) => first.measuredM - second.measuredM);
    const requiredM = getMinimumM(key, overrides);
    if (!smallest || toInches(smallest.measuredM) >= toInches(requiredM)) {
      return [];
    }
    const { measuredM, fields } = smallest;
    const field = fields.reduce((last, next) =>
      answerKeys.indexOf(next) > answerKeys.indexOf(last) ? next : last,
    );
    return [{ key, field, measuredM, requiredM, shortByM: roundTo(requiredM - measuredM, 5) }];
  });
}
