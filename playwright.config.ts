import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS } from '@/dev/chromium';

export default defineConfig({
  projects: [
    { name: 'flows', testDir: 'test/browser' },
    { name: 'screens', testDir: 'test/screens' },
  ],
  globalSetup: './test/browser/support/global-setup.ts',
  fullyParallel: true,
  workers: availableParallelism() >= 4 ? 3 : 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: true,
  reporter: 'list',
  use: {
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
