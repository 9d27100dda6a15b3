import { defineConfig } from '@playwright/test';
import baseConfig from '@/playwright.config';

export default defineConfig({
  ...baseConfig,
  globalSetup: '../browser/support/global-setup.ts',
  outputDir: '../../test-results/screenshots',
  projects: [{ name: 'screenshots', testDir: '.', testMatch: 'screenshots.ts' }],
});
