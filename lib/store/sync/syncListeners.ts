import { isAnyOf, type ListenerEffectAPI } from '@reduxjs/toolkit';

import type { Services } from '@/lib/services';
import { ChangeSocket } from '@/lib/sync/ChangeSocket';
import { isSubscriptionFailure } from '@/lib/sync/errors';
import { getRetryDelayMs } from '@/lib/sync/retry';

import { appResumed, appStarted } from '../lifecycleSlice';
import { allDataDeleted } from '../privacy/actions';
import { recordsChanged } from '../records/recordsSlice';
import type { AppDispatch, RootState, StartListening } from '../types';
import { loadSession, refreshNetworkState, revokeSession } from './sessionThunks';
import { selectCanSync, selectSession } from './syncSelectors';
import { networkChanged, syncRequested } from './syncSlice';
import { purgeLocalTombstones, refreshSyncSummary, runSync } from './syncThunks';

/** Lets a screen finish its transition, and merges requests that come in a burst. */
const SYNC_DELAY_MS = 300;

type ListenerApi = ListenerEffectAPI<RootState, AppDispatch, Services>;

export function registerSyncListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appStarted,
    effect: (_, { dispatch, extra, unsubscribe }) => {
      // Android can re-create the activity over a live store, which starts the app again.
      unsubscribe();
      extra.sync?.network.addListener((isOnline) => dispatch(networkChanged(isOnline)));
    },
  });

  // The widget's store never dispatches these, so it never has a session and never syncs.
  startListening({
    matcher: isAnyOf(appStarted, appResumed),
    effect: async (_, { dispatch, getState }) => {
      if (getState().lifecycle.startupStatus !== 'ready') return;
      dispatch(purgeLocalTombstones());
      await dispatch(refreshNetworkState());
      await dispatch(loadSession());
    },
  });

  startListening({
    actionCreator: recordsChanged,
    effect: (_, { dispatch, getState }) => {
      if (selectSession(getState())) dispatch(refreshSyncSummary());
    },
  });

  startListening({
    predicate: (_, { entitlement }, previousState) =>
      entitlement.cached.expiresAt !== previousState.entitlement.cached.expiresAt,
    effect: (_, { dispatch }) => void dispatch(syncRequested()),
  });

  startListening({
    actionCreator: allDataDeleted,
    effect: (_, { dispatch, getOriginalState }) => {
      const session = selectSession(getOriginalState());
      if (session) dispatch(revokeSession(session));
    },
  });

  startListening({
    predicate: (_, state, previousState) => selectCanSync(state) !== selectCanSync(previousState),
    effect: async (_, listenerApi) => {
      listenerApi.cancelActiveListeners();
      if (selectCanSync(listenerApi.getState())) await runSyncLoop(listenerApi);
    },
  });
}

/** Runs until its listener is cancelled, which makes `delay`, `pause` and `condition` throw. */
async function runSyncLoop(listenerApi: ListenerApi): Promise<void> {
  const { dispatch, getState, extra, signal, delay, pause, condition } = listenerApi;
  if (!extra.sync) return;

  const socket = new ChangeSocket(extra.sync.transport, () => dispatch(syncRequested()));
  let failureCount = 0;
  try {
    while (true) {
      dispatch(syncRequested());
      await delay(SYNC_DELAY_MS);
      await pause(dispatch(runSync(signal)));

      const { session, failure } = getState().sync;
      if (session && !failure) socket.connect(session.sessionToken);
      else socket.disconnect();

      const shouldRetry = failure !== null && !isSubscriptionFailure(failure);
      failureCount = shouldRetry ? failureCount + 1 : 0;
      const timeoutMs = shouldRetry ? getRetryDelayMs(failureCount) : undefined;
      if (!getState().sync.isRequested)
        await condition((_, state) => state.sync.isRequested, timeoutMs);
    }
  } finally {
    socket.disconnect();
  }
}
