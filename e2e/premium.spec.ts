import { DAY_MS } from '@/lib/planning/date';

import { buyPremium, pressSubscribe } from './support/paywall';
import { expect, test } from './support/test';

test('acceptance 4: "+" opens the Paywall for a free user with 15 commitments', async ({
  app,
  page,
}) => {
  await app.openApp({ fixture: 'atFreeLimit' });

  await app.pressButton('Add commitment');

  await expect(app.getText(/^You’ve filled the free plan’s 15 commitments/)).toBeVisible();
  await expect(page.getByText('New commitment')).toHaveCount(0);
});

test('a purchase at the limit continues to the editor', async ({ app }) => {
  await app.openApp({ fixture: 'atFreeLimit' });
  await app.pressButton('Add commitment');

  await buyPremium(app);

  await expect(app.getControl('heading', 'New commitment')).toBeVisible();
});

test('going back after a purchase skips the Paywall', async ({ app }) => {
  await app.openApp({ fixture: 'household', path: '/settings' });
  await app.pressButton(/^Profiles/);
  await buyPremium(app);

  await app.pressButton('Back');

  await expect(app.getControl('heading', 'Settings')).toBeVisible();
});

for (const [purchase, expectedToast] of [
  ['cancel', 'Purchase cancelled. You weren’t charged.'],
  ['fail', 'The purchase didn’t go through. You’re still on the free plan.'],
] as const) {
  test(`the purchase outcome "${purchase}" is explained in a toast`, async ({ app }) => {
    await app.openApp({ fixture: 'household', path: '/paywall', purchase });

    await pressSubscribe(app);

    await expect(app.getText(expectedToast)).toBeVisible();
  });
}

test('a purchase that timed out can be tried again', async ({ app, page }) => {
  await app.openApp({ fixture: 'household', path: '/paywall', purchase: 'timeout' });
  await pressSubscribe(app);
  await page.clock.fastForward(60_000);
  await expect(app.getText(/^The store hasn’t answered yet/)).toBeVisible();

  await app.setScenario({ purchase: 'succeed' });
  await pressSubscribe(app);

  await expect(app.getControl('heading', 'Welcome to Premium!')).toBeVisible();
});

test('a lapse deletes none of 18 commitments', async ({ app }) => {
  await app.openApp({ fixture: 'overFreeLimit', isPremium: true, path: '/commitments' });

  await app.setScenario({ subscription: 'lapsed' });
  await app.resumeAfter(DAY_MS);

  await expect(app.getText(/^18\/15/)).toBeVisible();
});

test('a lapse locks an open premium screen until the user subscribes again', async ({ app }) => {
  await app.openApp({ fixture: 'twoProfiles', isPremium: true, path: '/profiles' });
  await app.setScenario({ subscription: 'lapsed' });
  await app.resumeAfter(DAY_MS);

  await buyPremium(app);

  await expect(app.getControl('radio', /^Family/)).toBeVisible();
});
