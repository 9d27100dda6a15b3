import type { Severity, Violation } from '@/domain/records/violation';
import labels from '@/locales/en/labels.json';
import { formatCandidateName, joinDetails } from '@/server/closeout/format-values';
import { drawHeading, drawTable, type Value } from '@/server/closeout/pdf/layout';
import { formatPhotoReference } from '@/server/closeout/pdf/photo-section';
import type { Pdf } from '@/server/closeout/pdf/text';
import { COLORS } from '@/server/closeout/pdf/theme';
import type { Report } from '@/server/closeout/report';

const COLUMNS = [
  ['No.', 0.06],
  ['Category', 0.23],
  ['Severity', 0.12],
  ['Description', 0.59],
] as const;
const SEVERITY_COLORS: Record<Severity, string> = {
  low: COLORS.secondary,
  medium: COLORS.warning,
  high: COLORS.error,
};

function buildViolationRow(violation: Violation, index: number, report: Report): Value[] {
  const candidate = report.candidates.find(({ id }) => id === violation.candidateId);
  return [
    { text: String(index + 1) },
    {
      text: labels.violationCategory[violation.category],
      note: joinDetails([violation.reference, candidate ? formatCandidateName(candidate) : null]),
    },
    { text: labels.severity[violation.severity], color: SEVERITY_COLORS[violation.severity] },
    {
      text: violation.description,
      note: joinDetails([
        report.getUserName(violation.createdBy),
        report.formatInstant(violation.createdAt),
        formatPhotoReference(report.photos, violation.id),
      ]),
    },
  ];
}

export async function drawViolationSection(pdf: Pdf, report: Report): Promise<void> {
  if (report.violations.length > 0) {
    drawHeading(pdf, 'Make-ready violations');
    await drawTable(
      pdf,
      COLUMNS,
      report.violations.map((violation, index) => buildViolationRow(violation, index, report)),
    );
  }
}
