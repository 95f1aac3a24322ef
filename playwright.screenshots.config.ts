import { defineConfig } from '@playwright/test';

import testConfig from './playwright.config';

export default defineConfig({
  ...testConfig,
  testDir: 'e2e/screenshots',
  use: { ...testConfig.use, trace: 'off' },
  projects: [
    { name: 'states', testMatch: 'states.capture.ts' },
    { name: 'overview', testMatch: 'overview.capture.ts', dependencies: ['states'] },
  ],
});
