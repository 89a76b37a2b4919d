import type { Database } from 'sql.js';

import * as erasure from '@/lib/database/erasure';
import { syncState } from '@/lib/database/schema';
import { DEFAULT_SETTINGS } from '@/lib/database/settingsRepository';
import { userAuthenticated } from '@/lib/store/lock/lockSlice';
import { selectIsLocked, selectIsLockEnabled } from '@/lib/store/lock/selectors';
import { deleteAllData } from '@/lib/store/privacy/privacyThunks';
import { updateSettings } from '@/lib/store/records/commitChanges';
import { selectIsFirstRun, selectIsPremium, selectSettings } from '@/lib/store/selectors';

import { runDeferredUpdates } from '../../../support/deferredUpdates';
import { createLockedStore, type LockOptions } from '../../../support/lockedDevice';
import { launchStore } from '../../../support/testApp';

async function createUsedApp(options?: LockOptions) {
  const app = await createLockedStore(options);
  app.store.dispatch(userAuthenticated());
  await runDeferredUpdates();

  async function runDeletion() {
    await app.store.dispatch(deleteAllData());
    await runDeferredUpdates();
  }
  return { ...app, runDeletion };
}

function listTablesWithRows(connection: Database) {
  const [{ values }] = connection.exec("SELECT name FROM sqlite_master WHERE type = 'table'");
  return values.flat().filter((name) => connection.exec(`SELECT 1 FROM "${name}"`).length > 0);
}

describe('deleteAllData', () => {
  it('empties every table but the list of migrations', async () => {
    const { services, connection, runDeletion } = await createUsedApp();
    services.getDatabase().insert(syncState).values({ userId: 'user', epoch: 'epoch' }).run();

    await runDeletion();

    expect(listTablesWithRows(connection)).toEqual(['__drizzle_migrations']);
  });

  it('leaves no bytes of deleted rows in the database file', async () => {
    const { connection, runDeletion } = await createUsedApp();

    await runDeletion();

    expect(Buffer.from(connection.export()).includes('Car financing')).toBe(false);
  });

  it('returns to first run', async () => {
    const { store, runDeletion } = await createUsedApp();

    await runDeletion();

    expect(selectIsFirstRun(store.getState())).toBe(true);
  });

  it('resets the settings', async () => {
    const { store, runDeletion } = await createUsedApp();
    store.dispatch(updateSettings({ reminderTime: '20:00', showsAmountsOutsideLock: true }));

    await runDeletion();

    expect(selectSettings(store.getState())).toEqual(DEFAULT_SETTINGS);
  });

  it.each(['lock', 'session'] as const)('deletes the %s item of secure storage', async (key) => {
    const { services, runDeletion } = await createUsedApp();
    await services.secureStorage.setItem(key, '{}');

    await runDeletion();

    expect(await services.secureStorage.getItem(key)).toBeNull();
  });

  it('turns the lock off', async () => {
    const { store, runDeletion } = await createUsedApp();

    await runDeletion();

    expect(selectIsLockEnabled(store.getState())).toBe(false);
  });

  it('deletes exported files', async () => {
    const { services, runDeletion } = await createUsedApp();
    await services.fileSharing.appendText('folga.csv', 'Rent');

    await runDeletion();

    expect(services.fileSharing.files.size).toBe(0);
  });

  it('cancels the reminders', async () => {
    const { services, runDeletion } = await createUsedApp();
    expect(services.reminderScheduler.listScheduledReminders()).not.toEqual([]);

    await runDeletion();

    expect(services.reminderScheduler.listScheduledReminders()).toEqual([]);
  });

  it('clears the widget', async () => {
    const { services, runDeletion } = await createUsedApp();
    expect(JSON.stringify(services.widget.content)).toContain('Health plan');

    await runDeletion();

    expect(JSON.stringify(services.widget.content)).not.toContain('Health plan');
  });

  it('keeps a subscription', async () => {
    const { store, runDeletion } = await createUsedApp({ isPremium: true });

    await runDeletion();

    expect(selectIsPremium(store.getState())).toBe(true);
  });
});

describe('deleteAllData after a failure', () => {
  it('keeps the records when exported files cannot be deleted', async () => {
    const { services, connection, runDeletion } = await createUsedApp();
    jest.spyOn(services.fileSharing, 'deleteExportedFiles').mockRejectedValue(new Error('EIO'));

    await runDeletion();

    expect(listTablesWithRows(connection)).toContain('commitments');
  });

  it('shows an error when the database cannot be written', async () => {
    const { store, scenario, runDeletion } = await createUsedApp();
    scenario.database = 'readOnly';

    await runDeletion();

    expect(store.getState().toast?.message).toMatch(/^Couldn’t delete your data/);
  });

  it('keeps the lock when the database cannot be written', async () => {
    const { services, scenario, runDeletion } = await createUsedApp();
    scenario.database = 'readOnly';

    await runDeletion();

    expect(await services.secureStorage.getItem('lock')).not.toBeNull();
  });

  it('locks when secure storage cannot be emptied', async () => {
    const { store, scenario, runDeletion } = await createUsedApp();
    scenario.secureStorage = 'failing';

    await runDeletion();

    expect(selectIsLocked(store.getState())).toBe(true);
  });

  it('empties secure storage on the next launch', async () => {
    const { services, scenario, runDeletion } = await createUsedApp();
    scenario.secureStorage = 'failing';
    await runDeletion();
    scenario.secureStorage = 'working';

    await launchStore(services);

    expect(await services.secureStorage.getItem('lock')).toBeNull();
  });

  it('warns of traces when the database cannot be compacted', async () => {
    const { store, runDeletion } = await createUsedApp();
    jest.spyOn(erasure, 'compactDatabase').mockImplementationOnce(() => {
      throw new Error('database or disk is full');
    });

    await runDeletion();

    expect(store.getState().toast?.message).toMatch(/traces may remain/);
  });
});
