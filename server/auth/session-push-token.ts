import { and, eq, gt, notExists } from 'drizzle-orm';
import { z } from 'zod';
import { identifierSchema } from '@/domain/records/fields';
import type { Database, Transaction } from '@/server/database/connection';
import { sessions } from '@/server/database/schema/auth';
import { users } from '@/server/database/schema/orgs';
import { clearPushToken } from '@/server/records/write-records';

const registrationSchema = z.object({ payload: z.object({ pushToken: identifierSchema }) });

function isUserItem(item: unknown): boolean {
  return item instanceof Object && 'entity' in item && item.entity === 'user';
}

/** Notes the push token that `items` register, so that ending the session can revoke it. */
export async function recordSessionPushToken(
  database: Database,
  sessionId: string,
  items: readonly unknown[],
): Promise<void> {
  const registration = items
    .filter(isUserItem)
    .flatMap((item) => registrationSchema.safeParse(item).data ?? [])
    .at(-1);
  if (registration) {
    await database.update(sessions).set(registration.payload).where(eq(sessions.id, sessionId));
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
