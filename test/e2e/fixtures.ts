import { expect, test as baseTest } from '@playwright/test';

/** Fails any test during which the page logs an error or a warning, or contacts another host. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems = [];
    page.on('pageerror', error => problems.push(`Uncaught error: ${error.message}`));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        problems.push(`Console ${message.type()}: ${message.text()}`);
      }
    });
    page.on('request', request => {
      if (new URL(request.url()).origin !== baseURL) {
        problems.push(`Request to ${request.url()}`);
      }
    });

    await runTest(page);

    expect(problems).toEqual([]);
  },
});
