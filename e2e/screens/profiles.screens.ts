import { captureScreen } from '../support/captureScreen';

const DASHBOARD = { fixture: 'twoProfiles', isPremium: true } as const;
const PROFILES = { ...DASHBOARD, path: '/profiles' };

captureScreen('profiles', PROFILES);
captureScreen('profiles-extreme', { ...PROFILES, fixture: 'extreme' });
captureScreen('profiles-new-invalid', PROFILES, async (app) => {
  await app.pressButton(app.t('profiles.new'));
  await app.pressButton(app.t('profiles.create'));
});
captureScreen('profiles-edit', PROFILES, (app) =>
  app.pressButton(app.t('profiles.edit', { name: 'Family' })),
);
captureScreen('profiles-edit-only', { ...PROFILES, fixture: 'extreme' }, (app) =>
  app.pressButton(new RegExp(app.t('profiles.edit', { name: 'Família' }))),
);
captureScreen('profiles-delete', PROFILES, async (app) => {
  await app.pressButton(app.t('profiles.edit', { name: 'Me' }));
  await app.pressButton(app.t('profiles.delete.action'));
});
captureScreen('profiles-switcher', DASHBOARD, (app) =>
  app.pressButton(app.t('profiles.switcher', { name: 'Me' })),
);
captureScreen('profiles-switcher-locked', { ...DASHBOARD, subscription: 'lapsed' });
