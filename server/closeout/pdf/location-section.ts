import {
  getBearingDegrees,
  getDistanceM,
  getPlannedPoint,
  toPoint,
  type Point,
} from '@/domain/geo/point';
import type { Candidate } from '@/domain/records/candidate';
import type { UnitSystem } from '@/domain/records/org';
import { formatDistance } from '@/domain/units/length';
import { formatCandidateName, formatPosition, joinDetails } from '@/server/closeout/format-values';
import { drawHeading, drawTable, type Value } from '@/server/closeout/pdf/layout';
import { PLAN_HEIGHT, drawSitePlan } from '@/server/closeout/pdf/site-plan';
import { describeGpsFix } from '@/server/closeout/pdf/submission-fields';
import type { Pdf } from '@/server/closeout/pdf/text';
import { COLORS } from '@/server/closeout/pdf/theme';
import type { Report } from '@/server/closeout/report';

const COLUMNS = [
  ['Candidate', 0.17],
  ['Planned', 0.3],
  ['Surveyed', 0.38],
  ['Offset', 0.15],
] as const;
const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
const PLAN_MARGIN = 10;

function formatOffset(planned: Point, surveyed: Point, units: UnitSystem): string {
  const distanceM = getDistanceM(planned, surveyed);
  const direction =
    COMPASS_POINTS[Math.round(getBearingDegrees(planned, surveyed) / 45) % COMPASS_POINTS.length];
  return `${formatDistance(distanceM, units)} ${distanceM < 1 ? '' : direction}`;
}

function buildCandidateRow(candidate: Candidate, { org, formatInstant }: Report): Value[] {
  const planned = getPlannedPoint(candidate);
  const surveyed = toPoint(candidate.surveyedLat, candidate.surveyedLng);
  const fixDetails = [
    describeGpsFix(candidate, org.units),
    candidate.surveyedAt && formatInstant(candidate.surveyedAt),
  ];
  return [
    { text: formatCandidateName(candidate), color: COLORS.ink },
    { text: formatPosition(planned) },
    { text: formatPosition(surveyed), note: joinDetails(fixDetails) },
    { text: surveyed && formatOffset(planned, surveyed, org.units) },
  ];
}

export async function drawLocationSection(pdf: Pdf, report: Report): Promise<void> {
  drawHeading(pdf, 'Planned and surveyed locations', PLAN_MARGIN + PLAN_HEIGHT);
  drawSitePlan(pdf, report, pdf.y + PLAN_MARGIN);
  await drawTable(
    pdf,
    COLUMNS,
    report.candidates.map((candidate) => buildCandidateRow(candidate, report)),
  );
}
