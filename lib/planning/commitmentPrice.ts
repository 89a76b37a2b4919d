import type { Month } from './month';
import type { ProjectedOccurrence } from './projection';
import type { Commitment } from './records';
import { findNextScheduledMonth, getLastMonth, getRegularAmountCents } from './schedule';

/** Returns the first scheduled month from `currentMonth` on, or the last of a finished commitment. */
export function getCurrentPriceMonth(commitment: Commitment, currentMonth: Month): Month {
  return (
    findNextScheduledMonth(commitment, currentMonth) ?? getLastMonth(commitment) ?? currentMonth
  );
}

/** Returns the price that the Commitments list and the editor show. */
export function getCurrentPriceCents(commitment: Commitment, currentMonth: Month): number {
  if (commitment.amountChanges.length === 0) return commitment.amountCents;
  return getRegularAmountCents(commitment, getCurrentPriceMonth(commitment, currentMonth));
}

/** Returns the amount that an occurrence has without an override or a payment. */
export function getScheduledAmountCents({
  commitment,
  month,
  installmentNo,
}: ProjectedOccurrence): number {
  const remainderCents = installmentNo === 1 ? commitment.remainderCents : 0;
  return getRegularAmountCents(commitment, month) + remainderCents;
}
