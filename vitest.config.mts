import { defineConfig } from 'vitest/config';

const databaseTestOptions = { testTimeout: 60_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'domain', include: ['domain/src/**/*.test.ts'], testTimeout: 60_000 } },
      { test: { name: 'server', include: ['server/src/**/*.test.ts'], ...databaseTestOptions } },
      { test: { name: 'dev', include: ['dev/src/**/*.test.ts'], ...databaseTestOptions } },
    ],
    // Each worker holds database connections, and PostgreSQL allows 100 by default.
    maxWorkers: 4,
  },
});
