export type Axis = 'lat' | 'lng';

type Angle = {
  readonly degrees: number;
  /** The axis that the hemisphere letter implies, or null without one. */
  readonly axis: Axis | null;
};

const MAX_ANGLE_LENGTH = 64;
/** About 0.1 mm. Rounding makes 39°50'02.4" equal to 39.834. */
const SEXAGESIMAL_DECIMAL_COUNT = 9;

/** Words are English or Spanish, the app's languages, so O is west. */
const SPELLINGS: readonly (readonly [RegExp, string])[] = [
  [/[\u200b-\u200f\u202a-\u202e]/g, ''],
  [/\s+/g, ' '],
  [/[\u2010-\u2015\u2212]/g, '-'],
  [/north|norte/gi, 'N'],
  [/south|sur/gi, 'S'],
  [/west|oeste|^o|o$/gi, 'W'],
  [/east|este/gi, 'E'],
  [/[′’‘´`]|min(ute)?s?/gi, "'"],
  [/[″”“]|''|sec(ond)?s?/gi, '"'],
  // In 39d45m09s the s is a unit, not south, because its case matches that of the m.
  [/(m ?[\d.,]+ ?)s|(M ?[\d.,]+)S/g, '$1$2"'],
  [/m/gi, "'"],
  [/[º˚*]|deg(ree)?s?|d/gi, '°'],
];

const PLAIN_DECIMAL = /^-?\d{1,3}\.\d{1,20}$/;
const HEMISPHERE_PATTERN = /^([NSEW])? ?([+-])? ?(.*?)(?:[ -]?([NSEW]))?$/;
const DEGREE_SEPARATOR = '(?: ?° ?|[ :-])';
const MINUTE_SEPARATOR = "(?: ?' ?|[ :-])";
const LAST_PART = '(\\d{1,2}(?:\\.\\d+)?)';
const MAGNITUDE_PATTERNS = [
  /^((?:\d+\.?\d*|\.\d+)(?:E[+-]\d{1,3})?|\d\.\d+E\d{1,2}) ?°?$/,
  new RegExp(`^(\\d{1,3})${DEGREE_SEPARATOR}${LAST_PART} ?'?$`),
  new RegExp(`^(\\d{1,3})${DEGREE_SEPARATOR}(\\d{1,2})${MINUTE_SEPARATOR}${LAST_PART} ?"?$`),
];
/** DDMMSS and DDDMMSS, as in 394509N 1045942W. */
const PACKED_PATTERNS: Record<Axis, RegExp> = {
  lat: /^(\d{2})(\d{2})(\d{2}(?:\.\d+)?)$/,
  lng: /^([01]\d{2})(\d{2})(\d{2}(?:\.\d+)?)$/,
};

function normalizeSpelling(text: string): string {
  return SPELLINGS.reduce((result, [pattern, symbol]) => result.replace(pattern, symbol), text)
    .replace(',', '.')
    .trim()
    .toUpperCase();
}

function parseMagnitude(text: string, axis: Axis | null): number | null {
  const patterns = axis ? [PACKED_PATTERNS[axis], ...MAGNITUDE_PATTERNS] : MAGNITUDE_PATTERNS;
  const match = patterns.find((pattern) => pattern.test(text))?.exec(text);
  if (!match) {
    return null;
  }
  const degrees = Number(match[1]);
  if (match[2] === undefined) {
    return degrees;
  }
  const minutes = Number(match[2]);
  const seconds = Number(match[3] ?? 0);
  if (minutes >= 60 || seconds >= 60) {
    return null;
  }
  return Number((degrees + minutes / 60 + seconds / 3600).toFixed(SEXAGESIMAL_DECIMAL_COUNT));
}

function getHemisphereAxis(hemisphere: string | undefined): Axis | null {
  if (hemisphere === undefined) {
    return null;
  }
  return hemisphere === 'N' || hemisphere === 'S' ? 'lat' : 'lng';
}

/** Reads decimal degrees, degrees-minutes or degrees-minutes-seconds, without a range check. */
export function parseAngle(text: string): Angle | null {
  // The fast path, for imports of many rows. Adding 0 turns -0 into 0.
  if (PLAIN_DECIMAL.test(text)) {
    return { degrees: Number(text) + 0, axis: null };
  }
  const match = text.length <= MAX_ANGLE_LENGTH && HEMISPHERE_PATTERN.exec(normalizeSpelling(text));
  if (!match) {
    return null;
  }
  const [, prefix, sign, magnitudeText = '', suffix] = match;
  const hemisphere = prefix ?? suffix;
  const hemisphereSign = hemisphere === 'S' || hemisphere === 'W' ? '-' : '+';
  if ((prefix && suffix) || (hemisphere && sign && sign !== hemisphereSign)) {
    return null;
  }
  const axis = getHemisphereAxis(hemisphere);
  const magnitude = parseMagnitude(magnitudeText, axis);
  if (magnitude === null) {
    return null;
  }
  const isNegative = (sign ?? hemisphereSign) === '-' && magnitude !== 0;
  return { degrees: isNegative ? -magnitude : magnitude, axis };
}
