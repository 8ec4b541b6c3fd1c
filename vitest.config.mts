import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    exclude: ['test/app/**', 'test/browser/**', 'test/release/**'],
    globalSetup: ['test/support/databaseSetup.ts'],
    setupFiles: ['test/support/seedPropertyTests.ts'],
    // Importing the server costs more than most files' tests, so files share a worker's modules.
    isolate: false,
    // More than two cores have, since tests often wait. Bounded by PostgreSQL's 100 connections.
    maxWorkers: 3,
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
