import { addMonths, countMonthsBetween, getEarlierMonth, type Month } from './month';
import { findApplicableChange } from './monthAmounts';
import type { Commitment } from './records';

/** Recurring and variable commitments repeat with no fixed count, and a month of them can be skipped. */
export function isRepeating(commitment: Pick<Commitment, 'type'>): boolean {
  return commitment.type === 'recurring' || commitment.type === 'variable';
}

/** The number of occurrences that the type allows, ignoring `endMonth`. */
function getMaxOccurrenceCount(commitment: Commitment): number {
  if (isRepeating(commitment)) return Infinity;
  if (commitment.type === 'oneoff') return 1;
  return (commitment.installmentCount ?? 1) - (commitment.firstInstallmentNo ?? 1) + 1;
}

export function isScheduledInMonth(commitment: Commitment, month: Month): boolean {
  const { startMonth, endMonth, intervalMonths } = commitment;
  if (month < startMonth || (endMonth !== null && month > endMonth)) return false;
  if (intervalMonths === 1 && isRepeating(commitment)) return true;

  const occurrenceIndex = countMonthsBetween(startMonth, month) / intervalMonths;
  return Number.isInteger(occurrenceIndex) && occurrenceIndex < getMaxOccurrenceCount(commitment);
}

/** Returns the month of the last occurrence, or null when the schedule has no end. */
export function getLastMonth(commitment: Commitment): Month | null {
  const { startMonth, endMonth, intervalMonths } = commitment;
  if (!isRepeating(commitment)) {
    const finalMonth = addMonths(
      startMonth,
      (getMaxOccurrenceCount(commitment) - 1) * intervalMonths,
    );
    return getEarlierMonth(finalMonth, endMonth ?? finalMonth);
  }
  if (endMonth === null) return null;
  return addMonths(endMonth, -(countMonthsBetween(startMonth, endMonth) % intervalMonths));
}

/** Returns the first scheduled month on or after `fromMonth`, or null when none is left. */
export function findNextScheduledMonth(commitment: Commitment, fromMonth: Month): Month | null {
  const { startMonth, intervalMonths } = commitment;
  const elapsedMonths = Math.max(0, countMonthsBetween(startMonth, fromMonth));
  const month = addMonths(startMonth, Math.ceil(elapsedMonths / intervalMonths) * intervalMonths);
  return isScheduledInMonth(commitment, month) ? month : null;
}

/** A commitment is active while its schedule reaches `currentMonth` or later. */
export function isActive(commitment: Commitment, currentMonth: Month): boolean {
  const lastMonth = getLastMonth(commitment);
  return lastMonth === null || lastMonth >= currentMonth;
}

export function getInstallmentNo(commitment: Commitment, month: Month): number | null {
  if (commitment.type !== 'installment') return null;
  return (commitment.firstInstallmentNo ?? 1) + countMonthsBetween(commitment.startMonth, month);
}

/** Returns the price in force in `month`, before any remainder, override or payment. */
export function getRegularAmountCents(commitment: Commitment, month: Month): number {
  if (commitment.amountChanges.length === 0) return commitment.amountCents;
  const change = findApplicableChange(commitment.amountChanges, month);
  return (change ?? commitment).amountCents;
}
