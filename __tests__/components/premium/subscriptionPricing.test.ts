import { getSavingPercent } from '@/components/premium/subscriptionPricing';
import type { SubscriptionPlan } from '@/lib/services/billing';

const MONTHLY: SubscriptionPlan = {
  productId: 'monthly',
  period: 'monthly',
  priceCents: 990,
  currency: 'BRL',
};
const YEARLY: SubscriptionPlan = {
  productId: 'yearly',
  period: 'yearly',
  priceCents: 7900,
  currency: 'BRL',
};

describe('getSavingPercent', () => {
  it('rounds a saving of 33.5% down', () => {
    expect(getSavingPercent(YEARLY, [YEARLY, MONTHLY])).toBe(33);
  });

  it('is 0 when a year costs more than twelve months', () => {
    expect(getSavingPercent({ ...YEARLY, priceCents: 12_000 }, [MONTHLY])).toBe(0);
  });

  it('is 0 without a monthly plan', () => {
    expect(getSavingPercent(YEARLY, [YEARLY])).toBe(0);
  });
});
