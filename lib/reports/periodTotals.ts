import { getCommittedPercent } from '@/lib/planning/band';
import type { MonthSummary } from '@/lib/planning/monthSummary';

interface PeriodTotals {
  committedCents: number;
  averageCents: number;
  /** Covers only the months that have an income. Null when none has. */
  percent: number | null;
  /** The earliest of the months with the largest total. */
  highestMonth: MonthSummary;
}

/** `summaries` must not be empty. */
export function getPeriodTotals(summaries: readonly MonthSummary[]): PeriodTotals {
  const committedCents = sumCommittedCents(summaries);
  const monthsWithIncome = summaries.filter((summary) => summary.incomeCents !== null);
  const incomeCents = summaries.reduce((total, summary) => total + (summary.incomeCents ?? 0), 0);
  return {
    committedCents,
    averageCents: Math.round(committedCents / summaries.length),
    percent:
      incomeCents === 0
        ? null
        : getCommittedPercent(sumCommittedCents(monthsWithIncome), incomeCents),
    highestMonth: summaries.reduce((highest, summary) =>
      summary.committedCents > highest.committedCents ? summary : highest,
    ),
  };
}

function sumCommittedCents(summaries: readonly MonthSummary[]): number {
  return summaries.reduce((total, summary) => total + summary.committedCents, 0);
}
