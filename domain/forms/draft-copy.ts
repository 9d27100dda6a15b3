import { isActivePhoto, type Photo } from '@/domain/records/photo';
import type { Answers, SurveyResponse } from '@/domain/records/survey-response';
import { buildCreate, type Write } from '@/domain/sync/write';

/** `values` without its lists of photo ids, which each submission writes anew. */
export function omitPhotoAnswers(values: Answers): Answers {
  return Object.fromEntries(Object.entries(values).filter(([, answer]) => !Array.isArray(answer)));
}

/** The writes for a new draft of `survey`, and for new photo records that share the stored files. */
export function buildDraftCopy(
  survey: SurveyResponse,
  photos: readonly Photo[],
  createId: () => string,
): [draft: Write, ...photos: Write[]] {
  const draftId = createId();
  const draft = buildCreate('surveyResponse', draftId, {
    jobId: survey.jobId,
    candidateId: survey.candidateId,
    candidateKind: survey.candidateKind,
    templateId: survey.templateId,
    templateVersion: survey.templateVersion,
    status: 'draft',
    values: omitPhotoAnswers(survey.values),
    repeatCounts: survey.repeatCounts,
    heightMethods: survey.heightMethods,
  });
  const photoCopies = photos.filter(isActivePhoto).map((photo) =>
    buildCreate('photo', createId(), {
      parentType: 'survey',
      parentId: draftId,
      fieldKey: photo.fieldKey,
      fileId: photo.fileId,
      caption: photo.caption,
      category: photo.category,
      source: photo.source,
      lat: photo.lat,
      lng: photo.lng,
      takenAt: photo.takenAt,
    }),
  );
  return [draft, ...photoCopies];
}
