import { logFailure } from '@/lib/logging';
import type { BiometricPrompt } from '@/lib/services/biometrics';

import type { AppThunk, RootState } from '../types';
import type { LockRecord } from './lockRecord';
import { addFailedAttempt, BLOCK_DURATION_MS, getRemainingBlockMs } from './lockRules';
import { lockRecordChanged, userAuthenticated } from './lockSlice';
import { hashPin } from './pinHash';
import { selectLockRecord } from './selectors';

/** Resolves to whether `pin` was accepted. During a block no PIN is accepted or counted. */
export function authenticateWithPin(pin: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const pinHash = await hashPin(pin, requireLockRecord(getState()).pinSalt);
    // Read after the await, so that overlapping attempts are all counted.
    const record = requireLockRecord(getState());
    if (getRemainingBlockMs(record, Date.now()) > 0) return false;

    if (pinHash !== record.pinHash) {
      await dispatch(saveAttempts(addFailedAttempt(record, Date.now())));
      return false;
    }
    await dispatch(completeAuthentication());
    return true;
  };
}

/** Resolves to false without a prompt in `pin` mode and during a block. */
export function authenticateWithBiometrics(prompt: BiometricPrompt): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const record = requireLockRecord(getState());
    if (record.mode !== 'biometric' || getRemainingBlockMs(record, Date.now()) > 0) return false;

    const isMatch = await dispatch(promptBiometrics(prompt));
    if (isMatch) await dispatch(completeAuthentication());
    return isMatch;
  };
}

/** Shows the system prompt and resolves to whether it matched. It unlocks nothing. */
export function promptBiometrics(prompt: BiometricPrompt): AppThunk<Promise<boolean>> {
  return async (_, __, { biometrics }) => {
    try {
      return await biometrics.authenticate(prompt);
    } catch (error) {
      logFailure('Biometric prompt', error);
      return false;
    }
  };
}

/** Clears an expired block. Restarts one that a clock set back has made longer than its duration. */
export function refreshBlock(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const record = selectLockRecord(getState());
    if (!record || record.blockedUntil === null) return;

    const remainingMs = getRemainingBlockMs(record, Date.now());
    if (remainingMs === 0) await dispatch(saveAttempts({ ...record, blockedUntil: null }));
    if (remainingMs > BLOCK_DURATION_MS)
      await dispatch(saveAttempts({ ...record, blockedUntil: Date.now() + BLOCK_DURATION_MS }));
  };
}

function completeAuthentication(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const record = requireLockRecord(getState());
    dispatch(userAuthenticated());
    await dispatch(saveAttempts({ ...record, failedAttemptCount: 0, blockedUntil: null }));
  };
}

/** Updates the store first, so that a failed write neither lifts the limit nor locks the user out. */
function saveAttempts(record: LockRecord): AppThunk<Promise<void>> {
  return async (dispatch, _, { secureStorage }) => {
    dispatch(lockRecordChanged(record));
    try {
      await secureStorage.setItem('lock', JSON.stringify(record));
    } catch (error) {
      logFailure('Attempt count write', error);
    }
  };
}

function requireLockRecord(state: RootState): LockRecord {
  const record = selectLockRecord(state);
  if (!record) throw new Error('state.lock.record must be set to authenticate, received null');
  return record;
}
