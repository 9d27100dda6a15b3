import { getGeofenceRadiusM } from '@/domain/geo/geofence';
import { getPlannedPoint } from '@/domain/geo/point';
import type { JobStatus } from '@/domain/records/job';
import type { JobAssetAction } from '@/domain/records/job-asset';
import { formatDistance } from '@/domain/units/length';
import { formatCalendarDate, formatPosition } from '@/server/closeout/format-values';
import { drawFields, drawHeading, type Field } from '@/server/closeout/pdf/layout';
import { listSubmissionFields } from '@/server/closeout/pdf/submission-fields';
import { drawParagraphs, type Pdf } from '@/server/closeout/pdf/text';
import { COLORS, CONTENT_WIDTH, PAGE, TEXT_STYLES } from '@/server/closeout/pdf/theme';
import type { Report } from '@/server/closeout/report';

type Count = readonly [label: string, count: number];

const CARD = { height: 48, gap: 10, radius: 8, padding: 12 } as const;

const REVIEW_LABELS: Partial<Record<JobStatus, string>> = {
  approved: 'Approved by',
  returned: 'Returned by',
  cancelled: 'Cancelled by',
};

function listJobTypeCounts({ job, surveys, assets }: Report): Count[] {
  const countAssets = (action: JobAssetAction): number =>
    assets.filter(({ jobActions }) => jobActions.includes(action)).length;
  switch (job.type) {
    case 'asset_audit':
      return [
        ['Assets confirmed', countAssets('confirmed')],
        ['Assets missing', countAssets('missing')],
        ['Assets added', countAssets('added')],
      ];
    case 'wifi_install':
      return [
        ['Wi-Fi results', assets.filter(({ wifi }) => wifi).length],
        ['Assets', assets.length],
      ];
    default:
      return [
        ['Candidates surveyed', surveys.length],
        ['Assets', assets.length],
      ];
  }
}

function drawCountCards(pdf: Pdf, counts: readonly Count[]): void {
  const top = pdf.y + 20;
  const width = (CONTENT_WIDTH + CARD.gap) / counts.length - CARD.gap;
  counts.forEach(([label, count], index) => {
    const left = PAGE.margin + index * (width + CARD.gap);
    const paragraphs = [
      { ...TEXT_STYLES.label, text: label },
      { ...TEXT_STYLES.heading, size: 16, text: String(count) },
    ];
    pdf.roundedRect(left, top, width, CARD.height, CARD.radius).fill(COLORS.page);
    drawParagraphs(pdf, paragraphs, left + CARD.padding, top + 8, width - CARD.padding);
  });
  pdf.y = top + CARD.height;
}

function listJobFields({ org, site, job, getUserName, formatInstant }: Report): Field[] {
  const reviewLabel = REVIEW_LABELS[job.status];
  const remarks: Field[] = [
    { label: 'Why the visit failed', text: job.failedVisitReason, color: COLORS.warning },
    { label: 'Job notes', text: job.notes },
    { label: 'Review note', text: job.reviewNote },
  ];
  return [
    {
      label: 'Assigned to',
      text: getUserName(job.assigneeId),
      note: `Due ${formatCalendarDate(job.dueDate)}`,
    },
    {
      label: 'Submitted by',
      text: getUserName(job.submittedBy),
      note: job.submittedAt && formatInstant(job.submittedAt),
    },
    reviewLabel
      ? {
          label: reviewLabel,
          text: getUserName(job.reviewedBy),
          note: job.reviewedAt && formatInstant(job.reviewedAt),
        }
      : { label: 'Approval', text: 'Not yet approved', color: COLORS.warning },
    {
      label: 'Planned site position',
      text: formatPosition(getPlannedPoint(site)),
      note: `Geofence radius ${formatDistance(getGeofenceRadiusM(site, org), org.units)}`,
    },
    ...listSubmissionFields(job, org.units),
    ...remarks.filter(({ text }) => text),
  ];
}

export async function drawSummarySection(pdf: Pdf, report: Report): Promise<void> {
  drawCountCards(pdf, [
    ...listJobTypeCounts(report),
    ['Violations', report.violations.length],
    ['Photos', report.photos.length],
  ]);
  drawHeading(pdf, 'Job');
  await drawFields(pdf, listJobFields(report));
}
