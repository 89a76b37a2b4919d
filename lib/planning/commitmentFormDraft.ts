import { changeAmountFromMonth, type CommitmentDraft } from './commitmentEdits';
import type { FormValues } from './commitmentForm';
import type { FormNumbers } from './commitmentFormSchema';
import { getCurrentPriceCents, getCurrentPriceMonth } from './commitmentPrice';
import type { CalendarDate } from './date';
import { getDueDate } from './dueDate';
import { getPayoffMonth } from './ending';
import { addMonths, type Month } from './month';
import { isMonthVisible, type Plan } from './plan';
import { projectOccurrence } from './projection';
import type { Commitment, MonthAmount } from './records';
import { findNextScheduledMonth, getLastMonth, isRepeating, isScheduledInMonth } from './schedule';
import { normalizeName, normalizeText } from './text';

export interface FormState {
  plan: Plan;
  /** The record under edit: the stored one, or the defaults of a new one, whose amount is 0. */
  original: Commitment;
  values: FormValues;
}

/** Returns `original` with every field of the form applied except its price. */
export function applyFormValues(state: FormState, numbers: FormNumbers | null): Commitment {
  const { original, values } = state;
  const installmentCount = numbers?.installmentCount ?? null;
  return {
    ...original,
    name: normalizeName(values.name),
    note: normalizeText(values.note) || null,
    type: values.type,
    category: values.category,
    dueDay: values.dueDay,
    startMonth: values.startMonth,
    endMonth: values.endMonth,
    installmentCount,
    firstInstallmentNo: numbers?.firstInstallmentNo ?? null,
    remainderCents: installmentCount === original.installmentCount ? original.remainderCents : 0,
    intervalMonths: isRepeating(values) ? values.intervalMonths : 1,
    amountChanges: listKeptChanges(state),
    reminderLeadDays: values.reminderLeadDays,
    shiftOnHoliday: values.shiftOnHoliday,
    isAutoPay: values.isAutoPay,
  };
}

/** Returns the price that the amount field holds until the user types another. */
export function getUneditedPriceCents(state: FormState): number {
  const commitment = { ...state.original, amountChanges: listKeptChanges(state) };
  return getCurrentPriceCents(commitment, state.plan.currentMonth);
}

/** A changed price applies from `priceMonth` on. */
export function buildDraft(
  state: FormState,
  numbers: FormNumbers,
  priceMonth = getDefaultPriceMonth(state, numbers),
): CommitmentDraft {
  const { plan, original, values } = state;
  const commitment = applyValuesAndPrice(state, numbers, priceMonth);
  const unpaidDueDate = values.isCurrentMonthPaid ? null : findAssumedPaidDate(plan, commitment);

  const monthOverrides = { ...numbers.monthOverrides };
  const payoffMonth = getPayoffMonth(original);
  // The payoff amount stood for the later installments, so it goes when they come back.
  if (payoffMonth !== null && getPayoffMonth(values) === null) monthOverrides[payoffMonth] ??= null;

  return {
    commitment: { ...commitment, trackingStartDate: unpaidDueDate ?? commitment.trackingStartDate },
    monthOverrides,
  };
}

/** True when the price of a started commitment changed, so the user must say from which month. */
export function needsPriceMonth(state: FormState, numbers: FormNumbers): boolean {
  const uneditedPriceCents = getUneditedPriceCents(state);
  if (uneditedPriceCents === 0 || uneditedPriceCents === numbers.amountCents) return false;

  const commitment = applyFormValues(state, numbers);
  const hasOneOccurrence = getLastMonth(commitment) === commitment.startMonth;
  return commitment.startMonth <= state.plan.currentMonth && !hasOneOccurrence;
}

/** A running commitment's new price starts this month, or next time if this month is paid. */
export function getDefaultPriceMonth(state: FormState, numbers: FormNumbers): Month {
  const { plan, original, values } = state;
  if (!needsPriceMonth(state, numbers)) return values.startMonth;

  const isPaid = projectOccurrence(plan, original, plan.currentMonth)?.status === 'paid';
  const fromMonth = isPaid ? addMonths(plan.currentMonth, 1) : plan.currentMonth;
  const commitment = applyFormValues(state, numbers);
  return findNextScheduledMonth(commitment, fromMonth) ?? getLastMonth(commitment) ?? fromMonth;
}

/** Returns this month's due date if it counts as paid only because tracking starts after it. */
export function findAssumedPaidDate(plan: Plan, commitment: Commitment): CalendarDate | null {
  const { currentMonth, holidayDates, occurrenceIndex } = plan;
  const isMarked = Boolean(occurrenceIndex[currentMonth]?.[commitment.id]?.status);
  if (isMarked || commitment.isAutoPay || !isScheduledInMonth(commitment, currentMonth))
    return null;

  const dueDate = getDueDate(commitment, currentMonth, holidayDates);
  return dueDate < commitment.trackingStartDate ? dueDate : null;
}

/** Returns up to `maxCount` visible months that take an amount, and the scheduled month after them. */
export function listAmountMonths(
  state: FormState,
  maxCount: number,
): { months: Month[]; nextMonth: Month | null } {
  const { plan, values } = state;
  const commitment = applyFormValues(state, null);
  const scheduledMonths: Month[] = [];
  let nextMonth = findNextScheduledMonth(commitment, plan.currentMonth);
  while (
    nextMonth !== null &&
    scheduledMonths.length < maxCount &&
    isMonthVisible(plan, nextMonth)
  ) {
    scheduledMonths.push(nextMonth);
    nextMonth = findNextScheduledMonth(commitment, addMonths(nextMonth, 1));
  }
  // An edited month stays listed after the schedule leaves it, so that its error cannot be hidden.
  const months = [...new Set([...scheduledMonths, ...Object.keys(values.monthAmounts)])].sort();
  return { months, nextMonth };
}

function listKeptChanges({ original, values }: FormState): MonthAmount[] {
  return original.amountChanges.filter(({ month }) => !values.removedChangeMonths.includes(month));
}

function applyValuesAndPrice(
  state: FormState,
  numbers: FormNumbers,
  priceMonth: Month,
): Commitment {
  const { plan, original } = state;
  const { amountCents, remainderCents } = numbers;
  const commitment = applyFormValues(state, numbers);

  const becomesOneOff = commitment.type === 'oneoff' && original.type !== 'oneoff';
  if (becomesOneOff) return { ...commitment, amountCents, amountChanges: [] };
  if (amountCents === getUneditedPriceCents(state)) {
    return { ...commitment, remainderCents: remainderCents ?? commitment.remainderCents };
  }

  // The form shows the current price, so a backdated one replaces the changes made since then.
  const currentPriceMonth = getCurrentPriceMonth(original, plan.currentMonth);
  const amountChanges = commitment.amountChanges.filter(
    ({ month }) => month < priceMonth || month > currentPriceMonth,
  );
  const repriced = changeAmountFromMonth({ ...commitment, amountChanges }, amountCents, priceMonth);
  if (priceMonth > commitment.startMonth) return repriced;
  return { ...repriced, remainderCents: remainderCents ?? 0 };
}
