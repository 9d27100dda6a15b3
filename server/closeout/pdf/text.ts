import type { TextStyle } from '@/server/closeout/pdf/theme';

export type Pdf = PDFKit.PDFDocument;

export type Paragraph = TextStyle & {
  readonly text: string;
  /** Longer text ends in an ellipsis. Without it, text continues on the next page. */
  readonly maxLineCount?: number;
  readonly align?: 'center' | 'right';
};

const LINE_GAP = 2;
/** PDFKit wraps a word that is wider than a line in quadratic time: 30 s for 10,000 characters. */
const LONG_WORD_PART = /[^ \n]{80}(?=[^ \n])/gu;

function prepareParagraph(
  pdf: Pdf,
  paragraph: Paragraph,
  width: number,
): [string, PDFKit.Mixins.TextOptions] {
  const { text, font, size, color, maxLineCount, align } = paragraph;
  pdf.font(font).fontSize(size).fillColor(color);
  const height = maxLineCount && maxLineCount * (pdf.currentLineHeight(true) + LINE_GAP);
  const printableText = text
    .normalize()
    .replace(/[^\P{Cc}\n]/gu, ' ')
    .replace(LONG_WORD_PART, '$&\n')
    .trim();
  // Inter's contextual alternates would print 3x9 as 3×9. PDFKit passes `features` to fontkit,
  // which takes an object to turn one off, but PDFKit's types allow only a list.
  const features = { calt: false } as unknown as PDFKit.Mixins.OpenTypeFeatures[];
  return [
    printableText,
    { width, height, align, features, lineGap: LINE_GAP, ellipsis: Boolean(height) },
  ];
}

export function measureParagraphs(
  pdf: Pdf,
  paragraphs: readonly Paragraph[],
  width: number,
): number {
  return paragraphs.reduce((sum, paragraph) => {
    const [text, options] = prepareParagraph(pdf, paragraph, width);
    return sum + Math.min(pdf.heightOfString(text, options), options.height ?? Infinity);
  }, 0);
}

/** Stacks `paragraphs` from (`x`, `y`), and leaves `pdf.y` below them. */
export function drawParagraphs(
  pdf: Pdf,
  paragraphs: readonly Paragraph[],
  x: number,
  y: number,
  width: number,
): void {
  pdf.y = y;
  for (const paragraph of paragraphs) {
    const [text, options] = prepareParagraph(pdf, paragraph, width);
    pdf.text(text, x, pdf.y, options);
  }
}
