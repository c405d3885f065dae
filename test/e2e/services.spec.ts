import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { test } from './fixtures';
import { getButton, getHeading, openPreview, openTab } from './pageActions';

test('a low HRV sample from the control panel sends a nudge that opens Breathing', async ({
  page,
}) => {
  await openPreview(page, 'good');
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Stress nudges' }).click();

  await getButton(page, '+1 hour').click();
  await getButton(page, 'New HRV sample, 15 ms').click();
  await page.locator('#panel .notification').click();

  await expect(getHeading(page, 'Breathe')).toBeVisible();
});

test('Export history downloads a CSV file with today’s score', async ({ page }) => {
  await openPreview(page, 'good');
  await openTab(page, 'Settings');

  const downloadEvent = page.waitForEvent('download');
  await getButton(page, /^Export history/).click();
  const download = await downloadEvent;

  expect(download.suggestedFilename()).toBe('stress-recovery-2027-01-08.csv');
  expect(await readFile(await download.path(), 'utf8')).toContain('day,2027-01-08,34,Good,');
});

test('the coach server answers with the score on the Dashboard', async ({ page }) => {
  await openPreview(page, 'poor');
  await expect(getButton(page, 'Poor, stress 70 of 100')).toBeVisible();
  await openTab(page, 'Coach');

  await page.getByRole('textbox', { name: 'Your question' }).fill('What is my stress score today?');
  await getButton(page, 'Send').click();

  await expect(page.getByText(/morning score.*\b70\b/i).first()).toBeVisible();
});
