import { parseAngle } from '@/domain/geo/parse-angle';
import { detectColumns, type ColumnMatches } from '@/domain/imports/detect-columns';
import { countValues, getCellText, type SourceRow } from '@/domain/imports/source-row';

export type Header = {
  readonly labels: readonly string[];
  /** The data starts after this row. */
  readonly rowNumber: number;
  readonly matches: ColumnMatches;
  /** Higher for a header that names more fields, and names them more certainly. */
  readonly score: number;
};

const FIELD_SCORE = 100;

function buildHeader(labels: readonly string[], rowNumber: number): Header {
  const matches = detectColumns(labels);
  const { code, name, plannedLat, plannedLng, latLng, lngLat } = matches;
  const pair = latLng ?? lngLat;
  const score = [code, name, plannedLat ?? pair, plannedLng ?? pair].reduce(
    (sum, match) => sum + (match ? FIELD_SCORE - match.rank : 0),
    0,
  );
  return { labels, rowNumber, matches, score };
}

function joinLabels(rows: readonly SourceRow[]): string[] {
  const columnCount = Math.max(...rows.map(({ cells }) => cells.length));
  return Array.from({ length: columnCount }, (_, index) =>
    rows
      .map((row) => getCellText(row, index))
      .join(' ')
      .trim(),
  );
}

function hasAngle(row: SourceRow): boolean {
  return row.cells.some((cell) => cell && parseAngle(cell));
}

/** A header can take two rows: "Location" above "Lat", or "Latitude" above "Deg" and "Min". */
function listHeaders(row: SourceRow, nextRow: SourceRow | undefined): Header[] {
  const single = buildHeader(joinLabels([row]), row.number);
  if (nextRow?.number !== row.number + 1 || hasAngle(nextRow)) {
    return [single];
  }
  const joined = buildHeader(joinLabels([row, nextRow]), nextRow.number);
  const lower = buildHeader(joinLabels([nextRow]), nextRow.number);
  return joined.score > lower.score ? [joined, single] : [single];
}

/** Where no header is recognized, the first of the fullest rows is the header or the first site. */
function guessHeader(rows: readonly SourceRow[]): Header {
  const maxValueCount = Math.max(...rows.map(countValues));
  const firstRow = rows.find(
    (row) => countValues(row) === maxValueCount || (countValues(row) > 2 && hasAngle(row)),
  );
  if (!firstRow) {
    return buildHeader([], 0);
  }
  return hasAngle(firstRow)
    ? buildHeader(joinLabels(rows).fill(''), firstRow.number - 1)
    : buildHeader(joinLabels([firstRow]), firstRow.number);
}

/** Finds the header among the first non-empty rows of a table, below any title or notes. */
export function findHeader(rows: readonly SourceRow[]): Header {
  const headers = rows.flatMap((row, index) =>
    countValues(row) > 1 ? listHeaders(row, rows[index + 1]) : [],
  );
  const bestScore = Math.max(...headers.map(({ score }) => score));
  // One field is no evidence: a site's own cell can read "Site" or "Point".
  const best = headers.find(({ score }) => score === bestScore && score > FIELD_SCORE);
  return best ?? guessHeader(rows.filter((row) => countValues(row) > 1));
}

export function hasPositionColumns({ matches }: Header): boolean {
  return Boolean(matches.latLng ?? matches.lngLat ?? (matches.plannedLat && matches.plannedLng));
}
