import { getGeofenceRadiusM } from '@/domain/geo/geofence';
import {
  getBearingDegrees,
  getDistanceM,
  getPlannedPoint,
  offsetPoint,
  toPoint,
  toRadians,
  type Point,
} from '@/domain/geo/point';
import type { Candidate } from '@/domain/records/candidate';
import type { UnitSystem } from '@/domain/records/org';
import { METRES_PER_FOOT } from '@/domain/units/length';
import { formatCandidateName } from '@/server/closeout/format-values';
import type { Closeout } from '@/server/closeout/load-closeout';
import { drawParagraphs, type Pdf } from '@/server/closeout/pdf/text';
import { COLORS, CONTENT_WIDTH, PAGE, TEXT_STYLES } from '@/server/closeout/pdf/theme';

type PagePoint = readonly [x: number, y: number];
type Projection = { readonly pointsPerMetre: number; project(point: Point): PagePoint };

export const PLAN_HEIGHT = 190;
const PLAN_PADDING = { x: 130, y: 28 } as const;
/** Keeps a few metres of GPS error from filling the plan. */
const MIN_SPAN_M = 40;
const MAX_SCALE_BAR_WIDTH = 90;
const LEGEND_LEFT = PAGE.margin + 14;
const LABEL_HEIGHT = 11;
const LABEL_WIDTH = 60;

function listCandidatePoints(candidate: Candidate): Point[] {
  const surveyedPoint = toPoint(candidate.surveyedLat, candidate.surveyedLng);
  return [getPlannedPoint(candidate), ...(surveyedPoint ? [surveyedPoint] : [])];
}

/** Fits `points` into the plan, north up, with true distances and bearings from `origin`. */
function createProjection(origin: Point, points: readonly Point[], top: number): Projection {
  function getOffset(point: Point): { eastM: number; northM: number } {
    const bearing = toRadians(getBearingDegrees(origin, point));
    const distanceM = getDistanceM(origin, point);
    return { eastM: distanceM * Math.sin(bearing), northM: distanceM * Math.cos(bearing) };
  }

  function getExtent(axis: 'eastM' | 'northM'): { spanM: number; centerM: number } {
    const offsets = points.map((point) => getOffset(point)[axis]);
    const [min, max] = [Math.min(...offsets), Math.max(...offsets)];
    return { spanM: Math.max(max - min, MIN_SPAN_M), centerM: (min + max) / 2 };
  }

  const [east, north] = [getExtent('eastM'), getExtent('northM')];
  const pointsPerMetre = Math.min(
    (CONTENT_WIDTH - 2 * PLAN_PADDING.x) / east.spanM,
    (PLAN_HEIGHT - 2 * PLAN_PADDING.y) / north.spanM,
  );
  return {
    pointsPerMetre,
    project(point) {
      const { eastM, northM } = getOffset(point);
      return [
        PAGE.width / 2 + (eastM - east.centerM) * pointsPerMetre,
        top + PLAN_HEIGHT / 2 - (northM - north.centerM) * pointsPerMetre,
      ];
    },
  };
}

function drawLabel(pdf: Pdf, text: string, [x, y]: PagePoint): void {
  drawParagraphs(
    pdf,
    [{ ...TEXT_STYLES.label, color: COLORS.ink, text, maxLineCount: 1 }],
    x + 10,
    y - 5,
    LABEL_WIDTH,
  );
}

function drawPlannedMarker(pdf: Pdf, center: PagePoint): void {
  pdf
    .circle(...center, 5.5)
    .lineWidth(1.2)
    .fillAndStroke(COLORS.white, COLORS.ink);
}

function drawGpsMarker(pdf: Pdf, center: PagePoint): void {
  pdf.circle(...center, 3.6).fill(COLORS.blue);
}

function drawGeofence(pdf: Pdf, center: PagePoint, radius: number): void {
  pdf.dash(3, { space: 2 }).lineWidth(0.8);
  pdf
    .circle(...center, radius)
    .fillAndStroke(COLORS.tint, COLORS.brightBlue)
    .undash();
}

function drawCandidates(pdf: Pdf, candidates: readonly Candidate[], { project }: Projection): void {
  const labelPoints: PagePoint[] = [];
  for (const candidate of candidates) {
    drawPlannedMarker(pdf, project(getPlannedPoint(candidate)));
  }
  for (const candidate of candidates) {
    const planned = project(getPlannedPoint(candidate));
    const surveyedPoint = toPoint(candidate.surveyedLat, candidate.surveyedLng);
    const surveyed = surveyedPoint && project(surveyedPoint);
    if (surveyed) {
      pdf
        .moveTo(...planned)
        .lineTo(...surveyed)
        .lineWidth(0.8)
        .stroke(COLORS.blue);
      drawGpsMarker(pdf, surveyed);
    }
    const [x, markerY] = surveyed && surveyed[0] > planned[0] ? surveyed : planned;
    let y = markerY;
    while (
      labelPoints.some(
        (other) => Math.abs(other[0] - x) < LABEL_WIDTH && Math.abs(other[1] - y) < LABEL_HEIGHT,
      )
    ) {
      y += 1;
    }
    labelPoints.push([x, y]);
    drawLabel(pdf, formatCandidateName(candidate), [x, y]);
  }
}

function drawLegend(pdf: Pdf, top: number, markerLabel: string): void {
  const getSlot = (index: number): PagePoint => [LEGEND_LEFT + 6, top + 18 + index * 16];
  drawPlannedMarker(pdf, getSlot(0));
  drawGpsMarker(pdf, getSlot(1));
  drawGeofence(pdf, getSlot(2), 5.5);
  ['Planned', markerLabel, 'Geofence'].forEach((text, index) =>
    drawLabel(pdf, text, getSlot(index)),
  );

  const arrowX = PAGE.margin + CONTENT_WIDTH - 30;
  pdf
    .polygon([arrowX, top + 12], [arrowX + 5, top + 28], [arrowX, top + 24], [arrowX - 5, top + 28])
    .fill(COLORS.ink);
  drawLabel(pdf, 'N', [arrowX - 2, top + 20]);
}

function drawScaleBar(pdf: Pdf, y: number, pointsPerMetre: number, units: UnitSystem): void {
  const pointsPerUnit = pointsPerMetre * (units === 'metric' ? 1 : METRES_PER_FOOT);
  const maxLength = MAX_SCALE_BAR_WIDTH / pointsPerUnit;
  const magnitude = 10 ** Math.floor(Math.log10(maxLength));
  const length = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxLength) ?? 1);
  const width = length * pointsPerUnit;
  pdf.rect(LEGEND_LEFT, y - 1, width, 2).fill(COLORS.ink);
  drawLabel(pdf, `${length.toLocaleString('en-US')} ${units === 'metric' ? 'm' : 'ft'}`, [
    LEGEND_LEFT + width - 4,
    y,
  ]);
}

/** Without a surveyed point, the plan shows the whole geofence and where the job was submitted. */
export function drawSitePlan(
  pdf: Pdf,
  { org, site, job, candidates }: Closeout,
  top: number,
): void {
  const origin = getPlannedPoint(site);
  const radiusM = getGeofenceRadiusM(site, org);
  const isSurveyed = candidates.some(({ surveyedLat }) => surveyedLat !== null);
  const submittedPoint = isSurveyed ? null : toPoint(job.lat, job.lng);
  const geofenceCorners = [-radiusM, radiusM].map((offsetM) =>
    offsetPoint(origin, offsetM, offsetM),
  );
  const points = [
    submittedPoint ?? origin,
    ...candidates.flatMap(listCandidatePoints),
    ...(isSurveyed ? [] : geofenceCorners),
  ];
  const projection = createProjection(origin, points, top);

  pdf.save().roundedRect(PAGE.margin, top, CONTENT_WIDTH, PLAN_HEIGHT, 8).clip();
  pdf.rect(PAGE.margin, top, CONTENT_WIDTH, PLAN_HEIGHT).fill(COLORS.page);
  drawGeofence(pdf, projection.project(origin), radiusM * projection.pointsPerMetre);
  pdf.restore();
  drawCandidates(pdf, candidates, projection);
  if (submittedPoint) {
    drawGpsMarker(pdf, projection.project(submittedPoint));
  }
  drawLegend(pdf, top, submittedPoint ? 'Submitted' : 'Surveyed');
  drawScaleBar(pdf, top + PLAN_HEIGHT - 16, projection.pointsPerMetre, org.units);
  pdf.y = top + PLAN_HEIGHT;
}
