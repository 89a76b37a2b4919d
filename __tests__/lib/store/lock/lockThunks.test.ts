import { authenticateWithPin } from '@/lib/store/lock/authenticationThunks';
import { loadLock, removeLock, setLockMode, setPin } from '@/lib/store/lock/lockThunks';
import { selectIsLocked, selectLockRecord } from '@/lib/store/lock/selectors';
import { saveProfile } from '@/lib/store/records/profileThunks';
import { selectActiveProfile } from '@/lib/store/selectors';

import { createLockedStore, PIN } from '../../../support/lockedDevice';
import { createTestDevice, createTestStore, launchStore } from '../../../support/testApp';

describe('loadLock', () => {
  it('locks on launch when a PIN is set', async () => {
    const { store } = await createLockedStore();

    expect(selectIsLocked(store.getState())).toBe(true);
  });

  it('opens a restored database that has no lock record', async () => {
    const { services } = await createLockedStore();
    await services.secureStorage.deleteItem('lock');

    expect(selectIsLocked((await launchStore(services)).getState())).toBe(false);
  });

  it('stays locked when secure storage cannot be read', async () => {
    const { store } = await createTestStore({
      fixture: 'household',
      scenario: { secureStorage: 'failing' },
    });

    expect(selectIsLocked(store.getState())).toBe(true);
  });

  it('opens when a retry finds no lock record', async () => {
    const { store, scenario } = await createTestStore({
      fixture: 'household',
      scenario: { secureStorage: 'failing' },
    });
    scenario.secureStorage = 'working';

    await store.dispatch(loadLock());

    expect(selectIsLocked(store.getState())).toBe(false);
  });

  it.each(['', 'null', '{"mode":"pin"}'])(
    'stays locked for the malformed record %j',
    async (json) => {
      const { services } = await createTestDevice({ fixture: 'household' });
      await services.secureStorage.setItem('lock', json);

      expect(selectIsLocked((await launchStore(services)).getState())).toBe(true);
    },
  );

  it.each(['lock', 'session'] as const)(
    'deletes a %s item that survived an uninstall',
    async (key) => {
      const { services } = await createTestDevice();
      await services.secureStorage.setItem(key, '{}');

      await launchStore(services);

      expect(await services.secureStorage.getItem(key)).toBeNull();
    },
  );

  it('keeps the lock when the last profile has been deleted', async () => {
    const { store, services } = await createLockedStore();
    store.dispatch(saveProfile({ ...selectActiveProfile(store.getState()), deletedAt: 1 }));

    expect(selectIsLocked((await launchStore(services)).getState())).toBe(true);
  });
});

describe('setPin', () => {
  it('stores the PIN only as a salted hash', async () => {
    const { store, services } = await createTestStore({ fixture: 'household' });

    await store.dispatch(setPin('048213'));

    expect(JSON.parse((await services.secureStorage.getItem('lock')) ?? '')).toEqual({
      mode: 'pin',
      pinSalt: expect.stringMatching(/^[0-9a-f]{32}$/),
      pinHash: expect.stringMatching(/^[0-9a-f]{64}$/),
      pinLength: 6,
      failedAttemptCount: 0,
      blockedUntil: null,
    });
  });

  it('hashes the same PIN differently each time', async () => {
    const { store } = await createTestStore({ fixture: 'household' });
    await store.dispatch(setPin(PIN));
    const firstHash = selectLockRecord(store.getState())?.pinHash;

    await store.dispatch(setPin(PIN));

    expect(selectLockRecord(store.getState())?.pinHash).not.toBe(firstHash);
  });

  it('leaves the app unlocked', async () => {
    const { store } = await createTestStore({ fixture: 'household' });

    await store.dispatch(setPin(PIN));

    expect(selectIsLocked(store.getState())).toBe(false);
  });

  it('invalidates the previous PIN', async () => {
    const { store } = await createLockedStore();

    await store.dispatch(setPin('9876'));

    expect(await store.dispatch(authenticateWithPin(PIN))).toBe(false);
  });

  it('keeps biometric mode', async () => {
    const { store } = await createLockedStore({ record: { mode: 'biometric' } });

    await store.dispatch(setPin('9876'));

    expect(selectLockRecord(store.getState())?.mode).toBe('biometric');
  });

  it('keeps the previous PIN when the write fails', async () => {
    const { store, scenario } = await createLockedStore();
    scenario.secureStorage = 'failing';

    await store.dispatch(setPin('9876'));

    expect(await store.dispatch(authenticateWithPin(PIN))).toBe(true);
  });
});

describe('setLockMode', () => {
  it('keeps the mode across a restart', async () => {
    const { store, services } = await createLockedStore();

    await store.dispatch(setLockMode('biometric'));

    expect(selectLockRecord((await launchStore(services)).getState())?.mode).toBe('biometric');
  });
});

describe('removeLock', () => {
  it('leaves the next launch unlocked', async () => {
    const { store, services } = await createLockedStore();

    await store.dispatch(removeLock());

    expect(selectIsLocked((await launchStore(services)).getState())).toBe(false);
  });

  it('shows an error when the deletion fails', async () => {
    const { store, scenario } = await createLockedStore();
    scenario.secureStorage = 'failing';

    await store.dispatch(removeLock());

    expect(store.getState().toast?.message).toMatch(/^Couldn’t change the lock/);
  });
});
