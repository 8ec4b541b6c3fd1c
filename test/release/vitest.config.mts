import { defineConfig } from 'vitest/config';

/** These tests examine the output of `npm run build`. */
export default defineConfig({
  test: {
    include: ['test/release/*.test.ts'],
    globalSetup: ['test/support/databaseSetup.ts'],
    fileParallelism: false,
    testTimeout: 600_000,
    hookTimeout: 600_000,
  },
});
