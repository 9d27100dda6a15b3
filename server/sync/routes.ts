import type { FastifyPluginAsync } from 'fastify';
import { z } from 'zod';
import { MAX_PUSH_BYTES, MAX_PUSH_ITEM_COUNT } from '@/domain/limits';
import { parsePushEntry } from '@/domain/sync/parse-push';
import { recordSessionPushToken } from '@/server/auth/session-push-token';
import type { ServerContext } from '@/server/context';
import { ApiError } from '@/server/http/api-error';
import { parseInput } from '@/server/http/parse-input';
import { cursorSchema } from '@/server/sync/cursor';
import { pullChanges } from '@/server/sync/pull-changes';
import { PushBatcher } from '@/server/sync/push-batcher';

const pullQuerySchema = z.object({ since: cursorSchema.default(0n) });
const pushBodySchema = z.object({ items: z.custom<unknown[]>(Array.isArray) });

export const syncRoutes: FastifyPluginAsync<ServerContext> = async (app, { database }) => {
  const pushBatcher = new PushBatcher(database);

  app.get('/sync', async (request, reply) => {
    const { since } = parseInput(pullQuerySchema, request.query);
    const page = await pullChanges(database, request.actor, since);
    return reply.type('application/json').send(page);
  });

  app.post('/sync/push', { bodyLimit: MAX_PUSH_BYTES }, async (request) => {
    const { items } = parseInput(pushBodySchema, request.body);
    if (items.length > MAX_PUSH_ITEM_COUNT) {
      throw new ApiError(
        'limit',
        `A push is limited to ${MAX_PUSH_ITEM_COUNT} items; this one has ${items.length}.`,
      );
    }
    const entries = items.map(parsePushEntry);
    await recordSessionPushToken(database, request, entries);
    return pushBatcher.submitPush({ actor: request.actor, entries });
  });
};
