import { buildFileProblem } from '@/domain/imports/problems';
import type { ColumnChoice, ColumnMapping, ImportResponse } from '@/domain/imports/protocol';
import { createSiteRowReader } from '@/domain/imports/read-site-row';
import {
  EMPTY_MAPPING,
  resolveMapping,
  type ResolvedMapping,
} from '@/domain/imports/resolve-mapping';
import { SiteListBuilder, type SiteList } from '@/domain/imports/site-list';
import { FEATURE_COLUMNS } from '@/domain/imports/source-row';
import { MAX_IMPORT_BYTES } from '@/domain/limits';
import { createSizeLimitError } from '@/server/http/api-error';
import { chooseTable, type ChosenTable } from '@/server/imports/choose-table';
import { openTables } from '@/server/imports/formats/open-tables';
import { ImportFileError } from '@/server/imports/import-file-error';
import { assertRowLimit } from '@/server/imports/limits';

type FileLayout = Pick<ImportResponse, 'columns' | 'mapping' | 'sheetNames' | 'sheet'>;

type SiteFile = { readonly layout: FileLayout; readonly list: SiteList };

const GEOMETRY_CHOICE: ColumnChoice = {
  plannedLat: FEATURE_COLUMNS.lat,
  plannedLng: FEATURE_COLUMNS.lng,
};

function mapColumns({ table, header }: ChosenTable, choice: ColumnChoice): ResolvedMapping {
  if (table.kind === 'features') {
    // A property called "name" outranks a placemark's own name, which is then its code.
    const name = header.matches.name?.indexes.at(-1);
    return resolveMapping(header, { ...GEOMETRY_CHOICE, name, ...choice });
  }
  const { mapping, problems } = resolveMapping(header, choice);
  return {
    mapping,
    problems: mapping.code === null ? [...problems, buildFileProblem('no_code_column')] : problems,
  };
}

async function readSiteList(
  { table, header }: ChosenTable,
  mapping: ColumnMapping,
): Promise<SiteList> {
  assertRowLimit(((await table.estimateRowCount?.()) ?? 0) - header.rowNumber);
  const readSiteRow = createSiteRowReader(table.kind, header.labels, mapping);
  const mappedIndexes = Object.values(mapping).filter((index) => index !== null);
  const builder = new SiteListBuilder();
  let rowCount = 0;
  let textLength = 0;
  for await (const row of table.readRows()) {
    if (row.number <= header.rowNumber) {
      continue;
    }
    rowCount += 1;
    assertRowLimit(rowCount);
    // A workbook can repeat one long shared string in every row.
    textLength += mappedIndexes.reduce((sum, index) => sum + (row.cells[index]?.length ?? 0), 0);
    if (textLength > MAX_IMPORT_BYTES) {
      throw createSizeLimitError('The text of the imported columns', MAX_IMPORT_BYTES);
    }
    const siteRow = readSiteRow(row);
    if (siteRow) {
      builder.addRow(siteRow);
    }
  }
  return builder.buildList();
}

/** Reads the sites of a file. Throws only when the file exceeds a limit. */
export async function readSiteFile(
  bytes: Buffer,
  choice: ColumnChoice,
  sheet: string | undefined,
): Promise<SiteFile> {
  let layout: FileLayout = { columns: [], mapping: EMPTY_MAPPING, sheetNames: [], sheet: null };
  try {
    const tables = await openTables(bytes);
    layout = { ...layout, sheetNames: tables.flatMap(({ sheetName }) => sheetName ?? []) };
    const chosen = await chooseTable(tables, sheet);
    const { mapping, problems } = mapColumns(chosen, choice);
    layout = { ...layout, columns: chosen.columns, mapping, sheet: chosen.table.sheetName ?? null };
    return {
      layout,
      list: problems.length > 0 ? { sites: [], problems } : await readSiteList(chosen, mapping),
    };
  } catch (error) {
    if (error instanceof ImportFileError) {
      return { layout, list: { sites: [], problems: [error.problem] } };
    }
    throw error;
  }
}
