import { i18n } from '@/lib/i18n';
import { logFailure } from '@/lib/logging';
import type { SubscriptionPlan } from '@/lib/services/billing';

import { selectIsPremium } from '../selectors';
import { showErrorToast, showInfoToast } from '../toastSlice';
import type { AppThunk } from '../types';
import { cacheEntitlement, cacheUnlessSuperseded } from './entitlementThunks';
import { TimeoutError, waitWithTimeout } from './timeout';

const PLANS_TIMEOUT_MS = 10_000;
/** Buying and restoring can show the store's own payment or sign-in prompt. */
const INTERACTIVE_TIMEOUT_MS = 60_000;

/** Resolves to no plans when the store fails or does not answer. */
export function fetchSubscriptionPlans(): AppThunk<Promise<SubscriptionPlan[]>> {
  return async (_dispatch, _getState, { billing }) => {
    try {
      return await waitWithTimeout(billing.getPlans(), PLANS_TIMEOUT_MS);
    } catch (error) {
      logFailure('Subscription plan request', error);
      return [];
    }
  };
}

/** A purchase that completes after the timeout still grants premium. */
export function buySubscription(productId: string): AppThunk<Promise<void>> {
  return async (dispatch, _, { billing }) => {
    async function completePurchase(): Promise<void> {
      const result = await billing.buy(productId);
      if (result.status === 'purchased') await dispatch(cacheEntitlement(result.entitlement));
      else dispatch(showInfoToast(i18n.t('premium.purchase.cancelled')));
    }

    try {
      await waitWithTimeout(completePurchase(), INTERACTIVE_TIMEOUT_MS);
    } catch (error) {
      logFailure('Purchase', error);
      if (error instanceof TimeoutError)
        dispatch(showInfoToast(i18n.t('premium.purchase.timedOut')));
      else dispatch(showErrorToast(i18n.t('premium.purchase.failed')));
    }
  };
}

/** Resolves to whether the store confirmed premium. If it did not, a toast says why. */
export function restorePurchases(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { billing }) => {
    try {
      await waitWithTimeout(
        dispatch(cacheUnlessSuperseded(billing.restore())),
        INTERACTIVE_TIMEOUT_MS,
      );
    } catch (error) {
      logFailure('Purchase restore', error);
      dispatch(showErrorToast(i18n.t('premium.restore.failed')));
      return false;
    }

    const isPremium = selectIsPremium(getState());
    if (!isPremium) dispatch(showInfoToast(i18n.t('premium.restore.notFound')));
    return isPremium;
  };
}
