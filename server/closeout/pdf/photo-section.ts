import sharp from 'sharp';
import { toPoint } from '@/domain/geo/point';
import { formatPosition, joinDetails } from '@/server/closeout/format-values';
import type { CloseoutPhoto } from '@/server/closeout/load-photos';
import { drawHeading, ensureSpace } from '@/server/closeout/pdf/layout';
import {
  drawParagraphs,
  measureParagraphs,
  type Paragraph,
  type Pdf,
} from '@/server/closeout/pdf/text';
import { COLORS, CONTENT_WIDTH, PAGE, TEXT_STYLES } from '@/server/closeout/pdf/theme';
import type { Report } from '@/server/closeout/report';
import { scaleJpeg } from '@/server/photos/jpeg';

const PHOTOS_PER_ROW = 2;
const COLUMN_GAP = 16;
const ROW_GAP = 14;
const CAPTION_GAP = 6;
/** Square, so that portrait and landscape photos print equally large. */
const FRAME_SIZE = (CONTENT_WIDTH - COLUMN_GAP) / PHOTOS_PER_ROW;
/** About 290 pixels an inch. Under half of a stored photo's edge, so it is decoded at half size. */
const IMAGE_EDGE_PX = 1000;
const IMAGE_QUALITY = 72;

// No image is processed twice, so libvips's cache would only hold memory and open files.
sharp.cache(false);

/** For example "Photos 4–6". The photos of one parent or field have consecutive numbers. */
export function formatPhotoReference(
  photos: readonly CloseoutPhoto[],
  parentId: string,
): string | null {
  const numbers = photos.filter((photo) => photo.parentId === parentId).map(({ number }) => number);
  if (numbers.length === 0) {
    return null;
  }
  return numbers.length === 1 ? `Photo ${numbers[0]}` : `Photos ${numbers[0]}–${numbers.at(-1)}`;
}

function buildCaption(photo: CloseoutPhoto, { formatInstant }: Report): Paragraph[] {
  const position = formatPosition(toPoint(photo.lat, photo.lng)) ?? 'No position';
  return [
    {
      ...TEXT_STYLES.strong,
      text: `${photo.number}. ${joinDetails([photo.subject, photo.label])}`,
      maxLineCount: 2,
    },
    { ...TEXT_STYLES.body, text: photo.caption, maxLineCount: 12 },
    {
      ...TEXT_STYLES.label,
      text: joinDetails([
        formatInstant(photo.takenAt),
        position,
        photo.source === 'gallery' && 'Gallery',
      ]),
    },
  ];
}

async function drawPhotoRow(
  pdf: Pdf,
  photos: readonly CloseoutPhoto[],
  report: Report,
): Promise<void> {
  // One image at a time, which leaves the thread pool to other requests.
  const cells: { image: Buffer; caption: Paragraph[] }[] = [];
  for (const photo of photos) {
    const image = await scaleJpeg(photo.filePath, IMAGE_EDGE_PX, IMAGE_QUALITY);
    cells.push({ image, caption: buildCaption(photo, report) });
  }
  const height =
    FRAME_SIZE +
    CAPTION_GAP +
    Math.max(...cells.map(({ caption }) => measureParagraphs(pdf, caption, FRAME_SIZE)));
  if (photos[0] === report.photos[0]) {
    drawHeading(pdf, 'Photos', ROW_GAP + height);
  }
  pdf.y += ROW_GAP;
  ensureSpace(pdf, height);
  const top = pdf.y;
  cells.forEach(({ image, caption }, index) => {
    const left = PAGE.margin + index * (FRAME_SIZE + COLUMN_GAP);
    pdf.save().roundedRect(left, top, FRAME_SIZE, FRAME_SIZE, 8).clip();
    pdf.rect(left, top, FRAME_SIZE, FRAME_SIZE).fill(COLORS.page);
    pdf
      .image(image, left, top, { fit: [FRAME_SIZE, FRAME_SIZE], align: 'center', valign: 'center' })
      .restore();
    drawParagraphs(pdf, caption, left, top + FRAME_SIZE + CAPTION_GAP, FRAME_SIZE);
  });
  pdf.y = top + height;
}

/** Yields the document's bytes after each row, so that only one row of images is in memory. */
export async function* streamPhotoSection(
  pdf: Pdf,
  report: Report,
): AsyncGenerator<Buffer | string> {
  for (let offset = 0; offset < report.photos.length; offset += PHOTOS_PER_ROW) {
    await drawPhotoRow(pdf, report.photos.slice(offset, offset + PHOTOS_PER_ROW), report);
    yield pdf.read() ?? '';
  }
}
