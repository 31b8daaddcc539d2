import { defineConfig } from '@playwright/test';

import { findChromium } from './src/testing/findChromium';
import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from './src/testing/serverAddresses';

// The API drops its temporary database on SIGTERM. Playwright's default is SIGKILL.
const SERVER_OPTIONS = {
  timeout: 180_000,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
} as const;

export default defineConfig({
  testDir: 'src',
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // The first test also waits for Metro to build the bundle.
  timeout: 360_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 3,
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
  webServer: [
    {
      ...SERVER_OPTIONS,
      name: 'API',
      cwd: '..',
      command: 'node --import tsx dev/src/testServer/main.ts',
      env: { PORT: String(API_PORT) },
      url: `${API_URL}/healthz`,
    },
    {
      ...SERVER_OPTIONS,
      name: 'Preview',
      cwd: '../dev/preview',
      command: `npx expo start --port ${PREVIEW_PORT}`,
      // With CI set, Metro does not reload the page when a file changes.
      env: { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      url: `${PREVIEW_URL}/status`,
    },
  ],
});
