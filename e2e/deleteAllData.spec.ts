import type { AppDriver } from './support/AppDriver';
import { enableLock, enterPin, WRONG_PIN } from './support/lock';
import { completeOnboarding } from './support/onboarding';
import { markAsSynced } from './support/syncState';
import { expect, test } from './support/test';

async function confirmDeletion(app: AppDriver) {
  await app.pressButton('Delete all data');
  await app.pressButton('Delete everything');
}

test.describe('without a lock', () => {
  test.beforeEach(({ app }) => app.openApp({ fixture: 'household', path: '/settings' }));

  test('deleting all data leads through first run to an empty Dashboard', async ({ app }) => {
    await confirmDeletion(app);
    await completeOnboarding(app);

    await expect(app.getText('Nothing planned yet')).toBeVisible();
  });

  test('the confirmation tells someone who has synced that the cloud copy stays', async ({
    app,
  }) => {
    await markAsSynced(app);
    await app.restartApp('/settings');

    await app.pressButton('Delete all data');

    await expect(app.getText(/your cloud copy stays/)).toBeVisible();
  });
});

test.describe('with a lock', () => {
  test.beforeEach(async ({ app }) => {
    await app.openApp({ fixture: 'household', path: '/settings' });
    await app.pressButton(/^App lock/);
    await enableLock(app);
    await app.pressButton('Back');
    await confirmDeletion(app);
  });

  test('after the PIN, the next launch is a first run', async ({ app }) => {
    await enterPin(app);
    await expect(app.getControl('button', 'Skip')).toBeVisible();

    await app.restartApp();

    await expect(app.getControl('button', 'Skip')).toBeVisible();
  });

  test('a wrong PIN deletes nothing', async ({ app }) => {
    await enterPin(app, WRONG_PIN);
    await expect(app.getText('Wrong PIN. 4 tries left.')).toBeVisible();
    await app.pressButton('Close');

    await app.openTab('index');

    await expect(app.getText('Health plan')).toBeVisible();
  });

  test('a failed deletion leaves the data locked', async ({ app }) => {
    await app.setScenario({ database: 'readOnly' });
    await enterPin(app);
    await expect(app.getText(/^Couldn’t delete your data/)).toBeVisible();

    await app.restartApp();

    await expect(app.page.getByRole('heading')).toHaveText(['Welcome back']);
  });
});
