import type { SyncFailure } from '@/lib/sync/errors';
import type { Session } from '@/lib/sync/session';

import { selectIsPremium } from '../selectors';
import type { RootState } from '../types';
import type { SyncSliceState } from './syncSlice';

export type SyncPhase =
  'off' | 'accountChoice' | 'paused' | 'offline' | 'syncing' | 'failed' | 'synced';

export const selectSync = (state: RootState): SyncSliceState => state.sync;
export const selectSession = (state: RootState): Session | null => state.sync.session;
export const selectHasRejections = (state: RootState): boolean =>
  state.sync.rejectedNames.length > 0;

export function selectSyncPhase(state: RootState): SyncPhase {
  const { session, syncedUserId, isOnline, isRequested, isRunning, failure } = state.sync;
  if (!session) return 'off';
  if (!selectIsPremium(state)) return 'paused';
  if (syncedUserId !== null && syncedUserId !== session.userId) return 'accountChoice';
  if (!isOnline) return 'offline';
  if (isRequested || isRunning) return 'syncing';
  return failure === null ? 'synced' : 'failed';
}

export function selectCanSync(state: RootState): boolean {
  const phase = selectSyncPhase(state);
  return phase === 'syncing' || phase === 'failed' || phase === 'synced';
}

/** Says why a signed-in device is not in sync, or returns null. */
export function selectSyncFailure(state: RootState): SyncFailure | null {
  const phase = selectSyncPhase(state);
  if (phase === 'paused') return 'lapsed';
  if (phase === 'offline') return 'offline';
  return state.sync.failure;
}
