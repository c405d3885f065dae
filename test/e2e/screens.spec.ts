import { expect } from '@playwright/test';

import { test } from './fixtures';
import { getButton, getHeading, goBack, openPreview, openTab } from './pageActions';

const METRIC_NAMES = [
  'Active calories',
  'Exercise',
  'Stand hours',
  'Steps',
  'Daylight',
  'Mindful minutes',
  'Ambient noise',
];

async function openScreen(page, buttonName, expectedHeading) {
  await getButton(page, buttonName).click();
  await expect(getHeading(page, expectedHeading)).toBeVisible();
}

async function visitScreen(page, buttonName, expectedHeading) {
  await openScreen(page, buttonName, expectedHeading);
  await goBack(page);
}

async function visitDetailScreens(page) {
  await visitScreen(page, /stress \d+ of 100$/, 'Overnight vitals');
  await visitScreen(page, /^Sleep,/, 'Stages');
  await visitScreen(page, /^Bio Age,/, 'What shapes it');
  for (const name of METRIC_NAMES) {
    await getButton(page, new RegExp(`^${name},`)).click();
    await expect(page.getByRole('slider', { name: `${name} chart` })).toBeVisible();
    await goBack(page);
  }
}

async function visitIntakeScreens(page) {
  await visitScreen(page, /^Caffeine,/, 'Caffeine at bedtime');
  await getButton(page, /^Water,/).click();
  await openScreen(page, 'Add water', 'Add water');
  await getButton(page, 'Add 250 ml').click();
  await goBack(page);
}

async function visitBreathing(page) {
  await openScreen(page, 'Breathing exercises', 'Breathe');
  await getButton(page, 'Start').click();
  await getButton(page, 'Pause').click();
  await getButton(page, 'Close').click();
}

async function visitInsights(page) {
  await openTab(page, 'Insights');
  for (const name of ['Day', 'Month', 'Week']) {
    await page.getByRole('radio', { name, exact: true }).click();
    await expect(getButton(page, `Previous ${name.toLowerCase()}`)).toBeVisible();
  }
  await visitScreen(page, /^Heart rate variability,/, 'Heart rate variability');
}

async function visitCoach(page) {
  await openTab(page, 'Coach');
  await visitScreen(page, 'See exactly what is sent', 'Each of the last 7 days');
}

async function visitSettings(page) {
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Weekly summary' }).click();
  await visitScreen(page, /^Delivered,/, 'Weekly summary');
  await visitScreen(page, /^Apple Health,/, 'To change access');
  await visitScreen(page, 'Privacy', 'Privacy');
}

test('every screen opens with no console problem and no outside request', async ({ page }) => {
  await openPreview(page, 'afternoon');

  await visitDetailScreens(page);
  await visitIntakeScreens(page);
  await visitBreathing(page);
  await visitInsights(page);
  await visitCoach(page);
  await visitSettings(page);

  await expect(getHeading(page, 'Settings')).toBeVisible();
});
