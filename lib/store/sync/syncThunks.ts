import { addListener } from '@reduxjs/toolkit';

import { readLiveRecords } from '@/lib/database/recordRepository';
import { purgeExpiredTombstones } from '@/lib/database/syncPurgeRepository';
import {
  countDirtyRecords,
  hasRecordsWithStatus,
  listRejectedNames,
} from '@/lib/database/syncQueueRepository';
import { readSyncState } from '@/lib/database/syncStateRepository';
import { logFailure } from '@/lib/logging';
import { syncRecords } from '@/lib/sync/engine';
import { getSyncFailure, SyncError } from '@/lib/sync/errors';
import { throwIfAborted } from '@/lib/sync/syncContext';

import { recordsLoaded, recordsPulled } from '../records/recordsSlice';
import type { AppDispatch, AppThunk, RootState } from '../types';
import { callApi, callPremiumApi, renewCredentials } from './apiThunks';
import { selectSyncFailure, selectSyncPhase } from './syncSelectors';
import {
  batchPushed,
  pagePulled,
  summaryRead,
  syncFinished,
  syncRequested,
  syncStarted,
} from './syncSlice';

const addAppListener = addListener.withTypes<RootState, AppDispatch>();

export function refreshSyncSummary(): AppThunk {
  return (dispatch, _, { getDatabase }) => {
    const database = getDatabase();
    const state = readSyncState(database);
    dispatch(
      summaryRead({
        syncedUserId: state?.userId ?? null,
        lastSyncAt: state?.lastSyncAt ?? null,
        pendingCount: countDirtyRecords(database),
        rejectedNames: listRejectedNames(database),
        isAccountFull: hasRecordsWithStatus(database, 'overLimit'),
      }),
    );
  };
}

/** A device that has synced waits for the server's markers: its tombstones may not be pushed yet. */
export function purgeLocalTombstones(): AppThunk {
  return (_dispatch, _getState, { getDatabase }) => {
    try {
      const database = getDatabase();
      if (!readSyncState(database)) purgeExpiredTombstones(database, Date.now());
    } catch (error) {
      logFailure('Tombstone purge', error);
    }
  };
}

/** One run of the engine. Only the loop in syncListeners.ts calls it, so that runs never overlap. */
export function runSync(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, _, { getDatabase }) => {
    dispatch(syncStarted());
    try {
      await dispatch(callApi((api, session) => dispatch(renewCredentials(api, session))));
      throwIfAborted(signal);
      await dispatch(
        callPremiumApi((api, { userId }) =>
          syncRecords({
            api,
            database: getDatabase(),
            userId,
            signal,
            onRecordsMerged: (records) => dispatch(recordsPulled(records)),
            onRecordsInvalidated: () => dispatch(recordsLoaded(readLiveRecords(getDatabase()))),
            onPagePulled: (recordCount) => dispatch(pagePulled(recordCount)),
            onBatchPushed: (recordCount) => dispatch(batchPushed(recordCount)),
          }),
        ),
      );
      dispatch(refreshSyncSummary());
      dispatch(syncFinished(null));
    } catch (error) {
      if (signal.aborted) return;
      logFailure('Sync', error);
      dispatch(syncFinished(getSyncFailure(error)));
    }
  };
}

/** Requests a sync and waits for it. Rejects with a `SyncError` unless it succeeds. */
export function waitForSync(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await new Promise<void>((resolve) => {
      dispatch(
        addAppListener({
          predicate: (_, state) => selectSyncPhase(state) !== 'syncing',
          effect: (_, { unsubscribe }) => {
            unsubscribe();
            resolve();
          },
        }),
      );
      dispatch(syncRequested());
    });
    const failure = selectSyncFailure(getState());
    if (failure) throw new SyncError(failure, `sync ended with failure "${failure}"`);
  };
}
