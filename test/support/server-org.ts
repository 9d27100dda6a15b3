import { randomUUID } from 'node:crypto';
import { ROLES, type Role } from '@/domain/records/user';
import type { LoginResponse } from '@/domain/sync/protocol';
import { addUser } from '@/server/accounts/add-user';
import { createOrg } from '@/server/accounts/create-org';
import type { Database } from '@/server/database/connection';
import { createApiClient } from '@/test/support/server-client';

export const TEST_PASSWORD = 'test password 1';

/** The result of `startTestServer` or of `startServerProcess`. */
type Server = { url: string; database: Database };

/** An API client with the tokens and the user of a new sign-in. */
export async function signIn(serverUrl: string, email: string, password = TEST_PASSWORD) {
  const login: LoginResponse = await createApiClient(serverUrl).requestBody('POST', '/auth/login', {
    email,
    password,
  });
  return { ...createApiClient(serverUrl, login.accessToken), ...login, id: login.user.id, email };
}
export type TestUser = Awaited<ReturnType<typeof signIn>>;

/** Creates an account with `TEST_PASSWORD`, without signing in. */
export function addTestAccount(server: Server, orgId: string, role: Role, fields: object = {}) {
  const account = {
    orgId,
    role,
    name: `Test ${role}`,
    email: `${role}-${randomUUID()}@example.com`,
  };
  return addUser(server.database, { ...account, password: TEST_PASSWORD, ...fields });
}

export async function addTestUser(server: Server, orgId: string, role: Role, fields: object = {}) {
  const { email } = await addTestAccount(server, orgId, role, fields);
  return signIn(server.url, email!);
}

/** A new org with one signed-in user for each role. */
export async function createTestOrg(server: Server) {
  const { id } = await createOrg(server.database, 'Test org');
  const users = await Promise.all(
    ROLES.map(async (role) => [role, await addTestUser(server, id, role)]),
  );
  return { id, ...(Object.fromEntries(users) as Record<Role, TestUser>) };
}
export type TestOrg = Awaited<ReturnType<typeof createTestOrg>>;
