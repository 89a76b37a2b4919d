import { migrateDatabase } from '@/lib/database/database';
import { readLiveRecords } from '@/lib/database/recordRepository';
import { readSettings } from '@/lib/database/settingsRepository';
import { logFailure } from '@/lib/logging';

import {
  appResumed,
  appStarted,
  environmentRead,
  readDeviceEnvironment,
  startupFailed,
} from './lifecycleSlice';
import { loadLock } from './lock/lockThunks';
import { loadCachedEntitlement, refreshEntitlement } from './premium/entitlementThunks';
import { recordsLoaded } from './records/recordsSlice';
import { settingsChanged } from './settingsSlice';
import type { AppThunk } from './types';

/** Fills the store from the device's storage. Rejects when the database cannot be opened or migrated. */
export function loadStoredState(): AppThunk<Promise<void>> {
  return async (dispatch, _, services) => {
    const database = services.getDatabase();
    await migrateDatabase(database);
    dispatch(settingsChanged(readSettings(database)));
    dispatch(recordsLoaded(readLiveRecords(database)));
    // The lock comes first: after a reinstall it clears what secure storage has kept.
    await dispatch(loadLock());
    await dispatch(loadCachedEntitlement());
  };
}

export function startApp(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    // On Android the widget's task can have created the store hours before the first screen.
    dispatch(environmentRead(readDeviceEnvironment()));
    try {
      await dispatch(loadStoredState());
    } catch (error) {
      logFailure('Startup', error);
      dispatch(startupFailed());
      return;
    }
    dispatch(appStarted());
    void dispatch(refreshEntitlement());
  };
}

/** Re-reads what depends on the clock or on the device's settings. */
export function refreshEnvironment(): AppThunk {
  return (dispatch) => {
    dispatch(environmentRead(readDeviceEnvironment()));
    void dispatch(refreshEntitlement());
  };
}

export function resumeApp(): AppThunk {
  return (dispatch) => {
    dispatch(refreshEnvironment());
    dispatch(appResumed());
  };
}
