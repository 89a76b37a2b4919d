import { logFailure } from '@/lib/logging';
import type { Entitlement } from '@/lib/planning/entitlement';

import type { AppThunk } from '../types';
import { entitlementEvaluated } from './entitlementSlice';

export function loadCachedEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, _, services) => {
    try {
      const json = await services.secureStorage.getItem('entitlement');
      if (json !== null) dispatch(evaluateEntitlement(JSON.parse(json) as Entitlement));
    } catch (error) {
      logFailure('Entitlement cache read', error);
    }
  };
}

/** Asks the store for the entitlement. While the store cannot be reached, the cached one applies. */
export function refreshEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    dispatch(evaluateEntitlement(getState().entitlement.cached));
    try {
      await dispatch(cacheUnlessSuperseded(services.billing.getEntitlement()));
    } catch (error) {
      logFailure('Entitlement refresh', error);
    }
  };
}

/** Drops the answer to `request` when a purchase or another answer granted premium while it was pending. */
export function cacheUnlessSuperseded(request: Promise<Entitlement>): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const cachedAtRequest = getState().entitlement.cached;
    const entitlement = await request;
    const { cached, isActive } = getState().entitlement;
    const isSuperseded = cached !== cachedAtRequest && isActive;
    if (!isSuperseded) await dispatch(cacheEntitlement(entitlement));
  };
}

/** Applies an answer of the store and keeps it for offline launches. */
export function cacheEntitlement(entitlement: Entitlement): AppThunk<Promise<void>> {
  return async (dispatch, _, services) => {
    dispatch(evaluateEntitlement(entitlement));
    try {
      await services.secureStorage.setItem('entitlement', JSON.stringify(entitlement));
    } catch (error) {
      logFailure('Entitlement cache write', error);
    }
  };
}

function evaluateEntitlement(cached: Entitlement): ReturnType<typeof entitlementEvaluated> {
  return entitlementEvaluated({ cached, nowMs: Date.now() });
}
