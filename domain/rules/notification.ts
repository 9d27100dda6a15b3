import type { JobStatus } from '@/domain/records/job';
import type { NotificationKind } from '@/domain/records/notification';
import { createBaseFields } from '@/domain/rules/new-record';
import type { Rule, RuleContext } from '@/domain/rules/rule';

const MAX_EXCERPT_LENGTH = 140;

export const notificationRule: Rule<'notification'> = {
  isAllowed: ({ actor, current }) => actor.id === current?.userId,
  mutableFields: ['read'],
  ignoresUpdatedAt: true,
};

type NotificationContent = {
  readonly kind: NotificationKind;
  readonly refId: string;
  readonly jobStatus?: JobStatus;
  readonly text?: string | null;
};

/** Adds an inbox notification for each of `userIds` except the actor. */
export function notifyUsers(
  context: RuleContext,
  userIds: readonly string[],
  { kind, refId, jobStatus, text }: NotificationContent,
): void {
  // Sliced by code point: half of a surrogate pair cannot be stored.
  const excerpt = [...(text ?? '')].slice(0, MAX_EXCERPT_LENGTH).join('');
  for (const userId of new Set(userIds)) {
    if (userId !== context.actor.id) {
      context.records.putRecord('notification', {
        userId,
        kind,
        refId,
        read: false,
        actorId: context.actor.id,
        jobStatus: jobStatus ?? null,
        excerpt,
        ...createBaseFields(context, context.now),
      });
    }
  }
}
