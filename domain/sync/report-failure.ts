import { recordHistory } from '@/domain/rules/history';
import type { RuleContext } from '@/domain/rules/rule';
import { RuleError } from '@/domain/rules/rule-error';
import { prepareItem } from '@/domain/sync/apply-item';
import { getReadableRecord } from '@/domain/sync/audience';
import { mergeRecord } from '@/domain/sync/merge-record';
import type { PushItem, PushResult } from '@/domain/sync/protocol';

export function toPushResult({ reason, message, problems }: RuleError): PushResult {
  return reason === 'conflict'
    ? { status: 'conflict', message, problems }
    : { status: 'rejected', reason, message, problems };
}

/** Throws a `RuleError` if the losing values are not valid, since history stores only valid ones. */
function recordLosingValues(item: PushItem, context: RuleContext): void {
  const { request, rule } = prepareItem(item, context);
  if (request.current) {
    recordHistory(context, request.item, 'conflict', request.current, mergeRecord(request, rule));
  }
}

/** Builds the result of the item that a rule refused, and keeps a conflict's loser in history. */
export function reportFailure(item: PushItem, error: RuleError, context: RuleContext): PushResult {
  const isConflict = error.reason === 'conflict';
  // The phone keeps these values as a private draft. History would show them to the whole org.
  const isSubmittedSurvey = error.problems.some(({ code }) => code === 'survey_submitted');
  if (isConflict && !isSubmittedSurvey) {
    try {
      recordLosingValues(item, context);
    } catch (validationError) {
      if (validationError instanceof RuleError) {
        return toPushResult(validationError);
      }
      throw validationError;
    }
  }
  const serverId = isConflict ? item.entityId : error.existingId;
  const server =
    serverId && getReadableRecord(context.actor, item.entity, serverId, context.records);
  return server ? { ...toPushResult(error), server } : toPushResult(error);
}
