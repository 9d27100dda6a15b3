import { expect, it } from 'vitest';
import { countPhotoArrival } from '@/domain/review/photo-arrival';
import { buildJobReview, buildReviewPhoto, buildReviewedSurvey } from '@/test/support/job-review';

const surveys = [buildReviewedSurvey({ answers: { mountPhoto: ['photo'] } })];

it.each([
  ['is uploaded', [buildReviewPhoto()], 1, 1],
  ['has a record but no file', [buildReviewPhoto({ remoteUrl: null })], 0, 1],
  ['has no record yet', [], 0, 1],
  ['was voided', [buildReviewPhoto({ remoteUrl: null, voidReason: 'Blurred' })], 0, 0],
])('counts a submitted photo that %s', (_, photos, arrivedCount, totalCount) => {
  expect(countPhotoArrival(buildJobReview({ surveys, photos }))).toEqual({
    arrivedCount,
    totalCount,
  });
});
