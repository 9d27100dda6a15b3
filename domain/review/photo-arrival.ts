import { listVisibleQuestions } from '@/domain/forms/layout';
import { listCurrentPhotos, type JobReview, type ReviewedSurvey } from '@/domain/review/job-review';

type PhotoArrival = { readonly arrivedCount: number; readonly totalCount: number };

function listSubmittedPhotoIds({ template, survey }: ReviewedSurvey): string[] {
  return listVisibleQuestions(template, survey).flatMap(({ answerKey }) => {
    const answer = survey.values[answerKey];
    return Array.isArray(answer) ? answer.map((id) => id.toLowerCase()) : [];
  });
}

/** `totalCount` includes the photos that a survey lists but whose records have not synced. */
export function countPhotoArrival(review: JobReview): PhotoArrival {
  const photos = listCurrentPhotos(review);
  const recordedIds = new Set(review.photos.map(({ id }) => id));
  const unrecordedIds = review.surveys
    .flatMap(listSubmittedPhotoIds)
    .filter((id) => !recordedIds.has(id));
  return {
    arrivedCount: photos.filter(({ remoteUrl }) => remoteUrl !== null).length,
    totalCount: photos.length + unrecordedIds.length,
  };
}
