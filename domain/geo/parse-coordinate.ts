import { parseAngle, type Axis } from '@/domain/geo/parse-angle';
import type { Point } from '@/domain/geo/point';
import { acceptValue, rejectValue, type Validation } from '@/domain/problems';

export type CoordinateTexts = Readonly<Record<Axis, string>>;

const MAX_DEGREES: Record<Axis, number> = { lat: 90, lng: 180 };
const MAX_PAIR_LENGTH = 140;

const WKT_POINT = /^(?:SRID=\d+;)?POINT ?Z?M? ?\( ?([^ ()]+) ([^ ()]+)(?: [^ ()]+){0,2} ?\)$/i;
/** A Google Maps place link holds the pin after `!3d`, and only the viewport after `@`. */
const MAP_LINK_PATTERNS = [
  /^https?:.*!3d(-?[\d.]+)!4d(-?[\d.]+)/i,
  /^(?:geo|https?):.*[?&](?:q|ll|query|coordinate)=(-?[\d.]+)(?:,|%2C)(-?[\d.]+)/i,
  /^(?:geo:|https?:.*@)(-?[\d.]+),(-?[\d.]+)/i,
];
const AXIS_LABEL = /\b(?:lat(?:itude?)?|lng|lon(?:g(?:itude?)?)?)\b\.? ?[:=]?/gi;
const LEADING_LONGITUDE_LABEL = /^\W*(?:lng|lon)/i;
/** Strongest first: a comma or a space can also be part of one coordinate. */
const PAIR_SEPARATORS = [/[;/|\t\n]/g, /,\s/g, /,|\s+/g, /(?<=[NSEW])(?=\d)|(?<=\S)(?=[NSEW]\d)/gi];

export function parseCoordinate(text: string, axis: Axis): Validation<number> {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return rejectValue({ code: 'required', field: axis });
  }
  const angle = parseAngle(trimmedText);
  if (!angle) {
    return rejectValue({ code: 'invalid_coordinate', field: axis });
  }
  if (angle.axis !== null && angle.axis !== axis) {
    return rejectValue({ code: 'wrong_hemisphere', field: axis });
  }
  const max = MAX_DEGREES[axis];
  if (angle.degrees < -max) {
    return rejectValue({ code: 'too_small', field: axis, params: { min: -max } });
  }
  if (angle.degrees > max) {
    return rejectValue({ code: 'too_large', field: axis, params: { max } });
  }
  return acceptValue(angle.degrees);
}

/** Each way to cut `text` at `separator` into two angles. */
function listSplits(text: string, separator: RegExp): CoordinateTexts[] {
  return [...text.matchAll(separator)].flatMap((match) => {
    const first = text.slice(0, match.index).trim();
    const second = text.slice(match.index + match[0].length).trim();
    const firstAngle = parseAngle(first);
    const secondAngle = parseAngle(second);
    if (!firstAngle || !secondAngle) {
      return [];
    }
    const isLngFirst = firstAngle.axis === 'lng' && secondAngle.axis === 'lat';
    // In "39.7 N 104.9 W" or "N 39.7 W 104.9", a letter belongs to each half.
    const isBalanced = (firstAngle.axis === null) === (secondAngle.axis === null);
    if (!isBalanced && match[0].trim() === '') {
      return [];
    }
    return [isLngFirst ? { lat: second, lng: first } : { lat: first, lng: second }];
  });
}

/** The two halves of a position, or null unless there is exactly one way to read `text`. */
export function splitCoordinatePair(text: string): CoordinateTexts | null {
  const singleLine = text.trim().replace(/\s+/g, ' ');
  const [, wktLng, wktLat] = WKT_POINT.exec(singleLine) ?? [];
  if (wktLat && wktLng) {
    return { lat: wktLat, lng: wktLng };
  }
  const [, linkLat, linkLng] =
    MAP_LINK_PATTERNS.find((pattern) => pattern.test(singleLine))?.exec(singleLine) ?? [];
  if (linkLat && linkLng) {
    return { lat: linkLat, lng: linkLng };
  }
  const bareText = text
    .replace(AXIS_LABEL, '')
    .replace(/[()[\]{}]/g, '')
    .trim();
  // "39,75" and "39 45" are one coordinate, not two.
  if (bareText.length > MAX_PAIR_LENGTH || parseAngle(bareText)) {
    return null;
  }
  for (const separator of PAIR_SEPARATORS) {
    const [split, otherSplit] = listSplits(bareText, separator);
    if (otherSplit) {
      return null;
    }
    if (split) {
      const isReversed = LEADING_LONGITUDE_LABEL.test(text) && !parseAngle(split.lat)?.axis;
      return isReversed ? { lat: split.lng, lng: split.lat } : split;
    }
  }
  return null;
}

/** Each problem's `field` is `lat` or `lng`. */
export function parsePoint(texts: CoordinateTexts): Validation<Point> {
  const lat = parseCoordinate(texts.lat, 'lat');
  const lng = parseCoordinate(texts.lng, 'lng');
  if (lat.isValid && lng.isValid) {
    return acceptValue({ lat: lat.value, lng: lng.value });
  }
  const problems = [lat, lng].flatMap((result) => (result.isValid ? [] : result.problems));
  return { isValid: false, problems };
}
