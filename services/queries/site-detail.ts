import type { Candidate } from '@/domain/records/candidate';
import type { Site } from '@/domain/records/site';
import type { SurveyResponse } from '@/domain/records/survey-response';
import type { Db } from '@/services/database/local-database';
import { surveyResponses } from '@/services/database/record-tables';
import { findRecord, listRecords } from '@/services/database/records';
import { and, eq, isNull } from 'drizzle-orm';
import { listJobs, type JobListItem } from '@/services/queries/jobs';

const MAX_JOB_COUNT = 200;

export type SiteDetail = {
  readonly site: Site;
  /** The primary, then the alternates by letter. */
  readonly candidates: readonly Candidate[];
  /** Most urgent first. */
  readonly jobItems: readonly JobListItem[];
  /** Submitted surveys and the user's drafts, newest first. */
  readonly surveys: readonly SurveyResponse[];
};

export function compareCandidates(first: Candidate, second: Candidate): number {
  return (
    Number(second.kind === 'primary') - Number(first.kind === 'primary') ||
    first.label.localeCompare(second.label)
  );
}

export async function findSiteDetail(db: Db, siteId: string): Promise<SiteDetail | null> {
  const site = await findRecord(db, 'site', siteId);
  if (!site) {
    return null;
  }
  const surveyRows = await db
    .select({ survey: surveyResponses.data })
    .from(surveyResponses)
    .where(and(eq(surveyResponses.siteId, siteId), isNull(surveyResponses.deletedAt)));
  // Saves `listJobs` a query for each status that no job of the site has.
  const statuses = (await listRecords(db, 'job', 'siteId', [siteId])).map(({ status }) => status);
  return {
    site,
    candidates: (await listRecords(db, 'candidate', 'siteId', [siteId])).sort(compareCandidates),
    jobItems: await listJobs(db, { siteId, statuses }, MAX_JOB_COUNT),
    surveys: surveyRows
      .map(({ survey }) => survey)
      .sort((first, second) => second.updatedAt.localeCompare(first.updatedAt)),
  };
}
