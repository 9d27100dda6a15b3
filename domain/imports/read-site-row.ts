import type { Point } from '@/domain/geo/point';
import { namesFeet } from '@/domain/imports/detect-columns';
import {
  buildImportProblem,
  isImportProblem,
  truncateValue,
  type ImportProblem,
} from '@/domain/imports/problems';
import type { ColumnMapping } from '@/domain/imports/protocol';
import { createPositionReader } from '@/domain/imports/read-position';
import {
  FEATURE_COLUMNS,
  getCellText,
  type SourceRow,
  type TableKind,
} from '@/domain/imports/source-row';
import { MAX_IDENTIFIER_LENGTH, MAX_TEXT_LENGTH } from '@/domain/limits';
import { geofenceRadiusSchema } from '@/domain/records/fields';
import type { UnitSystem } from '@/domain/records/org';
import { parseLength } from '@/domain/units/length';

export type SiteRow = {
  readonly row: number;
  readonly code: string;
  /** Empty when the row gives none. */
  readonly name: string;
  /** Null when blank, as in a sector row that leaves the position to the site's first row. */
  readonly point: Point | null;
  readonly geofenceRadiusM: number | undefined;
};

/** Returns null for a row that is not about a site. */
type SiteRowReader = (row: SourceRow) => SiteRow | ImportProblem | null;

const SPREADSHEET_ERROR = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|SPILL!)$/;
const ROUNDED_NUMBER = /^\d[.,]\d+E\+\d\d$/;
const TOTAL_LABEL = /^(grand |sub)?totals?:?$/i;
const FOOTER_TEXT =
  /^(#\s|((grand |sub)?totals?|count|notes?|source|generated|exported)(:|\s|$)|\(?\d+ (sites|rows|records)\b)/i;

function findTextProblem({ row, code, name }: SiteRow): ImportProblem | null {
  if (SPREADSHEET_ERROR.test(code)) {
    return buildImportProblem(row, 'spreadsheet_error', { value: code });
  }
  if (code === '') {
    return buildImportProblem(row, 'missing_code');
  }
  if (code.length > MAX_IDENTIFIER_LENGTH) {
    return buildImportProblem(row, 'code_too_long', { max: MAX_IDENTIFIER_LENGTH });
  }
  if (name.length > MAX_TEXT_LENGTH) {
    return buildImportProblem(row, 'name_too_long', { max: MAX_TEXT_LENGTH });
  }
  return ROUNDED_NUMBER.test(code) ? buildImportProblem(row, 'rounded_code', { code }) : null;
}

function parseRadius(text: string, units: UnitSystem): number | undefined {
  const length = parseLength(text, units);
  return length.isValid ? geofenceRadiusSchema.safeParse(Math.round(length.value)).data : undefined;
}

export function createSiteRowReader(
  kind: TableKind,
  labels: readonly string[],
  mapping: ColumnMapping,
): SiteRowReader {
  const readPosition = createPositionReader(labels, mapping);
  const mappedIndexes = Object.values(mapping).filter((index) => index !== null);
  const isRadiusInFeet =
    mapping.geofenceRadiusM !== null && namesFeet(labels[mapping.geofenceRadiusM] ?? '');

  function isBlankOrHeader(row: SourceRow): boolean {
    return (
      mappedIndexes.every((index) => getCellText(row, index) === '') ||
      mappedIndexes.every((index) => getCellText(row, index) === labels[index])
    );
  }

  return (row) => {
    if (isBlankOrHeader(row)) {
      return null;
    }
    // An unquoted separator shifts the later values, and 39,75 would be read as two coordinates.
    if (kind === 'delimited' && row.cells.slice(labels.length).some(Boolean)) {
      return buildImportProblem(row.number, 'extra_cells');
    }
    const featureName = kind === 'features' ? getCellText(row, FEATURE_COLUMNS.name) : '';
    // A failed lookup formula is a missing name.
    const name = getCellText(row, mapping.name).replace(SPREADSHEET_ERROR, '');
    const code = getCellText(row, mapping.code) || (kind === 'features' ? featureName || name : '');
    // A total row can hold the sums of the coordinates.
    if (TOTAL_LABEL.test(code + name)) {
      return null;
    }
    const position = readPosition(row);
    const point = isImportProblem(position) ? null : position;
    if (isImportProblem(position) && position.code !== 'missing_position') {
      return position;
    }
    if (!point && FOOTER_TEXT.test(code || name)) {
      return null;
    }
    const radiusText = truncateValue(getCellText(row, mapping.geofenceRadiusM));
    const geofenceRadiusM = radiusText
      ? parseRadius(radiusText, isRadiusInFeet ? 'imperial' : 'metric')
      : undefined;
    if (radiusText && geofenceRadiusM === undefined) {
      return buildImportProblem(row.number, 'invalid_radius', { value: radiusText });
    }
    const siteRow = { row: row.number, code, name, point, geofenceRadiusM };
    return findTextProblem(siteRow) ?? siteRow;
  };
}
