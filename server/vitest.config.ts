import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    exclude: ['test/s3/**'],
    globalSetup: 'test/support/globalSetup.ts',
    setupFiles: 'test/support/resetModules.ts',
    isolate: false,
    // Each worker opens up to 10 of PostgreSQL's default 100 connections.
    maxWorkers: 4,
    testTimeout: 30_000,
    hookTimeout: 30_000,
    restoreMocks: true,
    coverage: { include: ['src'], thresholds: { lines: 90 } },
  },
});
