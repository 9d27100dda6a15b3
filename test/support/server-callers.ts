import { ROLES } from '@/domain/records/user';
import { buildUpdateItem } from '@/test/support/push-items';
import type { TestServer } from '@/test/support/server';
import { createApiClient } from '@/test/support/server-client';
import { addTestUser, createTestOrg } from '@/test/support/server-org';

export const CALLERS = [...ROLES, 'disabledAdmin', 'otherOrgAdmin', 'anonymous'] as const;

/** An org with a client for each of `CALLERS`. The disabled admin signed in before being disabled. */
export async function createCallers(server: TestServer) {
  const [org, otherOrg] = await Promise.all([createTestOrg(server), createTestOrg(server)]);
  const disabledAdmin = await addTestUser(server, org.id, 'admin');
  await org.admin.seedItems([buildUpdateItem('user', disabledAdmin.id, { authorized: false })]);
  return {
    ...org,
    disabledAdmin,
    otherOrgAdmin: otherOrg.admin,
    anonymous: createApiClient(server.url),
  };
}
export type Callers = Awaited<ReturnType<typeof createCallers>>;
