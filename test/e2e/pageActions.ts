const LOAD_TIMEOUT_MS = 120_000;

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

export function getScoreButton(page) {
  return getButton(page, /^(Great|Good|Fair|Poor), stress \d+ of 100$/);
}

/** Without `scenarioName`, the preview is a first launch that persists across reloads. */
export async function openPreview(page, scenarioName) {
  await page.goto(scenarioName ? `/?scenario=${scenarioName}&date=2027-01-08` : '/');
  await page.getByRole('main').getByRole('heading').first().waitFor({ timeout: LOAD_TIMEOUT_MS });
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export function goBack(page) {
  return page.getByLabel(/back$/).filter({ visible: true }).last().click();
}
