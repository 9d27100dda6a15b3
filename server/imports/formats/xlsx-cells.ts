import { format, getFormatInfo, isValidFormat } from 'numfmt';
import { unescapeXlsxText } from '@/server/exports/formats/cell-text';
import { copyText, findChild, type XmlElement } from '@/server/imports/formats/xml';
import { MAX_COLUMN_COUNT } from '@/server/imports/limits';

export type NumberFormatter = (value: number) => string;

export type CellContext = {
  readonly sharedStrings: readonly string[];
  /** By style index. */
  readonly formatters: readonly NumberFormatter[];
};

/** Excel's own limit. */
const MAX_PATTERN_LENGTH = 255;
const HOURS_PER_DAY = 24;

/** Keeps what a number format adds to a code (`00000`, `"DEN-"0000`), and never rounds a coordinate. */
export function createNumberFormatter(pattern: string | undefined): NumberFormatter {
  if (!pattern || pattern.length > MAX_PATTERN_LENGTH || !isValidFormat(pattern)) {
    return String;
  }
  const formatValue: NumberFormatter = (value) => format(pattern, value, { throws: false });
  const { type, isDate, maxDecimals } = getFormatInfo(pattern);
  if (type === 'time') {
    // A spreadsheet stores the angle 39:45:09 as a duration in days.
    return (value) => (value * HOURS_PER_DAY).toFixed(9);
  }
  if (isDate) {
    return formatValue;
  }
  const isCodePattern = type === 'number' && maxDecimals === 0;
  return (value) =>
    isCodePattern && Number.isInteger(value) && value >= 0 ? formatValue(value) : String(value);
}

/** The text of a plain or rich string, without its phonetic runs. */
export function readStringItem(item: XmlElement | undefined): string {
  const parts = item?.children.map((child) => (child.name === 'r' ? findChild(child, 't') : child));
  return unescapeXlsxText(
    (parts ?? [])
      .filter((part) => part?.name === 't')
      .map(copyText)
      .join(''),
  );
}

/** A formula's cell holds its last result. */
function readCell(cell: XmlElement, { sharedStrings, formatters }: CellContext): string {
  const { t: type = 'n', s: styleIndex = '0' } = cell.attributes;
  if (type === 'inlineStr') {
    return readStringItem(findChild(cell, 'is'));
  }
  const value = findChild(cell, 'v');
  if (!value?.text.trim()) {
    return '';
  }
  switch (type) {
    case 's':
      return sharedStrings[Number(value.text)] ?? '';
    case 'n':
      return (formatters[Number(styleIndex)] ?? String)(Number(value.text));
    case 'b':
      return value.text === '1' ? 'TRUE' : 'FALSE';
    default:
      return unescapeXlsxText(copyText(value));
  }
}

/** The column index of a reference such as `AB12`. */
function parseColumnIndex(reference: string): number {
  const letters = [...reference.replace(/[^A-Z]/g, '')];
  return letters.reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0) - 1;
}

export function readCells(row: XmlElement, context: CellContext): string[] {
  const cells: string[] = [];
  let columnIndex = -1;
  for (const cell of row.children) {
    const { r: reference } = cell.attributes;
    columnIndex = reference ? parseColumnIndex(reference) : columnIndex + 1;
    const text = readCell(cell, context);
    if (text.trim() !== '' && columnIndex < MAX_COLUMN_COUNT) {
      cells[columnIndex] = text;
    }
  }
  return cells;
}
