import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS, PHONE_VIEWPORT } from './e2e/support/browser';

const EXPORT_PORT = 18_081;
const EXPORT_URL = `http://127.0.0.1:${EXPORT_PORT}`;

/** Set to the address that `npm run dev` prints to skip the export. */
const runningAppUrl = process.env.E2E_APP_URL;

const exportServer = {
  cwd: 'dev',
  command: `npx expo export --platform web && npx sirv dist --single --quiet --host 127.0.0.1 --port ${EXPORT_PORT}`,
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  url: EXPORT_URL,
  timeout: 900_000,
};

export default defineConfig({
  testDir: 'e2e',
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  webServer: runningAppUrl ? undefined : exportServer,
  use: {
    baseURL: runningAppUrl ?? EXPORT_URL,
    viewport: PHONE_VIEWPORT,
    timezoneId: 'America/New_York',
    actionTimeout: 30_000,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
  },
});
