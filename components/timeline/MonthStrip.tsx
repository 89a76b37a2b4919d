import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Card } from '@/components/ui/Card';
import { GUTTER, MIN_TOUCH_SIZE } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import {
  addMonths,
  countMonthsBetween,
  getLaterMonth,
  listMonths,
  MONTHS_PER_YEAR,
  type Month,
} from '@/lib/planning/month';
import type { Plan } from '@/lib/planning/plan';
import { MAX_INSTALLMENT_COUNT } from '@/lib/planning/records';

import { MonthBar } from './MonthBar';

interface Props {
  plan: Plan;
  firstMonth: Month;
  value: Month;
  onChange: (month: Month) => void;
}

/** A scrolling row of month bars that keeps `value` in view. Only the rendered bars are computed. */
export function MonthStrip({ plan, firstMonth, value, onChange }: Props): ReactElement {
  const listRef = useRef<FlatList<Month>>(null);
  const isMotionReduced = useReducedMotion();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const barWidth = Math.round(MIN_TOUCH_SIZE * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE));
  const viewportWidth = windowWidth - 2 * (GUTTER + CARD_PADDING);

  const lookaheadMonths = plan.isPremium ? MAX_INSTALLMENT_COUNT : MONTHS_PER_YEAR;
  const lastMonth = addMonths(getLaterMonth(value, plan.currentMonth), lookaheadMonths);
  const selectedIndex = countMonthsBetween(firstMonth, value);
  const [initialIndex] = useState(selectedIndex);
  const scrollOffsetRef = useRef(initialIndex * barWidth);

  useEffect(() => {
    const offset = selectedIndex * barWidth;
    const distance = offset - scrollOffsetRef.current;
    const isInView = distance >= 0 && distance + barWidth <= viewportWidth;
    if (isInView) return;
    // An animated scroll would render, and so compute, every bar on the way to a distant month.
    const isNear = Math.abs(distance) < 2 * viewportWidth;
    listRef.current?.scrollToOffset({ offset, animated: isNear && !isMotionReduced });
  }, [selectedIndex, barWidth, viewportWidth, isMotionReduced]);

  return (
    <Card style={styles.card}>
      <FlatList
        ref={listRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        data={listMonths(firstMonth, lastMonth)}
        keyExtractor={(month) => month}
        getItemLayout={(_, index) => ({ index, length: barWidth, offset: index * barWidth })}
        initialScrollIndex={initialIndex}
        initialNumToRender={Math.ceil(viewportWidth / barWidth)}
        windowSize={2}
        onScroll={({ nativeEvent }) => {
          scrollOffsetRef.current = nativeEvent.contentOffset.x;
        }}
        renderItem={({ item: month }) => (
          <MonthBar
            plan={plan}
            month={month}
            width={barWidth}
            isSelected={month === value}
            onSelect={onChange}
          />
        )}
      />
    </Card>
  );
}

const CARD_PADDING = 6;

const styles = StyleSheet.create({
  card: { marginHorizontal: GUTTER, padding: CARD_PADDING },
});
