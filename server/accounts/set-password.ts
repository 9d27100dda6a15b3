import { eq, ne, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { changePasswordSchema, resetPasswordSchema } from '@/domain/accounts/requests';
import type { LoginResponse } from '@/domain/sync/protocol';
import { deleteCodes, hashCode, verifyCode } from '@/server/accounts/codes';
import { getAccount } from '@/server/auth/accounts';
import { hashPassword, storePasswordHash, verifyPassword } from '@/server/auth/passwords';
import { limitFailures, listGuessLimits } from '@/server/auth/rate-limits';
import { endSessions, startSession } from '@/server/auth/sessions';
import type { ServerContext } from '@/server/context';
import { sessions } from '@/server/database/schema/auth';
import { runTransaction } from '@/server/database/transaction';
import { ApiError } from '@/server/http/api-error';

function createCodeError(): ApiError {
  return new ApiError('invalid_code', 'The code is wrong, used or expired. Ask for a new one.');
}

/** Sets a password with an invitation or reset code, and replaces all of the user's sessions. */
export async function resetPassword(
  { database, settings, accessTokens }: ServerContext,
  { ip }: FastifyRequest,
  { email, code, password }: z.infer<typeof resetPasswordSchema>,
): Promise<LoginResponse> {
  const codeHash = hashCode(settings.TOKEN_SECRET, email, code);
  const isVerified = await limitFailures(database, listGuessLimits('code', email, ip), () =>
    verifyCode(database, email, codeHash),
  );
  if (!isVerified) {
    throw createCodeError();
  }
  const passwordHash = await hashPassword(password);
  return runTransaction(database, async (transaction) => {
    const usedCode = (await deleteCodes(transaction, email)).find(({ hash }) => hash === codeHash);
    if (!usedCode) {
      throw createCodeError();
    }
    const { user } = await getAccount(transaction, usedCode.userId);
    await storePasswordHash(transaction, user, passwordHash);
    await endSessions(transaction, eq(sessions.userId, user.id));
    // Ending the sessions has cleared the user's push token.
    return startSession(transaction, accessTokens, (await getAccount(transaction, user.id)).user);
  });
}

/** Sets the caller's password, and ends the caller's other sessions. */
export async function changePassword(
  { database }: ServerContext,
  { actor, sessionId, ip }: FastifyRequest,
  { currentPassword, newPassword }: z.infer<typeof changePasswordSchema>,
): Promise<void> {
  const { user, passwordHash } = await getAccount(database, actor.id);
  const isVerified = await limitFailures(database, listGuessLimits('login', user.email, ip), () =>
    verifyPassword(passwordHash, currentPassword),
  );
  if (!isVerified) {
    throw new ApiError('wrong_password', 'The current password is wrong.');
  }
  const newHash = await hashPassword(newPassword);
  await runTransaction(database, async (transaction) => {
    await deleteCodes(transaction, user.email);
    await storePasswordHash(transaction, user, newHash);
    await endSessions(
      transaction,
      sql`${eq(sessions.userId, user.id)} and ${ne(sessions.id, sessionId)}`,
    );
  });
}
