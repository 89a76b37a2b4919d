import { addMonths, countMonthsBetween, type Month } from './month';
import { findApplicableChange, removeMonthAmount, upsertMonthAmount } from './monthAmounts';
import type { MonthAmount, Profile } from './records';

/** The `base` income applies up to `month`, a `change` from `month` on, and an `override` in `month` only. */
export interface IncomeEntry extends MonthAmount {
  kind: 'base' | 'change' | 'override';
}

/** Both ends are included. A null end is open. */
export interface IncomePeriod {
  firstMonth: Month | null;
  lastMonth: Month | null;
}

/** Zero counts as no income. */
export function normalizeIncomeCents(amountCents: number | null): number | null {
  return amountCents === 0 ? null : amountCents;
}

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

/** Returns the months that take their regular income from the same entry as `month`. */
export function getRegularIncomePeriod({ incomeChanges }: Profile, month: Month): IncomePeriod {
  const changeMonths = incomeChanges.map((change) => change.month).sort();
  const nextChangeMonth = changeMonths.find((changeMonth) => changeMonth > month);
  return {
    firstMonth: findApplicableChange(incomeChanges, month)?.month ?? null,
    lastMonth: nextChangeMonth ? addMonths(nextChangeMonth, -1) : null,
  };
}

/** Edits the entry that is in force in `month`: the latest applicable change, else the base income. */
export function setRegularIncome(profile: Profile, month: Month, amountCents: number): Profile {
  const change = findApplicableChange(profile.incomeChanges, month);
  if (!change) return setIncomeEntry(profile, { kind: 'base', month, amountCents });
  return setIncomeEntry(profile, { kind: 'change', month: change.month, amountCents });
}

/** Returns the entries in month order. The base income is among them only once a change ends it. */
export function listIncomeEntries(profile: Profile): IncomeEntry[] {
  const entries: IncomeEntry[] = [
    ...profile.incomeChanges.map((change) => ({ ...change, kind: 'change' as const })),
    ...profile.incomeOverrides.map((override) => ({ ...override, kind: 'override' as const })),
  ].sort((first, second) => countMonthsBetween(second.month, first.month));

  const firstChange = entries.find(({ kind }) => kind === 'change');
  if (!firstChange) return entries;
  const month = addMonths(firstChange.month, -1);
  return [{ kind: 'base', month, amountCents: profile.monthlyIncomeCents ?? 0 }, ...entries];
}

/** Replaces any entry of the same kind and month. */
export function setIncomeEntry(profile: Profile, { kind, ...entry }: IncomeEntry): Profile {
  if (kind === 'base')
    return { ...profile, monthlyIncomeCents: normalizeIncomeCents(entry.amountCents) };
  if (kind === 'change')
    return { ...profile, incomeChanges: upsertMonthAmount(profile.incomeChanges, entry) };
  return { ...profile, incomeOverrides: upsertMonthAmount(profile.incomeOverrides, entry) };
}

export function removeIncomeEntry(profile: Profile, { kind, month }: IncomeEntry): Profile {
  if (kind === 'base') return { ...profile, monthlyIncomeCents: null };
  if (kind === 'change')
    return { ...profile, incomeChanges: removeMonthAmount(profile.incomeChanges, month) };
  return { ...profile, incomeOverrides: removeMonthAmount(profile.incomeOverrides, month) };
}
