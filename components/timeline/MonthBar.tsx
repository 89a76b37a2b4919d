import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { colors, getBandTone, tones } from '@/constants/colors';
import { radius, spacing } from '@/constants/layout';
import { capitalizeText } from '@/lib/i18n/dateFormatter';
import { formatPercent } from '@/lib/i18n/formatter';
import type { Month } from '@/lib/planning/month';
import { getMonthSummary } from '@/lib/planning/monthSummary';
import { isMonthVisible, type Plan } from '@/lib/planning/plan';
import { useFormatter } from '@/lib/store/hooks';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 48;

interface Props {
  plan: Plan;
  month: Month;
  width: number;
  isSelected: boolean;
  onSelect: (month: Month) => void;
}

export const MonthBar = memo(function MonthBar({
  plan,
  month,
  width,
  isSelected,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatMonth, formatShortMonthName } = useFormatter();
  const summary = isMonthVisible(plan, month) ? getMonthSummary(plan, month) : null;

  function describeFigure(): string {
    if (!summary) return t('timeline.locked.label');
    return summary.percent === null
      ? formatMoney(summary.committedCents)
      : formatPercent(summary.percent);
  }
  const tone = getBandTone(summary?.band ?? null);
  const height = Math.max(
    MIN_BAR_HEIGHT,
    Math.min((summary?.percent ?? 50) / 100, 1) * MAX_BAR_HEIGHT,
  );

  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatMonth(month)}: ${describeFigure()}`}
      haptic="selection"
      onPress={() => onSelect(month)}
      style={[styles.column, { width }, isSelected && styles.selected]}
    >
      {summary && summary.percent !== null && (
        <AppText variant="caption" color={tone.text}>
          {formatPercent(summary.percent)}
        </AppText>
      )}
      <View
        style={[styles.bar, { height, backgroundColor: summary ? tone.fill : tones.violet.tint }]}
      >
        {!summary && <Icon name="lock-closed" size={12} color={tones.violet.text} />}
      </View>
      <AppText variant="caption" color={isSelected ? colors.text : colors.textTertiary}>
        {capitalizeText(formatShortMonthName(month))}
      </AppText>
    </AppPressable>
  );
});

const styles = StyleSheet.create({
  column: {
    minHeight: 90,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
  selected: { backgroundColor: colors.inset },
  bar: { width: 30, alignItems: 'center', justifyContent: 'center', borderRadius: 9 },
});
