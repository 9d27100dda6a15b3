import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    include: ['**/*.spec.ts'],
    exclude: ['**/node_modules/**', 'test/browser/**', 'test/native/**', 'test/screens/**'],
    // Each worker runs servers of its own, and PostgreSQL allows 100 connections by default.
    maxWorkers: Math.min(4, availableParallelism()),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
