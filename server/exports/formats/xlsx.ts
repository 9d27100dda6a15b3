// ExcelJS's streaming writer ignores backpressure, and so buffers most of a large export.
import type { CellValue, ExportColumn, ExportTable } from '@/server/exports/export-table';
import { escapeXlsxText } from '@/server/exports/formats/cell-text';
import {
  CELL_STYLES,
  SHEET_PATH,
  SPREADSHEET_NAMESPACE,
  buildWorkbookParts,
} from '@/server/exports/formats/xlsx-parts';
import { XML_DECLARATION, escapeXml } from '@/server/exports/formats/xml-text';
import { generateZip } from '@/server/exports/formats/zip';

const MS_PER_DAY = 86_400_000;
const UNIX_EPOCH_SERIAL = 25_569;
const MIN_COLUMN_WIDTH = 18;
const MAX_COLUMN_WIDTH = 40;
const FROZEN_HEADER_VIEW = `<sheetViews><sheetView workbookViewId="0">
<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
</sheetView></sheetViews>`;

function getColumnLetters(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : getColumnLetters(Math.floor(index / 26) - 1) + letter;
}

function formatCell(value: CellValue, reference: string, textStyle: number): string {
  if (value === null || value === '') {
    return '';
  }
  if (value instanceof Date) {
    const serial = value.getTime() / MS_PER_DAY + UNIX_EPOCH_SERIAL;
    return `<c r="${reference}" s="${CELL_STYLES.instant}"><v>${serial}</v></c>`;
  }
  if (typeof value === 'string') {
    const text = `<t xml:space="preserve">${escapeXml(escapeXlsxText(value))}</t>`;
    return `<c r="${reference}" s="${textStyle}" t="inlineStr"><is>${text}</is></c>`;
  }
  return `<c r="${reference}" t="${typeof value === 'boolean' ? 'b' : 'n'}"><v>${Number(value)}</v></c>`;
}

function formatRow(values: readonly CellValue[], rowNumber: number, textStyle: number): string {
  const cells = values.map((value, index) =>
    formatCell(value, getColumnLetters(index) + rowNumber, textStyle),
  );
  return `<row r="${rowNumber}">${cells.join('')}</row>`;
}

function formatColumn({ header }: ExportColumn, index: number): string {
  const width = Math.min(Math.max(header.length + 2, MIN_COLUMN_WIDTH), MAX_COLUMN_WIDTH);
  return `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`;
}

async function* generateSheet({ columns, batches }: ExportTable): AsyncGenerator<string> {
  yield `${XML_DECLARATION}<worksheet xmlns="${SPREADSHEET_NAMESPACE}">${FROZEN_HEADER_VIEW}`;
  yield `<cols>${columns.map(formatColumn).join('')}</cols><sheetData>`;
  yield formatRow(
    columns.map(({ header }) => header),
    1,
    CELL_STYLES.header,
  );
  let rowCount = 1;
  for await (const rows of batches) {
    yield rows
      .map(({ values }, index) => formatRow(values, rowCount + index + 1, CELL_STYLES.text))
      .join('');
    rowCount += rows.length;
  }
  yield '</sheetData></worksheet>';
}

export function generateXlsx(table: ExportTable): AsyncGenerator<Buffer> {
  const parts = Object.entries(buildWorkbookParts(table.title)).map(([path, xml]) => ({
    path,
    generateContent: () => [XML_DECLARATION, xml],
  }));
  return generateZip([...parts, { path: SHEET_PATH, generateContent: () => generateSheet(table) }]);
}
