import type { FastifyReply, FastifyRequest } from 'fastify';
import { unwrapQueryError } from '@/server/database/query-error';

type LoggedError = { type: string; message: string; stack: string; code?: string };

/** Omits an error's other properties, where drivers put rows, parameters and raw requests. */
export function serializeError(error: unknown): LoggedError {
  const cause = unwrapQueryError(error);
  const {
    name,
    message,
    stack = '',
    code,
  }: NodeJS.ErrnoException = cause instanceof Error ? cause : new Error(String(cause));
  return { type: name, message, stack, code };
}

/** Logs the route's pattern and never the URL, headers or body, any of which may hold a secret. */
export async function logResponse(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  request.log[reply.statusCode < 400 ? 'debug' : 'info'](
    {
      method: request.method,
      route: request.routeOptions.url,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
      address: request.ip,
      userId: request.actor?.id,
    },
    'request completed',
  );
}
