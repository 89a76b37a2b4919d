import type { Backup } from '@/lib/sync/apiTypes';

import type { AppThunk } from '../types';
import { callPremiumApi } from './apiThunks';
import { syncRequested } from './syncSlice';
import { waitForSync } from './syncThunks';

export function fetchBackups(): AppThunk<Promise<Backup[]>> {
  return callPremiumApi((api) => api.listBackups());
}

/** Syncs first, because the server backs up only what it holds. */
export function createBackup(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(waitForSync());
    await dispatch(callPremiumApi((api) => api.createBackup()));
  };
}

/** Syncs first, so that the backup which the server makes of the present has this device's changes. */
export function restoreBackup(backupId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(waitForSync());
    await dispatch(callPremiumApi((api) => api.restoreBackup(backupId)));
    dispatch(syncRequested());
  };
}
