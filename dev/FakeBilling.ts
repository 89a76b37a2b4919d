import { DAY_MS } from '@/lib/planning/date';
import { createFreeEntitlement, type Entitlement } from '@/lib/planning/entitlement';
import type {
  BillingService,
  PurchaseProof,
  PurchaseResult,
  SubscriptionPlan,
} from '@/lib/services/billing';

import type { KeyValueStore } from './keyValueStore';
import { waitForever, type Scenario } from './scenario';

const STORAGE_KEY = 'billing.purchase';
const YEARLY_PRODUCT_ID = 'folga_premium_yearly';
const PLANS: SubscriptionPlan[] = [
  { productId: YEARLY_PRODUCT_ID, period: 'yearly', priceCents: 7900, currency: 'BRL' },
  { productId: 'folga_premium_monthly', period: 'monthly', priceCents: 990, currency: 'BRL' },
];

interface Purchase {
  productId: string;
  expiresAt: number;
}

/** A store that charges nothing and never renews. The server's dev entry accepts its purchase tokens. */
export class FakeBilling implements BillingService {
  constructor(
    private readonly scenario: Scenario,
    private readonly storage: KeyValueStore,
  ) {}

  /** Records a purchase in the store account, as if it had been made on another device. */
  grantSubscription(productId: string = YEARLY_PRODUCT_ID): void {
    const expiresAt = Date.now() + (productId === YEARLY_PRODUCT_ID ? 365 : 30) * DAY_MS;
    this.storage.setItem(STORAGE_KEY, JSON.stringify({ productId, expiresAt }));
  }

  async getPlans(): Promise<SubscriptionPlan[]> {
    await this.connectToStore();
    return PLANS;
  }

  async buy(productId: string): Promise<PurchaseResult> {
    await this.connectToStore();
    const outcome = this.scenario.purchase;
    if (outcome === 'cancel') return { status: 'cancelled' };
    if (outcome === 'timeout') await waitForever();
    if (outcome !== 'succeed') throw new Error(`scenario.purchase is "${outcome}"`);

    this.scenario.subscription = 'current';
    this.grantSubscription(productId);
    return { status: 'purchased', entitlement: await this.getEntitlement() };
  }

  restore(): Promise<Entitlement> {
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<Entitlement> {
    const purchase = await this.fetchPurchase();
    const checkedAt = Date.now();
    if (!purchase) return createFreeEntitlement(checkedAt);
    return { ...purchase, isPremium: purchase.expiresAt > checkedAt, checkedAt };
  }

  async getPurchaseProof(): Promise<PurchaseProof | null> {
    const purchase = await this.fetchPurchase();
    if (!purchase) return null;
    const purchaseToken = [
      'fake',
      purchase.productId,
      purchase.expiresAt,
      this.scenario.email,
    ].join(':');
    return { billingProvider: 'fake', purchaseToken };
  }

  private async fetchPurchase(): Promise<Purchase | null> {
    await this.connectToStore();
    const json = this.storage.getItem(STORAGE_KEY);
    if (json === null) return null;
    const purchase = JSON.parse(json) as Purchase;
    return this.scenario.subscription === 'lapsed'
      ? { ...purchase, expiresAt: Date.now() - DAY_MS }
      : purchase;
  }

  private async connectToStore(): Promise<void> {
    if (this.scenario.store === 'hang') await waitForever();
    if (this.scenario.store === 'unavailable') throw new Error('scenario.store is "unavailable"');
  }
}
