import { defineConfig } from '@playwright/test';

import { BROWSER_OPTIONS } from '../browserOptions';

const PREVIEW_PORT = 4173;
const COACH_PORT = 4187;

const serverOptions = { cwd: '../..', env: { PORT: String(COACH_PORT) }, timeout: 180_000 };

export default defineConfig({
  testMatch: 'captureScreenshots.ts',
  outputDir: '../../build/screenshot-results',
  fullyParallel: true,
  workers: '100%',
  timeout: 90_000,
  reporter: 'dot',
  use: { ...BROWSER_OPTIONS, baseURL: `http://localhost:${PREVIEW_PORT}`, deviceScaleFactor: 2 },
  projects: [
    { name: '390x844', use: { viewport: { width: 390, height: 844 } } },
    { name: '375x667', use: { viewport: { width: 375, height: 667 } } },
  ],
  webServer: [
    { ...serverOptions, command: 'npm run dev:server', port: COACH_PORT },
    {
      ...serverOptions,
      command: `npm run dev:preview -- build && npm run dev:preview -- preview --port ${PREVIEW_PORT}`,
      port: PREVIEW_PORT,
    },
  ],
});
