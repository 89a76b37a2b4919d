import { getBand, getCommittedPercent, type Band } from './band';
import { getIncomeCents } from './income';
import { sumAmountCents } from './money';
import type { Month } from './month';
import { memoizeByMonth } from './monthCache';
import type { Plan } from './plan';
import {
  isCounted,
  isPending,
  listOccurrences,
  sortByDueDate,
  type ProjectedOccurrence,
} from './projection';
import { CATEGORIES, type Category, type Profile } from './records';

/** `incomeCents`, `percent` and `band` are all null in a month without income. */
export interface MonthSummary {
  month: Month;
  committedCents: number;
  incomeCents: number | null;
  percent: number | null;
  band: Band | null;
}

export interface MonthProjection extends MonthSummary {
  /** In due date order. */
  occurrences: ProjectedOccurrence[];
  unpaidCents: number;
  isFullyPaid: boolean;
}

export interface CategoryTotal {
  category: Category;
  amountCents: number;
}

export function createMonthSummary(
  profile: Profile,
  month: Month,
  committedCents: number,
): MonthSummary {
  const incomeCents = getIncomeCents(profile, month);
  if (incomeCents === null)
    return { month, committedCents, incomeCents, percent: null, band: null };

  const percent = getCommittedPercent(committedCents, incomeCents);
  return { month, committedCents, incomeCents, percent, band: getBand(percent) };
}

/** Returns the figures of `month` without its rows. */
export const getMonthSummary = memoizeByMonth((plan, month): MonthSummary => {
  const { committedCents } = sumOccurrences(listOccurrences(plan, month));
  return createMonthSummary(plan.profile, month, committedCents);
});

export function projectMonth(plan: Plan, month: Month): MonthProjection {
  const occurrences = sortByDueDate(listOccurrences(plan, month));
  const { committedCents, unpaidCents } = sumOccurrences(occurrences);
  return {
    ...createMonthSummary(plan.profile, month, committedCents),
    occurrences,
    unpaidCents,
    isFullyPaid: !occurrences.some(isPending) && occurrences.some(isCounted),
  };
}

/** Returns the categories that have an amount in `month`, largest first. */
export function getCategoryTotals(plan: Plan, month: Month): CategoryTotal[] {
  return sumByCategory(listOccurrences(plan, month));
}

export function sumByCategory(allOccurrences: readonly ProjectedOccurrence[]): CategoryTotal[] {
  const occurrences = allOccurrences.filter(isCounted);
  return CATEGORIES.map((category) => ({
    category,
    amountCents: sumAmountCents(
      occurrences.filter(({ commitment }) => commitment.category === category),
    ),
  }))
    .filter((total) => total.amountCents > 0)
    .sort((first, second) => second.amountCents - first.amountCents);
}

function sumOccurrences(occurrences: ProjectedOccurrence[]): {
  committedCents: number;
  unpaidCents: number;
} {
  let paidCents = 0;
  let unpaidCents = 0;
  for (const { status, amountCents } of occurrences) {
    if (status === 'pending') unpaidCents += amountCents;
    else if (status === 'paid') paidCents += amountCents;
  }
  return { committedCents: paidCents + unpaidCents, unpaidCents };
}
