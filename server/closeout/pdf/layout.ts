import { setImmediate } from 'node:timers/promises';
import {
  drawParagraphs,
  measureParagraphs,
  type Paragraph,
  type Pdf,
} from '@/server/closeout/pdf/text';
import {
  COLORS,
  CONTENT_BOTTOM,
  CONTENT_WIDTH,
  PAGE,
  TEXT_STYLES,
} from '@/server/closeout/pdf/theme';

export type Value = {
  /** Null prints as a dash. */
  readonly text: string | null;
  /** Small print under the text. */
  readonly note?: string | null;
  /** Also makes the text bold. */
  readonly color?: string;
};
export type Field = Value & { readonly label: string };
type TableColumn = readonly [header: string, widthShare: number];
type Cell = readonly Paragraph[];

const CELL_GAP = 10;
const ROW_PADDING = 5;
const FIELDS_PER_ROW = 3;
/** A longer value takes a whole row. */
const MAX_NARROW_FIELD_LENGTH = 60;
const FIELD_ROW_HEIGHT = 36;
const MAX_KEPT_ROW_COUNT = 3;
const MAX_ROW_HEIGHT = 400;
const MIN_HEIGHT_AFTER_HEADING = 70;

export function ensureSpace(pdf: Pdf, height: number): void {
  if (pdf.y + height > CONTENT_BOTTOM) {
    pdf.addPage();
  }
}

export function drawRule(pdf: Pdf, y: number, color: string = COLORS.hairline): void {
  pdf
    .moveTo(PAGE.margin, y)
    .lineTo(PAGE.margin + CONTENT_WIDTH, y)
    .lineWidth(0.6)
    .stroke(color);
}

/** Starts a page if the heading would be separated from the `followingHeight` points after it. */
export function drawHeading(
  pdf: Pdf,
  text: string,
  followingHeight = MIN_HEIGHT_AFTER_HEADING,
): void {
  pdf.y += 22;
  ensureSpace(pdf, 24 + followingHeight);
  drawParagraphs(pdf, [{ ...TEXT_STYLES.heading, text }], PAGE.margin, pdf.y, CONTENT_WIDTH);
  pdf.y += 3;
  drawRule(pdf, pdf.y, COLORS.ink);
}

/** Starts a page if the first few rows of the `fieldCount` fields after it would not fit. */
export function drawSubheading(pdf: Pdf, text: string, fieldCount: number): void {
  const rowCount = Math.min(Math.ceil(fieldCount / FIELDS_PER_ROW), MAX_KEPT_ROW_COUNT);
  pdf.y += 13;
  ensureSpace(pdf, 15 + rowCount * FIELD_ROW_HEIGHT);
  drawParagraphs(pdf, [{ ...TEXT_STYLES.subheading, text }], PAGE.margin, pdf.y, CONTENT_WIDTH);
}

function drawRow(
  pdf: Pdf,
  cells: readonly Cell[],
  widthShares: readonly number[],
  onNewPage?: () => void,
): void {
  const getWidth = (index: number): number => CONTENT_WIDTH * (widthShares[index] ?? 1) - CELL_GAP;
  const height =
    Math.max(...cells.map((cell, index) => measureParagraphs(pdf, cell, getWidth(index)))) +
    2 * ROW_PADDING;
  if (height > MAX_ROW_HEIGHT) {
    // Cells side by side cannot continue on the next page, but stacked cells can.
    drawParagraphs(pdf, cells.flat(), PAGE.margin, pdf.y + ROW_PADDING, CONTENT_WIDTH);
    pdf.y += ROW_PADDING;
  } else {
    if (pdf.y + height > CONTENT_BOTTOM) {
      pdf.addPage();
      onNewPage?.();
    }
    const top = pdf.y;
    let x: number = PAGE.margin;
    cells.forEach((cell, index) => {
      drawParagraphs(pdf, cell, x, top + ROW_PADDING + 1, getWidth(index));
      x += getWidth(index) + CELL_GAP;
    });
    pdf.y = top + height;
  }
  drawRule(pdf, pdf.y);
}

function buildValueCell({ text, note, color }: Value): Paragraph[] {
  const style = color ? { ...TEXT_STYLES.strong, color } : TEXT_STYLES.body;
  return [
    text ? { ...style, text } : { ...TEXT_STYLES.body, text: '—', color: COLORS.muted },
    ...(note ? [{ ...TEXT_STYLES.label, text: note }] : []),
  ];
}

function isWideField({ text }: Field): boolean {
  return (text?.length ?? 0) > MAX_NARROW_FIELD_LENGTH;
}

/** A grid of values under their labels. Like `drawTable`, it yields to the event loop after each row. */
export async function drawFields(pdf: Pdf, fields: readonly Field[]): Promise<void> {
  const rows: Field[][] = [];
  for (const field of fields) {
    const row = rows.at(-1);
    if (row && row.length < FIELDS_PER_ROW && ![...row, field].some(isWideField)) {
      row.push(field);
    } else {
      rows.push([field]);
    }
  }
  for (const row of rows) {
    const cells = row.map((field) => [
      { ...TEXT_STYLES.label, text: field.label },
      ...buildValueCell(field),
    ]);
    drawRow(
      pdf,
      cells,
      row.map((field) => (isWideField(field) ? 1 : 1 / FIELDS_PER_ROW)),
    );
    await setImmediate();
  }
}

/** The header repeats on each page. */
export async function drawTable(
  pdf: Pdf,
  columns: readonly TableColumn[],
  rows: readonly (readonly Value[])[],
): Promise<void> {
  const widthShares = columns.map(([, widthShare]) => widthShare);
  const headerCells = columns.map(([text]) => [{ ...TEXT_STYLES.label, text }]);
  const drawHeader = (): void => drawRow(pdf, headerCells, widthShares);
  ensureSpace(pdf, MIN_HEIGHT_AFTER_HEADING);
  drawHeader();
  for (const row of rows) {
    drawRow(pdf, row.map(buildValueCell), widthShares, drawHeader);
    await setImmediate();
  }
}
