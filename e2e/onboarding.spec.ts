import { completeOnboarding, showNextIntroCard } from './support/onboarding';
import { expect, test } from './support/test';

test('the three cards lead to the income step', async ({ app }) => {
  await app.openApp();

  await showNextIntroCard(app, 2);
  await showNextIntroCard(app, 3);
  await app.pressButton('Next');

  await expect(app.getControl('heading', 'What’s your monthly income?')).toBeVisible();
});

test('a swipe shows the next card', async ({ app, page }) => {
  await app.openApp();

  await page.mouse.move(340, 300);
  await page.mouse.down();
  await page.mouse.move(40, 300, { steps: 10 });
  await page.mouse.up();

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
