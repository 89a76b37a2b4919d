import { useMemo, useState } from 'react';

import { listOverdueOccurrences } from '@/lib/planning/dueLists';
import type { Month } from '@/lib/planning/month';
import type { Plan } from '@/lib/planning/plan';

import { listMonthItems, listOverdueItems, type TimelineItem } from './timelineItems';

/** Pages count items, not months, so that a plan with many commitments projects one month at a time. */
const PAGE_ITEM_COUNT = 30;
const MAX_EXPANDED_OVERDUE_COUNT = 3;

interface TimelineItems {
  items: TimelineItem[];
  loadNextPage: () => void;
  setIsOverdueExpanded: (isExpanded: boolean) => void;
}

export function useTimelineItems(plan: Plan, startMonth: Month): TimelineItems {
  const [minItemCount, setMinItemCount] = useState(PAGE_ITEM_COUNT);
  const [isOverdueExpanded, setIsOverdueExpanded] = useState<boolean>();

  const overdueItems = useMemo(() => {
    if (startMonth !== plan.currentMonth) return [];
    const overdue = listOverdueOccurrences(plan).filter(({ month }) => month < startMonth);
    const isExpanded = isOverdueExpanded ?? overdue.length <= MAX_EXPANDED_OVERDUE_COUNT;
    return listOverdueItems(startMonth, overdue, isExpanded);
  }, [plan, startMonth, isOverdueExpanded]);
  const monthItems = useMemo(
    () => listMonthItems(plan, startMonth, minItemCount),
    [plan, startMonth, minItemCount],
  );
  const items = useMemo(() => overdueItems.concat(monthItems), [overdueItems, monthItems]);

  return {
    items,
    loadNextPage: () => setMinItemCount(monthItems.length + PAGE_ITEM_COUNT),
    setIsOverdueExpanded,
  };
}
