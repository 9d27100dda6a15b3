import labels from '@/locales/en/labels.json';
import type { CloseoutPhoto } from '@/server/closeout/load-photos';
import { drawAssetSections } from '@/server/closeout/pdf/asset-sections';
import { drawBanner, drawFooters } from '@/server/closeout/pdf/frame';
import { drawLocationSection } from '@/server/closeout/pdf/location-section';
import { streamPhotoSection } from '@/server/closeout/pdf/photo-section';
import { drawSummarySection } from '@/server/closeout/pdf/summary-section';
import { drawSurveySections } from '@/server/closeout/pdf/survey-sections';
import { FONT_MODULES, PAGE } from '@/server/closeout/pdf/theme';
import { drawViolationSection } from '@/server/closeout/pdf/violation-section';
import type { Report } from '@/server/closeout/report';

const TYPICAL_TEXT_BYTES = 30_000;
/** A photo in the PDF has half the edge of the stored one, and a lower quality. */
const TYPICAL_PHOTO_SIZE_RATIO = 0.22;

export function estimatePdfBytes(photos: readonly CloseoutPhoto[]): number {
  return photos.reduce(
    (sum, { byteCount }) => sum + Math.round(byteCount * TYPICAL_PHOTO_SIZE_RATIO),
    TYPICAL_TEXT_BYTES,
  );
}

export async function* generatePdf(report: Report): AsyncGenerator<Buffer | string> {
  const { org, site, job } = report;
  // Loaded on first use, because it adds much to the server's start-up time and memory.
  const { default: PDFDocument } = await import('pdfkit');
  const pdf = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    margins: { top: PAGE.margin, left: PAGE.margin, right: PAGE.margin, bottom: PAGE.bottomMargin },
    bufferPages: true,
    lang: 'en-US',
    info: {
      Title: `${site.code} ${labels.jobType[job.type]} close-out package`,
      Author: org.name,
      Creator: 'Mastline',
    },
  });
  for (const [name, fontModule] of Object.entries(FONT_MODULES)) {
    pdf.registerFont(name, require.resolve(fontModule));
  }

  drawBanner(pdf, report);
  await drawSummarySection(pdf, report);
  await drawLocationSection(pdf, report);
  await drawSurveySections(pdf, report);
  await drawAssetSections(pdf, report);
  await drawViolationSection(pdf, report);
  yield* streamPhotoSection(pdf, report);
  drawFooters(pdf, report);
  pdf.end();
  yield* pdf;
}
