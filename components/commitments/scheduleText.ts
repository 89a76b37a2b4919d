import type { TFunction } from 'i18next';

import type { Formatter } from '@/lib/i18n/formatter';
import { getDueDate } from '@/lib/planning/dueDate';
import { getYear, type Month } from '@/lib/planning/month';
import type { Plan } from '@/lib/planning/plan';
import type { Commitment } from '@/lib/planning/records';
import { findNextScheduledMonth, getLastMonth, isRepeating } from '@/lib/planning/schedule';

/** Returns when `commitment` is due, such as `day 5`, `day 28 · until June` or `yearly · next Mar 10`. */
export function describeSchedule(
  commitment: Commitment,
  plan: Plan,
  formatter: Formatter,
  t: TFunction,
): string {
  const { type, dueDay, startMonth, intervalMonths } = commitment;
  const { currentMonth, holidayDates } = plan;
  const nextMonth = findNextScheduledMonth(commitment, currentMonth);
  const lastMonth = getLastMonth(commitment);
  const formatMonth = (month: Month): string => formatter.formatRelativeMonth(month, currentMonth);

  function formatDueDate(month: Month): string {
    const dueDate = getDueDate(commitment, month, holidayDates);
    const isThisYear = getYear(dueDate) === getYear(currentMonth);
    return isThisYear ? formatter.formatShortDate(dueDate) : formatter.formatFullDate(dueDate);
  }

  if (type === 'oneoff') return formatDueDate(startMonth);
  if (nextMonth === null)
    return t('commitments.ended', { month: formatMonth(lastMonth ?? startMonth) });
  if (intervalMonths !== 1) {
    return t('commitments.intervalAndNextDate', {
      interval: t(`commitments.interval.every${intervalMonths}`),
      date: formatDueDate(nextMonth),
    });
  }
  if (startMonth > currentMonth)
    return t('commitments.dueDayFrom', { dueDay, month: formatMonth(startMonth) });
  // An installment's last month is written under its progress bar.
  if (lastMonth !== null && isRepeating(commitment)) {
    return t('commitments.dueDayUntil', { dueDay, month: formatMonth(lastMonth) });
  }
  return t('commitments.dueDay', { dueDay });
}
