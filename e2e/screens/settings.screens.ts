import { captureScreen } from '../support/captureScreen';

const HOUSEHOLD_SETTINGS = { fixture: 'household', path: '/settings' } as const;

captureScreen('settings-free', HOUSEHOLD_SETTINGS);
captureScreen('settings-premium', { ...HOUSEHOLD_SETTINGS, isPremium: true });
captureScreen('settings-extreme', { ...HOUSEHOLD_SETTINGS, fixture: 'extreme', isPremium: true });

captureScreen('settings-end', HOUSEHOLD_SETTINGS, (app) =>
  app.getText(/^Folga \d/).evaluate((version) => version.scrollIntoView()),
);

for (const setting of ['currency', 'holidays', 'language'] as const) {
  captureScreen(`settings-${setting}`, HOUSEHOLD_SETTINGS, (app) =>
    app.getText(app.t(`settings.${setting}`)).click(),
  );
}
