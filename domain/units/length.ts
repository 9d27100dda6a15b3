import { acceptValue, rejectValue, type Validation } from '@/domain/problems';
import type { UnitSystem } from '@/domain/records/org';
import { parseDecimal, roundTo } from '@/domain/units/decimal';

export const METRES_PER_INCH = 0.0254;
export const METRES_PER_FOOT = 0.3048;
const INCHES_PER_FOOT = 12;
const FEET_PER_MILE = 5280;

const NUMBER = String.raw`[\d.,]+`;
const FEET = String.raw`(?:['’′]|ft\.?|feet|foot|pies?)`;
const INCHES = String.raw`(?:["”″]|['’′]{2}|in\.?|inch(?:es)?|pulg(?:adas?|\.)?)`;
const FRACTION = String.raw`(\d+)/([1-9]\d*)`;
/** Captures feet, inches, and the numerator and denominator of a fraction of an inch. */
const FEET_AND_INCHES = new RegExp(
  `^(?:(${NUMBER}) ?${FEET}[ -]*)?(?:(${NUMBER})(?![\\d/]))?[ -]?(?:${FRACTION})? ?${INCHES}?$`,
);
const LEADING_MINUS = /^[-−–] ?(?=[\d.,])/;
const HAS_IMPERIAL_UNIT = new RegExp(`${FEET}|${INCHES}`);
const METRIC_LENGTH = /^(.*?) ?(mm|cm|m|met(?:er|re|ro)s?)$/;
const METRES_PER_METRIC_UNIT: Readonly<Record<string, number>> = { mm: 0.001, cm: 0.01 };

type Term = readonly [text: string | undefined, metresPerUnit: number];

function sumTerms(terms: readonly Term[]): Validation<number> {
  let metres = 0;
  for (const [text = '0', metresPerUnit] of terms) {
    const number = parseDecimal(text);
    if (!number.isValid) {
      const isAmbiguous = number.problems.some(({ code }) => code === 'ambiguous_number');
      return isAmbiguous ? number : rejectValue({ code: 'invalid_length' });
    }
    metres += number.value * metresPerUnit;
  }
  return acceptValue(roundTo(metres, 5));
}

function parseUnsignedLength(text: string, units: UnitSystem): Validation<number> {
  const [, metricNumber, metricUnit] = METRIC_LENGTH.exec(text) ?? [];
  if (metricUnit) {
    return sumTerms([[metricNumber, METRES_PER_METRIC_UNIT[metricUnit] ?? 1]]);
  }
  if (!HAS_IMPERIAL_UNIT.test(text)) {
    return sumTerms([[text, units === 'metric' ? 1 : METRES_PER_FOOT]]);
  }
  const [, feet, inches, numerator, denominator] = FEET_AND_INCHES.exec(text) ?? [];
  if (!feet && !inches && !numerator) {
    return rejectValue({ code: 'invalid_length' });
  }
  return sumTerms([
    [feet, METRES_PER_FOOT],
    [inches, METRES_PER_INCH],
    [numerator, METRES_PER_INCH / Number(denominator ?? 1)],
  ]);
}

/** Reads a typed length into metres. A bare number is metres or feet, as `units` says. */
export function parseLength(typedText: string, units: UnitSystem): Validation<number> {
  const text = typedText.trim().toLowerCase().replace(/\s+/g, ' ');
  const length = parseUnsignedLength(text.replace(LEADING_MINUS, ''), units);
  return length.isValid && LEADING_MINUS.test(text) ? acceptValue(0 - length.value) : length;
}

/** A height or clearance, such as `5.64 m` or `18 ft 6 in`. `parseLength` reads the result. */
export function formatLength(metres: number, units: UnitSystem): string {
  if (units === 'metric') {
    return `${roundTo(metres, 2)} m`;
  }
  if (metres < 0) {
    return `${roundTo(metres / METRES_PER_FOOT, 1)} ft`;
  }
  const totalInches = roundTo(metres / METRES_PER_INCH, 1);
  const feet = Math.floor(totalInches / INCHES_PER_FOOT);
  const inches = roundTo(totalInches % INCHES_PER_FOOT, 1);
  if (inches === 0) {
    return `${feet} ft`;
  }
  return feet === 0 ? `${inches} in` : `${feet} ft ${inches} in`;
}

/** A distance over the ground, such as `400 m`, `1.2 km`, `490 ft` or `0.7 mi`. */
export function formatDistance(metres: number, units: UnitSystem): string {
  if (units === 'metric') {
    return metres < 1000 ? `${Math.round(metres)} m` : `${roundTo(metres / 1000, 1)} km`;
  }
  const feet = metres / METRES_PER_FOOT;
  return feet < FEET_PER_MILE / 2
    ? `${Math.round(feet)} ft`
    : `${roundTo(feet / FEET_PER_MILE, 1)} mi`;
}
