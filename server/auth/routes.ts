import type { FastifyPluginAsync } from 'fastify';
import { loginSchema, logoutSchema, refreshSchema } from '@/domain/accounts/requests';
import { listAccounts } from '@/server/auth/accounts';
import { findPasswordHash, verifyPassword } from '@/server/auth/passwords';
import { limitFailures, listGuessLimits } from '@/server/auth/rate-limits';
import {
  endSessions,
  matchRefreshToken,
  refreshSession,
  startSession,
} from '@/server/auth/sessions';
import type { ServerContext } from '@/server/context';
import { runTransaction } from '@/server/database/transaction';
import { ApiError } from '@/server/http/api-error';
import { parseInput } from '@/server/http/parse-input';

function createCredentialsError(): ApiError {
  return new ApiError('invalid_credentials', 'The email address or password is wrong.');
}

export const authRoutes: FastifyPluginAsync<ServerContext> = async (
  app,
  { database, accessTokens },
) => {
  app.post('/auth/login', { config: { isPublic: true } }, async (request) => {
    const { email, password } = parseInput(loginSchema, request.body);
    const [account] = await listAccounts(database, email);
    const isVerified = await limitFailures(
      database,
      listGuessLimits('login', email, request.ip),
      () => verifyPassword(account?.passwordHash ?? null, password),
    );
    if (!account || !isVerified) {
      throw createCredentialsError();
    }
    return runTransaction(database, async (transaction) => {
      // A password change since the verification has ended all sessions, and must end this one.
      if ((await findPasswordHash(transaction, account.user.id)) !== account.passwordHash) {
        throw createCredentialsError();
      }
      return startSession(transaction, accessTokens, account.user);
    });
  });

  app.post('/auth/refresh', { config: { isPublic: true } }, async (request) => {
    const { refreshToken } = parseInput(refreshSchema, request.body);
    return runTransaction(database, (transaction) =>
      refreshSession(transaction, accessTokens, refreshToken),
    );
  });

  app.post('/auth/logout', { config: { isPublic: true } }, async (request, reply) => {
    const { refreshToken, pushToken } = parseInput(logoutSchema, request.body);
    await runTransaction(database, (transaction) =>
      endSessions(transaction, matchRefreshToken(transaction, refreshToken), pushToken),
    );
    return reply.code(204).send();
  });
};
