import { getSampleId } from '@/dev/fixtures/builders';

import type { AppDriver } from './support/AppDriver';
import {
  enableBiometricLock,
  enableLock,
  enterPin,
  enterWrongPins,
  getPinField,
} from './support/lock';
import { expect, test } from './support/test';

const NUMBER_PAD_HEIGHT = 270;

function getDashboardTab(app: AppDriver) {
  return app.getControl('tab', 'Dashboard');
}

test.beforeEach(({ app }) => app.openApp({ fixture: 'household', path: '/app-lock' }));

test.describe('with a PIN', () => {
  test.beforeEach(({ app }) => enableLock(app));

  test('acceptance 9: five wrong PINs block input for 30 s, then the correct PIN unlocks', async ({
    app,
    page,
  }) => {
    await app.restartApp();
    const blockedAt = await page.evaluate(() => Date.now());
    await page.clock.setFixedTime(blockedAt);

    await enterWrongPins(app, 5);
    await expect(app.getText('Too many tries. Try again in 30 s.')).toBeVisible();

    await page.clock.setFixedTime(blockedAt + 29_000);
    await expect(app.getText('Too many tries. Try again in 1 s.')).toBeVisible();
    await expect(getPinField(app)).toBeDisabled();

    await page.clock.setFixedTime(blockedAt + 30_000);
    await enterPin(app);
    await expect(getDashboardTab(app)).toBeVisible();
  });

  test('a restart does not lift the block', async ({ app, page }) => {
    await app.resumeAfter(60_000);
    await page.clock.setFixedTime(await page.evaluate(() => Date.now()));
    await enterWrongPins(app, 5);
    await expect(getPinField(app)).toBeDisabled();

    await app.restartApp();

    await expect(getPinField(app)).toBeDisabled();
  });

  test('60 s in the background lock the app', async ({ app }) => {
    await app.resumeAfter(60_000);

    await expect(app.page.getByRole('heading')).toHaveText(['Welcome back']);
  });

  test('50 s in the background do not lock the app', async ({ app }) => {
    await app.resumeAfter(50_000);

    await expect(app.getControl('heading', 'The lock is on')).toBeVisible();
  });

  test('a deep link continues after unlocking', async ({ app }) => {
    await app.restartApp(`/occurrence/${getSampleId('Car financing')}/2027-01`);
    await expect(app.page.getByRole('heading')).toHaveText(['Welcome back']);

    await enterPin(app);

    await expect(app.getControl('heading', 'Car financing')).toBeVisible();
  });

  test('a deep link that opens a sheet waits for the PIN', async ({ app }) => {
    await app.restartApp(`/occurrence/${getSampleId('Electricity')}/2027-01?action=pay`);
    await expect(app.page.getByRole('heading')).toHaveText(['Welcome back']);

    await enterPin(app);

    await expect(app.getControl('textbox', 'Amount')).toHaveValue('240.00');
  });

  test('a half-filled form survives the lock', async ({ app }) => {
    await app.restartApp('/commitment/new');
    await enterPin(app);
    await app.fillField('Name', 'Gym membersh');

    await app.resumeAfter(60_000);
    await enterPin(app);

    await expect(app.getControl('textbox', 'Name')).toHaveValue('Gym membersh');
  });

  test('an open sheet returns with its text after the lock', async ({ app }) => {
    await app.restartApp(`/occurrence/${getSampleId('Electricity')}/2027-01?action=pay`);
    await enterPin(app);
    await app.fillField('Amount', '263.10');

    await app.resumeAfter(60_000);
    await expect(app.page.getByRole('heading')).toHaveText(['Welcome back']);
    await enterPin(app);

    await expect(app.getControl('textbox', 'Amount')).toHaveValue('263.10');
  });

  test('keyboard focus cannot move below the lock', async ({ app, page }) => {
    await app.resumeAfter(60_000);
    await expect(getPinField(app)).toBeFocused();

    for (let keyPress = 0; keyPress < 8; keyPress += 1) {
      await page.keyboard.press('Shift+Tab');
      await expect(app.getControl('dialog', 'App lock').locator(':focus')).toHaveCount(1);
    }
  });

  test('unreadable secure storage keeps the app locked until a retry', async ({ app }) => {
    await app.restartApp('/?secureStorage=failing');
    await expect(app.page.getByRole('heading')).toHaveText(['Couldn’t check the lock']);

    await app.setScenario({ secureStorage: 'working' });
    await app.pressButton('Try again');
    await enterPin(app);

    await expect(getDashboardTab(app)).toBeVisible();
  });
});

test.describe('on a small phone in Portuguese', () => {
  test.use({ viewport: { width: 320, height: 640 }, locale: 'pt-BR' });

  test('the lock screen fits above the number pad', async ({ app }) => {
    await enableBiometricLock(app, '258036');
    await app.setScenario({ biometrics: 'fail' });
    await app.resumeAfter(60_000);
    await expect(app.getControl('button', 'Usar biometria')).toBeVisible();

    const lastControlBottom = await app
      .getControl('button', 'Esqueceu o PIN?')
      .evaluate((element) => element.getBoundingClientRect().bottom);

    expect(lastControlBottom).toBeLessThanOrEqual(640 - NUMBER_PAD_HEIGHT);
  });
});
