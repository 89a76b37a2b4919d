import type { AppDriver } from '../support/AppDriver';
import { captureScreen } from '../support/captureScreen';
import {
  enableBiometricLock,
  enableLock,
  enterNewPin,
  enterPin,
  enterWrongPins,
  PIN,
  WRONG_PIN,
} from '../support/lock';
import { markAsSynced } from '../support/syncState';

const APP_LOCK = { fixture: 'household', path: '/app-lock' } as const;
const SETTINGS = { fixture: 'household', path: '/settings' } as const;

async function showLockScreen(app: AppDriver) {
  await enableLock(app);
  await app.resumeAfter(60_000);
}

async function showBiometricLockScreen(app: AppDriver, pin = PIN) {
  await enableBiometricLock(app, pin);
  await app.setScenario({ biometrics: 'fail' });
  await app.resumeAfter(60_000);
}

captureScreen('lock', APP_LOCK, async (app) => {
  await showBiometricLockScreen(app);
  await enterPin(app, '25');
});

captureScreen('lock-wrong-pin', { ...APP_LOCK, fixture: 'extreme' }, async (app) => {
  await showBiometricLockScreen(app, '258036');
  await enterPin(app, '111111');
});

captureScreen('lock-blocked', APP_LOCK, async (app) => {
  await showLockScreen(app);
  await enterWrongPins(app, 5);
});

captureScreen('lock-forgot-pin', APP_LOCK, async (app) => {
  await showBiometricLockScreen(app);
  await app.pressButton(app.t('lock.forgot.title'));
});

captureScreen('lock-unreadable', { fixture: 'household', secureStorage: 'failing' });

captureScreen('lock-app-switcher', APP_LOCK, async (app) => {
  await enableLock(app);
  await app.setVisibility('hidden');
});

captureScreen('app-lock-off', APP_LOCK);
captureScreen('app-lock-on', APP_LOCK, async (app) => {
  await enableBiometricLock(app);
  await app.getText(app.t('lock.setup.saved')).waitFor({ state: 'hidden' });
});
captureScreen('app-lock-no-biometrics', { ...APP_LOCK, biometrics: 'unavailable' }, enableLock);

captureScreen('app-lock-choose-pin', APP_LOCK, (app) =>
  app.pressButton(app.t('lock.intro.enable')),
);

captureScreen('app-lock-mismatch', APP_LOCK, async (app) => {
  await app.pressButton(app.t('lock.intro.enable'));
  await enterNewPin(app, PIN, WRONG_PIN);
});

captureScreen('app-lock-confirm-pin', APP_LOCK, async (app) => {
  await app.pressButton(app.t('lock.intro.enable'));
  await enterNewPin(app, '258036', '258');
});

captureScreen('app-lock-save-failed', APP_LOCK, async (app) => {
  await app.setScenario({ secureStorage: 'failing' });
  await app.pressButton(app.t('lock.intro.enable'));
  await enterNewPin(app, PIN);
});

captureScreen('app-lock-current-pin', APP_LOCK, async (app) => {
  await enableLock(app);
  await app.pressButton(app.t('lock.settings.changePin'));
});

captureScreen('delete-all-data', SETTINGS, (app) => app.pressButton(app.t('deleteAllData.label')));

captureScreen('delete-all-data-failed', SETTINGS, async (app) => {
  await app.setScenario({ database: 'readOnly' });
  await app.pressButton(app.t('deleteAllData.label'));
  await app.pressButton(app.t('deleteAllData.confirm'));
});

captureScreen('delete-all-data-synced', { ...SETTINGS, isPremium: true }, async (app) => {
  await markAsSynced(app);
  await app.restartApp('/settings');
  await app.pressButton(app.t('deleteAllData.label'));
});

captureScreen('delete-all-data-done', SETTINGS, async (app) => {
  await app.pressButton(app.t('deleteAllData.label'));
  await app.pressButton(app.t('deleteAllData.confirm'));
  await app.getText(app.t('deleteAllData.succeeded')).waitFor();
});
