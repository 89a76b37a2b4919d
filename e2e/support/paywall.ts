import type { AppDriver } from './AppDriver';
import { expect } from './test';

/** Presses the purchase button of an open Paywall, for the yearly plan that it preselects. */
export async function pressSubscribe(app: AppDriver) {
  await app.pressButton(new RegExp(app.t('premium.subscribe.yearly', { price: '.+' })));
}

/** Buys the yearly plan on an open Paywall and returns to the task that opened it. */
export async function buyPremium(app: AppDriver) {
  await pressSubscribe(app);
  await app.pressButton(app.t('premium.active.continue'));
  await expect(app.getControl('heading', app.t('premium.active.welcomeTitle'))).toBeHidden();
}
