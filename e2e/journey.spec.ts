import { randomUUID } from 'node:crypto';

import { test } from './support/apiServer';
import { AppDriver } from './support/AppDriver';
import { addCommitment } from './support/editor';
import { completeOnboarding, showNextIntroCard } from './support/onboarding';
import { buyPremium } from './support/paywall';
import { openSyncScreen, turnOnSync, waitUntilSynced } from './support/sync';
import { expect } from './support/test';
import { scrollTimelineTo } from './support/timeline';

// Every other test runs with reduced motion.
test.use({ contextOptions: { reducedMotion: 'no-preference' } });

/** Relative to the real date, because the server compares the purchase's expiry with its own clock. */
function getPastDate({ monthsAgo, day }: { monthsAgo: number; day: number }) {
  const now = new Date();
  return new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() - monthsAgo, day, 12));
}

async function resumeAt(app: AppDriver, date: Date) {
  await app.resumeAfter(date.getTime() - (await app.page.evaluate(() => Date.now())));
}

async function payEarliestOccurrence(app: AppDriver, name: string) {
  await app
    .getControl('checkbox', new RegExp(`^${name}, `))
    .first()
    .click();
}

function getGauge(app: AppDriver, percent: number) {
  return app.page.getByLabel(`${percent}% of income committed`);
}

test('a plan survives from first launch to a lapse', async ({ app, apiUrl, browser }) => {
  test.slow();
  const account = { apiUrl, email: `${randomUUID()}@example.com` };

  await test.step('first launch leads to a plan', async () => {
    await app.openApp({ ...account, now: getPastDate({ monthsAgo: 4, day: 7 }).toISOString() });
    await showNextIntroCard(app, 2);
    await completeOnboarding(app, { income: '4000' });
    await addCommitment(app, { name: 'Rent', amount: 1500, dueDay: 10 });
    await addCommitment(app, { name: 'Power', type: 'variable', amount: 200, dueDay: 15 });
    await addCommitment(app, {
      name: 'Fridge',
      type: 'installment',
      amount: 300,
      installmentCount: 3,
      dueDay: 20,
    });

    await expect(getGauge(app, 50)).toBeVisible();
  });

  await test.step('the first month is paid on time', async () => {
    await resumeAt(app, getPastDate({ monthsAgo: 4, day: 10 }));
    await payEarliestOccurrence(app, 'Rent');
    await resumeAt(app, getPastDate({ monthsAgo: 4, day: 15 }));
    await payEarliestOccurrence(app, 'Power');
    await app.fillField('Amount', '280');
    await app.pressButton('Mark as paid');
    await expect(app.page.getByRole('dialog')).toBeHidden();
    await resumeAt(app, getPastDate({ monthsAgo: 4, day: 20 }));
    await payEarliestOccurrence(app, 'Fridge');

    await expect(app.getText('All paid')).toBeVisible();
    await expect(getGauge(app, 52)).toBeVisible();
  });

  await test.step('bills missed in the next two months are overdue', async () => {
    await resumeAt(app, getPastDate({ monthsAgo: 3, day: 11 }));
    await payEarliestOccurrence(app, 'Rent');
    await resumeAt(app, getPastDate({ monthsAgo: 2, day: 21 }));

    await expect(app.getControl('button', /^5 overdue payments/)).toContainText('R$2,500.00');
  });

  await test.step('the finished installment leaves the total', async () => {
    await resumeAt(app, new Date());

    await expect(getGauge(app, 42)).toBeVisible();
  });

  await test.step('a purchase unlocks the Timeline', async () => {
    const unlockButton = app.getControl('button', 'Unlock with Premium');
    await app.openTab('timeline');
    await scrollTimelineTo(app, unlockButton);
    await unlockButton.click();
    await buyPremium(app);

    await expect(app.getControl('heading', 'Timeline')).toBeVisible();
    await expect(unlockButton).toBeHidden();
  });

  await test.step('a second device receives the plan', async () => {
    await turnOnSync(app);
    await app.pressButton('Back');
    const secondApp = new AppDriver(await browser.newPage());
    await secondApp.openApp({ ...account, now: new Date().toISOString() });
    await completeOnboarding(secondApp);
    await secondApp.page.evaluate(() => window.folga.services.billing.grantSubscription());
    await openSyncScreen(secondApp);
    await secondApp.pressButton('Restore');
    await secondApp.pressButton('Continue');
    await secondApp.pressButton('Continue with Google');
    await waitUntilSynced(secondApp);
    await secondApp.pressButton('Back');
    await secondApp.openTab('index');

    await expect(getGauge(secondApp, 42)).toBeVisible();
    expect(secondApp.consoleErrors).toEqual([]);
    await secondApp.page.close();
  });

  await test.step('a lapse keeps the plan', async () => {
    await app.setScenario({ subscription: 'lapsed' });
    await app.resumeAfter(5_000);
    await expect(app.getText(/^Sync is paused/)).toBeVisible();
    await app.openTab('index');

    await expect(getGauge(app, 42)).toBeVisible();
  });
});
