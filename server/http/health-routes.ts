import type { FastifyPluginAsync } from 'fastify';
import type { ServerContext } from '@/server/context';
import { ApiError } from '@/server/http/api-error';

export const healthRoutes: FastifyPluginAsync<ServerContext> = async (app, { database }) => {
  app.get('/health', { config: { isPublic: true } }, async (request) => {
    try {
      await database.$client.query('select');
    } catch (error) {
      request.log.warn({ err: error }, 'health query failed');
      throw new ApiError('unavailable', 'The database is not answering.');
    }
    return { status: 'ok' };
  });
};
