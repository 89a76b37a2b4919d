import { i18n } from '@/lib/i18n';
import { logFailure } from '@/lib/logging';
import { DAY_MS } from '@/lib/planning/date';
import { ApiClient } from '@/lib/sync/ApiClient';
import { getSyncFailure, SyncError } from '@/lib/sync/errors';
import { writeSession, type Session } from '@/lib/sync/session';

import { waitWithTimeout } from '../premium/timeout';
import { showInfoToast } from '../toastSlice';
import type { AppThunk } from '../types';
import { selectSession } from './syncSelectors';
import { sessionRejected, sessionUpdated } from './syncSlice';

/** A token lasts 90 days. */
const TOKEN_REFRESH_AGE_MS = 7 * DAY_MS;
const PURCHASE_PROOF_TIMEOUT_MS = 15_000;

type ApiOperation<Result> = (api: ApiClient, session: Session) => Promise<Result>;

/** Runs `operation` as the signed-in user. A 401 ends the session. */
export function callApi<Result>(operation: ApiOperation<Result>): AppThunk<Promise<Result>> {
  return async (dispatch, getState, { sync }) => {
    const { session, isOnline } = getState().sync;
    if (!sync || !session) throw new SyncError('signedOut', 'callApi requires a session');
    if (!isOnline) throw new SyncError('offline', 'device is offline');

    try {
      return await operation(new ApiClient(sync.transport, session.sessionToken), session);
    } catch (error) {
      const isCurrentToken = selectSession(getState())?.sessionToken === session.sessionToken;
      if (getSyncFailure(error) === 'signedOut' && isCurrentToken)
        await dispatch(endRejectedSession());
      throw error;
    }
  };
}

/** Like `callApi`. A 403 may only mean that the server missed a renewal, so it sends the purchase and retries once. */
export function callPremiumApi<Result>(operation: ApiOperation<Result>): AppThunk<Promise<Result>> {
  return (dispatch) =>
    dispatch(
      callApi(async (api, session) => {
        try {
          return await operation(api, session);
        } catch (error) {
          if (getSyncFailure(error) !== 'lapsed') throw error;
          await dispatch(sendPurchase(api));
          return operation(api, session);
        }
      }),
    );
}

/** Sends a new or renewed purchase and replaces an old token. A failure is logged, since a sync may succeed without either. */
export function renewCredentials(api: ApiClient, session: Session): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { expiresAt } = getState().entitlement.cached;
    const changes: Partial<Session> = {};
    try {
      if (Math.abs(Date.now() - session.issuedAt) > TOKEN_REFRESH_AGE_MS) {
        changes.sessionToken = (await api.refreshSession()).sessionToken;
        changes.issuedAt = Date.now();
      }
      if (session.sentPurchaseExpiresAt !== expiresAt) {
        await dispatch(sendPurchase(api));
        changes.sentPurchaseExpiresAt = expiresAt;
      }
    } catch (error) {
      logFailure('Credential renewal', error);
    }
    if (Object.keys(changes).length > 0) await dispatch(updateSession(session, changes));
  };
}

function sendPurchase(api: ApiClient): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { billing }) => {
    const proof = await waitWithTimeout(
      billing.getPurchaseProof(),
      PURCHASE_PROOF_TIMEOUT_MS,
    ).catch((cause: unknown) => {
      throw new SyncError('storeUnreachable', 'getPurchaseProof failed', { cause });
    });
    if (!proof) throw new SyncError('lapsed', 'store account has no purchase');
    await api.updateEntitlement(proof);
  };
}

/** Does nothing if `session` has ended in the meantime. */
function updateSession(session: Session, changes: Partial<Session>): AppThunk<Promise<void>> {
  return async (dispatch, getState, { secureStorage }) => {
    if (selectSession(getState()) !== session) return;
    const updatedSession = { ...session, ...changes };
    dispatch(sessionUpdated(updatedSession));
    await writeSession(secureStorage, updatedSession);
  };
}

function endRejectedSession(): AppThunk<Promise<void>> {
  return async (dispatch, _, { secureStorage }) => {
    dispatch(sessionRejected());
    dispatch(showInfoToast(i18n.t('sync.failure.signedOut')));
    await secureStorage.deleteItem('session');
  };
}
