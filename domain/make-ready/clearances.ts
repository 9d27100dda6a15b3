import type { Org, UnitSystem } from '@/domain/records/org';
import type { Severity, ViolationCategory } from '@/domain/records/violation';
import { roundTo } from '@/domain/units/decimal';
import { METRES_PER_INCH, formatLength } from '@/domain/units/length';

type Clearance = {
  readonly minimumIn: number;
  /** `ground` is a height above a surface, and `separation` a distance between attachments. */
  readonly group: 'ground' | 'separation';
  /** The defaults of a violation that is logged for a shortfall. */
  readonly category: ViolationCategory;
  readonly severity: Severity;
};

const ABOVE_GROUND = { group: 'ground', category: 'clearance', severity: 'high' } as const;
const TO_POWER = { group: 'separation', category: 'clearance', severity: 'high' } as const;
const TO_ATTACHMENT = {
  group: 'separation',
  category: 'attachment_spacing',
  severity: 'medium',
} as const;

/**
 * The minimums of NESC rules 232, 235 and 238, and the Texas highway rule. The keys of the
 * `ground` group are the options of the HMNO form's `surfaceCrossed` field.
 */
export const CLEARANCES = {
  road: { ...ABOVE_GROUND, minimumIn: 186 },
  rural_roadside: { ...ABOVE_GROUND, minimumIn: 162 },
  home_driveway: { ...ABOVE_GROUND, minimumIn: 138 },
  pedestrian: { ...ABOVE_GROUND, minimumIn: 114 },
  railway: { ...ABOVE_GROUND, minimumIn: 282 },
  water: { ...ABOVE_GROUND, minimumIn: 168 },
  texas_highway: { ...ABOVE_GROUND, minimumIn: 216 },
  power_at_pole: { ...TO_POWER, minimumIn: 40 },
  neutral_at_pole: { ...TO_POWER, minimumIn: 30 },
  power_mid_span: { ...TO_POWER, minimumIn: 30 },
  neutral_mid_span: { ...TO_POWER, minimumIn: 12 },
  cable_at_pole: { ...TO_ATTACHMENT, minimumIn: 12 },
  cable_mid_span: { ...TO_ATTACHMENT, minimumIn: 4 },
  drip_loop: { ...TO_POWER, minimumIn: 12 },
  covered_drip_loop: { ...TO_POWER, minimumIn: 3 },
  light_bracket: { ...TO_ATTACHMENT, minimumIn: 4 },
} as const satisfies Record<string, Clearance>;

export type ClearanceKey = keyof typeof CLEARANCES;
export const CLEARANCE_KEYS = Object.keys(CLEARANCES) as ClearanceKey[];

export type ClearanceOverrides = Org['clearanceMinimumsM'];

/** Crews state a separation such as "40 in" in inches alone. */
const MAX_PLAIN_INCHES = 60;

export function getMinimumM(key: ClearanceKey, overrides: ClearanceOverrides = {}): number {
  return overrides[key] ?? roundTo(CLEARANCES[key].minimumIn * METRES_PER_INCH, 5);
}

/** Rounded to a tenth of an inch, the precision at which clearances are compared. */
export function toInches(metres: number): number {
  return roundTo(metres / METRES_PER_INCH, 1);
}

/** Finer than `formatLength`, so that a measurement just short of a minimum does not equal it. */
export function formatClearance(metres: number, units: UnitSystem): string {
  if (units === 'metric') {
    return `${roundTo(metres, 3)} m`;
  }
  const inches = toInches(metres);
  return inches <= MAX_PLAIN_INCHES ? `${inches} in` : formatLength(metres, units);
}
