import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useIsCompact } from '@/components/ui/useIsCompact';
import { colors, getBandTone, tones } from '@/constants/colors';
import { bandIcons } from '@/constants/icons';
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
  const startsAnotherYear = getMonthNumber(month) === 1 && getYear(month) !== getYear(currentMonth);

  function describeFigure(): string {
    if (!summary) return t('timeline.locked.label');
    if (summary.percent === null) return formatMoney(summary.committedCents);
    return formatPercent(summary.percent);
  }

  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatMonth(month)}: ${describeFigure()}`}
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
      </View>
      <AppText variant="caption" color={isSelected ? colors.text : colors.textTertiary}>
        {capitalizeText(formatShortMonthName(month))}
        {startsAnotherYear && `’${String(getYear(month)).slice(-2)}`}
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
  /** The total that fills the bar. */
  scaleCents: number;
  hasEndings: boolean;
}

function Bar({ summary, scaleCents, hasEndings }: BarProps): ReactElement {
  const { committedCents, percent, band } = summary;
  const tone = getBandTone(band);
  const heightPercent = Math.min((committedCents * 100) / scaleCents, 100);
  return (
    <>
      <View style={styles.figure}>
        {hasEndings && <Icon name="caret-down" size={10} color={tones.green.text} />}
        {percent !== null && (
          <AppText variant="caption" color={tone.text}>
            {formatPercent(percent)}
          </AppText>
        )}
      </View>
      <View style={[styles.bar, { height: `${heightPercent}%`, backgroundColor: tone.fill }]}>
        {getExcessCents(summary) > 0 && (
          <Icon name={bandIcons.red} size={14} color={colors.textInverse} />
        )}
      </View>
    </>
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
  plot: { alignItems: 'center', justifyContent: 'flex-end' },
  figure: { flexDirection: 'row', alignItems: 'center' },
  bar: {
    width: 30,
    minHeight: MIN_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 9,
  },
  lockedBar: { height: 24, backgroundColor: tones.violet.tint },
});
