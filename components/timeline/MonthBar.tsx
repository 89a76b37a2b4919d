import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useIsCompact } from '@/components/ui/useIsCompact';
import { colors, getBandTone, tones } from '@/constants/colors';
import { bandIcons, type TonedIcon } from '@/constants/icons';
import { radius, spacing } from '@/constants/layout';
import { capitalizeText } from '@/lib/i18n/dateFormatter';
import { formatPercent } from '@/lib/i18n/formatter';
import { getMonthNumber, getYear, type Month } from '@/lib/planning/month';
import type { MonthSummary } from '@/lib/planning/monthSummary';
import { useAppSelector, useFormatter } from '@/lib/store/hooks';
import { selectCurrentMonth } from '@/lib/store/selectors';

import { getExcessCents } from './monthMarks';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 50;
const COMPACT_MAX_BAR_HEIGHT = 34;
const MARK_SIZE = 16;

interface Props {
  month: Month;
  /** Null for a month beyond the free tier. */
  summary: MonthSummary | null;
  /** The total that fills the bar of a month without income. */
  fallbackScaleCents: number;
  /** A commitment has its last occurrence in the month before. */
  hasEndings: boolean;
  width: number;
  isSelected: boolean;
  onSelect: (month: Month) => void;
}

export const MonthBar = memo(function MonthBar({
  month,
  summary,
  fallbackScaleCents,
  hasEndings,
  width,
  isSelected,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatMonth, formatShortMonthName } = useFormatter();
  const currentMonth = useAppSelector(selectCurrentMonth);
  const plotHeight = useIsCompact() ? COMPACT_MAX_BAR_HEIGHT : MAX_BAR_HEIGHT;

  const percentText = summary && summary.percent !== null ? formatPercent(summary.percent) : null;
  const figure = summary
    ? (percentText ?? formatMoney(summary.committedCents))
    : t('timeline.locked.label');
  const startsAnotherYear = getMonthNumber(month) === 1 && getYear(month) !== getYear(currentMonth);

  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatMonth(month)}: ${figure}`}
      haptic="selection"
      onPress={() => onSelect(month)}
      style={[styles.column, { width }, isSelected && styles.selected]}
    >
      <View style={[styles.plot, { height: plotHeight }]}>
        {summary ? (
          <Bar
            summary={summary}
            scaleCents={summary.incomeCents ?? fallbackScaleCents}
            hasEndings={hasEndings}
          />
        ) : (
          <View style={[styles.bar, styles.lockedBar]}>
            <Icon name="lock-closed" size={12} color={tones.violet.text} />
          </View>
        )}
        <AppText variant="caption" color={getBandTone(summary?.band ?? null).text}>
          {percentText}
        </AppText>
      </View>
      <AppText variant="caption" color={isSelected ? colors.text : colors.textTertiary}>
        {capitalizeText(formatShortMonthName(month))}
        {startsAnotherYear && `’${month.slice(2, 4)}`}
      </AppText>
    </AppPressable>
  );
}, arePropsEqual);

/** Every change computes new summaries, most of them with the same figures. */
function arePropsEqual(
  { summary: previousSummary, ...previous }: Props,
  { summary: nextSummary, ...next }: Props,
): boolean {
  return shallowEqual(previous, next) && shallowEqual(previousSummary, nextSummary);
}

interface BarProps {
  summary: MonthSummary;
  scaleCents: number;
  hasEndings: boolean;
}

function Bar({ summary, scaleCents, hasEndings }: BarProps): ReactElement {
  const heightPercent = Math.min((summary.committedCents * 100) / scaleCents, 100);
  const isOverIncome = getExcessCents(summary) > 0;
  return (
    <View
      style={[
        styles.bar,
        { height: `${heightPercent}%`, backgroundColor: getBandTone(summary.band).fill },
      ]}
    >
      {isOverIncome && <Mark icon={bandIcons.red} tone={tones.red} />}
      {!isOverIncome && hasEndings && <Mark icon="trending-down" tone={tones.green} />}
    </View>
  );
}

function Mark({ icon, tone }: TonedIcon): ReactElement {
  return (
    <View style={styles.mark}>
      <Icon name={icon} size={11} color={tone.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    alignItems: 'center',
    gap: 3,
    // The percent of a full bar overflows the plot into this padding.
    paddingTop: spacing.xl,
    paddingBottom: spacing.xs,
    borderRadius: radius.button,
  },
  selected: { backgroundColor: colors.inset },
  plot: { flexDirection: 'column-reverse', alignItems: 'center' },
  bar: {
    width: 30,
    minHeight: MIN_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 9,
  },
  lockedBar: { height: 24, backgroundColor: tones.violet.tint },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
});
