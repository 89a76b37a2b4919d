import { addMonths, countMonthsBetween, listMonths, type Month } from './month';
import { getMonthSummary, type MonthSummary } from './monthSummary';
import { clampToVisibleMonth, type Plan } from './plan';
import type { Commitment } from './records';
import { getLastMonth, getRegularAmountCents } from './schedule';

const OVER_INCOME_LOOKAHEAD_MONTHS = 12;

export interface EndingCommitment {
  commitment: Commitment;
  lastMonth: Month;
  /** What each month after `lastMonth` no longer has to pay. */
  freedCents: number;
}

/** Returns the monthly commitments that end this month or later: soonest, then largest, first. */
export function listEndingCommitments(plan: Plan): EndingCommitment[] {
  return plan.commitments
    .flatMap((commitment) => {
      if (commitment.type === 'oneoff' || commitment.intervalMonths !== 1) return [];
      const lastMonth = getLastMonth(commitment);
      if (lastMonth === null || lastMonth < plan.currentMonth) return [];
      return { commitment, lastMonth, freedCents: getRegularAmountCents(commitment, lastMonth) };
    })
    .sort(
      (first, second) =>
        countMonthsBetween(second.lastMonth, first.lastMonth) ||
        second.freedCents - first.freedCents,
    );
}

export function findNextEndingCommitment(plan: Plan): EndingCommitment | null {
  return listEndingCommitments(plan).at(0) ?? null;
}

/** Returns the first visible month over 100% within the year after the current month. */
export function findNextOverIncomeMonth(plan: Plan): MonthSummary | null {
  const lastMonth = clampToVisibleMonth(
    plan,
    addMonths(plan.currentMonth, OVER_INCOME_LOOKAHEAD_MONTHS),
  );
  for (const month of listMonths(addMonths(plan.currentMonth, 1), lastMonth)) {
    const summary = getMonthSummary(plan, month);
    if (summary.band === 'red') return summary;
  }
  return null;
}
