import { createFormatter } from '@/lib/i18n/formatter';
import type { Language } from '@/lib/i18n/language';
import { MONTHS_PER_YEAR } from '@/lib/planning/month';
import type { SubscriptionPlan } from '@/lib/services/billing';

/** Prices are in the store's currency, which may differ from the profile's, and are never masked. */
export function formatPrice(priceCents: number, currency: string, language: Language): string {
  return createFormatter(language, currency, false).formatMoney(priceCents);
}

export function getMonthlyEquivalentCents(yearlyPlan: SubscriptionPlan): number {
  return Math.round(yearlyPlan.priceCents / MONTHS_PER_YEAR);
}

/** Returns what `plan` saves against a year of the monthly plan, rounded down; 0 when nothing. */
export function getSavingPercent(
  plan: SubscriptionPlan,
  plans: readonly SubscriptionPlan[],
): number {
  const monthlyPlan = plans.find(({ period }) => period === 'monthly');
  if (plan.period !== 'yearly' || !monthlyPlan) return 0;

  const fullPriceCents = monthlyPlan.priceCents * MONTHS_PER_YEAR;
  return Math.max(0, Math.floor(((fullPriceCents - plan.priceCents) * 100) / fullPriceCents));
}
