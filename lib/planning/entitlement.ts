import { DAY_MS } from './date';

export interface Entitlement {
  isPremium: boolean;
  /** Stays set after a subscription ends, which tells a lapsed user from one who never subscribed. */
  productId: string | null;
  expiresAt: number | null;
  /** When the store gave this answer. */
  checkedAt: number;
}

/** `grace` is past `expiresAt` without an answer from the store. It still grants premium. */
export type EntitlementStatus = 'free' | 'active' | 'grace' | 'lapsed';

export const OFFLINE_GRACE_MS = 3 * DAY_MS;

export function createFreeEntitlement(checkedAt: number): Entitlement {
  return { isPremium: false, productId: null, expiresAt: null, checkedAt };
}

export function getEntitlementStatus(entitlement: Entitlement, nowMs: number): EntitlementStatus {
  const { isPremium, productId, expiresAt, checkedAt } = entitlement;
  if (!isPremium) return productId === null ? 'free' : 'lapsed';
  if (expiresAt === null || nowMs < expiresAt) return 'active';

  // Until the store answers after the expiry, the subscription may have renewed unseen.
  const isExpiryConfirmed = checkedAt >= expiresAt;
  return !isExpiryConfirmed && nowMs < expiresAt + OFFLINE_GRACE_MS ? 'grace' : 'lapsed';
}

export function isEntitlementActive(entitlement: Entitlement, nowMs: number): boolean {
  const status = getEntitlementStatus(entitlement, nowMs);
  return status === 'active' || status === 'grace';
}
