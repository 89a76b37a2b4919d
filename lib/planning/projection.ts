import type { CalendarDate } from './date';
import { getDueDate } from './dueDate';
import type { Month } from './month';
import type { Plan } from './plan';
import type { Commitment, Occurrence, OccurrenceStatus } from './records';
import {
  getInstallmentNo,
  getRegularAmountCents,
  isRepeating,
  isScheduledInMonth,
} from './schedule';

/** One month of one commitment, as every screen, reminder, widget and export shows it. */
export interface ProjectedOccurrence {
  commitment: Commitment;
  month: Month;
  dueDate: CalendarDate;
  amountCents: number;
  installmentNo: number | null;
  status: OccurrenceStatus;
  /** The amount is a variable commitment's estimate. */
  isEstimate: boolean;
  /** The user set the amount of this month. */
  isOverridden: boolean;
  isOverdue: boolean;
  /** The commitment is beyond the free limit after a lapse. */
  isReadOnly: boolean;
}

/** Returns the occurrences of `month` in the order of `commitments`. */
export function listOccurrences(
  plan: Plan,
  month: Month,
  commitments: readonly Commitment[] = plan.commitments,
): ProjectedOccurrence[] {
  const { today, holidayDates, readOnlyCommitmentIds } = plan;
  const records = plan.occurrenceIndex[month];
  // Commitments share at most 31 due dates of each kind, so each is computed once.
  const unshiftedDatesByDay: CalendarDate[] = [];
  const shiftedDatesByDay: CalendarDate[] = [];
  const occurrences: ProjectedOccurrence[] = [];

  for (const commitment of commitments) {
    const record = records?.[commitment.id];
    // A payment keeps the terms that it was made with, even after the schedule leaves its month.
    const payment = record?.status === 'paid' ? record : undefined;
    if (!payment && !isScheduledInMonth(commitment, month)) continue;

    const datesByDay = commitment.shiftOnHoliday ? shiftedDatesByDay : unshiftedDatesByDay;
    datesByDay[commitment.dueDay] ??= getDueDate(commitment, month, holidayDates);
    const dueDate = payment?.paidDueDate ?? datesByDay[commitment.dueDay];
    const installmentNo = payment ? payment.paidInstallmentNo : getInstallmentNo(commitment, month);
    const overrideAmountCents = record?.overrideAmountCents ?? null;
    const explicitAmountCents = payment?.paidAmountCents ?? overrideAmountCents;
    const remainderCents = installmentNo === 1 ? commitment.remainderCents : 0;
    const storedStatus = record && getStoredStatus(commitment, record);
    const status = storedStatus ?? deriveStatus(commitment, dueDate, today);
    const isReadOnly = readOnlyCommitmentIds.has(commitment.id);

    occurrences.push({
      commitment,
      month,
      dueDate,
      amountCents: explicitAmountCents ?? getRegularAmountCents(commitment, month) + remainderCents,
      installmentNo,
      status,
      isEstimate: commitment.type === 'variable' && explicitAmountCents === null,
      isOverridden: overrideAmountCents !== null,
      isOverdue: status === 'pending' && dueDate < today && !isReadOnly,
      isReadOnly,
    });
  }
  return occurrences;
}

/** Returns null when `commitment` has no occurrence in `month`. */
export function projectOccurrence(
  plan: Plan,
  commitment: Commitment,
  month: Month,
): ProjectedOccurrence | null {
  return listOccurrences(plan, month, [commitment]).at(0) ?? null;
}

/** Returns the status of an occurrence that the user has not marked. */
export function deriveStatus(
  commitment: Commitment,
  dueDate: CalendarDate,
  today: CalendarDate,
): OccurrenceStatus {
  if (dueDate < commitment.trackingStartDate) return 'paid';
  return commitment.isAutoPay && dueDate < today ? 'paid' : 'pending';
}

/** A skipped occurrence keeps its row and adds nothing to a total. */
export function isCounted(occurrence: ProjectedOccurrence): boolean {
  return occurrence.status !== 'skipped';
}

export function isPending(occurrence: ProjectedOccurrence): boolean {
  return occurrence.status === 'pending';
}

/** A stable sort. It orders the few distinct dates rather than the many occurrences. */
export function sortByDueDate(occurrences: readonly ProjectedOccurrence[]): ProjectedOccurrence[] {
  const occurrencesByDate: Record<CalendarDate, ProjectedOccurrence[]> = {};
  for (const occurrence of occurrences)
    (occurrencesByDate[occurrence.dueDate] ??= []).push(occurrence);

  const sorted: ProjectedOccurrence[] = [];
  for (const date of Object.keys(occurrencesByDate).sort()) sorted.push(...occurrencesByDate[date]);
  return sorted;
}

/** Returns a key that is unique across months and stable across edits. */
export function getOccurrenceKey({
  commitment,
  month,
}: Pick<ProjectedOccurrence, 'commitment' | 'month'>): string {
  return `${commitment.id}:${month}`;
}

function getStoredStatus(commitment: Commitment, record: Occurrence): OccurrenceStatus | null {
  // A skip made before a change of type must not drop an installment or a one-off payment.
  if (record.status === 'skipped' && !isRepeating(commitment)) return null;
  return record.status;
}
