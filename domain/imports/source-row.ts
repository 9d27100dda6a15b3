export type SourceRow = {
  /** From 1, counting empty rows, as a spreadsheet shows it. */
  readonly number: number;
  readonly cells: readonly (string | undefined)[];
  /** Set for a placemark or feature whose geometry is not one point. */
  readonly hasOtherGeometry?: boolean;
};

/** A `features` table lists placemarks or features: `FEATURE_COLUMNS`, then their properties. */
export type TableKind = 'delimited' | 'sheet' | 'features';

export const FEATURE_COLUMNS = { name: 0, lat: 1, lng: 2 } as const;

/** Control characters other than tab and newline, zero-width marks, and what XML cannot hold. */
const INVISIBLE_CHARACTERS = /[^\P{Cc}\t\n]|[\u200b\ufeff\ufffe\uffff\ud800-\udfff]/gu;

/** The form in which imported text is stored, and compared with stored text. */
export function normalizeText(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\u00a0/g, ' ')
    .normalize()
    .trim();
}

export function getCellText(row: SourceRow, columnIndex: number | null): string {
  const cell = columnIndex === null ? undefined : row.cells[columnIndex];
  return cell ? normalizeText(cell) : '';
}

export function countValues(row: SourceRow): number {
  return row.cells.filter((cell) => cell?.trim()).length;
}
