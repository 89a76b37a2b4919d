import type { Entitlement } from '@/lib/planning/entitlement';

export interface SubscriptionPlan {
  productId: string;
  period: 'monthly' | 'yearly';
  priceCents: number;
  currency: string;
}

export type PurchaseResult =
  { status: 'purchased'; entitlement: Entitlement } | { status: 'cancelled' };

/** What the server needs to verify a subscription with the store. */
export interface PurchaseProof {
  billingProvider: string;
  purchaseToken: string;
}

/** Every method rejects when the store fails or cannot be reached. */
export interface BillingService {
  getPlans(): Promise<SubscriptionPlan[]>;
  buy(productId: string): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Resolves to null when the user has no purchase. */
  getPurchaseProof(): Promise<PurchaseProof | null>;
}
