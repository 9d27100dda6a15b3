import { and, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { getPlannedPoint, toPoint } from '@/domain/geo/point';
import type { Job } from '@/domain/records/job';
import type { SurveyResponse } from '@/domain/records/survey-response';
import type { Candidate } from '@/domain/records/candidate';
import type { Database, Transaction } from '@/server/database/connection';
import { getRecordColumns } from '@/server/database/record-tables';
import { formTemplates, jobs, surveyResponses } from '@/server/database/schema/jobs';
import { users } from '@/server/database/schema/orgs';
import { candidates, sites } from '@/server/database/schema/sites';
import { isAnyOf, isInScope, type ExportScope } from '@/server/exports/export-scope';
import {
  buildExportTable,
  type ColumnDefinition,
  type ExportTable,
} from '@/server/exports/export-table';
import {
  listAnswerColumns,
  readAnswers,
  type ExportedAnswers,
} from '@/server/exports/subjects/answer-columns';
import {
  PARENT_SITE_COLUMNS,
  SITE_SELECTION,
  type SelectedSite,
} from '@/server/exports/subjects/sites';

type JoinedSurvey = SurveyResponse & {
  readonly site: SelectedSite;
  readonly candidate: Pick<Candidate, 'label' | 'surveyedLat' | 'surveyedLng'>;
  readonly job: Pick<Job, 'type' | 'status'>;
  readonly authorName: string;
};

const COLUMNS: readonly ColumnDefinition<JoinedSurvey>[] = [
  ...PARENT_SITE_COLUMNS,
  ['candidate', 'Candidate', ({ candidate }) => candidate.label],
  ['jobType', 'Job type', ({ job }) => job.type],
  ['jobStatus', 'Job status', ({ job }) => job.status],
  ['templateVersion', 'Form version', (survey) => survey.templateVersion],
  ['submittedBy', 'Submitted by', (survey) => survey.authorName],
  ['submittedAt', 'Submitted (UTC)', (survey) => new Date(survey.submittedAt ?? survey.updatedAt)],
  ['lat', 'Latitude', (survey) => survey.lat],
  ['lng', 'Longitude', (survey) => survey.lng],
  ['gpsAccuracyM', 'GPS accuracy (m)', (survey) => survey.gpsAccuracyM],
  ['insideGeofence', 'Inside geofence', (survey) => survey.insideGeofence],
  ['overrideReason', 'Override reason', (survey) => survey.overrideReason],
  ['surveyedLat', 'Surveyed latitude', ({ candidate }) => candidate.surveyedLat],
  ['surveyedLng', 'Surveyed longitude', ({ candidate }) => candidate.surveyedLng],
  ['id', 'Record ID', (survey) => survey.id],
];

/** `listLatestSubmissions` in SQL, which avoids loading every survey. */
function listLatestIds(database: Database, isExported: SQL | undefined): Promise<{ id: string }[]> {
  const { id, jobId, candidateId, updatedAt } = surveyResponses;
  return database
    .selectDistinctOn([sites.codeKey, jobId, candidateId], { id })
    .from(surveyResponses)
    .innerJoin(sites, eq(sites.id, surveyResponses.siteId))
    .where(isExported)
    .orderBy(sites.codeKey, jobId, candidateId, desc(updatedAt));
}

async function loadMaxRepeatCounts(
  database: Database,
  isExported: SQL | undefined,
): Promise<SurveyResponse['repeatCounts']> {
  const { rows } = await database.execute<{ key: string; count: number }>(
    sql`select key, max(value::integer) as count
      from ${surveyResponses}, json_each_text(${surveyResponses.repeatCounts})
      where ${isExported} group by key`,
  );
  return Object.fromEntries(rows.map(({ key, count }) => [key, count]));
}

function loadSurveys(transaction: Transaction, ids: readonly string[]): Promise<JoinedSurvey[]> {
  const { label, surveyedLat, surveyedLng } = candidates;
  return transaction
    .select({
      ...getRecordColumns(surveyResponses),
      site: SITE_SELECTION,
      candidate: { label, surveyedLat, surveyedLng },
      job: { type: jobs.type, status: jobs.status },
      authorName: users.name,
    })
    .from(surveyResponses)
    .innerJoin(sites, eq(sites.id, surveyResponses.siteId))
    .innerJoin(candidates, eq(candidates.id, surveyResponses.candidateId))
    .innerJoin(jobs, eq(jobs.id, surveyResponses.jobId))
    .innerJoin(users, eq(users.id, surveyResponses.authorId))
    .where(isAnyOf(surveyResponses.id, ids));
}

export async function openSurveyTable(
  database: Database,
  scope: ExportScope,
): Promise<ExportTable> {
  const isExported = and(
    isInScope(surveyResponses, scope),
    eq(surveyResponses.status, 'submitted'),
    sql`'after_approval' <> all(${surveyResponses.flags})`,
  );
  // The ids are read first, so that the columns cover every survey among them.
  const ids = await listLatestIds(database, isExported);
  const repeatCounts = await loadMaxRepeatCounts(database, isExported);
  const usedTemplateIds = database
    .select({ id: surveyResponses.templateId })
    .from(surveyResponses)
    .where(isExported);
  const templates = await database
    .select()
    .from(formTemplates)
    .where(inArray(formTemplates.id, usedTemplateIds))
    .orderBy(formTemplates.type, desc(formTemplates.version));

  function attachAnswers(survey: JoinedSurvey): JoinedSurvey & { answers: ExportedAnswers } {
    const template = templates.find(({ id }) => id === survey.templateId);
    if (!template) {
      throw new Error(`Template ${survey.templateId} of survey ${survey.id} was not loaded.`);
    }
    return { ...survey, answers: readAnswers(template, survey) };
  }

  return buildExportTable<ReturnType<typeof attachAnswers>>(database, {
    title: 'Surveys',
    columns: [...COLUMNS, ...listAnswerColumns(templates, repeatCounts, COLUMNS)],
    ids,
    loadRows: async (transaction, batchIds) =>
      (await loadSurveys(transaction, batchIds)).map(attachAnswers),
    getTitle: ({ site, candidate }) => `${site.code} ${candidate.label}`,
    getPoint: (survey) => toPoint(survey.lat, survey.lng) ?? getPlannedPoint(survey.site),
  });
}
