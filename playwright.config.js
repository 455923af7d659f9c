import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './scripts/chromium.js';

const port = process.env.PREVIEW_PORT ?? '4300';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    actionTimeout: 20_000,
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    {
      name: 'screenshots',
      testDir: 'scripts/screenshots',
      testMatch: '*.screens.js',
      timeout: 300_000,
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: {
    command: 'npm run build:preview && node dev/previewServer.js',
    url: `${baseURL}/ready`,
    env: { PREVIEW_PORT: port, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    timeout: 600_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
  },
});
