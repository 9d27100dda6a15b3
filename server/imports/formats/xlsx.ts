// Built on the ZIP, XML and number format libraries directly. ExcelJS either holds every cell in
// memory or, when it streams, corrupts a multi-byte character that spans two chunks.
import path from 'node:path';
import type { SourceRow } from '@/domain/imports/source-row';
import { createSizeLimitError } from '@/server/http/api-error';
import type { Archive, ArchiveEntry } from '@/server/imports/formats/archive';
import { countRows } from '@/server/imports/formats/count-rows';
import type { SourceTable } from '@/server/imports/formats/source-table';
import {
  createNumberFormatter,
  readCells,
  readStringItem,
  type CellContext,
  type NumberFormatter,
} from '@/server/imports/formats/xlsx-cells';
import { readXmlElements, type XmlElement } from '@/server/imports/formats/xml';
import { ImportFileError } from '@/server/imports/import-file-error';
import { MAX_SHARED_STRING_BYTES } from '@/server/imports/limits';

export const WORKBOOK_PATH = 'xl/workbook.xml';
const CELL_VALUE_END = /\w<\/[vt]>/;

/** The built-in date and time formats by `numFmtId`, which a workbook uses without defining. */
const BUILT_IN_PATTERNS = {
  14: 'm/d/yyyy',
  15: 'd-mmm-yy',
  16: 'd-mmm',
  17: 'mmm-yy',
  20: 'h:mm',
  21: 'h:mm:ss',
  22: 'm/d/yyyy h:mm',
  46: '[h]:mm:ss',
};

function readElements(entry: ArchiveEntry | undefined, name: string): AsyncIterable<XmlElement> {
  if (!entry) {
    throw new ImportFileError('damaged_file', { format: 'XLSX' });
  }
  return readXmlElements(entry.readChunks(), name, 'XLSX');
}

/** The attributes of each child of the first element called `parentName`. */
async function listChildAttributes(
  entry: ArchiveEntry | undefined,
  parentName: string,
): Promise<XmlElement['attributes'][]> {
  for await (const parent of readElements(entry, parentName)) {
    return parent.children.map(({ attributes }) => attributes);
  }
  return [];
}

async function readSharedStrings(entry: ArchiveEntry): Promise<string[]> {
  if (entry.byteCount > MAX_SHARED_STRING_BYTES) {
    throw createSizeLimitError('The unpacked text of a workbook', MAX_SHARED_STRING_BYTES);
  }
  const sharedStrings: string[] = [];
  for await (const item of readElements(entry, 'si')) {
    sharedStrings.push(readStringItem(item));
  }
  return sharedStrings;
}

async function readFormatters(styles: ArchiveEntry): Promise<NumberFormatter[]> {
  const customFormats = await listChildAttributes(styles, 'numFmts');
  const patterns = [
    ...Object.entries(BUILT_IN_PATTERNS),
    ...customFormats.map(({ numFmtId, formatCode }) => [numFmtId, formatCode]),
  ];
  const formattersById = new Map(
    patterns.map(([id, pattern]) => [id, createNumberFormatter(pattern)]),
  );
  const cellStyles = await listChildAttributes(styles, 'cellXfs');
  return cellStyles.map(({ numFmtId }) => formattersById.get(numFmtId) ?? String);
}

async function* readSheetRows(
  entry: ArchiveEntry | undefined,
  context: CellContext,
): AsyncGenerator<SourceRow> {
  let number = 0;
  for await (const row of readElements(entry, 'row')) {
    number = Math.max(number + 1, Number(row.attributes.r) || 0);
    const cells = readCells(row, context);
    if (cells.length > 0) {
      yield { number, cells };
    }
  }
}

/** One table for each visible sheet. */
export async function listSheetTables(archive: Archive): Promise<SourceTable[]> {
  const sheets = await listChildAttributes(archive.get(WORKBOOK_PATH), 'sheets');
  const relationships = await listChildAttributes(
    archive.get('xl/_rels/workbook.xml.rels'),
    'Relationships',
  );
  const pathsById = new Map(
    relationships.map(({ Id, Target = '' }) => [
      Id,
      path.posix.resolve('/xl', Target).slice(1).toLowerCase(),
    ]),
  );
  const strings = archive.get('xl/sharedstrings.xml');
  const styles = archive.get('xl/styles.xml');
  const context = {
    sharedStrings: strings ? await readSharedStrings(strings) : [],
    formatters: styles ? await readFormatters(styles) : [],
  };
  return sheets
    .filter(({ state = 'visible' }) => state === 'visible')
    .map((sheet) => {
      const [, relationshipId] = Object.entries(sheet).find(([key]) => key.endsWith(':id')) ?? [];
      const entry = archive.get(pathsById.get(relationshipId) ?? '');
      return {
        kind: 'sheet',
        sheetName: sheet.name,
        readRows: () => readSheetRows(entry, context),
        estimateRowCount: async () =>
          entry ? countRows(entry.readChunks(), '</row>', CELL_VALUE_END) : 0,
      };
    });
}
