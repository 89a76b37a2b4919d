import { i18n } from '@/lib/i18n';
import { logFailure } from '@/lib/logging';
import { SECURE_STORAGE_KEYS } from '@/lib/services/secureStorage';

import { selectIsFirstRun } from '../selectors';
import { showErrorToast } from '../toastSlice';
import type { AppThunk, RootState } from '../types';
import { parseLockRecord, type LockRecord } from './lockRecord';
import { lockReadFailed, lockRecordChanged, userAuthenticated } from './lockSlice';
import { generateSalt, hashPin } from './pinHash';
import { selectLockRecord } from './selectors';

/** Unlike a first run, false when a sync has deleted the last profile. */
function selectIsNewDatabase(state: RootState): boolean {
  return selectIsFirstRun(state) && state.settings.activeProfileId === null;
}

/**
 * Reads the lock record. With a new database it first empties secure storage, because the iOS
 * keychain survives an uninstall. It must therefore run before any other read of secure storage.
 */
export function loadLock(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { secureStorage }) => {
    try {
      if (selectIsNewDatabase(getState()))
        await Promise.all(SECURE_STORAGE_KEYS.map((key) => secureStorage.deleteItem(key)));
      const json = await secureStorage.getItem('lock');
      dispatch(lockRecordChanged(json === null ? null : parseLockRecord(json)));
    } catch (error) {
      logFailure('Lock record read', error);
      dispatch(lockReadFailed());
    }
  };
}

/** Turns the lock on, or replaces its PIN. */
export function setPin(pin: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const pinSalt = await generateSalt();
    const pinHash = await hashPin(pin, pinSalt);
    // Otherwise the new lock would ask for the PIN at once.
    dispatch(userAuthenticated());
    return dispatch(
      saveLockRecord({
        mode: selectLockRecord(getState())?.mode ?? 'pin',
        pinSalt,
        pinHash,
        pinLength: pin.length,
        failedAttemptCount: 0,
        blockedUntil: null,
      }),
    );
  };
}

export function setLockMode(mode: LockRecord['mode']): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const record = selectLockRecord(getState());
    return record !== null && dispatch(saveLockRecord({ ...record, mode }));
  };
}

export function removeLock(): AppThunk<Promise<boolean>> {
  return saveLockRecord(null);
}

/** On failure it shows a toast, changes nothing and resolves to false. */
function saveLockRecord(record: LockRecord | null): AppThunk<Promise<boolean>> {
  return async (dispatch, _, { secureStorage }) => {
    try {
      if (record) await secureStorage.setItem('lock', JSON.stringify(record));
      else await secureStorage.deleteItem('lock');
    } catch (error) {
      logFailure('Lock record write', error);
      dispatch(showErrorToast(i18n.t('lock.saveFailed')));
      return false;
    }
    dispatch(lockRecordChanged(record));
    return true;
  };
}
