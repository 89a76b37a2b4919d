import { logFailure } from '@/lib/logging';
import { isEntitlementActive, type Entitlement } from '@/lib/planning/entitlement';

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
      await dispatch(cacheEntitlement(await services.billing.getEntitlement()));
    } catch (error) {
      logFailure('Entitlement refresh', error);
    }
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
  return entitlementEvaluated({ cached, isActive: isEntitlementActive(cached, Date.now()) });
}
