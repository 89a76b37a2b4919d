import type { Page } from '@playwright/test';

import { completeOnboarding, showNextIntroCard } from './support/onboarding';
import { expect, test } from './support/test';

const SECOND_CARD_TITLE = 'Know what fits before you buy';

/** Drags from x = 340. The clock is paused, so that `stepMs` alone sets the release velocity. */
async function dragThroughPositions(page: Page, xPositions: number[], stepMs = 16) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await page.mouse.move(340, 300);
  await page.mouse.down();
  for (const x of xPositions) {
    await page.clock.runFor(stepMs);
    await page.mouse.move(x, 300);
  }
  await page.mouse.up();
  await page.clock.resume();
}

// The carousel settles through its animation, which the other tests turn off.
test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test('the three cards lead to the income step', async ({ app }) => {
  await app.openApp();

  await showNextIntroCard(app, 2);
  await showNextIntroCard(app, 3);
  await app.pressButton('Next');

  await expect(app.getControl('heading', 'What’s your monthly income?')).toBeVisible();
});

test('a short flick shows the next card', async ({ app, page }) => {
  await app.openApp();

  await dragThroughPositions(page, [310, 280, 250, 220]);

  await expect(app.getControl('heading', SECOND_CARD_TITLE)).toBeInViewport({ ratio: 1 });
});

test('a drag that comes to rest past half shows the next card', async ({ app, page }) => {
  await app.openApp();

  await dragThroughPositions(page, [300, 200, 100, 60, 61, 62], 200);

  await expect(app.getControl('heading', SECOND_CARD_TITLE)).toBeInViewport({ ratio: 1 });
});

test('the income from first run survives a restart', async ({ app }) => {
  await app.openApp();
  await completeOnboarding(app, { income: '6500' });

  await app.restartApp('/settings');

  await expect(app.getControl('button', /^Monthly income/)).toContainText('R$6,500.00');
});

test('first run sends no request beyond the preview’s own files', async ({
  app,
  page,
  baseURL,
}) => {
  const requestedOrigins = new Set<string>();
  page.on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));
  await app.openApp();

  await completeOnboarding(app);

  expect([...requestedOrigins]).toEqual([baseURL]);
});
