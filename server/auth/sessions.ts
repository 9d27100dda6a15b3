import { hash, randomBytes, randomUUID } from 'node:crypto';
import { and, eq, gt, inArray, ne, sql, type SQL } from 'drizzle-orm';
import type { User } from '@/domain/records/user';
import type { LoginResponse } from '@/domain/sync/protocol';
import type { AccessTokens } from '@/server/auth/access-tokens';
import { assertAuthorized } from '@/server/auth/authentication';
import { revokeSessionPushToken } from '@/server/auth/session-push-token';
import { offsetNow } from '@/server/database/columns';
import type { Transaction } from '@/server/database/connection';
import { getRecordColumns } from '@/server/database/record-tables';
import { refreshTokens, sessions } from '@/server/database/schema/auth';
import { users } from '@/server/database/schema/orgs';
import { ApiError } from '@/server/http/api-error';

/** Counted from the last refresh. */
const SESSION_LIFETIME_SECONDS = 60 * 24 * 60 * 60;
const REFRESH_TOKEN_BYTES = 32;

function hashToken(refreshToken: string): string {
  return hash('sha256', refreshToken);
}

async function issueRefreshToken(
  transaction: Transaction,
  sessionId: string,
  predecessorHash: string | null,
): Promise<string> {
  const refreshToken = randomBytes(REFRESH_TOKEN_BYTES).toString('base64url');
  await transaction
    .insert(refreshTokens)
    .values({ hash: hashToken(refreshToken), sessionId, predecessorHash });
  return refreshToken;
}

/** The condition on `sessions` that selects the session of `refreshToken`. */
export function matchRefreshToken(transaction: Transaction, refreshToken: string): SQL {
  return inArray(
    sessions.id,
    transaction
      .select({ id: refreshTokens.sessionId })
      .from(refreshTokens)
      .where(eq(refreshTokens.hash, hashToken(refreshToken))),
  );
}

export async function startSession(
  transaction: Transaction,
  accessTokens: AccessTokens,
  user: User,
): Promise<LoginResponse> {
  assertAuthorized(user);
  const sessionId = randomUUID();
  await transaction
    .insert(sessions)
    .values({ id: sessionId, userId: user.id, expiresAt: offsetNow(SESSION_LIFETIME_SECONDS) });
  const refreshToken = await issueRefreshToken(transaction, sessionId, null);
  return { accessToken: await accessTokens.issueToken(sessionId), refreshToken, user };
}

/**
 * Exchanges `usedToken` for a successor. It stays valid, as do all of its successors, until one of
 * them is used: the client may have missed any of the replies.
 */
export async function refreshSession(
  transaction: Transaction,
  accessTokens: AccessTokens,
  usedToken: string,
): Promise<LoginResponse> {
  const [session] = await transaction
    .update(sessions)
    .set({ expiresAt: offsetNow(SESSION_LIFETIME_SECONDS) })
    .where(and(matchRefreshToken(transaction, usedToken), gt(sessions.expiresAt, sql`now()`)))
    .returning();
  const usedHash = hashToken(usedToken);
  // The token is read again under the session's row lock: a concurrent refresh may have revoked it.
  const [user] = session
    ? await transaction
        .select(getRecordColumns(users))
        .from(users)
        .innerJoin(refreshTokens, eq(refreshTokens.hash, usedHash))
        .where(eq(users.id, session.userId))
    : [];
  if (!session || !user) {
    throw new ApiError('unauthenticated', 'The refresh token is invalid, revoked or expired.');
  }
  assertAuthorized(user);
  await transaction
    .delete(refreshTokens)
    .where(
      and(
        eq(refreshTokens.sessionId, session.id),
        ne(refreshTokens.hash, usedHash),
        sql`${refreshTokens.predecessorHash} is distinct from ${usedHash}`,
      ),
    );
  const refreshToken = await issueRefreshToken(transaction, session.id, usedHash);
  return { accessToken: await accessTokens.issueToken(session.id), refreshToken, user };
}

/** Revokes the matching sessions with the push token that each registered, and `pushToken`. */
export async function endSessions(
  transaction: Transaction,
  condition: SQL,
  pushToken?: string | null,
): Promise<void> {
  for (const session of await transaction.delete(sessions).where(condition).returning()) {
    for (const token of new Set([session.pushToken, pushToken])) {
      if (token) {
        await revokeSessionPushToken(transaction, session, token);
      }
    }
  }
}
