import { test as base, expect, type Page } from '@playwright/test';
import { SEED_ACCOUNTS, SEED_PASSWORD, type AccountName } from '@/dev/seed/accounts';
import { seedOrg } from '@/dev/seed/seed-org';
import {
  installApp,
  signInAndSync,
  type Credentials,
  type PhoneOptions,
} from '@/test/browser/support/phone';
import { createServerEnvironment, type ServerEnvironment } from '@/test/support/server-environment';
import { createTestOrg, type TestOrg } from '@/test/support/server-org';
import { startServerProcess } from '@/test/support/server-process';

type TestFixtures = {
  /** A new, empty org, with a signed-in API client for each role. */
  org: TestOrg;
  /** Opens a fresh install, and signs `user` in unless it is null. */
  openPhone: (user: Credentials | null, options?: PhoneOptions) => Promise<Page>;
};

type WorkerFixtures = {
  server: ServerEnvironment & { url: string };
  /** The logins of the org in dev/seed. Tests share this org, and must not change it. */
  sampleOrg: Record<AccountName, Credentials>;
};

export const test = base.extend<TestFixtures, WorkerFixtures>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring.
    async ({}, provide) => {
      const environment = await createServerEnvironment();
      const serverProcess = await startServerProcess(environment);
      await provide({ ...environment, url: serverProcess.url });
      await serverProcess.stop();
      await environment.dispose();
    },
    { scope: 'worker' },
  ],
  sampleOrg: [
    async ({ server }, provide) => {
      await seedOrg(server.url, server.variables.DATABASE_URL);
      const logins = Object.entries(SEED_ACCOUNTS).map(([name, { email }]) => [
        name,
        { email, password: SEED_PASSWORD },
      ]);
      await provide(Object.fromEntries(logins));
    },
    { scope: 'worker' },
  ],
  org: async ({ server }, provide) => provide(await createTestOrg(server)),
  openPhone: async ({ browser, server }, provide) => {
    const pages: Page[] = [];
    const uncaughtErrors: string[] = [];
    await provide(async (user, options) => {
      const page = await installApp(browser, server.url, options);
      pages.push(page.on('pageerror', (error) => uncaughtErrors.push(String(error.stack))));
      await page.goto('/');
      if (user) {
        await signInAndSync(page, user);
      }
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(uncaughtErrors).toEqual([]);
  },
});
