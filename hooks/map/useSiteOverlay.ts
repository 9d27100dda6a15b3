import { useMemo } from 'react';
import { GEOFENCE_COLORS, SURVEY_LINE_COLOR } from '@/constants/map-style';
import { getGeofenceRadiusM } from '@/domain/geo/geofence';
import { getPlannedPoint, toPoint } from '@/domain/geo/point';
import type { Candidate } from '@/domain/records/candidate';
import type { Site } from '@/domain/records/site';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useOrg } from '@/hooks/useOrg';
import { listRecords } from '@/services/database/records';
import type { MapCircle, MapLine } from '@/services/device/map';

const PLANNED_DOT_RADIUS_M = 2;

export type SiteOverlay = {
  readonly geofence: MapCircle;
  /** From the planned to the surveyed point of each candidate that has both. */
  readonly lines: readonly MapLine[];
  /** A dot at the planned end of each line. The candidate's pin stands at the other end. */
  readonly plannedDots: readonly MapCircle[];
  readonly candidates: readonly Candidate[];
};

function buildSurveyLines(candidates: readonly Candidate[]): MapLine[] {
  return candidates.flatMap((candidate) => {
    const surveyedPoint = toPoint(candidate.surveyedLat, candidate.surveyedLng);
    if (!surveyedPoint) {
      return [];
    }
    const points = [getPlannedPoint(candidate), surveyedPoint];
    return { key: candidate.id, points, color: SURVEY_LINE_COLOR };
  });
}

function buildPlannedDots(candidates: readonly Candidate[]): MapCircle[] {
  return candidates
    .filter(({ surveyedLat }) => surveyedLat !== null)
    .map((candidate) => ({
      key: candidate.id,
      center: getPlannedPoint(candidate),
      radiusM: PLANNED_DOT_RADIUS_M,
      strokeColor: SURVEY_LINE_COLOR,
      fillColor: SURVEY_LINE_COLOR,
    }));
}

/** What a map draws for `site`. Null without a site, and while it loads. */
export function useSiteOverlay(site: Site | null | undefined): SiteOverlay | null {
  const org = useOrg();
  const { data: candidates } = useLocalQuery({
    key: ['siteOverlay', site?.id],
    entities: ['candidate'],
    query: (db) => listRecords(db, 'candidate', 'siteId', site ? [site.id] : []),
  });
  return useMemo(() => {
    if (!site || !org || !candidates) {
      return null;
    }
    const geofence = {
      key: site.id,
      center: getPlannedPoint(site),
      radiusM: getGeofenceRadiusM(site, org),
      ...GEOFENCE_COLORS,
    };
    return {
      geofence,
      lines: buildSurveyLines(candidates),
      plannedDots: buildPlannedDots(candidates),
      candidates,
    };
  }, [site, org, candidates]);
}
