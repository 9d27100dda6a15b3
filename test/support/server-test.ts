import { test as baseTest } from 'vitest';
import { startTestServer, type TestServer } from '@/test/support/server';
import { createApiClient, type ApiClient } from '@/test/support/server-client';
import { createTestOrg, type TestOrg } from '@/test/support/server-org';
import { seedSite, type SeededSite } from '@/test/support/server-scenario';

type Fixtures = {
  server: TestServer;
  anonymous: ApiClient;
  org: TestOrg;
  otherOrg: TestOrg;
  site: SeededSite;
};

/** Vitest's `test` with one server for each file, and new orgs for each test that names them. */
export const test = baseTest.extend<Fixtures>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const server = await startTestServer({ TRUST_PROXY: 'loopback' });
      await provide(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
  anonymous: ({ server }, provide) => provide(createApiClient(server.url)),
  org: async ({ server }, provide) => provide(await createTestOrg(server)),
  otherOrg: async ({ server }, provide) => provide(await createTestOrg(server)),
  site: async ({ org }, provide) => provide(await seedSite(org)),
});
