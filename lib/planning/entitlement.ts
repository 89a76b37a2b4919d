import { DAY_MS } from './date';

export interface Entitlement {
  isPremium: boolean;
  productId: string | null;
  expiresAt: number | null;
  /** When the store gave this answer. */
  checkedAt: number;
}

const OFFLINE_GRACE_MS = 3 * DAY_MS;

export function createFreeEntitlement(checkedAt: number): Entitlement {
  return { isPremium: false, productId: null, expiresAt: null, checkedAt };
}

export function isEntitlementActive(entitlement: Entitlement, nowMs: number): boolean {
  const { isPremium, expiresAt, checkedAt } = entitlement;
  if (!isPremium || expiresAt === null) return isPremium;

  // Until the store answers after the expiry, the subscription may have renewed unseen.
  const isExpiryConfirmed = checkedAt >= expiresAt;
  return !isExpiryConfirmed && nowMs < expiresAt + OFFLINE_GRACE_MS;
}
