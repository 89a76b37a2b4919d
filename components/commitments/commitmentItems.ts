import type { Month } from '@/lib/planning/month';
import type { Commitment } from '@/lib/planning/records';
import {
  findNextScheduledMonth,
  getLastMonth,
  getRegularAmountCents,
  isActive,
} from '@/lib/planning/schedule';

/** One cell of the Commitments list. */
export type CommitmentItem = Commitment | 'finishedHeader';

/** Returns the price of the next occurrence, or of the last one when `commitment` has finished. */
export function getCurrentPriceCents(commitment: Commitment, currentMonth: Month): number {
  if (commitment.amountChanges.length === 0) return commitment.amountCents;
  const month = findNextScheduledMonth(commitment, currentMonth) ?? getLastMonth(commitment);
  return getRegularAmountCents(commitment, month ?? currentMonth);
}

/** Returns a copy of `commitments` with the highest current price first. */
export function sortByPrice(commitments: readonly Commitment[], currentMonth: Month): Commitment[] {
  return [...commitments].sort(
    (first, second) =>
      getCurrentPriceCents(second, currentMonth) - getCurrentPriceCents(first, currentMonth),
  );
}

/** Returns the active commitments, then the finished ones under their header. */
export function listCommitmentItems(
  commitments: readonly Commitment[],
  currentMonth: Month,
): CommitmentItem[] {
  const active = commitments.filter((commitment) => isActive(commitment, currentMonth));
  if (active.length === commitments.length) return active;
  const finished = commitments.filter((commitment) => !isActive(commitment, currentMonth));
  return [...active, 'finishedHeader', ...finished];
}
