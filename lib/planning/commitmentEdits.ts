import type { CalendarDate } from './date';
import { findHighestPaidInstallmentNo } from './installments';
import type { Month } from './month';
import { upsertMonthAmount } from './monthAmounts';
import { applyOverride, getOccurrenceRecord } from './occurrenceEdits';
import { canAddCommitment, findCommitment, type Plan } from './plan';
import type { Commitment, Occurrence } from './records';
import { isActive } from './schedule';

/** What the editor submits for a new or an existing commitment. */
export interface CommitmentDraft {
  commitment: Commitment;
  /** Amounts to set by month. Null returns that month to the regular amount. */
  monthOverrides?: Record<Month, number | null>;
}

/** The records that an edit writes. */
export interface CommitmentEdit {
  commitment: Commitment;
  occurrences: Occurrence[];
}

export type EditRefusal = 'freeLimit' | 'readOnly' | 'scheduleLocked' | 'countBelowPaid';

/** Returns the rule that forbids saving `commitment`, or null when it can be saved. */
export function findEditRefusal(plan: Plan, commitment: Commitment): EditRefusal | null {
  if (plan.readOnlyCommitmentIds.has(commitment.id)) return 'readOnly';

  const stored = findCommitment(plan, commitment.id);
  const wasActive = stored !== undefined && isActive(stored, plan.currentMonth);
  const becomesActive = !wasActive && isActive(commitment, plan.currentMonth);
  if (becomesActive && !canAddCommitment(plan)) return 'freeLimit';

  const highestPaidNo = findHighestPaidInstallmentNo(plan, commitment.id);
  if (stored?.type !== 'installment' || highestPaidNo === null) return null;
  const isScheduleMoved =
    commitment.type !== stored.type ||
    commitment.startMonth !== stored.startMonth ||
    commitment.firstInstallmentNo !== stored.firstInstallmentNo;
  if (isScheduleMoved) return 'scheduleLocked';
  return (commitment.installmentCount ?? 0) < highestPaidNo ? 'countBelowPaid' : null;
}

export function resolveDraft(
  plan: Plan,
  { commitment, monthOverrides = {} }: CommitmentDraft,
): CommitmentEdit {
  const trackingStartDate = resolveTrackingStartDate(plan, commitment);
  const occurrences = Object.entries(monthOverrides).flatMap(([month, amountCents]) => {
    const record = getOccurrenceRecord(plan, commitment.id, month);
    if (record.status === 'paid' || record.overrideAmountCents === amountCents) return [];
    return applyOverride(record, amountCents);
  });
  return { commitment: { ...commitment, trackingStartDate }, occurrences };
}

/** Sets the amount from `fromMonth` until the next price change. Earlier months keep theirs. */
export function changeAmountFromMonth(
  commitment: Commitment,
  amountCents: number,
  fromMonth: Month,
): Commitment {
  const { startMonth, amountChanges } = commitment;
  if (fromMonth > startMonth) {
    return {
      ...commitment,
      amountChanges: upsertMonthAmount(amountChanges, { month: fromMonth, amountCents }),
    };
  }
  const laterChanges = amountChanges.filter((change) => change.month > startMonth);
  return { ...commitment, amountCents, amountChanges: laterChanges };
}

/** Automatic payments have no records, so turning them off starts tracking today to keep them paid. */
function resolveTrackingStartDate(plan: Plan, commitment: Commitment): CalendarDate {
  const stored = findCommitment(plan, commitment.id);
  const isAutoPayTurnedOff = stored?.isAutoPay && !commitment.isAutoPay;
  const isDateEdited = commitment.trackingStartDate !== stored?.trackingStartDate;
  return isAutoPayTurnedOff && !isDateEdited ? plan.today : commitment.trackingStartDate;
}
