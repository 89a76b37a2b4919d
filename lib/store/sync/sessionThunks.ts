import { logFailure } from '@/lib/logging';
import { ApiClient } from '@/lib/sync/ApiClient';
import { getSyncFailure, type SyncFailure } from '@/lib/sync/errors';
import { readSession, writeSession, type Session } from '@/lib/sync/session';

import { selectIsFirstRun, selectLanguage } from '../selectors';
import type { AppThunk } from '../types';
import { selectSession } from './syncSelectors';
import { networkChanged, sessionEnded, sessionStarted } from './syncSlice';
import { refreshSyncSummary } from './syncThunks';

export type SignInFailure = 'cancelled' | 'google' | Exclude<SyncFailure, 'signedOut'>;

export function refreshNetworkState(): AppThunk<Promise<void>> {
  return async (dispatch, _, { sync }) => {
    try {
      if (sync) dispatch(networkChanged(await sync.network.checkIsOnline()));
    } catch (error) {
      logFailure('Network state read', error);
    }
  };
}

export function loadSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { sync, secureStorage }) => {
    if (!sync || selectSession(getState())) return;
    try {
      const session = await readSession(secureStorage);
      if (!session) return;
      // The iOS keychain outlives an uninstall.
      if (selectIsFirstRun(getState())) await secureStorage.deleteItem('session');
      else dispatch(startSession(session));
    } catch (error) {
      logFailure('Session read', error);
    }
  };
}

/** Resolves to null once the user is signed in. */
export function signIn(): AppThunk<Promise<SignInFailure | null>> {
  return async (dispatch, getState, { sync, secureStorage }) => {
    if (!sync) throw new Error('signIn requires services.sync');

    let idToken: string | null;
    try {
      idToken = await sync.googleSignIn.requestIdToken();
    } catch (error) {
      logFailure('Google sign-in', error);
      return 'google';
    }
    if (idToken === null) return 'cancelled';

    try {
      const locale = selectLanguage(getState());
      const account = await new ApiClient(sync.transport).signIn({ idToken, locale });
      // The user deleted all data while the request was in flight.
      if (selectIsFirstRun(getState())) return 'cancelled';

      const session = { ...account, issuedAt: Date.now() };
      await writeSession(secureStorage, session);
      dispatch(startSession(session));
      return null;
    } catch (error) {
      logFailure('Sign-in', error);
      const failure = getSyncFailure(error);
      return failure === 'signedOut' ? 'google' : failure;
    }
  };
}

/** Removes the session from this device. Local data and its queue stay. */
export function endSession(): AppThunk<Promise<void>> {
  return async (dispatch, _, { secureStorage }) => {
    await secureStorage.deleteItem('session');
    dispatch(sessionEnded());
  };
}

/** Signing out must work offline, so a token that cannot be revoked is left to expire. */
export function revokeSession({ sessionToken }: Session): AppThunk {
  return (_dispatch, _getState, { sync }) => {
    if (!sync) return;
    new ApiClient(sync.transport, sessionToken)
      .signOut()
      .catch((error: unknown) => logFailure('Token revocation', error));
  };
}

/** The summary comes first: it says whether the local data belongs to another account. */
function startSession(session: Session): AppThunk {
  return (dispatch) => {
    dispatch(refreshSyncSummary());
    dispatch(sessionStarted(session));
  };
}
