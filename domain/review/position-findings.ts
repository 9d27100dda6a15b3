import { getGeofenceRadiusM } from '@/domain/geo/geofence';
import type { Submission } from '@/domain/records/submission';
import type { Finding, PositionSource } from '@/domain/review/finding';
import type { JobReview, ReviewedSurvey } from '@/domain/review/job-review';

/** The app accepts a fix up to 50 m, but one worse than this may be at the next pole or roof. */
const MAX_GOOD_ACCURACY_M = 20;

function checkFix(
  { gpsMocked, gpsAccuracyM }: Pick<Submission, 'gpsMocked' | 'gpsAccuracyM'>,
  source: PositionSource,
): Finding[] {
  const findings: Finding[] = gpsMocked ? [{ kind: 'mocked_gps', source }] : [];
  if (gpsAccuracyM !== null && gpsAccuracyM > MAX_GOOD_ACCURACY_M) {
    findings.push({ kind: 'poor_gps', source, accuracyM: gpsAccuracyM });
  }
  return findings;
}

function checkSubmission(submission: Submission, { site, org }: JobReview): Finding[] {
  const { insideGeofence, distanceM, overrideReason: reason } = submission;
  const fixFindings = checkFix(submission, 'submission');
  if (insideGeofence !== false || distanceM === null) {
    return fixFindings;
  }
  const radiusM = getGeofenceRadiusM(site, org);
  return [{ kind: 'outside_geofence', distanceM, radiusM, reason }, ...fixFindings];
}

function checkSurvey({ survey, candidate }: ReviewedSurvey, review: JobReview): Finding[] {
  // The last survey and its job are submitted with one fix, which is reported once.
  const sharesJobFix =
    survey.lat === review.job.lat &&
    survey.lng === review.job.lng &&
    survey.gpsAccuracyM === review.job.gpsAccuracyM &&
    survey.gpsMocked === review.job.gpsMocked;
  const findings: Finding[] = [
    ...(sharesJobFix ? [] : checkSubmission(survey, review)),
    ...checkFix(candidate, 'capture'),
  ];
  if (candidate.surveyedLat === null) {
    findings.push({ kind: 'location_not_captured' });
  }
  return findings.map((finding) => ({ ...finding, candidate }));
}

export function listPositionFindings(review: JobReview): Finding[] {
  const { job, surveys } = review;
  const flags = new Set([...job.flags, ...surveys.flatMap(({ survey }) => survey.flags)]);
  if (review.hasLateSurvey) {
    flags.add('after_approval');
  }
  return [
    ...checkSubmission(job, review),
    ...surveys.flatMap((survey) => checkSurvey(survey, review)),
    ...[...flags].map((flag): Finding => ({ kind: 'submission_flag', flag })),
  ];
}
