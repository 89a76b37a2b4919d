import type { AppStore } from '@/lib/store';
import {
  authenticateWithBiometrics,
  authenticateWithPin,
  refreshBlock,
} from '@/lib/store/lock/authenticationThunks';
import { selectIsLocked, selectLockRecord } from '@/lib/store/lock/selectors';

import { createLockedStore, PIN, WRONG_PIN } from '../../../support/lockedDevice';
import { launchStore } from '../../../support/testApp';

const PROMPT = { title: 'Unlock Folga', cancelLabel: 'Use PIN' };

async function submitWrongPins(store: AppStore, attemptCount: number) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1)
    await store.dispatch(authenticateWithPin(WRONG_PIN));
}

function moveClock(offsetMs: number) {
  jest.setSystemTime(Date.now() + offsetMs);
}

describe('authenticateWithPin', () => {
  it('unlocks for the correct PIN', async () => {
    const { store } = await createLockedStore();

    await store.dispatch(authenticateWithPin(PIN));

    expect(selectIsLocked(store.getState())).toBe(false);
  });

  it('stays locked for a wrong PIN', async () => {
    const { store } = await createLockedStore();

    await store.dispatch(authenticateWithPin(WRONG_PIN));

    expect(selectIsLocked(store.getState())).toBe(true);
  });

  it.each([
    { attemptCount: 4, elapsedMs: 0, expected: true },
    { attemptCount: 5, elapsedMs: 0, expected: false },
    { attemptCount: 5, elapsedMs: 29_999, expected: false },
    { attemptCount: 5, elapsedMs: 30_000, expected: true },
    { attemptCount: 5, elapsedMs: -3_600_000, expected: false },
  ])(
    'resolves to $expected for the correct PIN $elapsedMs ms after $attemptCount wrong ones',
    async ({ attemptCount, elapsedMs, expected }) => {
      const { store } = await createLockedStore();
      await submitWrongPins(store, attemptCount);
      moveClock(elapsedMs);

      expect(await store.dispatch(authenticateWithPin(PIN))).toBe(expected);
    },
  );

  it('keeps the attempt count across a restart', async () => {
    const { store, services } = await createLockedStore();
    await submitWrongPins(store, 3);

    const restartedStore = await launchStore(services);

    expect(selectLockRecord(restartedStore.getState())?.failedAttemptCount).toBe(3);
  });

  it('keeps the block across a restart', async () => {
    const { store, services } = await createLockedStore();
    await submitWrongPins(store, 5);

    const restartedStore = await launchStore(services);

    expect(await restartedStore.dispatch(authenticateWithPin(PIN))).toBe(false);
  });

  it('resets the attempt count on success', async () => {
    const { store } = await createLockedStore({ record: { failedAttemptCount: 4 } });

    await store.dispatch(authenticateWithPin(PIN));

    expect(selectLockRecord(store.getState())?.failedAttemptCount).toBe(0);
  });

  it('counts overlapping attempts', async () => {
    const { store } = await createLockedStore();

    await Promise.all([submitWrongPins(store, 1), submitWrongPins(store, 1)]);

    expect(selectLockRecord(store.getState())?.failedAttemptCount).toBe(2);
  });

  it('blocks although the attempts cannot be written', async () => {
    const { store, scenario } = await createLockedStore();
    scenario.secureStorage = 'failing';
    await submitWrongPins(store, 5);

    expect(await store.dispatch(authenticateWithPin(PIN))).toBe(false);
  });
});

describe('refreshBlock', () => {
  it('limits the block to 30 s after the clock is set back an hour', async () => {
    const { store } = await createLockedStore();
    await submitWrongPins(store, 5);
    moveClock(-3_600_000);

    await store.dispatch(refreshBlock());

    expect(selectLockRecord(store.getState())?.blockedUntil).toBe(Date.now() + 30_000);
  });

  it('clears an expired block', async () => {
    const { store } = await createLockedStore({ record: { blockedUntil: Date.now() } });

    await store.dispatch(refreshBlock());

    expect(selectLockRecord(store.getState())?.blockedUntil).toBeNull();
  });
});

describe('authenticateWithBiometrics', () => {
  it('unlocks on a match', async () => {
    const { store } = await createLockedStore({ record: { mode: 'biometric' } });

    await store.dispatch(authenticateWithBiometrics(PROMPT));

    expect(selectIsLocked(store.getState())).toBe(false);
  });

  it('refuses in PIN mode', async () => {
    const { store } = await createLockedStore();

    expect(await store.dispatch(authenticateWithBiometrics(PROMPT))).toBe(false);
  });

  it('refuses during a block', async () => {
    const { store } = await createLockedStore({ record: { mode: 'biometric' } });
    await submitWrongPins(store, 5);

    expect(await store.dispatch(authenticateWithBiometrics(PROMPT))).toBe(false);
  });

  it('refuses when the prompt rejects', async () => {
    const { store, services } = await createLockedStore({ record: { mode: 'biometric' } });
    jest.spyOn(services.biometrics, 'authenticate').mockRejectedValue(new Error('no activity'));

    expect(await store.dispatch(authenticateWithBiometrics(PROMPT))).toBe(false);
  });
});
