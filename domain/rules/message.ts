import { notifyUsers } from '@/domain/rules/notification';
import { buildIdLookup, requireRecord } from '@/domain/rules/references';
import type { Rule, RuleContext } from '@/domain/rules/rule';
import { RuleError, assertValid } from '@/domain/rules/rule-error';
import { clampInstant } from '@/domain/sync/clamp-instant';

/** The site's assignees, its jobs' creators and those who wrote in its thread. */
function listThreadMemberIds({ records }: RuleContext, siteId: string): string[] {
  const jobs = records.getRecords('job', 'siteId', siteId);
  const messages = records.getRecords('message', 'siteId', siteId);
  return [
    ...jobs.flatMap(({ assigneeId, createdBy }) => [assigneeId, createdBy]),
    ...messages.map(({ authorId }) => authorId),
  ];
}

export const messageRule: Rule<'message'> = {
  isAllowed: ({ actor, current }) => current === null || current.authorId === actor.id,
  checkState() {
    throw new RuleError('read_only', [{ code: 'read_only' }]);
  },
  immutableFields: ['siteId', 'text', 'photoId', 'sentAt'],
  mutableFields: [],
  getDefaults: ({ actor, item }) => ({ authorId: actor.id, sentAt: item.updatedAt }),
  apply(request, next) {
    requireRecord(request, 'site', next.siteId, 'siteId');
    assertValid(next.text.trim() !== '' || next.photoId !== null, {
      code: 'empty_message',
      field: 'text',
    });
    notifyUsers(request, listThreadMemberIds(request, next.siteId), {
      kind: 'message',
      refId: next.siteId,
      text: next.text,
    });
    return { ...next, sentAt: clampInstant(next.sentAt, request.now) };
  },
  listLookups: (fields) => [
    ...buildIdLookup('site', 'id', fields.siteId),
    ...buildIdLookup('job', 'siteId', fields.siteId),
    ...buildIdLookup('message', 'siteId', fields.siteId),
  ],
};
