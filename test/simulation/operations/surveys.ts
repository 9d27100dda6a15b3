import { buildDraftCopy } from '@/domain/forms/draft-copy';
import { buildDelete, buildUpdate } from '@/domain/sync/write';
import { listRecords } from '@/services/database/records';
import { PLANNED_POINT } from '@/test/simulation/operations/office';
import type { Operation, StepContext, Weighted } from '@/test/simulation/step-context';
import { SITE_POINT } from '@/test/support/push-items';

export const IS_DRAFT = `status = 'draft' and deletedAt is null`;

function chooseOwnJob(context: StepContext, condition: string) {
  return context.chooseRecord('job', `assigneeId = '${context.user.id}' and ${condition}`);
}

function buildSubmission(context: StepContext) {
  return { overrideReason: context.createMarker(), status: 'submitted', ...SITE_POINT } as const;
}

export const CREW_OPERATIONS: Weighted<Operation> = {
  startJob: [
    4,
    async (context) => {
      const job = await chooseOwnJob(context, `status in ('assigned', 'returned')`);
      return [buildUpdate('job', job, { status: 'in_progress' })];
    },
  ],
  submitJob: [
    4,
    async (context) => {
      const job = await chooseOwnJob(context, `status = 'in_progress'`);
      const failedVisitReason = context.chooseValue([null, 'The gate was locked']);
      return [buildUpdate('job', job, { ...buildSubmission(context), failedVisitReason })];
    },
  ],
  createDraft: [
    4,
    async (context) => {
      const job = await chooseOwnJob(context, `type in ('cbrs_survey', 'hmno_survey')`);
      const template = await context.chooseRecord(
        'formTemplate',
        `type = '${job.type}' and version > 1`,
      );
      const candidate = await context.chooseRecord('candidate', `siteId = '${job.siteId}'`);
      return [
        context.buildCreate('surveyResponse', {
          values: { note: context.createMarker() },
          jobId: job.id,
          candidateId: candidate.id,
          templateId: template.id,
          templateVersion: template.version,
        }),
      ];
    },
  ],
  autosaveDraft: [
    14,
    async (context) => {
      const draft = await context.chooseRecord('surveyResponse', IS_DRAFT);
      return [
        buildUpdate('surveyResponse', draft, {
          values: { note: context.ledger.appendMarker(draft.values.note) },
        }),
      ];
    },
  ],
  submitSurvey: [
    3,
    async (context) => [
      buildUpdate(
        'surveyResponse',
        await context.chooseRecord('surveyResponse', IS_DRAFT),
        buildSubmission(context),
      ),
    ],
  ],
  deleteDraft: [
    1,
    async (context) => [
      buildDelete('surveyResponse', (await context.chooseRecord('surveyResponse', IS_DRAFT)).id),
    ],
  ],
  copySurvey: [
    1,
    async (context) => {
      const { store } = context.session;
      const survey = await context.chooseRecord(
        'surveyResponse',
        `status = 'submitted' and authorId = '${context.user.id}'`,
      );
      return buildDraftCopy(
        survey,
        await listRecords(store.db, 'photo', 'parentId', [survey.id]),
        store.createId,
      );
    },
  ],
};

export const CANDIDATE_OPERATIONS: Weighted<Operation> = {
  addAlternate: [
    2,
    async (context) => {
      const { id: siteId } = await context.chooseRecord('site');
      return [
        context.buildCreate('candidate', {
          siteId,
          kind: 'alternate',
          label: 'A',
          ...PLANNED_POINT,
        }),
      ];
    },
  ],
  captureLocation: [
    2,
    async (context) => [
      buildUpdate('candidate', await context.chooseRecord('candidate'), {
        gpsAccuracyM: context.chooseIndex(1_000_000_000) / 20_000_000,
        surveyedLat: SITE_POINT.lat,
        surveyedLng: SITE_POINT.lng,
      }),
    ],
  ],
  promoteAlternate: [
    2,
    async (context) => {
      const alternate = await context.chooseRecord('candidate', `kind = 'alternate'`);
      const primary = await context.chooseRecord(
        'candidate',
        `kind = 'primary' and siteId = '${alternate.siteId}'`,
      );
      return [
        [
          buildUpdate('candidate', primary, { kind: 'alternate' }),
          buildUpdate('candidate', alternate, { kind: 'primary' }),
        ],
      ];
    },
  ],
};
