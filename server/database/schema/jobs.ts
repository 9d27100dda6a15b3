import {
  boolean,
  check,
  date,
  doublePrecision,
  foreignKey,
  index,
  integer,
  json,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { FormTemplate } from '@/domain/records/form-template';
import { JOB_STATUSES, JOB_TYPES } from '@/domain/records/job';
import { SUBMISSION_FLAGS } from '@/domain/records/submission';
import { SURVEY_STATUSES, type SurveyResponse } from '@/domain/records/survey-response';
import { createStampIndex, instant, isPosition, recordColumns } from '@/server/database/columns';
import { orgs, users } from '@/server/database/schema/orgs';
import { candidateKind, candidates, sites } from '@/server/database/schema/sites';

export const jobType = pgEnum('job_type', JOB_TYPES);
export const jobStatus = pgEnum('job_status', JOB_STATUSES);
export const submissionFlag = pgEnum('submission_flag', SUBMISSION_FLAGS);
export const surveyStatus = pgEnum('survey_status', SURVEY_STATUSES);

const submissionColumns = {
  lat: doublePrecision(),
  lng: doublePrecision(),
  gpsAccuracyM: doublePrecision(),
  gpsMocked: boolean().notNull(),
  overrideReason: text(),
  insideGeofence: boolean(),
  distanceM: doublePrecision(),
  flags: submissionFlag().array().notNull(),
  submittedAt: instant(),
};

export const jobs = pgTable(
  'jobs',
  {
    ...recordColumns,
    siteId: uuid()
      .notNull()
      .references(() => sites.id),
    type: jobType().notNull(),
    assigneeId: uuid()
      .notNull()
      .references(() => users.id),
    formerAssigneeIds: uuid().array().notNull(),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    dueDate: date().notNull(),
    status: jobStatus().notNull(),
    notes: text().notNull(),
    ...submissionColumns,
    failedVisitReason: text(),
    submittedBy: uuid().references(() => users.id),
    reviewNote: text(),
    reviewedAt: instant(),
    reviewedBy: uuid().references(() => users.id),
  },
  (table) => [
    createStampIndex(table, 'jobs'),
    index('jobs_site_index').on(table.siteId),
    check('jobs_position', isPosition(table.lat, table.lng)),
  ],
);

export const formTemplates = pgTable(
  'form_templates',
  {
    ...recordColumns,
    type: jobType().notNull(),
    version: integer().notNull(),
    sections: json().$type<FormTemplate['sections']>().notNull(),
    fields: json().$type<FormTemplate['fields']>().notNull(),
    translations: json().$type<FormTemplate['translations']>().notNull(),
  },
  (table) => [
    createStampIndex(table, 'form_templates'),
    unique('form_templates_version_unique').on(table.type, table.orgId, table.version),
    foreignKey({ columns: [table.orgId], foreignColumns: [orgs.id] }),
  ],
);

export const surveyResponses = pgTable(
  'survey_responses',
  {
    ...recordColumns,
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    siteId: uuid().references(() => sites.id),
    candidateId: uuid()
      .notNull()
      .references(() => candidates.id),
    candidateKind: candidateKind(),
    templateId: uuid()
      .notNull()
      .references(() => formTemplates.id),
    templateVersion: integer().notNull(),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    status: surveyStatus().notNull(),
    values: json().$type<SurveyResponse['values']>().notNull(),
    repeatCounts: json().$type<SurveyResponse['repeatCounts']>().notNull(),
    heightMethods: json().$type<SurveyResponse['heightMethods']>().notNull(),
    ...submissionColumns,
    deletedAt: instant(),
  },
  (table) => [
    createStampIndex(table, 'survey_responses'),
    index('survey_responses_job_index').on(table.jobId),
    check('survey_responses_position', isPosition(table.lat, table.lng)),
  ],
);
