import { memo, useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Card } from '@/components/ui/Card';
import { GUTTER, MIN_TOUCH_SIZE } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { getLastFreeMonth } from '@/lib/planning/freeTier';
import {
  addMonths,
  countMonthsBetween,
  getEarlierMonth,
  getLaterMonth,
  listMonths,
  MAX_MONTH,
  MONTHS_PER_YEAR,
  type Month,
} from '@/lib/planning/month';
import { getMonthSummary } from '@/lib/planning/monthSummary';
import { isMonthVisible, type Plan } from '@/lib/planning/plan';
import { MAX_INSTALLMENT_COUNT } from '@/lib/planning/records';

import { MonthBar } from './MonthBar';
import { groupEndingsByFreedMonth } from './monthMarks';

const CARD_PADDING = 6;

interface Props {
  plan: Plan;
  firstMonth: Month;
  value: Month;
  onChange: (month: Month) => void;
}

/** A scrolling row of month bars that keeps `value` in view. Only the rendered bars are computed. */
export const MonthStrip = memo(function MonthStrip({
  plan,
  firstMonth,
  value,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<Month>>(null);
  const isMotionReduced = useReducedMotion();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const barWidth = Math.round(MIN_TOUCH_SIZE * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE));
  const viewportWidth = windowWidth - 2 * (GUTTER + CARD_PADDING);

  const lastMonth = getLastStripMonth(plan, value);
  const months = useMemo(() => listMonths(firstMonth, lastMonth), [firstMonth, lastMonth]);
  const endingsByMonth = useMemo(() => groupEndingsByFreedMonth(plan), [plan]);
  const fallbackScaleCents = getFallbackScaleCents(plan);

  const selectedIndex = countMonthsBetween(firstMonth, value);
  const [initialIndex] = useState(selectedIndex);
  const scrollOffsetRef = useRef(initialIndex * barWidth);

  const revealSelectedMonth = useCallback(() => {
    const offset = selectedIndex * barWidth;
    const distance = offset - scrollOffsetRef.current;
    const isInView = distance >= 0 && distance + barWidth <= viewportWidth;
    if (isInView) return;
    // An animated scroll would render, and so compute, every bar on the way to a distant month.
    const isNear = Math.abs(distance) < 2 * viewportWidth;
    listRef.current?.scrollToOffset({ offset, animated: isNear && !isMotionReduced });
  }, [selectedIndex, barWidth, viewportWidth, isMotionReduced]);
  useEffect(revealSelectedMonth, [revealSelectedMonth]);

  return (
    <Card role="radiogroup" aria-label={t('timeline.monthStrip')} style={styles.card}>
      <FlatList
        ref={listRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        data={months}
        keyExtractor={(month) => month}
        getItemLayout={(_, index) => ({ index, length: barWidth, offset: index * barWidth })}
        initialScrollIndex={initialIndex}
        initialNumToRender={Math.ceil(viewportWidth / barWidth)}
        windowSize={2}
        // A native scroll stops at the old end until the months that a jump adds are laid out.
        onContentSizeChange={revealSelectedMonth}
        onScroll={({ nativeEvent }) => {
          scrollOffsetRef.current = nativeEvent.contentOffset.x;
        }}
        renderItem={({ item: month }) => (
          <MonthBar
            month={month}
            summary={isMonthVisible(plan, month) ? getMonthSummary(plan, month) : null}
            fallbackScaleCents={fallbackScaleCents}
            hasEndings={month in endingsByMonth}
            width={barWidth}
            isSelected={month === value}
            onSelect={onChange}
          />
        )}
      />
    </Card>
  );
});

function getLastStripMonth(plan: Plan, selectedMonth: Month): Month {
  const lookaheadMonths = plan.isPremium ? MAX_INSTALLMENT_COUNT : MONTHS_PER_YEAR;
  const lastMonth = addMonths(getLaterMonth(selectedMonth, plan.currentMonth), lookaheadMonths);
  return getEarlierMonth(lastMonth, MAX_MONTH);
}

/** Only the free months set the scale, so that it reveals nothing of a locked one. */
function getFallbackScaleCents(plan: Plan): number {
  const months = listMonths(plan.currentMonth, getLastFreeMonth(plan.currentMonth));
  return Math.max(1, ...months.map((month) => getMonthSummary(plan, month).committedCents));
}

const styles = StyleSheet.create({
  card: { marginHorizontal: GUTTER, padding: CARD_PADDING },
});
