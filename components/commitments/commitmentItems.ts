import { getCurrentPriceCents } from '@/lib/planning/commitmentPrice';
import type { Month } from '@/lib/planning/month';
import type { Commitment } from '@/lib/planning/records';
import { isActive } from '@/lib/planning/schedule';

/** One cell of the Commitments list. */
export type CommitmentItem = Commitment | 'finishedHeader';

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
