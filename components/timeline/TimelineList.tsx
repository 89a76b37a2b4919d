import { FlashList, type ListRenderItemInfo, type ViewToken } from '@shopify/flash-list';
import { memo, useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OccurrenceRow } from '@/components/occurrence/OccurrenceRow';
import { usePaidToggle } from '@/components/occurrence/usePaidToggle';
import { Button } from '@/components/ui/Button';
import { FlashListCell } from '@/components/ui/FlashListCell';
import { useTabBarInset } from '@/components/ui/useTabBarInset';
import { LIST_DRAW_DISTANCE, spacing } from '@/constants/layout';
import type { Month } from '@/lib/planning/month';
import type { Plan } from '@/lib/planning/plan';
import { useFormatter } from '@/lib/store/hooks';

import { CardSegment } from './CardSegment';
import { LockedCard } from './LockedCard';
import { MonthHeader } from './MonthHeader';
import { EmptyMonthNote, EndingsNote, OverIncomeNote } from './MonthNotes';
import { OverdueSummary } from './OverdueSummary';
import { getItemKey, type TimelineItem } from './timelineItems';
import { useTimelineItems } from './useTimelineItems';

const VIEWABILITY_CONFIG = { minimumViewTime: 0, itemVisiblePercentThreshold: 50 };

interface Props {
  plan: Plan;
  startMonth: Month;
  /** Offered above the list. Null when nothing is planned before `startMonth`. */
  previousMonth: Month | null;
  onJumpToMonth: (month: Month) => void;
  onTopMonthChange: (month: Month) => void;
}

export const TimelineList = memo(function TimelineList({
  plan,
  startMonth,
  previousMonth,
  onJumpToMonth,
  onTopMonthChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeMonth } = useFormatter();
  const paddingBottom = useTabBarInset();
  const { togglePaid, paidAmountSheet } = usePaidToggle();
  const { items, loadNextPage, setIsOverdueExpanded } = useTimelineItems(plan, startMonth);
  const headerIndices = useMemo(
    () => items.flatMap(({ type }, index) => (type === 'header' ? index : [])),
    [items],
  );

  const renderItem = useCallback(
    ({ item, target }: ListRenderItemInfo<TimelineItem>): ReactElement => {
      switch (item.type) {
        case 'overdueSummary':
          return (
            <OverdueSummary
              occurrences={item.occurrences}
              isExpanded={item.isExpanded}
              onToggle={setIsOverdueExpanded}
            />
          );
        case 'header':
          return (
            <MonthHeader projection={item.projection} isStickyCopy={target === 'StickyHeader'} />
          );
        case 'overIncome':
          return <OverIncomeNote excessCents={item.excessCents} />;
        case 'endings':
          return <EndingsNote endings={item.endings} />;
        case 'occurrence':
          return (
            <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
              <OccurrenceRow occurrence={item.occurrence} onTogglePaid={togglePaid} />
            </CardSegment>
          );
        case 'emptyMonth':
          return <EmptyMonthNote month={item.month} />;
        case 'lockedCard':
          return <LockedCard />;
      }
    },
    [togglePaid, setIsOverdueExpanded],
  );

  function reportTopMonth({ viewableItems }: { viewableItems: ViewToken<TimelineItem>[] }): void {
    const topItem = viewableItems.at(0)?.item;
    if (topItem) onTopMonthChange(topItem.month);
  }

  return (
    <>
      <FlashList
        testID="timeline-list"
        data={items}
        CellRendererComponent={FlashListCell}
        drawDistance={LIST_DRAW_DISTANCE}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={({ type }) => type}
        stickyHeaderIndices={headerIndices}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={reportTopMonth}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingBottom }}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            {previousMonth !== null && (
              <Button
                label={t('timeline.showMonth', {
                  month: formatRelativeMonth(previousMonth, startMonth),
                })}
                variant="link"
                icon="chevron-up"
                onPress={() => onJumpToMonth(previousMonth)}
              />
            )}
          </View>
        }
      />
      {paidAmountSheet}
    </>
  );
});

const styles = StyleSheet.create({
  // With no height above it, the first header would be pinned before any scroll.
  listHeader: { minHeight: spacing.xs },
});
