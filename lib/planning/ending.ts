import type { CommitmentEdit } from './commitmentEdits';
import { listPendingInstallments } from './installments';
import { addMonths, type Month } from './month';
import { applyOverride, applySkip, getOccurrenceRecord } from './occurrenceEdits';
import type { Plan } from './plan';
import { projectOccurrence, type ProjectedOccurrence } from './projection';
import type { Commitment } from './records';
import { isActive } from './schedule';

/** The user's answer to "End now": a payoff for an installment, a cancellation for the other types. */
export type Ending = { payoffCents: number } | { isCurrentMonthOwed: boolean };

/** Returns null unless the commitment is an installment that was paid off early. */
export function getPayoffMonth({
  type,
  endMonth,
}: Pick<Commitment, 'type' | 'endMonth'>): Month | null {
  return type === 'installment' ? endMonth : null;
}

/** A commitment can end early once it has started and while it has months after the current one. */
export function canEndNow(plan: Plan, commitment: Commitment): boolean {
  if (commitment.startMonth > plan.currentMonth || getPayoffMonth(commitment) !== null)
    return false;
  if (commitment.type === 'installment' && listPayoffInstallments(plan, commitment).length === 0)
    return false;
  return isActive(commitment, addMonths(plan.currentMonth, 1));
}

/** True when this month is still pending, so ending must ask whether it stays. */
export function mayOweCurrentMonth(plan: Plan, commitment: Commitment): boolean {
  return projectOccurrence(plan, commitment, plan.currentMonth)?.status === 'pending';
}

/** Returns the installments that a payoff replaces. The payoff is due with the first of them. */
export function listPayoffInstallments(plan: Plan, commitment: Commitment): ProjectedOccurrence[] {
  return listPendingInstallments(plan, commitment).filter(
    ({ month }) => month >= plan.currentMonth,
  );
}

/** Requires `canEndNow(plan, commitment)`. */
export function resolveEnding(plan: Plan, commitment: Commitment, ending: Ending): CommitmentEdit {
  if ('payoffCents' in ending) return resolvePayoff(plan, commitment, ending.payoffCents);

  const { currentMonth } = plan;
  const record = getOccurrenceRecord(plan, commitment.id, currentMonth);
  if (ending.isCurrentMonthOwed || record.status === 'paid') {
    return { commitment: { ...commitment, endMonth: currentMonth }, occurrences: [] };
  }
  // endMonth cannot precede startMonth, so the only month is skipped instead.
  if (commitment.startMonth === currentMonth) {
    return {
      commitment: { ...commitment, endMonth: currentMonth },
      occurrences: [applySkip(record, true)],
    };
  }
  return { commitment: { ...commitment, endMonth: addMonths(currentMonth, -1) }, occurrences: [] };
}

function resolvePayoff(plan: Plan, commitment: Commitment, payoffCents: number): CommitmentEdit {
  const [{ month }] = listPayoffInstallments(plan, commitment);
  const record = getOccurrenceRecord(plan, commitment.id, month);
  return {
    commitment: { ...commitment, endMonth: month },
    occurrences: [applyOverride(record, payoffCents)],
  };
}
