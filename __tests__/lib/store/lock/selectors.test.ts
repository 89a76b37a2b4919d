import { createAppStore } from '@/lib/store';
import { appStatusChanged, appUnmounted, userAuthenticated } from '@/lib/store/lock/lockSlice';
import { selectHidesAmountsOutsideApp, selectIsLocked } from '@/lib/store/lock/selectors';
import { updateSettings } from '@/lib/store/records/commitChanges';

import { createLockedStore } from '../../../support/lockedDevice';
import { createTestDevice, createTestStore } from '../../../support/testApp';

async function createUnlockedStore() {
  const { store } = await createLockedStore();
  store.dispatch(userAuthenticated());
  return store;
}

describe('selectIsLocked', () => {
  it.each([
    { elapsedMs: 59_999, expected: false },
    { elapsedMs: 60_000, expected: true },
    { elapsedMs: -1, expected: true },
  ])(
    'is $expected when the clock moved $elapsedMs ms in the background',
    async ({ elapsedMs, expected }) => {
      const store = await createUnlockedStore();

      store.dispatch(appStatusChanged({ status: 'background', nowMs: 0 }));
      store.dispatch(appStatusChanged({ status: 'active', nowMs: elapsedMs }));

      expect(selectIsLocked(store.getState())).toBe(expected);
    },
  );

  it('does not add up separate periods in the background', async () => {
    const store = await createUnlockedStore();

    store.dispatch(appStatusChanged({ status: 'background', nowMs: 0 }));
    store.dispatch(appStatusChanged({ status: 'active', nowMs: 40_000 }));
    store.dispatch(appStatusChanged({ status: 'background', nowMs: 41_000 }));
    store.dispatch(appStatusChanged({ status: 'active', nowMs: 81_000 }));

    expect(selectIsLocked(store.getState())).toBe(false);
  });

  it('does not count inactive time, such as an open Face ID prompt', async () => {
    const store = await createUnlockedStore();

    store.dispatch(appStatusChanged({ status: 'inactive', nowMs: 0 }));
    store.dispatch(appStatusChanged({ status: 'active', nowMs: 90_000 }));

    expect(selectIsLocked(store.getState())).toBe(false);
  });

  it.each(['inactive', 'background'] as const)('is true while the status is %s', async (status) => {
    const store = await createUnlockedStore();

    store.dispatch(appStatusChanged({ status, nowMs: 0 }));

    expect(selectIsLocked(store.getState())).toBe(true);
  });

  it('is true when the store outlives the activity', async () => {
    const store = await createUnlockedStore();

    store.dispatch(appUnmounted());

    expect(selectIsLocked(store.getState())).toBe(true);
  });

  it('is false after a timeout while the lock is off', async () => {
    const { store } = await createTestStore({ fixture: 'household' });

    store.dispatch(appStatusChanged({ status: 'background', nowMs: 0 }));
    store.dispatch(appStatusChanged({ status: 'active', nowMs: 60_000 }));

    expect(selectIsLocked(store.getState())).toBe(false);
  });
});

describe('selectHidesAmountsOutsideApp', () => {
  it('is false while the lock is off', async () => {
    const { store } = await createTestStore({ fixture: 'household' });

    expect(selectHidesAmountsOutsideApp(store.getState())).toBe(false);
  });

  it('is true while the lock is on, even after unlocking', async () => {
    const store = await createUnlockedStore();

    expect(selectHidesAmountsOutsideApp(store.getState())).toBe(true);
  });

  it('is true before secure storage has been read', async () => {
    const { services } = await createTestDevice({ fixture: 'household' });

    expect(selectHidesAmountsOutsideApp(createAppStore(services).getState())).toBe(true);
  });

  it('is true when secure storage cannot be read', async () => {
    const { store } = await createTestStore({
      fixture: 'household',
      scenario: { secureStorage: 'failing' },
    });

    expect(selectHidesAmountsOutsideApp(store.getState())).toBe(true);
  });

  it('is false when the user has turned amounts on', async () => {
    const store = await createUnlockedStore();

    store.dispatch(updateSettings({ showsAmountsOutsideLock: true }));

    expect(selectHidesAmountsOutsideApp(store.getState())).toBe(false);
  });
});
