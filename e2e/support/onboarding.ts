import type { AppDriver } from './AppDriver';
import { expect } from './test';

/** Takes a fresh install to the Dashboard. `income` is typed as given. */
export async function completeOnboarding(app: AppDriver, { income }: { income?: string } = {}) {
  await app.pressButton(app.t('onboarding.skip'));
  if (income !== undefined) await app.fillField(app.t('income.title'), income);
  await app.pressButton(app.t('onboarding.start'));
  await expect(app.getControl('tab', app.t('tabs.index'))).toBeVisible();
}

/** Presses "Next" and waits for card `number` of the three to settle. */
export async function showNextIntroCard(app: AppDriver, number: number) {
  await app.pressButton(app.t('onboarding.next'));
  await expect(
    app.getControl('img', app.t('onboarding.position', { number, total: 3 })),
  ).toBeVisible();
}
