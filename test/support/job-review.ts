import { CBRS_TEMPLATE } from '@/domain/forms/built-in/templates';
import { submissionSchema } from '@/domain/records/submission';
import type { JobReview, ReviewedSurvey } from '@/domain/review/job-review';
import { SITE_POINT } from '@/test/support/push-items';
import { CBRS_ANSWERS } from '@/test/support/survey-answers';

const SUBMISSION = submissionSchema.parse({ ...SITE_POINT, insideGeofence: true, distanceM: 0 });

/** With no options, it has no findings. */
export function buildReviewedSurvey({
  answers = {},
  survey = {},
  candidate = {},
  template = CBRS_TEMPLATE,
} = {}) {
  const values = {
    ...CBRS_ANSWERS,
    antennaHeight: 5,
    overviewPhoto: [],
    mountPhoto: [],
    ...answers,
  };
  const heightMethods = { antennaHeight: 'ar' };
  return {
    template,
    survey: { id: 'survey', ...SUBMISSION, values, heightMethods, repeatCounts: {}, ...survey },
    returnedSurvey: null,
    candidate: { id: 'primary', surveyedLat: SITE_POINT.lat, gpsAccuracyM: 4, ...candidate },
  } as unknown as ReviewedSurvey;
}

export function buildReviewPhoto(fields: object = {}) {
  return {
    id: 'photo',
    fileId: 'file',
    parentType: 'survey',
    parentId: 'survey',
    fieldKey: 'mountPhoto',
    source: 'camera',
    ...SITE_POINT,
    remoteUrl: '/photos/photo',
    createdAt: '2027-01-05T00:00:00.000Z',
    voidReason: null,
    deletedAt: null,
    ...fields,
  } as JobReview['photos'][number];
}

/** Has only the fields that domain/review reads. With no options, it has no findings. */
export function buildJobReview({ job = {}, ...records }: Record<string, object> = {}) {
  return {
    org: { geofenceRadiusM: 150, clearanceMinimumsM: {} },
    site: { plannedLat: SITE_POINT.lat, plannedLng: SITE_POINT.lng, geofenceRadiusM: null },
    job: { ...SUBMISSION, createdAt: '2027-01-01T00:00:00.000Z', failedVisitReason: null, ...job },
    surveys: [buildReviewedSurvey()],
    assetWorks: [],
    photos: [],
    ...records,
  } as unknown as JobReview;
}
