import type { BillingService } from '@/lib/services/billing';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new Error('store is unavailable: this build has no store billing adapter'));
}

/** Never grants premium. docs/billing.md says what a store adapter must implement to replace it. */
export const unavailableBilling: BillingService = {
  getPlans: rejectAsUnavailable,
  buy: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
  getPurchaseProof: rejectAsUnavailable,
};
