import type { Job } from '@/domain/records/job';
import { isOfficeRole, type Actor } from '@/domain/records/user';
import { canMoveJob, selectJobMoveRule } from '@/domain/rules/job-move';
import { notifyUsers } from '@/domain/rules/notification';
import { buildIdLookup, requireRecord } from '@/domain/rules/references';
import type { Rule, WriteRequest } from '@/domain/rules/rule';
import { RuleError, assertValid } from '@/domain/rules/rule-error';
import type { Payload } from '@/domain/sync/protocol';
import { changesAnyField } from '@/domain/sync/write';

const DETAIL_FIELDS = ['siteId', 'type', 'assigneeId', 'dueDate', 'notes'] as const;
const REVIEW_STATUSES = ['approved', 'returned', 'cancelled'] as const;

function assignJob(request: WriteRequest<'job'>, next: Job): Job {
  const { current } = request;
  const assignee = requireRecord(request, 'user', next.assigneeId, 'assigneeId');
  assertValid(assignee.authorized, { code: 'assignee_not_authorized', field: 'assigneeId' });
  notifyUsers(request, [assignee.id], { kind: 'assignment', refId: next.id });
  const earlierIds = current ? [...current.formerAssigneeIds, current.assigneeId] : [];
  return { ...next, formerAssigneeIds: earlierIds.filter((id) => id !== assignee.id) };
}

const detailsRule: Rule<'job'> = {
  isAllowed: ({ actor }) => isOfficeRole(actor.role),
  // A crew may already have captured work for this site and type offline.
  immutableFields: ['siteId', 'type'],
  mutableFields: ['assigneeId', 'dueDate', 'notes'],
  getDefaults: ({ actor }) => ({ createdBy: actor.id }),
  apply(request, next) {
    const { current, item } = request;
    const requestedStatus = item.payload.status ?? next.status;
    if (!current && requestedStatus !== 'assigned') {
      throw new RuleError('bad_transition', [{ code: 'bad_transition', field: 'status' }]);
    }
    // An outdated status in a whole record is ignored, but a review must not be dropped silently.
    const isReview = REVIEW_STATUSES.some(
      (status) => status === requestedStatus && canMoveJob(next.status, status),
    );
    assertValid(!isReview, { code: 'move_with_edit', field: 'status' });
    requireRecord(request, 'site', next.siteId, 'siteId');
    return next.assigneeId === current?.assigneeId ? next : assignJob(request, next);
  },
  listLookups: (fields) => [
    ...buildIdLookup('site', 'id', fields.siteId),
    ...buildIdLookup('user', 'id', fields.assigneeId),
  ],
};

/** A payload may be a whole record, so the presence of `status` alone does not make it a move. */
function isStatusMove(payload: Payload, current: Job, actor: Actor): boolean {
  if (payload.status === undefined) {
    return false;
  }
  if (!DETAIL_FIELDS.some((field) => field in payload)) {
    return true;
  }
  const changesStatus = payload.status !== current.status;
  const changesDetails = changesAnyField(current, payload, DETAIL_FIELDS);
  // A crew's copy of the details may be outdated, and its move may be a repeat.
  return isOfficeRole(actor.role)
    ? changesStatus && !changesDetails
    : changesStatus || !changesDetails;
}

export function selectJobRule(payload: Payload, current: Job | null, actor: Actor): Rule<'job'> {
  return current && isStatusMove(payload, current, actor)
    ? selectJobMoveRule(payload.status)
    : detailsRule;
}
