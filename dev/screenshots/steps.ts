import type { Page } from '@playwright/test';

export type Step = (page: Page) => Promise<unknown>;

type Role = Parameters<Page['getByRole']>[0];

function findControl(page: Page, role: Role, name: string | RegExp) {
  return page.getByRole(role, { name, exact: true }).first();
}

export function clickControl(name: string | RegExp, role: Role = 'button'): Step {
  return page => findControl(page, role, name).click();
}

export function openTab(name: string): Step {
  return clickControl(new RegExp(name), 'tab');
}

export function holdButton(name: string | RegExp, durationMs: number): Step {
  return page => findControl(page, 'button', name).click({ delay: durationMs });
}

export function clickChart(name: RegExp, x: number): Step {
  return page => findControl(page, 'slider', name).click({ position: { x, y: 60 } });
}

export function fillField(text: string): Step {
  return page => page.getByRole('textbox').fill(text);
}

export function scrollToHeading(name: string): Step {
  return page =>
    findControl(page, 'heading', name).evaluate(heading => {
      heading.style.scrollMarginTop = '130px';
      heading.scrollIntoView();
    });
}

/** Answers the coach request with `status`, or never if it is null. */
export function interceptCoach(status: number | null): Step {
  return page =>
    page.route(
      '**/coach',
      route =>
        status !== null && route.fulfill({ status, headers: { 'Retry-After': '30000' }, json: {} }),
    );
}

export function advanceTime(durationMs: number): Step {
  return page => page.clock.runFor(durationMs);
}

export const installClock: Step = page => page.clock.install();
