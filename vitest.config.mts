import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    exclude: ['test/app/**', 'test/browser/**', 'test/release/**'],
    globalSetup: ['test/support/databaseSetup.ts'],
    setupFiles: ['test/support/seedPropertyTests.ts'],
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
