import { findHeader, hasPositionColumns, type Header } from '@/domain/imports/find-header';
import type { ImportColumn } from '@/domain/imports/protocol';
import { getCellText, type SourceRow } from '@/domain/imports/source-row';
import type { SourceTable } from '@/server/imports/formats/source-table';
import { ImportFileError } from '@/server/imports/import-file-error';
import { assertCountLimit } from '@/server/imports/limits';

export type ChosenTable = {
  readonly table: SourceTable;
  readonly header: Header;
  readonly columns: readonly ImportColumn[];
  readonly isEmpty: boolean;
};

/** The header must be among this many non-empty rows. */
const LEADING_ROW_COUNT = 50;
const SAMPLE_COUNT = 3;
const MAX_SAMPLE_LENGTH = 200;
const MAX_SHEET_COUNT = 200;

async function readLeadingRows(table: SourceTable): Promise<SourceRow[]> {
  const rows: SourceRow[] = [];
  try {
    for await (const { number, cells } of table.readRows()) {
      rows.push({ number, cells: cells.map((cell) => cell?.slice(0, MAX_SAMPLE_LENGTH)) });
      if (rows.length === LEADING_ROW_COUNT) {
        break;
      }
    }
  } catch (error) {
    // The wrong delimiter misplaces quotes. With the right one, the full read reports the error.
    if (!(error instanceof ImportFileError && table.kind === 'delimited')) {
      throw error;
    }
  }
  return rows;
}

async function inspectTable(table: SourceTable): Promise<ChosenTable> {
  const rows = await readLeadingRows(table);
  const header = findHeader(table.kind === 'features' ? rows.slice(0, 1) : rows);
  const dataRows = rows.filter(({ number }) => number > header.rowNumber);
  const columns = header.labels.map((label, index) => ({
    index,
    header: label,
    samples: dataRows
      .map((row) => getCellText(row, index))
      .filter(Boolean)
      .slice(0, SAMPLE_COUNT),
  }));
  return {
    table,
    header,
    isEmpty: rows.length === 0,
    columns: columns.filter((column) => column.header !== '' || column.samples.length > 0),
  };
}

function countLabels({ header }: ChosenTable): number {
  return header.labels.filter(Boolean).length;
}

/** The sheet called `sheet`, or else the table whose header is most like that of a site list. */
export async function chooseTable(
  tables: readonly SourceTable[],
  sheet: string | undefined,
): Promise<ChosenTable> {
  assertCountLimit(tables.length, MAX_SHEET_COUNT, 'sheets');
  const candidates: ChosenTable[] = [];
  for (const table of tables.filter(({ sheetName }) => !sheet || sheetName === sheet)) {
    candidates.push(await inspectTable(table));
  }
  const siteLists = candidates.filter(
    ({ header, columns }) =>
      hasPositionColumns(header) &&
      header.matches.code &&
      columns.some(({ samples }) => samples.length > 0),
  );
  const siteSheetNames = siteLists.flatMap(({ table }) => table.sheetName ?? []);
  if (siteSheetNames.length > 1) {
    throw new ImportFileError('several_sheets', { sheets: siteSheetNames.join(', ') });
  }
  const [best] = (siteLists.length > 0 ? siteLists : candidates).toSorted(
    (first, second) =>
      second.header.score - first.header.score ||
      countLabels(second) - countLabels(first) ||
      second.columns.length - first.columns.length,
  );
  if (!best && sheet) {
    throw new ImportFileError('unknown_sheet', { sheet });
  }
  if (!best || candidates.every(({ isEmpty }) => isEmpty)) {
    throw new ImportFileError('no_sites');
  }
  return best;
}
