import { defineConfig } from 'vitest/config';

const databaseTestOptions = {
  testTimeout: 60_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: 50_000 } },
};

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'domain', include: ['domain/src/**/*.test.ts'], testTimeout: 60_000 } },
      { test: { name: 'server', include: ['server/src/**/*.test.ts'], ...databaseTestOptions } },
      { test: { name: 'dev', include: ['dev/src/**/*.test.ts'], ...databaseTestOptions } },
      {
        test: {
          name: 'release',
          include: ['e2e/release/*.test.ts'],
          globalSetup: 'e2e/release/testing/installServer.ts',
          // Exporting the app takes every core, so this project runs after the others.
          sequence: { groupOrder: 1 },
          ...databaseTestOptions,
        },
      },
    ],
    // Each worker holds database connections, and PostgreSQL allows 100 by default.
    maxWorkers: 4,
  },
});
