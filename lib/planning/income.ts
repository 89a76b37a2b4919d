import type { Month } from './month';
import { findApplicableChange } from './monthAmounts';
import type { Profile } from './records';

/** Returns the income of `month` without its one-month override, or null when there is none. */
export function getRegularIncomeCents(profile: Profile, month: Month): number | null {
  const change = findApplicableChange(profile.incomeChanges, month);
  return normalizeIncomeCents(change ? change.amountCents : profile.monthlyIncomeCents);
}

/** Returns null when `month` has no income. */
export function getIncomeCents(profile: Profile, month: Month): number | null {
  const override = profile.incomeOverrides.find((entry) => entry.month === month);
  return override
    ? normalizeIncomeCents(override.amountCents)
    : getRegularIncomeCents(profile, month);
}

/** Zero counts as no income. */
export function normalizeIncomeCents(amountCents: number | null): number | null {
  return amountCents === 0 ? null : amountCents;
}
