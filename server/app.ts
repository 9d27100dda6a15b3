import { constants as zlibConstants } from 'node:zlib';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import { LogController, fastify, type FastifyInstance } from 'fastify';
import { accountRoutes } from '@/server/accounts/routes';
import { requireAuthentication } from '@/server/auth/authentication';
import { authRoutes } from '@/server/auth/routes';
import { closeoutRoutes } from '@/server/closeout/routes';
import type { ServerContext } from '@/server/context';
import { exportRoutes } from '@/server/exports/routes';
import { ApiError } from '@/server/http/api-error';
import { handleError } from '@/server/http/handle-error';
import { healthRoutes } from '@/server/http/health-routes';
import { logResponse, serializeError } from '@/server/http/logging';
import { importRoutes } from '@/server/imports/routes';
import { photoRoutes } from '@/server/photos/routes';
import { sasRoutes } from '@/server/sas/routes';
import { syncRoutes } from '@/server/sync/routes';

const ROUTE_PLUGINS = [
  healthRoutes,
  authRoutes,
  accountRoutes,
  syncRoutes,
  photoRoutes,
  importRoutes,
  exportRoutes,
  closeoutRoutes,
  sasRoutes,
];

/** Long enough for the largest upload on a slow mobile link. */
const REQUEST_TIMEOUT_MS = 15 * 60_000;
const DRAIN_INTERVAL_MS = 100;
/** Covers the reply to a full push, for which a stream costs more than the compression. */
const MAX_INLINE_COMPRESSION_BYTES = 64 * 1024;
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

/** `close` ends only the connections that are idle at that moment; the rest would be kept alive. */
function drainOnClose(app: FastifyInstance): void {
  let timer: ReturnType<typeof setInterval> | undefined;
  app.addHook('preClose', async () => {
    app.log.info('stopping after the requests in flight');
    timer = setInterval(() => app.server.closeIdleConnections(), DRAIN_INTERVAL_MS);
  });
  app.addHook('onClose', async () => clearInterval(timer));
}

export function buildApp(context: ServerContext): FastifyInstance {
  const app = fastify({
    logger: { level: context.settings.LOG_LEVEL, serializers: { err: serializeError } },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: context.settings.TRUST_PROXY,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
    return503OnClosing: false,
    // By default one such key in one push item would fail the whole request.
    onProtoPoisoning: 'remove',
    onConstructorPoisoning: 'remove',
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No route matches this method and path.');
  });
  app.addHook('onRequest', async (_, reply) => {
    reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
  });
  app.addHook('onResponse', logResponse);
  drainOnClose(app);

  // Any origin is safe: requests carry bearer tokens, never cookies.
  app.register(cors, {
    exposedHeaders: ['Content-Disposition', 'Retry-After'],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
  app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: zlibConstants.Z_BEST_SPEED },
    syncThreshold: MAX_INLINE_COMPRESSION_BYTES,
  });
  app.register(multipart);
  app.register(async (api) => {
    requireAuthentication(api, context);
    for (const plugin of ROUTE_PLUGINS) {
      api.register(plugin, context);
    }
  });
  return app;
}
