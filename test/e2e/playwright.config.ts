import { defineConfig } from '@playwright/test';

import { BROWSER_OPTIONS } from '../../dev/browserOptions';

const PREVIEW_URL = 'http://localhost:5173';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../../build/e2e-results',
  forbidOnly: true,
  workers: 1,
  // The first page load includes Vite's bundling of the dependencies.
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  // The control panel appears beside the phone only in a wide window.
  use: { ...BROWSER_OPTIONS, baseURL: PREVIEW_URL, viewport: { width: 1000, height: 900 } },
  webServer: {
    // With a cache that lacks a newly imported package, Vite fails the first requests and reloads.
    command: 'rm -rf node_modules/.vite && npm run dev',
    cwd: '../..',
    url: PREVIEW_URL,
    timeout: 120_000,
  },
});
