import type { JobStatus } from '@/domain/records/job';
import labels from '@/locales/en/labels.json';
import { joinDetails } from '@/server/closeout/format-values';
import { drawRule } from '@/server/closeout/pdf/layout';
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
import type { Report } from '@/server/closeout/report';

const STATUS_COLORS: Record<JobStatus, string> = {
  assigned: COLORS.secondary,
  in_progress: COLORS.blue,
  submitted: COLORS.blue,
  returned: COLORS.warning,
  approved: COLORS.success,
  cancelled: COLORS.error,
};

const PILL = { top: 34, width: 84, height: 22, radius: 7 } as const;
const TITLE_TOP = 74;
const PAGE_NUMBER_WIDTH = 90;

export function drawBanner(pdf: Pdf, { org, site, job }: Report): void {
  const subtitle = joinDetails([
    site.code,
    labels.jobType[job.type],
    job.failedVisitReason && 'Failed visit',
  ]);
  const titles: Paragraph[] = [
    { ...TEXT_STYLES.subheading, color: COLORS.brightBlue, text: 'Close-out package' },
    { ...TEXT_STYLES.title, text: site.name, maxLineCount: 3 },
    { ...TEXT_STYLES.body, size: 12, color: COLORS.hairline, text: subtitle },
  ];
  const bottom = TITLE_TOP + measureParagraphs(pdf, titles, CONTENT_WIDTH) + 22;
  pdf.rect(0, 0, PAGE.width, bottom).fill(COLORS.ink);
  pdf.rect(0, bottom, PAGE.width, 3).fill(COLORS.brightBlue);

  const whiteLine = { ...TEXT_STYLES.strong, color: COLORS.white, maxLineCount: 1 };
  const pillLeft = PAGE.margin + CONTENT_WIDTH - PILL.width;
  drawParagraphs(
    pdf,
    [{ ...whiteLine, size: 12, text: org.name }],
    PAGE.margin,
    PILL.top + 4,
    CONTENT_WIDTH - PILL.width - 12,
  );
  pdf
    .roundedRect(pillLeft, PILL.top, PILL.width, PILL.height, PILL.radius)
    .fill(STATUS_COLORS[job.status]);
  drawParagraphs(
    pdf,
    [{ ...whiteLine, text: labels.jobStatus[job.status], align: 'center' }],
    pillLeft,
    PILL.top + 5,
    PILL.width,
  );
  drawParagraphs(pdf, titles, PAGE.margin, TITLE_TOP, CONTENT_WIDTH);
  pdf.y = bottom + 3;
}

/** Call last, when the page count is known. */
export function drawFooters(pdf: Pdf, { site, job, formatInstant }: Report): void {
  const { count: pageCount } = pdf.bufferedPageRange();
  const line = { ...TEXT_STYLES.label, maxLineCount: 1 };
  const text = joinDetails([
    site.code,
    labels.jobType[job.type],
    `Made with Mastline on ${formatInstant(new Date().toISOString())}`,
  ]);
  const top = CONTENT_BOTTOM + 18;
  for (let index = 0; index < pageCount; index += 1) {
    pdf.switchToPage(index);
    drawRule(pdf, top - 6);
    drawParagraphs(pdf, [{ ...line, text }], PAGE.margin, top, CONTENT_WIDTH - PAGE_NUMBER_WIDTH);
    drawParagraphs(
      pdf,
      [{ ...line, text: `Page ${index + 1} of ${pageCount}`, align: 'right' }],
      PAGE.margin,
      top,
      CONTENT_WIDTH,
    );
  }
}
