import {
  addMonths,
  countMonthsBetween,
  getEarlierMonth,
  getLaterMonth,
  type Month,
} from '@/lib/planning/month';
import type { Plan } from '@/lib/planning/plan';
import { getLastMonth } from '@/lib/planning/schedule';

export const MAX_RANGE_MONTH_COUNT = 420;

/** Both ends are included. */
export interface MonthRange {
  firstMonth: Month;
  lastMonth: Month;
}

export function createRange(firstMonth: Month, monthCount: number): MonthRange {
  return { firstMonth, lastMonth: addMonths(firstMonth, monthCount - 1) };
}

export function countRangeMonths({ firstMonth, lastMonth }: MonthRange): number {
  return countMonthsBetween(firstMonth, lastMonth) + 1;
}

/** Moves `lastMonth` so that the range has 1..MAX_RANGE_MONTH_COUNT months. */
export function clampRange({ firstMonth, lastMonth }: MonthRange): MonthRange {
  const maxLastMonth = createRange(firstMonth, MAX_RANGE_MONTH_COUNT).lastMonth;
  return {
    firstMonth,
    lastMonth: getEarlierMonth(getLaterMonth(firstMonth, lastMonth), maxLastMonth),
  };
}

/** Returns null when no installment falls in the current month or later. */
export function findRangeToLastInstallment({ commitments, currentMonth }: Plan): MonthRange | null {
  const lastMonths = commitments
    .filter(({ type }) => type === 'installment')
    .flatMap((commitment) => getLastMonth(commitment) ?? [])
    .filter((month) => month >= currentMonth);
  if (lastMonths.length === 0) return null;
  return clampRange({ firstMonth: currentMonth, lastMonth: lastMonths.reduce(getLaterMonth) });
}
