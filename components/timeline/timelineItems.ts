import { addMonths, MAX_MONTH, type Month } from '@/lib/planning/month';
import { projectMonth, type MonthProjection } from '@/lib/planning/monthSummary';
import type { EndingCommitment } from '@/lib/planning/outlook';
import { isMonthVisible, type Plan } from '@/lib/planning/plan';
import { getOccurrenceKey, type ProjectedOccurrence } from '@/lib/planning/projection';

import { getExcessCents, groupEndingsByFreedMonth } from './monthMarks';

/** One cell of the Timeline's list. `month` is the section that it belongs to. */
export type TimelineItem = { month: Month } & (
  | { type: 'overdueSummary'; occurrences: ProjectedOccurrence[]; isExpanded: boolean }
  | { type: 'header'; projection: MonthProjection }
  | { type: 'overIncome'; excessCents: number }
  | { type: 'endings'; endings: EndingCommitment[] }
  | { type: 'occurrence'; occurrence: ProjectedOccurrence; isFirst: boolean; isLast: boolean }
  | { type: 'emptyMonth' }
  | { type: 'lockedCard' }
);

export function getItemKey(item: TimelineItem): string {
  return item.type === 'occurrence'
    ? getOccurrenceKey(item.occurrence)
    : `${item.type}:${item.month}`;
}

/** Returns whole months from `startMonth`, until `minItemCount` or the free tier's limit is reached. */
export function listMonthItems(
  plan: Plan,
  startMonth: Month,
  minItemCount: number,
): TimelineItem[] {
  const endingsByMonth = groupEndingsByFreedMonth(plan);
  let items: TimelineItem[] = [];
  for (let month = startMonth; month <= MAX_MONTH; month = addMonths(month, 1)) {
    if (!isMonthVisible(plan, month)) return [...items, { type: 'lockedCard', month }];
    items = items.concat(listSectionItems(projectMonth(plan, month), endingsByMonth[month]));
    if (items.length >= minItemCount) break;
  }
  return items;
}

/** Returns the card of overdue `occurrences` that heads the section of `month`. */
export function listOverdueItems(
  month: Month,
  occurrences: ProjectedOccurrence[],
  isExpanded: boolean,
): TimelineItem[] {
  if (occurrences.length === 0) return [];
  const summary: TimelineItem = { type: 'overdueSummary', month, occurrences, isExpanded };
  if (!isExpanded) return [summary];
  return [summary, ...listRowItems(month, occurrences).map((row) => ({ ...row, isFirst: false }))];
}

function listSectionItems(
  projection: MonthProjection,
  endings: EndingCommitment[] | undefined,
): TimelineItem[] {
  const { month, occurrences } = projection;
  const excessCents = getExcessCents(projection);
  const items: TimelineItem[] = [{ type: 'header', month, projection }];
  if (excessCents > 0) items.push({ type: 'overIncome', month, excessCents });
  if (endings) items.push({ type: 'endings', month, endings });
  if (occurrences.length === 0) items.push({ type: 'emptyMonth', month });
  return items.concat(listRowItems(month, occurrences));
}

function listRowItems(month: Month, occurrences: ProjectedOccurrence[]): TimelineItem[] {
  return occurrences.map((occurrence, index) => ({
    type: 'occurrence',
    month,
    occurrence,
    isFirst: index === 0,
    isLast: index === occurrences.length - 1,
  }));
}
