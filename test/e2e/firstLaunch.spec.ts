import { expect } from '@playwright/test';

import { test } from './fixtures';
import { getButton, getScoreButton, openPreview } from './pageActions';

// The preview's database saves to IndexedDB on a timer.
const AUTOSAVE_WAIT_MS = 2000;

test.beforeEach(async ({ page }) => {
  // The generated health data depends on the date.
  await page.clock.install({ time: '2027-01-08T07:42:00-06:00' });
  await openPreview(page);
  await getButton(page, 'Get started').click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Connect health data').click();
});

test('a new user goes through onboarding to a Dashboard with a score', async ({ page }) => {
  await expect(getScoreButton(page)).toBeVisible();
});

test('the score and a logged drink persist across a reload', async ({ page }) => {
  const scoreLabel = await getScoreButton(page).getAttribute('aria-label');
  await expect(page.getByRole('progressbar', { name: 'Importing your history' })).toBeHidden();
  await getButton(page, 'Add 250 ml of water').click();
  await expect(getButton(page, 'Water, 250 ml')).toBeVisible();
  await page.waitForTimeout(AUTOSAVE_WAIT_MS);

  await page.reload();

  await expect(getButton(page, scoreLabel)).toBeVisible();
  await getButton(page, 'Water, 250 ml').click();
  await expect(getButton(page, /^Delete 250 ml/)).toBeVisible();
});
