import { randomUUID } from 'node:crypto';

import { test as base } from './support/apiServer';
import { AppDriver, type OpenOptions } from './support/AppDriver';
import { deleteCommitment, fillCommitment, openCommitment, saveCommitment } from './support/editor';
import { completeOnboarding } from './support/onboarding';
import { openSyncScreen, turnOnSync, waitUntilSynced } from './support/sync';
import { expect } from './support/test';

interface SyncFixtures {
  account: Pick<OpenOptions, 'apiUrl' | 'email' | 'now'>;
  /** Signed in, with the household fixture synced. */
  phoneA: AppDriver;
  /** A second browser context in which the app is not open yet. */
  newPhone: AppDriver;
  /** `newPhone`, signed in to the account of `phoneA`. */
  phoneB: AppDriver;
}

async function openSignedIn(app: AppDriver, options: OpenOptions) {
  await app.openApp({ ...options, isPremium: true });
  await turnOnSync(app);
  await app.pressButton('Back');
}

async function editAmount(app: AppDriver, name: string, amount: string) {
  await openCommitment(app, name);
  await fillCommitment(app, { amount });
  await saveCommitment(app);
}

/** Chromium logs every failed request as a console error. */
function discardConsoleErrors({ consoleErrors }: AppDriver, pattern: RegExp) {
  const otherErrors = consoleErrors.filter((message) => !pattern.test(message));
  consoleErrors.splice(0, consoleErrors.length, ...otherErrors);
}

const test = base.extend<SyncFixtures>({
  // The server compares the purchase's expiry with the real time, so the pages use that too.
  account: ({ apiUrl }, provideFixture) =>
    provideFixture({ apiUrl, email: `${randomUUID()}@example.com`, now: new Date().toISOString() }),
  phoneA: async ({ app, account }, provideFixture) => {
    await openSignedIn(app, { ...account, fixture: 'household' });
    await provideFixture(app);
  },
  newPhone: async ({ browser }, provideFixture) => {
    const context = await browser.newContext();
    const app = new AppDriver(await context.newPage());
    await provideFixture(app);
    await context.close();
    expect(app.consoleErrors).toEqual([]);
  },
  phoneB: async ({ phoneA: _, newPhone, account }, provideFixture) => {
    await openSignedIn(newPhone, { ...account, fixture: 'empty' });
    await provideFixture(newPhone);
  },
});

test.slow();

test('acceptance 10: an offline edit on device A shows on device B after resume', async ({
  phoneA,
  newPhone: phoneB,
  account,
}) => {
  // A phone in the background receives no socket events, so only the resume can bring the edit.
  await phoneB.page.routeWebSocket(/sync\/events/, () => undefined);
  await openSignedIn(phoneB, { ...account, fixture: 'empty' });
  await phoneB.openTab('commitments');

  await phoneA.page.context().setOffline(true);
  await editAmount(phoneA, 'School supplies', '712.34');
  await openSyncScreen(phoneA);
  await expect(phoneA.getText('1 change waiting')).toBeVisible();
  await phoneA.page.context().setOffline(false);
  await waitUntilSynced(phoneA);
  await expect(phoneB.getText('R$680.00')).toBeVisible();
  await phoneB.resumeAfter(5000);

  await expect(phoneB.getText('R$712.34')).toBeVisible();
  discardConsoleErrors(phoneA, /ERR_INTERNET_DISCONNECTED/);
});

test('an edit reaches an open device without a resume', async ({ phoneA, phoneB }) => {
  await phoneB.openTab('commitments');

  await editAmount(phoneA, 'School supplies', '712.34');

  await expect(phoneB.getText('R$712.34')).toBeVisible();
});

test('a new phone lands on its own profile with no empty duplicate', async ({
  phoneA: _,
  newPhone,
  account,
}) => {
  await newPhone.openApp(account);
  await completeOnboarding(newPhone);
  await newPhone.page.evaluate(() => window.folga.services.billing.grantSubscription());
  await newPhone.openTab('settings');
  await newPhone.pressButton(newPhone.t('premium.restore.row'));
  await expect(newPhone.getText(newPhone.t('premium.restore.restored'))).toBeVisible();

  await turnOnSync(newPhone);

  await newPhone.pressButton('Back');
  await newPhone.openTab('index');
  await expect(newPhone.page.getByLabel('77% of income committed: Tight')).toBeVisible();
  await newPhone.restartApp('/profiles');
  await expect(newPhone.getText('Me')).toHaveCount(1);
});

test('restoring a backup brings a deleted commitment back on both devices', async ({
  phoneA,
  phoneB,
}) => {
  await openSyncScreen(phoneA);
  await phoneA.pressButton('Back up now');
  await expect(phoneA.getText('Backup saved')).toBeVisible();
  await phoneA.pressButton('Back');
  await phoneB.openTab('commitments');
  await deleteCommitment(phoneA, 'Rent');
  await expect(phoneB.getText('Rent')).toBeHidden();

  await openSyncScreen(phoneA);
  await phoneA.pressButton(/Made by you · 9 commitments/);
  await phoneA.pressButton('Restore backup');

  await expect(phoneB.getText('Rent')).toBeVisible();
  await phoneA.pressButton('Back');
  await phoneA.openTab('commitments');
  await expect(phoneA.getText('Rent')).toBeVisible();
});

test('deleting the account signs every device out with its data intact', async ({
  phoneA,
  phoneB,
}) => {
  await openSyncScreen(phoneA);
  await openSyncScreen(phoneB);

  await phoneA.pressButton('Delete account');
  await phoneA.pressButton('Delete for good');

  await expect(phoneA.getText('Account deleted')).toBeVisible();
  for (const phone of [phoneA, phoneB]) {
    await expect(phone.getText('Sync is off')).toBeVisible();
    await phone.restartApp('/commitments');
    await expect(phone.getText('Rent')).toBeVisible();
    discardConsoleErrors(phone, /status of 401/);
  }
});

test('an open editor keeps what was typed when another device changes the record', async ({
  phoneA,
  phoneB,
}) => {
  await openCommitment(phoneB, 'School supplies');
  await fillCommitment(phoneB, { name: 'Books' });
  const pull = phoneB.page.waitForResponse(
    async (response) =>
      response.url().includes('/sync/pull') && (await response.text()).includes('71234'),
    { timeout: 60_000 },
  );

  await editAmount(phoneA, 'School supplies', '712.34');
  await pull;
  await saveCommitment(phoneB);

  await expect(phoneA.getText('Books')).toBeVisible();
});

test('an open editor keeps what was typed when another device deletes the record', async ({
  phoneA,
  phoneB,
}) => {
  await openCommitment(phoneB, 'School supplies');
  await fillCommitment(phoneB, { name: 'Books' });

  await deleteCommitment(phoneA, 'School supplies');
  await expect(phoneB.getText(phoneB.t('editor.deletedElsewhere'))).toBeVisible();
  await saveCommitment(phoneB);

  await expect(phoneA.getText('Books')).toBeVisible();
});
