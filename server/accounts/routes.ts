import type { FastifyPluginAsync } from 'fastify';
import {
  changePasswordSchema,
  forgotPasswordSchema,
  inviteSchema,
  resetPasswordSchema,
} from '@/domain/accounts/requests';
import { inviteUser } from '@/server/accounts/invite-user';
import { changePassword, resetPassword } from '@/server/accounts/set-password';
import { countEvent, listMailLimits } from '@/server/auth/rate-limits';
import type { ServerContext } from '@/server/context';
import { getRequestLanguage } from '@/server/http/language';
import { parseInput } from '@/server/http/parse-input';
import { enqueueCode } from '@/server/mail/send-code';

export const accountRoutes: FastifyPluginAsync<ServerContext> = async (app, context) => {
  const { database } = context;

  app.post('/users/invite', { config: { roles: ['admin'] } }, async (request) => {
    const invitation = parseInput(inviteSchema, request.body);
    await countEvent(
      database,
      listMailLimits(`invite ${request.actor.orgId}`, invitation.email, request.ip),
    );
    return {
      user: await inviteUser(database, request.actor, invitation, getRequestLanguage(request)),
    };
  });

  // The job looks the account up, so neither the reply nor its timing depends on whether one exists.
  app.post('/auth/forgot-password', { config: { isPublic: true } }, async (request, reply) => {
    const { email } = parseInput(forgotPasswordSchema, request.body);
    await countEvent(database, listMailLimits('forgot', email, request.ip));
    await enqueueCode(database, { email, language: getRequestLanguage(request) });
    return reply.code(204).send();
  });

  app.post('/auth/reset-password', { config: { isPublic: true } }, async (request) =>
    resetPassword(context, request, parseInput(resetPasswordSchema, request.body)),
  );

  app.post('/auth/change-password', async (request, reply) => {
    await changePassword(context, request, parseInput(changePasswordSchema, request.body));
    return reply.code(204).send();
  });
};
