import type { Actor, User } from '@/domain/records/user';
import type { Rule } from '@/domain/rules/rule';
import { assertValid } from '@/domain/rules/rule-error';
import type { Payload } from '@/domain/sync/protocol';
import { changesAnyField } from '@/domain/sync/write';

const ADMIN_FIELDS = ['name', 'role', 'authorized'] as const;

function isActiveAdmin(user: User): boolean {
  return user.role === 'admin' && user.authorized;
}

/** Accounts are created by invitation or by the admin command, never by a push item. */
const accountRule: Rule<'user'> = {
  isAllowed: ({ actor, current }) => actor.role === 'admin' && current !== null,
  mutableFields: ADMIN_FIELDS,
  finishGroup({ current, records }, user) {
    if (current && isActiveAdmin(current) && !isActiveAdmin(user)) {
      const admins = records.getRecords('user', 'role', 'admin');
      assertValid(admins.some(isActiveAdmin), { code: 'last_admin' });
    }
  },
};

const pushTokenRule: Rule<'user'> = {
  isAllowed: ({ actor, current }) => actor.id === current?.id,
  mutableFields: ['pushToken'],
  // A phone that registers its token must not beat an admin's queued change to the account.
  ignoresUpdatedAt: true,
};

export function selectUserRule(payload: Payload, current: User | null, actor: Actor): Rule<'user'> {
  // Another user's whole record carries the redacted `pushToken: null`.
  const hasToken = actor.id === current?.id ? 'pushToken' in payload : Boolean(payload.pushToken);
  const isTokenWrite =
    current !== null && hasToken && !changesAnyField(current, payload, ADMIN_FIELDS);
  return isTokenWrite ? pushTokenRule : accountRule;
}
