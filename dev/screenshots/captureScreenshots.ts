import { type Page, test } from '@playwright/test';

import { SHOTS } from './shots';

const OUTPUT_DIRECTORY = 'build/screenshots';
const SCENARIO_DATE = '2027-01-08';
const ANIMATION_DURATION_MS = 1100;
const RENDER_DURATION_MS = 250;

function getOverflowHeight(page: Page): Promise<number> {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('#phone div')].filter(
      element =>
        getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden="true"]'),
    );
    return Math.max(0, ...scrollViews.map(element => element.scrollHeight - element.clientHeight));
  });
}

for (const [shotName, [scenarioName, ...steps]] of Object.entries(SHOTS)) {
  test(shotName, async ({ page, viewport }, { project }) => {
    async function saveScreenshot(variant: string) {
      await page.waitForTimeout(RENDER_DURATION_MS);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${shotName}-${project.name}-${variant}.png`,
      });
    }

    await page.goto(`/?scenario=${scenarioName}&date=${SCENARIO_DATE}`);
    await page.getByRole('heading').first().waitFor();
    for (const runStep of steps) {
      await runStep(page);
    }
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await saveScreenshot(colorScheme);
    }

    const overflowHeight = await getOverflowHeight(page);
    if (viewport && overflowHeight > 0) {
      await page.setViewportSize({ ...viewport, height: viewport.height + overflowHeight });
      await saveScreenshot('full');
    }
  });
}
