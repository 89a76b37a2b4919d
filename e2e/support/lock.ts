import type { AppDriver } from './AppDriver';
import { expect } from './test';

export const PIN = '2580';
export const WRONG_PIN = '1111';

export function getPinField(app: AppDriver) {
  return app.getControl('textbox', app.t('lock.pin.label'));
}

/** Types as a number pad does: into whichever field has the focus. */
export async function enterPin(app: AppDriver, pin = PIN, label = app.t('lock.pin.label')) {
  const field = app.getControl('textbox', label);
  await expect(field).toBeFocused();
  await expect(field).toHaveValue('');
  await app.page.keyboard.type(pin);
}

export async function enterWrongPins(app: AppDriver, attemptCount: number) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) await enterPin(app, WRONG_PIN);
}

/** Fills both steps of the open setup sheet. */
export async function enterNewPin(app: AppDriver, pin: string, confirmation = pin) {
  await app.getControl('radio', app.t('lock.setup.digits', { length: pin.length })).click();
  await enterPin(app, pin, app.t('lock.setup.choose.label'));
  await enterPin(app, confirmation, app.t('lock.setup.confirm.label'));
}

/** Starts on /app-lock. */
export async function enableLock(app: AppDriver, pin = PIN) {
  await app.pressButton(app.t('lock.intro.enable'));
  await enterNewPin(app, pin);
  await expect(app.getText(app.t('lock.settings.enabledTitle'))).toBeVisible();
}

/** Starts on /app-lock. */
export async function enableBiometricLock(app: AppDriver, pin = PIN) {
  await enableLock(app, pin);
  const biometricsSwitch = app.getControl('switch', RegExp(app.t('lock.biometrics.use.generic')));
  await biometricsSwitch.click();
  await enterPin(app, pin);
  await expect(biometricsSwitch).toBeChecked();
}
