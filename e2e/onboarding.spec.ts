import { completeOnboarding, showNextIntroCard } from './support/onboarding';
import { expect, test } from './support/test';

// The carousel settles through its animation, which the other tests turn off.
test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test('the three cards lead to the income step', async ({ app }) => {
  await app.openApp();

  await showNextIntroCard(app, 2);
  await showNextIntroCard(app, 3);
  await app.pressButton('Next');

  await expect(app.getControl('heading', 'What’s your monthly income?')).toBeVisible();
});

test('a swipe shows the next card', async ({ app, page }) => {
  await app.openApp();
  // The carousel pages by release velocity, so the test sets the time between pointer moves.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);

  await page.mouse.move(340, 300);
  await page.mouse.down();
  for (const x of [300, 260, 220, 180, 140]) {
    await page.clock.runFor(16);
    await page.mouse.move(x, 300);
  }
  await page.mouse.up();
  await page.clock.resume();

  await expect(app.getControl('heading', 'Know what fits before you buy')).toBeInViewport();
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
