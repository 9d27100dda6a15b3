import { and, eq, gt, notExists } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { identifierSchema } from '@/domain/records/fields';
import { listValidItems, type PushEntry } from '@/domain/sync/parse-push';
import type { Database, Transaction } from '@/server/database/connection';
import { sessions } from '@/server/database/schema/auth';
import { users } from '@/server/database/schema/orgs';
import { getRequestLanguage } from '@/server/http/language';
import { clearPushToken } from '@/server/records/write-records';

/** Notes the push token that `entries` register, so that ending the session can revoke it. */
export async function recordSessionPushToken(
  database: Database,
  request: FastifyRequest,
  entries: readonly PushEntry[],
): Promise<void> {
  const registration = listValidItems(entries).findLast(
    ({ entity, entityId, payload }) =>
      entity === 'user' && entityId === request.actor.id && payload.pushToken,
  );
  const pushToken = registration && identifierSchema.safeParse(registration.payload.pushToken).data;
  if (pushToken) {
    await database
      .update(sessions)
      .set({ pushToken, language: getRequestLanguage(request) })
      .where(eq(sessions.id, request.sessionId));
  }
}

/** Clears the token of an ended session, unless a later sign-in on that phone registered it again. */
export async function revokeSessionPushToken(
  transaction: Transaction,
  { userId, createdAt }: typeof sessions.$inferSelect,
  pushToken: string,
): Promise<void> {
  const laterSessions = transaction
    .select()
    .from(sessions)
    .where(
      and(
        eq(sessions.userId, userId),
        eq(sessions.pushToken, pushToken),
        gt(sessions.createdAt, createdAt),
      ),
    );
  const [user] = await transaction
    .select({ id: users.id, orgId: users.orgId })
    .from(users)
    .where(and(eq(users.id, userId), notExists(laterSessions)));
  if (user) {
    await clearPushToken(transaction, user, pushToken);
  }
}
