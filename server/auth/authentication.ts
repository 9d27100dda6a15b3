import type { FastifyInstance } from 'fastify';
import type { Actor, Role, User } from '@/domain/records/user';
import type { ServerContext } from '@/server/context';
import { queryPrepared } from '@/server/database/prepared-statement';
import { ApiError } from '@/server/http/api-error';

declare module 'fastify' {
  interface FastifyRequest {
    /** Unset on public routes. */
    actor: Actor;
    sessionId: string;
  }

  interface FastifyContextConfig {
    /** The route needs no access token. */
    isPublic?: boolean;
    /** The roles that may call the route. By default all may. */
    roles?: readonly Role[];
  }
}

const SELECT_SESSION_USER = `select users.id, org_id as "orgId", role, authorized
  from sessions join users on users.id = user_id
  where sessions.id = $1 and expires_at > now()`;

export function assertAuthorized({ authorized }: Pick<User, 'authorized'>): void {
  if (!authorized) {
    throw new ApiError('not_authorized', 'Account not authorized, contact your admin');
  }
}

/** Requires a bearer token on every route of `app` that is not marked `isPublic`. */
export function requireAuthentication(
  app: FastifyInstance,
  { database, accessTokens }: ServerContext,
): void {
  app.decorateRequest('actor');
  app.decorateRequest('sessionId', '');
  app.addHook('onRequest', async (request) => {
    const { isPublic, roles } = request.routeOptions.config;
    if (isPublic) {
      return;
    }
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const sessionId = token && (await accessTokens.readSessionId(token));
    const [user] = sessionId
      ? await queryPrepared<Actor & Pick<User, 'authorized'>>(database, SELECT_SESSION_USER, [
          sessionId,
        ])
      : [];
    if (!sessionId || !user) {
      throw new ApiError('unauthenticated', 'The access token is missing, invalid or expired.');
    }
    assertAuthorized(user);
    request.actor = { id: user.id, orgId: user.orgId, role: user.role };
    request.sessionId = sessionId;
    if (roles && !roles.includes(user.role)) {
      throw new ApiError('forbidden', `This route requires the role ${roles.join(' or ')}.`);
    }
  });
}
