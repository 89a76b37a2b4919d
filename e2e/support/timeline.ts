import type { Locator } from '@playwright/test';

import type { AppDriver } from './AppDriver';
import { expect } from './test';

const SCROLL_STEP = 300;

/** The button that heads a month, such as `March 2027`, and holds its total and percent. */
export function getMonthHeader(app: AppDriver, monthLabel: string): Locator {
  return app.getControl('button', new RegExp(`^${monthLabel} `));
}

/** Jumps to a month, such as `March 2027`, of the shown year or a later one through the year picker. */
export async function goToMonth(app: AppDriver, monthLabel: string) {
  await app.pressButton(/: go to a month$/);
  await app.pressButton(/^Choose the year/);
  const yearOption = app.getControl('radio', monthLabel.slice(-4));
  while (!(await yearOption.isVisible())) await app.pressButton('Next year');
  await yearOption.click();
  await app.getControl('radio', monthLabel).click();
  await expect(app.getControl('heading', 'Go to a month')).toBeHidden();
}

export async function scrollTimeline(app: AppDriver, distance: number) {
  await app.page.getByTestId('timeline-list').evaluate((list, offset) => {
    list.scrollTop += offset;
  }, distance);
}

/** The list is virtualized, so a distant `target` does not exist until the scroll comes near it. */
export async function scrollTimelineTo(app: AppDriver, target: Locator) {
  await expect(async () => {
    await scrollTimeline(app, SCROLL_STEP);
    await expect(target).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
}
