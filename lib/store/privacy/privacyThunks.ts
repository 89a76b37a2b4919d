import { compactDatabase, deleteAllRows } from '@/lib/database/erasure';
import { readSyncState } from '@/lib/database/syncStateRepository';
import { i18n } from '@/lib/i18n';
import { logFailure } from '@/lib/logging';

import { loadLock } from '../lock/lockThunks';
import { refreshEntitlement } from '../premium/entitlementThunks';
import { showErrorToast, showSuccessToast } from '../toastSlice';
import type { AppThunk } from '../types';
import { allDataDeleted } from './actions';

/** Returns the app to first run. The lock goes last, so no failure leaves data without it. */
export function deleteAllData(): AppThunk<Promise<void>> {
  return async (dispatch, _, services) => {
    try {
      await services.fileSharing.deleteExportedFiles();
      deleteAllRows(services.getDatabase());
    } catch (error) {
      logFailure('Data deletion', error);
      dispatch(showErrorToast(i18n.t('deleteAllData.failed')));
      return;
    }
    dispatch(allDataDeleted());

    // With a new database this empties secure storage. If that fails, the lock screen offers a retry.
    await dispatch(loadLock());
    // A subscription belongs to the store account and outlives the data.
    void dispatch(refreshEntitlement());

    try {
      compactDatabase(services.getDatabase());
      dispatch(showSuccessToast(i18n.t('deleteAllData.succeeded')));
    } catch (error) {
      logFailure('Database compaction', error);
      dispatch(showErrorToast(i18n.t('deleteAllData.compactionFailed')));
    }
  };
}

/** Reads SQLite, because the sync slice is filled only while the user is signed in. */
export function checkHasCloudCopy(): AppThunk<boolean> {
  return (_, __, services) => readSyncState(services.getDatabase()) !== undefined;
}
