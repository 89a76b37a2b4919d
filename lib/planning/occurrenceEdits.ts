import { v5 as createUuidV5 } from 'uuid';

import type { Month } from './month';
import type { Plan } from './plan';
import { deriveStatus, type ProjectedOccurrence } from './projection';
import type { Occurrence } from './records';

/** Part of the stored format: a new namespace would give existing occurrences a second id. */
const OCCURRENCE_ID_NAMESPACE = '6f1d2c8e-53b7-4a90-9c41-0e7a5b3d8f26';

const NO_PAYMENT = {
  paidAmountCents: null,
  paidDueDate: null,
  paidInstallmentNo: null,
  paidAt: null,
};

/** The id is derived, so that two devices that act on the same month write the same record. */
export function createBlankOccurrence(commitmentId: string, month: Month): Occurrence {
  return {
    id: createUuidV5(`${commitmentId}:${month}`, OCCURRENCE_ID_NAMESPACE),
    commitmentId,
    month,
    status: null,
    overrideAmountCents: null,
    ...NO_PAYMENT,
    updatedAt: 0,
  };
}

/** Returns the stored record, or a blank one when the user has not acted on that month. */
export function getOccurrenceRecord(plan: Plan, commitmentId: string, month: Month): Occurrence {
  return plan.occurrenceIndex[month]?.[commitmentId] ?? createBlankOccurrence(commitmentId, month);
}

export function applyPayment(
  record: Occurrence,
  occurrence: ProjectedOccurrence,
  paidAt: number,
): Occurrence {
  return {
    ...record,
    status: 'paid',
    paidAmountCents: occurrence.amountCents,
    paidDueDate: occurrence.dueDate,
    paidInstallmentNo: occurrence.installmentNo,
    paidAt,
  };
}

export function removePayment(
  record: Occurrence,
  occurrence: ProjectedOccurrence,
  plan: Plan,
): Occurrence {
  const { commitment, dueDate } = occurrence;
  // A debit that has yet to run must still turn paid on its date, which an explicit status prevents.
  const isAwaitingDebit =
    commitment.isAutoPay && deriveStatus(commitment, dueDate, plan.today) === 'pending';
  return { ...record, ...NO_PAYMENT, status: isAwaitingDebit ? null : 'pending' };
}

export function applySkip(record: Occurrence, isSkipped: boolean): Occurrence {
  return { ...record, ...NO_PAYMENT, status: isSkipped ? 'skipped' : null };
}

/** A null `amountCents` removes the override. On a paid record, an amount corrects the payment. */
export function applyOverride(record: Occurrence, amountCents: number | null): Occurrence {
  const isCorrection = record.status === 'paid' && amountCents !== null;
  return {
    ...record,
    overrideAmountCents: amountCents,
    paidAmountCents: isCorrection ? amountCents : record.paidAmountCents,
  };
}
