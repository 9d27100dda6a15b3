import { eq, sql } from 'drizzle-orm';
import type { AssetWork } from '@/domain/assets/job-work';
import { localizeTemplate } from '@/domain/forms/format-answer';
import { isAfterApproval, listSubmissions } from '@/domain/forms/latest-surveys';
import { groupBy } from '@/domain/group-by';
import type { Candidate } from '@/domain/records/candidate';
import type { Job } from '@/domain/records/job';
import {
  findReturnedSurvey,
  type JobReview,
  type ReviewedSurvey,
} from '@/domain/review/job-review';
import { isAnyOf } from '@/services/database/json-sql';
import type { Db } from '@/services/database/local-database';
import { assets, jobAssets, violations, wifiDetails } from '@/services/database/record-tables';
import { listRecords } from '@/services/database/records';
import { compareCandidates } from '@/services/queries/site-detail';

export const JOB_REVIEW_ENTITIES = [
  'org',
  'site',
  'candidate',
  'job',
  'formTemplate',
  'surveyResponse',
  'asset',
  'wifiDetail',
  'jobAsset',
  'violation',
  'photo',
] as const;

type ReviewRecords = Omit<JobReview, 'photos'>;

// Each loader reads for all of `jobs` at once, and returns the lookup for one job.

async function loadSurveys(
  db: Db,
  jobs: readonly Job[],
): Promise<
  (job: Job, candidates: readonly Candidate[]) => Pick<JobReview, 'surveys' | 'hasLateSurvey'>
> {
  const jobIds = jobs.map(({ id }) => id);
  const surveys = listSubmissions(await listRecords(db, 'surveyResponse', 'jobId', jobIds));
  const templateIds = surveys.map(({ templateId }) => templateId);
  const templates = await listRecords(db, 'formTemplate', 'id', templateIds);
  const versionsByKey = groupBy(
    surveys.filter((survey) => !isAfterApproval(survey)),
    ({ jobId, candidateId }) => `${jobId}/${candidateId}`,
  );
  const lateJobIds = new Set(surveys.filter(isAfterApproval).map(({ jobId }) => jobId));

  function findSurvey(job: Job, candidate: Candidate): ReviewedSurvey | null {
    const versions = versionsByKey.get(`${job.id}/${candidate.id}`) ?? [];
    const [survey] = versions;
    const template = templates.find(({ id }) => id === survey?.templateId);
    return survey && template
      ? { survey, template, candidate, returnedSurvey: findReturnedSurvey(job, versions) }
      : null;
  }

  return (job, candidates) => ({
    surveys: candidates.flatMap((candidate) => findSurvey(job, candidate) ?? []),
    hasLateSurvey: lateJobIds.has(job.id),
  });
}

async function loadAssetWorks(db: Db, jobs: readonly Job[]): Promise<(job: Job) => AssetWork[]> {
  const jobIds = jobs.map(({ id }) => id);
  const rows = await db
    .select({
      jobId: jobAssets.jobId,
      action: jobAssets.action,
      asset: assets.data,
      wifiDetail: wifiDetails.data,
    })
    .from(jobAssets)
    .innerJoin(assets, eq(assets.id, jobAssets.assetId))
    .leftJoin(wifiDetails, eq(wifiDetails.id, assets.id))
    .where(isAnyOf(jobAssets.jobId, jobIds))
    .orderBy(sql`${jobAssets.data} ->> 'updatedAt'`);
  const rowsByJobId = groupBy(rows, ({ jobId }) => jobId);

  return (job) => {
    const works = new Map<string, AssetWork>();
    for (const { asset, wifiDetail, action } of rowsByJobId.get(job.id) ?? []) {
      const earlierActions = works.get(asset.id)?.actions ?? [];
      works.set(asset.id, { asset, wifiDetail, actions: [...earlierActions, action] });
    }
    return [...works.values()];
  };
}

async function loadSites(
  db: Db,
  jobs: readonly Job[],
): Promise<(job: Job) => Pick<JobReview, 'org' | 'site' | 'candidates' | 'violations'> | null> {
  const siteIds = jobs.map(({ siteId }) => siteId);
  const orgIds = jobs.map(({ orgId }) => orgId);
  const [org] = await listRecords(db, 'org', 'id', orgIds);
  const sites = await listRecords(db, 'site', 'id', siteIds);
  const candidates = await listRecords(db, 'candidate', 'siteId', siteIds);
  const violationRows = await db
    .select({ violation: violations.data })
    .from(violations)
    .where(isAnyOf(violations.siteId, siteIds))
    .orderBy(violations.createdAt);
  const openViolations = violationRows
    .map(({ violation }) => violation)
    .filter(({ voidReason }) => voidReason === null);

  const sitesById = new Map(sites.map((site) => [site.id, site]));
  const candidatesBySiteId = groupBy(candidates.sort(compareCandidates), ({ siteId }) => siteId);
  const violationsBySiteId = groupBy(openViolations, ({ siteId }) => siteId);
  return ({ siteId }) => {
    const site = sitesById.get(siteId);
    if (!org || !site) {
      return null;
    }
    return {
      org,
      site,
      candidates: candidatesBySiteId.get(siteId) ?? [],
      violations: violationsBySiteId.get(siteId) ?? [],
    };
  };
}

function listPhotoParentIds(review: ReviewRecords): string[] {
  const parents = [
    review.job,
    ...review.surveys.flatMap(({ survey, returnedSurvey }) => [survey, returnedSurvey ?? survey]),
    ...review.assetWorks.map(({ asset }) => asset),
    ...review.violations,
  ];
  return [...new Set(parents.map(({ id }) => id))];
}

async function attachPhotos(db: Db, reviews: readonly ReviewRecords[]): Promise<JobReview[]> {
  const photos = await listRecords(db, 'photo', 'parentId', reviews.flatMap(listPhotoParentIds));
  const photosByParentId = groupBy(photos, ({ parentId }) => parentId);
  return reviews.map((review) => ({
    ...review,
    photos: listPhotoParentIds(review).flatMap((id) => photosByParentId.get(id) ?? []),
  }));
}

/** Omits a job whose site has not synced. The number of queries does not depend on `jobs`. */
export async function loadJobReviews(db: Db, jobs: readonly Job[]): Promise<JobReview[]> {
  const findSiteRecords = await loadSites(db, jobs);
  const getSurveyRecords = await loadSurveys(db, jobs);
  const listAssetWorks = await loadAssetWorks(db, jobs);

  const reviews = jobs.flatMap((job) => {
    const siteRecords = findSiteRecords(job);
    if (!siteRecords) {
      return [];
    }
    const surveyRecords = getSurveyRecords(job, siteRecords.candidates);
    return { ...siteRecords, ...surveyRecords, job, assetWorks: listAssetWorks(job) };
  });
  return attachPhotos(db, reviews);
}

/** The templates of the result are in `language`. */
export async function findJobReview(
  db: Db,
  jobId: string,
  language: string,
): Promise<JobReview | null> {
  const [review] = await loadJobReviews(db, await listRecords(db, 'job', 'id', [jobId]));
  if (!review) {
    return null;
  }
  const surveys = review.surveys.map((survey) => ({
    ...survey,
    template: localizeTemplate(survey.template, language),
  }));
  return { ...review, surveys };
}
