import { parseAngle } from '@/domain/geo/parse-angle';
import {
  parsePoint,
  splitCoordinatePair,
  type CoordinateTexts,
} from '@/domain/geo/parse-coordinate';
import type { Point } from '@/domain/geo/point';
import { listAngleColumns, namesNegativeHemisphere } from '@/domain/imports/detect-columns';
import { buildImportProblem, truncateValue, type ImportProblem } from '@/domain/imports/problems';
import type { ColumnMapping } from '@/domain/imports/protocol';
import { getCellText, type SourceRow } from '@/domain/imports/source-row';
import { parseDecimal } from '@/domain/units/decimal';

type PositionReader = (row: SourceRow) => Point | ImportProblem;

/** No angle is this large, and State Plane, UTM and Web Mercator values are larger. */
const MIN_PROJECTED_VALUE = 1000;

function isProjectedValue(text: string): boolean {
  const number = parseDecimal(text.replace(/ ?(m|ft)? ?[NE]?$/i, ''));
  return number.isValid && Math.abs(number.value) >= MIN_PROJECTED_VALUE;
}

function diagnosePosition(
  rowNumber: number,
  texts: CoordinateTexts,
  isLatValid: boolean,
): ImportProblem {
  const { lat, lng } = texts;
  if (lat === '') {
    return buildImportProblem(rowNumber, lng === '' ? 'missing_position' : 'missing_latitude');
  }
  if (lng === '') {
    return buildImportProblem(rowNumber, 'missing_longitude');
  }
  if (parsePoint({ lat: lng, lng: lat }).isValid) {
    return buildImportProblem(rowNumber, 'row_swapped', { lat });
  }
  const value = truncateValue(isLatValid ? lng : lat);
  if (isProjectedValue(value)) {
    return buildImportProblem(rowNumber, 'row_projected', { value });
  }
  return buildImportProblem(rowNumber, isLatValid ? 'invalid_longitude' : 'invalid_latitude', {
    value,
  });
}

function parsePosition(rowNumber: number, texts: CoordinateTexts): Point | ImportProblem {
  const point = parsePoint(texts);
  return point.isValid
    ? point.value
    : diagnosePosition(
        rowNumber,
        texts,
        point.problems.every(({ field }) => field !== 'lat'),
      );
}

function createPairReader(columnIndex: number, isLngFirst: boolean): PositionReader {
  return (row) => {
    const text = getCellText(row, columnIndex);
    const texts = text === '' ? { lat: '', lng: '' } : splitCoordinatePair(text);
    if (!texts) {
      return buildImportProblem(row.number, 'invalid_position', { value: truncateValue(text) });
    }
    // Hemisphere letters state the order themselves.
    const isReversed = isLngFirst && !parseAngle(texts.lat)?.axis;
    return parsePosition(row.number, isReversed ? { lat: texts.lng, lng: texts.lat } : texts);
  };
}

function createAngleReader(
  labels: readonly string[],
  columnIndex: number,
): (row: SourceRow) => string {
  const columnIndexes = listAngleColumns(labels, columnIndex);
  const isNegative = namesNegativeHemisphere(labels[columnIndex] ?? '');
  return (row) => {
    const parts = columnIndexes.map((index) => getCellText(row, index));
    // Without its degrees or minutes, an angle's later parts would be read in their place.
    const hasGap = parts.some((part, index) => part === '' && /\d/.test(parts[index + 1] ?? ''));
    const text = (hasGap ? parts.map((part) => part || '?') : parts).join(' ').trim();
    const needsSign = isNegative && /^\d/.test(text) && !parseAngle(text)?.axis;
    return needsSign ? `-${text}` : text;
  };
}

export function createPositionReader(
  labels: readonly string[],
  mapping: ColumnMapping,
): PositionReader {
  const { latLng, lngLat, plannedLat, plannedLng } = mapping;
  const pairIndex = latLng ?? lngLat;
  if (pairIndex !== null) {
    return createPairReader(pairIndex, latLng === null);
  }
  if (plannedLat === null || plannedLng === null) {
    throw new Error('mapping must set latLng, lngLat, or both plannedLat and plannedLng.');
  }
  const readLat = createAngleReader(labels, plannedLat);
  const readLng = createAngleReader(labels, plannedLng);
  return (row) =>
    row.hasOtherGeometry && readLat(row) === ''
      ? buildImportProblem(row.number, 'not_a_point')
      : parsePosition(row.number, { lat: readLat(row), lng: readLng(row) });
}
