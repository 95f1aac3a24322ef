import { defineConfig } from '@playwright/test';
import which from 'which';

import { API_URL, BACKEND_ENVIRONMENT, PREVIEW_PORT } from './e2e/support/stack';

const BACKEND_COMMAND = 'poetry -C backend run python -m dev';

/** A running preview, such as that of `npm run dev`. It saves the export while writing a test. */
const runningPreviewUrl = process.env.E2E_PREVIEW_URL;

const backendServers = [
  {
    command: ['drop', 'prepare', 'api'].map((name) => `${BACKEND_COMMAND} ${name}`).join(' && '),
    url: `${API_URL}/ready`,
  },
  { command: `${BACKEND_COMMAND} services`, port: Number(BACKEND_ENVIRONMENT.S3_PORT) },
  { command: `${BACKEND_COMMAND} worker` },
].map((server) => ({ ...server, env: BACKEND_ENVIRONMENT, timeout: 120_000 }));

const previewServer = {
  command: `npm run export:preview && npx expo serve --port ${PREVIEW_PORT}`,
  cwd: 'frontend/dev',
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  port: PREVIEW_PORT,
  timeout: 600_000,
};

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: runningPreviewUrl ?? `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 15_000,
    locale: 'en-US',
    timezoneId: 'UTC',
    trace: 'retain-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: runningPreviewUrl ? backendServers : [...backendServers, previewServer],
});
