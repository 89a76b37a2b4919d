import { getMonthOfDate } from './date';
import { addMonths, getEarlierMonth, listMonths, type Month } from './month';
import { memoizeByMonth } from './monthCache';
import { isMonthVisible, type Plan } from './plan';
import { isPending, listOccurrences, sortByDueDate, type ProjectedOccurrence } from './projection';
import { findNextScheduledMonth } from './schedule';

const NEXT_DUE_COUNT = 5;

const listOverdueInMonth = memoizeByMonth((plan, month): ProjectedOccurrence[] => {
  // Most of the history is paid, and needs no projection.
  const records = plan.occurrenceIndex[month];
  const unpaid = plan.commitments.filter(({ id }) => records?.[id]?.status !== 'paid');
  return listOccurrences(plan, month, unpaid).filter(({ isOverdue }) => isOverdue);
});

/** Returns every overdue occurrence, this month's included, oldest first. */
export function listOverdueOccurrences(plan: Plan): ProjectedOccurrence[] {
  const months = listMonths(getFirstTrackedMonth(plan), plan.currentMonth);
  return sortByDueDate(months.flatMap((month) => listOverdueInMonth(plan, month)));
}

/**
 * Yields, for each month that has a schedule, its pending occurrences due today or later.
 * The sequence ignores the free tier's month limit and can be infinite.
 */
export function* iterateUpcomingMonths(
  plan: Plan,
): Generator<{ month: Month; occurrences: ProjectedOccurrence[] }> {
  // A holiday shift can move last month's occurrence into this month.
  let month = findNextPlannedMonth(plan, addMonths(plan.currentMonth, -1));
  while (month !== null) {
    const occurrences = listOccurrences(plan, month).filter(
      (occurrence) => isPending(occurrence) && occurrence.dueDate >= plan.today,
    );
    yield { month, occurrences };
    month = findNextPlannedMonth(plan, addMonths(month, 1));
  }
}

/** Returns the next five pending occurrences from today, within the visible months. */
export function listNextDueOccurrences(plan: Plan): ProjectedOccurrence[] {
  let nextDue: ProjectedOccurrence[] = [];
  for (const { month, occurrences } of iterateUpcomingMonths(plan)) {
    if (!isMonthVisible(plan, month)) break;
    nextDue = sortByDueDate([...nextDue, ...occurrences]).slice(0, NEXT_DUE_COUNT);

    // An occurrence shifted into the next month can still be overtaken by one of that month.
    const lastOccurrence = nextDue.at(NEXT_DUE_COUNT - 1);
    if (lastOccurrence && getMonthOfDate(lastOccurrence.dueDate) <= month) break;
  }
  return nextDue;
}

function findNextPlannedMonth(plan: Plan, fromMonth: Month): Month | null {
  let earliestMonth: Month | null = null;
  for (const commitment of plan.commitments) {
    const month = findNextScheduledMonth(commitment, fromMonth);
    if (month === fromMonth) return month;
    if (month !== null) earliestMonth = getEarlierMonth(month, earliestMonth ?? month);
  }
  return earliestMonth;
}

/** Nothing before this month can be pending: it is neither tracked nor marked by the user. */
function getFirstTrackedMonth(plan: Plan): Month {
  let firstTrackedDate = plan.today;
  for (const { trackingStartDate } of plan.commitments) {
    if (trackingStartDate < firstTrackedDate) firstTrackedDate = trackingStartDate;
  }
  const monthBeforeTracking = addMonths(getMonthOfDate(firstTrackedDate), -1);
  return Object.keys(plan.occurrenceIndex).reduce(getEarlierMonth, monthBeforeTracking);
}
