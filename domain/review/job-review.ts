import type { AssetWork } from '@/domain/assets/job-work';
import { buildAnswerReport, type ReportRow } from '@/domain/forms/answer-report';
import { listSubmissions } from '@/domain/forms/latest-surveys';
import type { Candidate } from '@/domain/records/candidate';
import type { FormTemplate } from '@/domain/records/form-template';
import type { Job } from '@/domain/records/job';
import type { Org } from '@/domain/records/org';
import { isActivePhoto, type Photo } from '@/domain/records/photo';
import type { Site } from '@/domain/records/site';
import type { SurveyResponse } from '@/domain/records/survey-response';
import type { Violation } from '@/domain/records/violation';

export type ReviewedSurvey = {
  /** The candidate's latest submission. */
  readonly survey: SurveyResponse;
  readonly returnedSurvey: SurveyResponse | null;
  readonly candidate: Candidate;
  readonly template: FormTemplate;
};

/** The records that a reviewer reads for one job. */
export type JobReview = {
  readonly org: Org;
  readonly job: Job;
  readonly site: Site;
  /** The primary first. `surveys` has the same order. */
  readonly candidates: readonly Candidate[];
  readonly surveys: readonly ReviewedSurvey[];
  /** A survey arrived after the job was approved. `surveys` omits it. */
  readonly hasLateSurvey: boolean;
  /** Only the assets that the job worked on. */
  readonly assetWorks: readonly AssetWork[];
  /** The site's open violations. */
  readonly violations: readonly Violation[];
  /** Of the job and of the records above, including voided photos. */
  readonly photos: readonly Photo[];
};

export type LabeledAnswer = ReportRow & {
  /** The field's label, after the instance name in a repeating section. */
  readonly label: string;
};

/**
 * The submission among `candidateSurveys` that the office returned. Null unless `job` is being
 * corrected or awaits another review: only then is `reviewedAt` the time of a return.
 */
export function findReturnedSurvey(
  { status, reviewedAt }: Job,
  candidateSurveys: readonly SurveyResponse[],
): SurveyResponse | null {
  if (reviewedAt === null || (status !== 'submitted' && status !== 'in_progress')) {
    return null;
  }
  return listSubmissions(candidateSurveys).find(({ updatedAt }) => updatedAt <= reviewedAt) ?? null;
}

/** The answers in form order, with those that differ from `returnedSurvey` marked. */
export function listAnswers(
  { survey, returnedSurvey, template }: ReviewedSurvey,
  photos: readonly Photo[],
): LabeledAnswer[] {
  const attachPhotos = (version: SurveyResponse): SurveyResponse & { photos: Photo[] } => ({
    ...version,
    photos: photos.filter((photo) => photo.parentId === version.id && isActivePhoto(photo)),
  });
  const report = buildAnswerReport(
    template,
    attachPhotos(survey),
    returnedSurvey ? attachPhotos(returnedSurvey) : undefined,
  );
  return report.flatMap(({ section, instanceIndex, rows }) => {
    const prefix = section?.repeatLabel ? `${section.repeatLabel} ${instanceIndex + 1}: ` : '';
    return rows.map((row) => ({ ...row, label: `${prefix}${row.field.label}` }));
  });
}

/** The active photos of `review`, without those of superseded submissions. */
export function listCurrentPhotos({ photos, surveys }: JobReview): Photo[] {
  const surveyIds = surveys.map(({ survey }) => survey.id);
  return photos
    .filter(isActivePhoto)
    .filter(({ parentType, parentId }) => parentType !== 'survey' || surveyIds.includes(parentId));
}
