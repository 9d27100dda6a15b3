import type { Asset } from '@/domain/records/asset';
import { JOB_STATUSES, isSurveyJobType, type Job, type JobStatus } from '@/domain/records/job';
import { SUBMISSION_INPUT_FIELDS, submissionSchema } from '@/domain/records/submission';
import { isOfficeRole } from '@/domain/records/user';
import { notifyUsers } from '@/domain/rules/notification';
import { buildIdLookup } from '@/domain/rules/references';
import type { Rule, RuleContext, WriteRequest } from '@/domain/rules/rule';
import { RuleError, assertValid } from '@/domain/rules/rule-error';
import { evaluateSubmission } from '@/domain/rules/submission';

const TRANSITIONS: Record<JobStatus, readonly JobStatus[]> = {
  assigned: ['in_progress', 'cancelled'],
  in_progress: ['submitted', 'cancelled'],
  submitted: ['approved', 'returned', 'cancelled'],
  returned: ['in_progress', 'cancelled'],
  approved: [],
  cancelled: [],
};

export function canMoveJob(from: JobStatus, to: JobStatus): boolean {
  return TRANSITIONS[from].includes(to);
}

function checkTransition({ item }: WriteRequest<'job'>, current: Job): void {
  if (current.status === 'cancelled') {
    throw new RuleError('conflict', [{ code: 'job_cancelled' }]);
  }
  const status = JOB_STATUSES.find((candidate) => candidate === item.payload.status);
  assertValid(status !== undefined, { code: 'invalid_option', field: 'status' });
  if (!canMoveJob(current.status, status)) {
    throw new RuleError('bad_transition', [{ code: 'bad_transition', field: 'status' }]);
  }
}

function checkCrewTransition(request: WriteRequest<'job'>, current: Job): void {
  if (current.assigneeId !== request.actor.id) {
    throw new RuleError('conflict', [{ code: 'job_reassigned' }]);
  }
  checkTransition(request, current);
}

function isOrWasAssignee({ actor, current }: WriteRequest<'job'>): boolean {
  return current !== null && [current.assigneeId, ...current.formerAssigneeIds].includes(actor.id);
}

function hasWifiDevice({ records }: RuleContext, siteId: string): boolean {
  const devices = records
    .getRecords('asset', 'siteId', siteId)
    .filter(
      ({ type, status }) => status === 'active' && (type === 'cpe' || type === 'access_point'),
    );
  const hasDetails = ({ id }: Asset): boolean => records.peekRecord('wifiDetail', id) !== null;
  // Details that the same push added are cached, and save the query.
  if (!devices.some(hasDetails)) {
    records.assertLoaded(devices.flatMap(({ id }) => buildIdLookup('wifiDetail', 'id', id)));
  }
  return devices.some(hasDetails);
}

function assertWorkIsComplete(context: RuleContext, job: Job): void {
  if (isSurveyJobType(job.type)) {
    const surveys = context.records.getRecords('surveyResponse', 'jobId', job.id);
    const hasSubmittedSurvey = surveys.some(({ status }) => status === 'submitted');
    assertValid(hasSubmittedSurvey, { code: 'survey_required' });
  }
  if (job.type === 'wifi_install') {
    assertValid(hasWifiDevice(context, job.siteId), { code: 'wifi_device_required' });
  }
}

const startRule: Rule<'job'> = {
  isAllowed: isOrWasAssignee,
  checkState: checkCrewTransition,
  mutableFields: ['status'],
  ignoresUpdatedAt: true,
  // The next Submit must carry its own position. History keeps the values cleared here.
  apply: (_, next) => ({ ...next, ...submissionSchema.parse({}), failedVisitReason: null }),
};

const submitRule: Rule<'job'> = {
  isAllowed: isOrWasAssignee,
  checkState: checkCrewTransition,
  mutableFields: ['status', 'failedVisitReason', ...SUBMISSION_INPUT_FIELDS],
  ignoresUpdatedAt: true,
  apply(request, next) {
    const failedVisitReason = next.failedVisitReason?.trim() || null;
    if (failedVisitReason === null) {
      assertWorkIsComplete(request, next);
    }
    return {
      ...next,
      ...evaluateSubmission(request, next, next),
      failedVisitReason,
      submittedAt: request.item.updatedAt,
      submittedBy: request.actor.id,
    };
  },
  listLookups: (fields) => [
    ...buildIdLookup('org', 'id', fields.orgId),
    ...buildIdLookup('site', 'id', fields.siteId),
    ...(fields.type === 'wifi_install'
      ? buildIdLookup('asset', 'siteId', fields.siteId)
      : buildIdLookup('surveyResponse', 'jobId', fields.id)),
  ],
};

const reviewRule: Rule<'job'> = {
  isAllowed: ({ actor }) => isOfficeRole(actor.role),
  checkState: checkTransition,
  mutableFields: ['status', 'reviewNote'],
  ignoresUpdatedAt: true,
  apply(request, next) {
    const { actor, item } = request;
    // The note of an earlier review does not carry over to this one.
    const reviewNote = item.payload.reviewNote && next.reviewNote?.trim() ? next.reviewNote : null;
    assertValid(next.status !== 'returned' || reviewNote !== null, {
      code: 'required',
      field: 'reviewNote',
    });
    notifyUsers(request, [next.assigneeId], {
      kind: 'review',
      refId: next.id,
      jobStatus: next.status,
      text: reviewNote,
    });
    return { ...next, reviewNote, reviewedAt: item.updatedAt, reviewedBy: actor.id };
  },
};

/** For a status that no move leads to. `checkTransition` refuses every such write. */
const invalidMoveRule: Rule<'job'> = {
  isAllowed: () => true,
  checkState: checkTransition,
  mutableFields: ['status'],
};

export function selectJobMoveRule(status: unknown): Rule<'job'> {
  switch (status) {
    case 'in_progress':
      return startRule;
    case 'submitted':
      return submitRule;
    case 'approved':
    case 'returned':
    case 'cancelled':
      return reviewRule;
    default:
      return invalidMoveRule;
  }
}
