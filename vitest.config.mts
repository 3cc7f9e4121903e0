import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    include: ['tests/{core,server,client}/*.test.ts'],
    globalSetup: 'tests/support/templateDatabase.ts',
    setupFiles: 'tests/support/fastCheckSetup.ts',
    restoreMocks: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 20 } },
    // Each worker holds a server's connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
  },
});
