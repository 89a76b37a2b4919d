import type { FakeNetwork } from '@/dev/sync/FakeNetwork';
import { DAY_MS } from '@/lib/planning/date';
import type { Schemas } from '@/lib/sync/apiTypes';

import type { AppDriver } from '../support/AppDriver';
import { captureScreen } from '../support/captureScreen';
import { waitUntilSynced } from '../support/sync';

const SIGN_IN = {
  fixture: 'household',
  isPremium: true,
  apiUrl: 'memory',
  path: '/sign-in',
} as const;

function getNetwork(app: AppDriver) {
  return app.page.evaluateHandle(() => window.folga.services.sync?.network as FakeNetwork);
}

async function setNetworkSwitches(
  app: AppDriver,
  switches: Partial<Pick<FakeNetwork, 'latencyMs' | 'refusalStatus'>>,
) {
  const handle = await getNetwork(app);
  await handle.evaluate((network, values) => void Object.assign(network, values), switches);
}

async function goOffline(app: AppDriver) {
  const handle = await getNetwork(app);
  await handle.evaluate((network) => network.setOnline(false));
}

function startSignIn(app: AppDriver) {
  return app.pressButton(app.t('sync.signIn.continue'));
}

async function completeSignIn(app: AppDriver) {
  await startSignIn(app);
  await waitUntilSynced(app);
}

async function createBackups(app: AppDriver) {
  await completeSignIn(app);
  const handle = await getNetwork(app);
  await handle.evaluate(({ server }, dayMs) => {
    const [account] = server.accountsByEmail.values();
    for (const ageDays of [9.4, 6.4, 3.4, 1.4])
      account.createBackup('daily', Date.now() - ageDays * dayMs);
  }, DAY_MS);
  await app.pressButton(app.t('sync.backups.create'));
  await app.getText(app.t('sync.backups.showAll', { count: 5 })).waitFor();
  await app.page.clock.fastForward(10_000);
}

async function signInToOtherAccount(app: AppDriver) {
  await completeSignIn(app);
  await app.pressButton(app.t('sync.account.signOut'));
  await app.page
    .getByRole('dialog')
    .getByRole('button', { name: app.t('sync.account.signOut') })
    .click();
  await app.getText(app.t('sync.off.title')).waitFor();
  await app.page.clock.fastForward(10_000);
  await app.setScenario({ email: 'other@example.com' });
  await app.pressButton(app.t('sync.off.turnOn'));
  await startSignIn(app);
}

async function rejectEveryRecord(app: AppDriver, rejectionCode: Schemas['RejectedResult']['code']) {
  await setNetworkSwitches(app, { latencyMs: 500 });
  await startSignIn(app);
  await app.getText(app.t('sync.phase.syncing')).waitFor();
  const handle = await getNetwork(app);
  await handle.evaluate(({ server }, code) => {
    const [account] = server.accountsByEmail.values();
    account.pushRecord = () => ({ status: 'rejected', code, message: '' });
  }, rejectionCode);
  await app.getText(app.t('sync.rejected.status')).waitFor();
}

captureScreen('sign-in', SIGN_IN);
captureScreen('sign-in-waiting', { ...SIGN_IN, signIn: 'hang' }, startSignIn);
captureScreen('sign-in-cancelled', { ...SIGN_IN, signIn: 'cancel' }, startSignIn);
captureScreen('sign-in-failed', { ...SIGN_IN, signIn: 'fail' }, startSignIn);
captureScreen('sign-in-offline', SIGN_IN, goOffline);

captureScreen('sync-off', { ...SIGN_IN, path: '/sync' });
captureScreen('sync-unavailable', { ...SIGN_IN, apiUrl: 'none', path: '/sync' });
captureScreen('sync-backups', SIGN_IN, createBackups);

captureScreen(
  'sync-extreme',
  {
    ...SIGN_IN,
    fixture: 'extreme',
    email: 'maria.aparecida.albuquerque.cavalcanti@example.com.br',
  },
  async (app) => {
    await completeSignIn(app);
    await app.getText(app.t('sync.account.delete')).scrollIntoViewIfNeeded();
  },
);

captureScreen('sync-first-upload', { ...SIGN_IN, fixture: 'large' }, async (app) => {
  await startSignIn(app);
  await app.getText(/\b[4-9][.,][05]00 \w+ 12[.,]501/).waitFor();
  await setNetworkSwitches(app, { latencyMs: 14_000 });
});

captureScreen('sync-offline', SIGN_IN, async (app) => {
  await setNetworkSwitches(app, { latencyMs: 500 });
  await startSignIn(app);
  await app.getText(app.t('sync.phase.syncing')).waitFor();
  await goOffline(app);
});

captureScreen('sync-failed', SIGN_IN, async (app) => {
  await completeSignIn(app);
  await setNetworkSwitches(app, { refusalStatus: 503 });
  await app.pressButton(app.t('sync.syncNow'));
  await app.getText(app.t('sync.phase.failed')).waitFor();
});

captureScreen('sync-rejected', { ...SIGN_IN, fixture: 'extreme' }, (app) =>
  rejectEveryRecord(app, 'invalid_record'),
);
captureScreen('sync-account-full', SIGN_IN, (app) =>
  rejectEveryRecord(app, 'record_limit_reached'),
);

captureScreen('sync-paused', SIGN_IN, async (app) => {
  await completeSignIn(app);
  await app.setScenario({ subscription: 'lapsed' });
  await app.resumeAfter(DAY_MS);
});

captureScreen('sync-restore-dialog', SIGN_IN, async (app) => {
  await createBackups(app);
  await app.getText(app.t('sync.backups.restore')).last().click();
});

captureScreen('sync-sign-out-dialog', SIGN_IN, async (app) => {
  await completeSignIn(app);
  await app.pressButton(app.t('sync.account.signOut'));
});

captureScreen('sync-delete-dialog', SIGN_IN, async (app) => {
  await completeSignIn(app);
  await app.pressButton(app.t('sync.account.delete'));
});

captureScreen('sync-account-choice', SIGN_IN, signInToOtherAccount);

captureScreen('sync-replace-dialog', SIGN_IN, async (app) => {
  await signInToOtherAccount(app);
  await app.getText(app.t('sync.accountChoice.replace')).click();
  await app.pressButton(app.t('sync.accountChoice.continue'));
});

for (const isOnline of [true, false]) {
  captureScreen(`sync-settings-row-${isOnline ? 'online' : 'offline'}`, SIGN_IN, async (app) => {
    await completeSignIn(app);
    if (!isOnline) await goOffline(app);
    await app.pressButton(app.t('common.back'));
    await app.openTab('settings');
    await app
      .getText(app.t('sync.title'))
      .evaluate((row) => row.scrollIntoView({ block: 'center' }));
  });
}
