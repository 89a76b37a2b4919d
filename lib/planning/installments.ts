import { sumAmountCents } from './money';
import { listMonths, type Month } from './month';
import type { Plan } from './plan';
import {
  isPending,
  listOccurrences,
  projectOccurrence,
  type ProjectedOccurrence,
} from './projection';
import type { Commitment } from './records';
import { getInstallmentNo, getLastMonth } from './schedule';

export interface InstallmentProgress {
  /** Includes the installments before `firstInstallmentNo`. */
  paidCount: number;
  /** Lower than `installmentCount` after an early payoff. */
  totalCount: number;
  remainingCents: number;
  lastMonth: Month;
}

export function isLastInstallment({
  commitment,
  month,
  installmentNo,
}: ProjectedOccurrence): boolean {
  return installmentNo !== null && month === getLastMonth(commitment);
}

/** Returns the unpaid occurrences of an installment commitment, overdue ones included. */
export function listPendingInstallments(plan: Plan, commitment: Commitment): ProjectedOccurrence[] {
  return listMonths(commitment.startMonth, getLastMonth(commitment) ?? commitment.startMonth)
    .flatMap((month) => projectOccurrence(plan, commitment, month) ?? [])
    .filter(isPending);
}

/** Returns null when `commitment` is not an installment. */
export function getInstallmentProgress(
  plan: Plan,
  commitment: Commitment,
): InstallmentProgress | null {
  const lastMonth = getLastMonth(commitment);
  if (lastMonth === null) return null;
  const totalCount = getInstallmentNo(commitment, lastMonth);
  if (totalCount === null) return null;

  const pendingInstallments = listPendingInstallments(plan, commitment);
  return {
    paidCount: totalCount - pendingInstallments.length,
    totalCount,
    remainingCents: sumAmountCents(pendingInstallments),
    lastMonth,
  };
}

/** Returns what is still owed on all installment commitments. */
export function getInstallmentDebtCents(plan: Plan): number {
  return plan.commitments.reduce(
    (debtCents, commitment) =>
      debtCents + (getInstallmentProgress(plan, commitment)?.remainingCents ?? 0),
    0,
  );
}

/** Returns the part of a card bill that the total of `month` already counts as installments. */
export function getCardInstallmentCents(plan: Plan, month: Month): number {
  return sumAmountCents(
    listOccurrences(plan, month).filter(
      ({ commitment }) => commitment.type === 'installment' && commitment.category === 'card',
    ),
  );
}

/** Returns null when the user has marked no installment of the commitment as paid. */
export function findHighestPaidInstallmentNo(plan: Plan, commitmentId: string): number | null {
  const paidNumbers = Object.values(plan.occurrenceIndex).flatMap((records) => {
    const record = records?.[commitmentId];
    return record?.status === 'paid' ? (record.paidInstallmentNo ?? []) : [];
  });
  return paidNumbers.length === 0 ? null : Math.max(...paidNumbers);
}
