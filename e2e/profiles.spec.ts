import { expect, test } from './support/test';

const PROFILES = { fixture: 'twoProfiles', isPremium: true, path: '/profiles' } as const;

test('a new profile has its own income in its own currency', async ({ app }) => {
  await app.openApp(PROFILES);

  await app.pressButton('New profile');
  await app.fillField('Name', 'Shop');
  await app.fillField('Monthly income', '9000');
  await app.pressButton(/^Currency/);
  await app.getControl('radio', 'US dollar (USD)').click();
  await app.pressButton('Create profile');
  await app.restartApp('/settings');

  await expect(app.getControl('button', 'Monthly income $9,000.00')).toBeVisible();
});

test('a profile can be renamed', async ({ app }) => {
  await app.openApp(PROFILES);

  await app.pressButton('Edit Family');
  await app.fillField('Name', 'Parents');
  await app.pressButton('Save');

  await expect(app.getControl('radio', /^Parents/)).toBeVisible();
});

test('a discarded edit does not come back', async ({ app }) => {
  await app.openApp(PROFILES);
  await app.pressButton('Edit Family');
  await app.fillField('Name', 'Parents');

  await app.pressButton('Close');
  await app.pressButton('Discard');
  await app.pressButton('Edit Family');

  await expect(app.getControl('textbox', 'Name')).toHaveValue('Family');
});

test('deleting the active profile activates the remaining one', async ({ app }) => {
  await app.openApp(PROFILES);

  await app.pressButton('Edit Me');
  await app.pressButton('Delete profile');
  await app.pressButton('Delete');

  await expect(app.getControl('radio', /^Family/)).toBeChecked();
});

test('the Dashboard header switches profiles', async ({ app, page }) => {
  await app.openApp({ ...PROFILES, path: '/' });

  await app.pressButton('Switch profile, now Me');
  await app.getControl('radio', /^Family/).click();

  await expect(page.getByLabel('15% of income committed: Comfortable')).toBeVisible();
});

test('the switcher leads to the Profiles screen', async ({ app }) => {
  await app.openApp({ ...PROFILES, path: '/' });

  await app.pressButton('Switch profile, now Me');
  await app.pressButton('Manage profiles');

  await expect(app.getControl('heading', 'Profiles')).toBeVisible();
});
