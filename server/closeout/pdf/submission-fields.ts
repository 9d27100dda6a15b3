import { toPoint } from '@/domain/geo/point';
import type { UnitSystem } from '@/domain/records/org';
import type { Submission } from '@/domain/records/submission';
import { formatDistance } from '@/domain/units/length';
import labels from '@/locales/en/labels.json';
import { formatPosition, joinDetails } from '@/server/closeout/format-values';
import type { Field } from '@/server/closeout/pdf/layout';
import { COLORS } from '@/server/closeout/pdf/theme';

export function describeGpsFix(
  { gpsAccuracyM, gpsMocked }: Pick<Submission, 'gpsAccuracyM' | 'gpsMocked'>,
  units: UnitSystem,
): string {
  return joinDetails([
    gpsAccuracyM !== null && `GPS ±${formatDistance(gpsAccuracyM, units)}`,
    gpsMocked && 'Mock location',
  ]);
}

/** Where a job or a survey was submitted. Empty until it is. */
export function listSubmissionFields(submission: Submission, units: UnitSystem): Field[] {
  const { lat, lng, insideGeofence, distanceM, overrideReason, flags } = submission;
  if (insideGeofence === null) {
    return [];
  }
  return [
    {
      label: 'Submitted from',
      text: formatPosition(toPoint(lat, lng)),
      note: describeGpsFix(submission, units),
    },
    {
      label: 'Geofence',
      text: insideGeofence ? 'Inside' : 'Outside',
      color: insideGeofence ? COLORS.success : COLORS.warning,
      note: distanceM === null ? null : `${formatDistance(distanceM, units)} from the site`,
    },
    ...(overrideReason ? [{ label: 'Override reason', text: overrideReason }] : []),
    ...flags.map((flag) => ({
      label: 'Flag',
      text: labels.submissionFlag[flag],
      color: COLORS.warning,
    })),
  ];
}
