import { readLiveRecords } from '@/lib/database/recordRepository';
import { purgeAllRecords } from '@/lib/database/syncPurgeRepository';
import { clearSyncState, readSyncState } from '@/lib/database/syncStateRepository';
import { SyncError } from '@/lib/sync/errors';
import { ensureLiveProfile } from '@/lib/sync/profileRules';

import { recordsLoaded } from '../records/recordsSlice';
import type { AppThunk } from '../types';
import { callApi, callPremiumApi } from './apiThunks';
import { endSession, revokeSession } from './sessionThunks';
import { selectSession } from './syncSelectors';
import { refreshSyncSummary } from './syncThunks';

/** What happens to local data that was synced with another account. */
export type AccountChoice = 'copy' | 'replace';

export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const session = selectSession(getState());
    await dispatch(endSession());
    if (session) dispatch(revokeSession(session));
  };
}

/** Deletes the cloud copy. The local data stays, and a later sign-in uploads it again. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return (dispatch, _, { getDatabase }) =>
    dispatch(
      callApi(async (api, { userId }) => {
        await api.deleteAccount();
        await dispatch(endSession());
        const database = getDatabase();
        if (readSyncState(database)?.userId === userId) clearSyncState(database);
      }),
    );
}

export function switchAccount(choice: AccountChoice): AppThunk<Promise<void>> {
  return async (dispatch, getState, { getDatabase }) => {
    const session = selectSession(getState());
    // Local data changes only once the new account is known to be able to sync.
    await dispatch(callPremiumApi((api) => api.pullRecords(0)));
    if (selectSession(getState()) !== session)
      throw new SyncError('signedOut', 'session ended during the account switch');

    const database = getDatabase();
    database.transaction((transaction) => {
      if (choice === 'replace') purgeAllRecords(transaction);
      clearSyncState(transaction);
      ensureLiveProfile(transaction);
    });
    dispatch(recordsLoaded(readLiveRecords(database)));
    dispatch(refreshSyncSummary());
  };
}
