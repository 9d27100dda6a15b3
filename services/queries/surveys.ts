import { and, eq, isNull, sql } from 'drizzle-orm';
import { getSurveyProgress, type SurveyProgress } from '@/domain/forms/survey-progress';
import type { Candidate } from '@/domain/records/candidate';
import type { FormTemplate } from '@/domain/records/form-template';
import type { Job } from '@/domain/records/job';
import type { Site } from '@/domain/records/site';
import type { SurveyResponse } from '@/domain/records/survey-response';
import type { Db } from '@/services/database/local-database';
import { violations } from '@/services/database/record-tables';
import { findRecord, listRecords } from '@/services/database/records';

/** The records around a survey. It holds no answers, so an autosave leaves it equal. */
export type SurveyContext = {
  readonly surveyId: string;
  readonly status: SurveyResponse['status'];
  readonly template: FormTemplate;
  readonly site: Site;
  readonly candidate: Candidate;
  /** Null for a user who may read the submitted survey but not its job. */
  readonly job: Job | null;
};

export async function findSurveyContext(db: Db, surveyId: string): Promise<SurveyContext | null> {
  const survey = await findRecord(db, 'surveyResponse', surveyId);
  if (!survey || survey.deletedAt !== null) {
    return null;
  }
  const template = await findRecord(db, 'formTemplate', survey.templateId);
  const candidate = await findRecord(db, 'candidate', survey.candidateId);
  const site = candidate && (await findRecord(db, 'site', candidate.siteId));
  const job = await findRecord(db, 'job', survey.jobId);
  return template && candidate && site
    ? { surveyId, status: survey.status, template, site, candidate, job }
    : null;
}

/** The user's progress on each candidate of the job's site. */
export async function listCandidateProgress(
  db: Db,
  job: Job,
  userId: string,
): Promise<(SurveyProgress & { readonly candidate: Candidate })[]> {
  const candidates = await listRecords(db, 'candidate', 'siteId', [job.siteId]);
  const surveys = await listRecords(db, 'surveyResponse', 'jobId', [job.id]);
  return candidates.map((candidate) => ({
    ...getSurveyProgress(job, candidate.id, surveys, userId),
    candidate,
  }));
}

/** The candidate's open violation whose description starts with `descriptionPrefix`. */
export async function findViolationId(
  db: Db,
  { siteId, candidateId }: { readonly siteId: string; readonly candidateId: string },
  descriptionPrefix: string,
): Promise<string | null> {
  const [row] = await db
    .select({ id: violations.id })
    .from(violations)
    .where(
      and(
        eq(violations.siteId, siteId),
        eq(violations.candidateId, candidateId),
        isNull(violations.voidReason),
        sql`instr(${violations.data} ->> 'description', ${descriptionPrefix}) = 1`,
      ),
    )
    .limit(1);
  return row?.id ?? null;
}
