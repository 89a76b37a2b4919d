import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { TabScreen } from '@/components/ui/TabScreen';
import { addMonths, getEarlierMonth } from '@/lib/planning/month';
import { clampToVisibleMonth, type Plan } from '@/lib/planning/plan';

import { MonthStrip } from './MonthStrip';
import { TimelineList } from './TimelineList';
import { useTimelinePosition } from './useTimelinePosition';
import { YearPicker } from './YearPicker';

export function Timeline({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const { currentMonth } = plan;
  const { startMonth, jumpCount, jumpToMonth, topMonth, setTopMonth } =
    useTimelinePosition(currentMonth);
  const earliestMonth = plan.commitments.reduce(
    (month, commitment) => getEarlierMonth(month, commitment.startMonth),
    getEarlierMonth(currentMonth, startMonth),
  );
  const previousMonth =
    startMonth > earliestMonth ? clampToVisibleMonth(plan, addMonths(startMonth, -1)) : null;

  return (
    <TabScreen
      title={t('timeline.title')}
      accessory={
        <>
          {topMonth !== currentMonth && (
            <Chip label={t('timeline.today')} onPress={() => jumpToMonth(currentMonth)} />
          )}
          <YearPicker value={topMonth} onChange={jumpToMonth} />
        </>
      }
    >
      <MonthStrip plan={plan} firstMonth={earliestMonth} value={topMonth} onChange={jumpToMonth} />
      <TimelineList
        key={jumpCount}
        plan={plan}
        startMonth={startMonth}
        previousMonth={previousMonth}
        onJumpToMonth={jumpToMonth}
        onTopMonthChange={setTopMonth}
      />
    </TabScreen>
  );
}
