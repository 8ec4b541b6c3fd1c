import { defineConfig } from 'vitest/config';

// For mutation testing, which runs the verdict tests without a database.
export default defineConfig({ test: { setupFiles: ['test/support/seedPropertyTests.ts'] } });
