import type { PlaywrightTestConfig } from '@playwright/test';
import which from 'which';

/** The browser of the screenshots and the end-to-end tests. */
export const BROWSER_OPTIONS = {
  locale: 'en-US',
  timezoneId: 'America/Chicago',
  actionTimeout: 20_000,
  launchOptions: {
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    args: ['--disable-background-networking', '--disable-component-update', '--disable-quic'],
  },
} satisfies PlaywrightTestConfig['use'];
