import { formatAssetName } from '@/domain/assets/asset-name';
import { getAuditResult, type AssetWork } from '@/domain/assets/job-work';
import { getSignalQuality } from '@/domain/assets/signal-quality';
import { listCbrsWarnings } from '@/domain/cbrs/warnings';
import { checkPlausibility } from '@/domain/forms/plausibility';
import { checkGeofence } from '@/domain/geo/geofence';
import { toPoint } from '@/domain/geo/point';
import { listShortfalls } from '@/domain/make-ready/check-clearances';
import type { Photo } from '@/domain/records/photo';
import type { Finding } from '@/domain/review/finding';
import {
  listAnswers,
  listCurrentPhotos,
  type JobReview,
  type ReviewedSurvey,
} from '@/domain/review/job-review';
import { listPositionFindings } from '@/domain/review/position-findings';

/** Assets and violations outlive a job, so they may have photos from earlier visits. */
function listVisitPhotos(review: JobReview): Photo[] {
  return listCurrentPhotos(review).filter(
    ({ parentType, createdAt }) =>
      parentType === 'survey' || parentType === 'install' || createdAt >= review.job.createdAt,
  );
}

function checkPhotoSources(review: JobReview): Finding[] {
  const photos = listVisitPhotos(review).filter(({ source }) => source === 'gallery');
  return photos.length > 0 ? [{ kind: 'gallery_photos', photos }] : [];
}

function checkPhotoPositions(review: JobReview): Finding[] {
  const distantPhotos = listVisitPhotos(review).flatMap((photo) => {
    const point = toPoint(photo.lat, photo.lng);
    const check = point && checkGeofence(point, review.site, review.org);
    return check && !check.isInside ? [{ photo, distanceM: check.distanceM }] : [];
  });
  const photos = distantPhotos.map(({ photo }) => photo);
  const maxDistanceM = Math.max(...distantPhotos.map(({ distanceM }) => distanceM));
  return photos.length > 0 ? [{ kind: 'distant_photos', photos, maxDistanceM }] : [];
}

function checkAnswers(reviewedSurvey: ReviewedSurvey, { org }: JobReview): Finding[] {
  const { template, survey, candidate } = reviewedSurvey;
  const warnings = listCbrsWarnings(template, survey);
  const shortfalls = listShortfalls(template, survey, org.clearanceMinimumsM);
  const findings = [
    ...warnings.map((warning): Finding => ({ kind: 'cbrs_warning', warning, candidate })),
    ...shortfalls.map((shortfall): Finding => ({ kind: 'shortfall', shortfall, candidate })),
  ];
  const names = listAnswers(reviewedSurvey, [])
    .filter(({ field, answer }) => checkPlausibility(field, answer) !== null)
    .map(({ label }) => label);
  return names.length > 0 ? [...findings, { kind: 'unusual_answers', names, candidate }] : findings;
}

function isMissing({ actions }: AssetWork): boolean {
  return getAuditResult(actions) === 'missing';
}

function hasWeakSignal({ asset, wifiDetail }: AssetWork): boolean {
  return (
    asset.status === 'active' &&
    wifiDetail !== null &&
    !['strong', 'good'].includes(getSignalQuality(wifiDetail.signalDbm))
  );
}

function reportAssets(
  kind: 'missing_assets' | 'weak_signal',
  works: readonly AssetWork[],
): Finding[] {
  const names = works.map(({ asset }) => `${formatAssetName(asset)} (${asset.serial})`);
  return names.length > 0 ? [{ kind, names }] : [];
}

function checkHeightMethods({ surveys, assetWorks }: JobReview): Finding[] {
  const surveyHeights = surveys.flatMap((reviewedSurvey) =>
    listAnswers(reviewedSurvey, [])
      .filter(({ field, answer }) => field.kind === 'height' && answer !== null)
      .map(({ label, answerKey }) => ({
        name: label,
        method: reviewedSurvey.survey.heightMethods[answerKey],
      })),
  );
  const assetHeights = assetWorks
    .filter(({ actions }) => actions.includes('added') || actions.includes('edited'))
    .filter(({ asset }) => asset.mountHeightM !== null || asset.deviceHeightM !== null)
    .map(({ asset }) => ({ name: formatAssetName(asset), method: asset.heightMethod }));

  const heights = [...surveyHeights, ...assetHeights];
  const names = heights.filter(({ method }) => method !== 'ar').map(({ name }) => name);
  const measuredCount = heights.length - names.length;
  return names.length > 0 ? [{ kind: 'typed_heights', names, measuredCount }] : [];
}

/** The findings for which `isFlag` holds, most serious first. */
export function listFlags(review: JobReview): Finding[] {
  const { job, surveys, assetWorks } = review;
  const reason = job.failedVisitReason;
  const installWorks = job.type === 'wifi_install' ? assetWorks : [];
  return [
    ...(reason === null ? [] : [{ kind: 'failed_visit', reason } as const]),
    ...listPositionFindings(review),
    ...checkPhotoPositions(review),
    ...checkPhotoSources(review),
    ...surveys.flatMap((survey) => checkAnswers(survey, review)),
    ...reportAssets('missing_assets', assetWorks.filter(isMissing)),
    ...reportAssets('weak_signal', installWorks.filter(hasWeakSignal)),
  ];
}

/** What a reviewer should check, most serious first. */
export function listFindings(review: JobReview): Finding[] {
  return [...listFlags(review), ...checkHeightMethods(review)];
}
