import { logFailure } from '@/lib/logging';
import { SECURE_STORAGE_KEYS } from '@/lib/services/secureStorage';

import { selectIsFirstRun } from '../selectors';
import type { AppThunk, RootState } from '../types';
import { parseLockRecord } from './lockRecord';
import { lockReadFailed, lockRecordLoaded } from './lockSlice';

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
      dispatch(lockRecordLoaded(json === null ? null : parseLockRecord(json)));
    } catch (error) {
      logFailure('Lock record read', error);
      dispatch(lockReadFailed());
    }
  };
}
