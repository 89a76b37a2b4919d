import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';

import { isMonth, type Month } from '@/lib/planning/month';

interface TimelinePosition {
  /** The first month of the list. A jump restarts the list, so no month in between is projected. */
  startMonth: Month;
  /** Changes on every jump, even on one to the same `startMonth`. */
  jumpCount: number;
  jumpToMonth: (month: Month) => void;
  /** The month at the top of the viewport. */
  topMonth: Month;
  setTopMonth: (month: Month) => void;
}

/** Starts at `currentMonth`, and jumps whenever the route receives a valid `month` parameter. */
export function useTimelinePosition(currentMonth: Month): TimelinePosition {
  const [startMonth, setStartMonth] = useState(currentMonth);
  const [topMonth, setTopMonth] = useState(currentMonth);
  const [jumpCount, setJumpCount] = useState(0);

  const jumpToMonth = useCallback((month: Month) => {
    setStartMonth(month);
    setTopMonth(month);
    setJumpCount((count) => count + 1);
  }, []);

  const { month: monthParam } = useLocalSearchParams<{ month?: string }>();
  const [handledMonthParam, setHandledMonthParam] = useState<string>();
  if (monthParam !== handledMonthParam) {
    setHandledMonthParam(monthParam);
    if (monthParam !== undefined && isMonth(monthParam)) jumpToMonth(monthParam);
  }

  // Clearing the parameter makes a second request for the same month a change too.
  useFocusEffect(
    useCallback(() => {
      if (monthParam !== undefined) router.setParams({ month: undefined });
    }, [monthParam]),
  );

  return { startMonth, jumpCount, jumpToMonth, topMonth, setTopMonth };
}
