import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  APP_PORT,
  APP_URL,
  EXPORT_DIRECTORY,
  findChromium,
  getDatabaseUrl,
  START_TIME,
} from './e2e/support/environment';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    colorScheme: 'dark',
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'journeys', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { reducedMotion: 'reduce' } },
  ],
  webServer: [
    {
      command: 'poetry -C backend run python -m dev --reset --no-seed',
      env: { PORT: String(API_PORT), DATABASE_URL: getDatabaseUrl(), DEV_NOW: START_TIME },
      port: API_PORT,
      stderr: 'ignore',
    },
    { command: `npx sirv ${EXPORT_DIRECTORY} --single --quiet --port ${APP_PORT}`, port: APP_PORT },
  ],
});
