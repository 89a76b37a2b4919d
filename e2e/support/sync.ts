import type { AppDriver } from './AppDriver';
import { expect } from './test';

/** From any tab. */
export async function openSyncScreen(app: AppDriver) {
  await app.openTab('settings');
  await app.pressButton(new RegExp(`^${app.t('sync.title')}`));
}

/** From any tab, as a subscriber. Ends on the Backup and sync screen, after the first sync. */
export async function turnOnSync(app: AppDriver) {
  await openSyncScreen(app);
  await app.pressButton(app.t('sync.signIn.continue'));
  await waitUntilSynced(app);
}

/** On the Backup and sync screen. */
export async function waitUntilSynced(app: AppDriver) {
  await expect(app.getText(app.t('sync.phase.synced'))).toBeVisible({ timeout: 60_000 });
}
