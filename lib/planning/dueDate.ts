import { addDays, createDate, isWeekend, type CalendarDate } from './date';
import { countDaysInMonth, type Month } from './month';
import type { Commitment } from './records';

function getUnshiftedDueDate(dueDay: number, month: Month): CalendarDate {
  return createDate(month, Math.min(dueDay, countDaysInMonth(month)));
}

/** A shifted date can fall in the month after `month`. */
export function getDueDate(
  commitment: Pick<Commitment, 'dueDay' | 'shiftOnHoliday'>,
  month: Month,
  holidayDates: ReadonlySet<CalendarDate>,
): CalendarDate {
  let dueDate = getUnshiftedDueDate(commitment.dueDay, month);
  if (!commitment.shiftOnHoliday) return dueDate;

  while (isWeekend(dueDate) || holidayDates.has(dueDate)) {
    dueDate = addDays(dueDate, 1);
  }
  return dueDate;
}

export interface Shift {
  fromDate: CalendarDate;
  toDate: CalendarDate;
  cause: 'weekend' | 'holiday';
}

/** Returns null when the due date of `month` is not shifted. */
export function findShift(
  commitment: Commitment,
  month: Month,
  holidayDates: ReadonlySet<CalendarDate>,
): Shift | null {
  const fromDate = getUnshiftedDueDate(commitment.dueDay, month);
  const toDate = getDueDate(commitment, month, holidayDates);
  if (toDate === fromDate) return null;
  return { fromDate, toDate, cause: isWeekend(fromDate) ? 'weekend' : 'holiday' };
}
