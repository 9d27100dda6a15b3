import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { ROLES } from '@/domain/records/user';
import { buildApp } from '@/server/app';
import { readSettings } from '@/server/settings';
import { startTestServer, type TestServer } from '@/test/support/server';
import { CALLERS, createCallers, type Callers } from '@/test/support/server-callers';
import { buildPhotoForm } from '@/test/support/server-client';
import {
  createNoiseJpeg,
  seedPhoto,
  seedSite,
  type SeededSite,
} from '@/test/support/server-scenario';

const jpeg = await createNoiseJpeg();

let server: TestServer;
let callers: Callers;
let site: SeededSite;
let photoUrl: string;

beforeAll(async () => {
  server = await startTestServer();
  callers = await createCallers(server);
  site = await seedSite(callers);
  const upload = await seedPhoto(callers.surveyor, 'asset', site.assetId);
  photoUrl = (await callers.surveyor.uploadPhoto(upload, jpeg)).body.remoteUrl;
  return server.stop;
});

type RouteCase = {
  /** The roles that get `status`. All other roles get 403. A public route ignores the caller. */
  roles: readonly string[] | 'public';
  status: number;
  /** For an admin of another org, if the request names a record of this one. */
  otherOrgStatus?: number;
  getPath?: () => string;
  getBody?: () => unknown;
};

const createEmail = () => `${randomUUID()}@example.com`;

const OFFICE_ROLES = ['coordinator', 'admin'];

function buildJobFileCase(fileName: string, status: number): RouteCase {
  const getPath = () => `/jobs/${site.jobId}/${fileName}`;
  return { roles: OFFICE_ROLES, status, otherOrgStatus: 404, getPath };
}

const ROUTES: Record<string, RouteCase> = {
  'GET /health': { roles: 'public', status: 200 },
  'POST /auth/login': {
    roles: 'public',
    status: 401,
    getBody: () => ({ email: createEmail(), password: 'wrong' }),
  },
  'POST /auth/refresh': { roles: 'public', status: 401, getBody: () => ({ refreshToken: 'x' }) },
  'POST /auth/logout': { roles: 'public', status: 204, getBody: () => ({ refreshToken: 'x' }) },
  'POST /auth/forgot-password': {
    roles: 'public',
    status: 204,
    getBody: () => ({ email: createEmail() }),
  },
  'POST /auth/reset-password': {
    roles: 'public',
    status: 400,
    getBody: () => ({ email: createEmail(), code: '12345678', password: 'pass phrase' }),
  },
  'POST /auth/change-password': {
    roles: ROLES,
    status: 400,
    getBody: () => ({ currentPassword: 'wrong', newPassword: 'pass phrase' }),
  },
  'POST /users/invite': {
    roles: ['admin'],
    status: 200,
    getBody: () => ({ email: createEmail(), name: 'Ana', role: 'surveyor' }),
  },
  'GET /sync': { roles: ROLES, status: 200 },
  'POST /sync/push': { roles: ROLES, status: 200, getBody: () => ({ items: [] }) },
  'POST /photos': {
    roles: ROLES,
    status: 200,
    otherOrgStatus: 409,
    getBody: () =>
      buildPhotoForm({ photoId: randomUUID(), parentType: 'asset', parentId: site.assetId }, jpeg),
  },
  'GET /photos/:id': { roles: ROLES, status: 200, otherOrgStatus: 404, getPath: () => photoUrl },
  'POST /imports/sites': { roles: OFFICE_ROLES, status: 400 },
  'GET /exports/:fileName': {
    roles: OFFICE_ROLES,
    status: 200,
    getPath: () => '/exports/sites.csv',
  },
  'GET /jobs/:id/closeout.json': buildJobFileCase('closeout.json', 200),
  'GET /jobs/:id/closeout.pdf': buildJobFileCase('closeout.pdf', 200),
  'GET /jobs/:id/closeout.zip': buildJobFileCase('closeout.zip', 200),
  'GET /jobs/:id/sas-registration.json': buildJobFileCase('sas-registration.json', 409),
};

function getExpectedStatus({ roles, status, otherOrgStatus }: RouteCase, caller: string) {
  if (roles === 'public' || roles.includes(caller)) {
    return status;
  }
  return { anonymous: 401, otherOrgAdmin: otherOrgStatus ?? status }[caller] ?? 403;
}

test('the table lists every registered route', async () => {
  const app = buildApp({ ...server, settings: readSettings(server.variables) });
  const routes: string[] = [];
  app.addHook('onRoute', ({ method, url }) => void routes.push(`${method} ${url}`));
  await app.ready();
  await app.close();
  // Fastify derives HEAD from GET, and the CORS plugin answers OPTIONS.
  expect(routes.filter((route) => !/^(HEAD|OPTIONS) /.test(route)).sort()).toEqual(
    Object.keys(ROUTES).sort(),
  );
});

describe.for(Object.entries(ROUTES))('%s', ([route, routeCase]) => {
  test.for(CALLERS)('as %s', async (caller) => {
    const [method, pattern] = route.split(' ');
    const { status } = await callers[caller].sendRequest(
      method,
      routeCase.getPath?.() ?? pattern,
      routeCase.getBody?.(),
    );
    expect(status).toBe(getExpectedStatus(routeCase, caller));
  });
});

test('HEAD has the access of GET', async () => {
  expect((await callers.anonymous.sendRequest('HEAD', '/health')).status).toBe(200);
  expect((await callers.anonymous.sendRequest('HEAD', photoUrl)).status).toBe(401);
});

describe('a page of another origin', () => {
  const origin = 'http://localhost:8081';

  test('may send a bearer token', async () => {
    const preflight = {
      origin,
      'access-control-request-method': 'POST',
      'access-control-request-headers': 'authorization',
    };
    const { headers } = await callers.anonymous.sendRequest(
      'OPTIONS',
      '/sync/push',
      undefined,
      preflight,
    );
    expect(headers.get('access-control-allow-headers')).toBe('authorization');
  });

  test('may read errors and file names', async () => {
    const { headers } = await callers.anonymous.get('/sync', { origin });
    expect(headers.get('access-control-allow-origin')).toBe('*');
    expect(headers.get('access-control-expose-headers')).toContain('Content-Disposition');
  });
});
