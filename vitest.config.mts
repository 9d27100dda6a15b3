import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    include: ['**/*.spec.ts'],
    exclude: ['**/node_modules/**', 'test/browser/**', 'test/native/**', 'test/screens/**'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
