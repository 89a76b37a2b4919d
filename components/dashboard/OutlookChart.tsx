import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { G, Rect, Text as SvgText } from 'react-native-svg';

import { openTimeline } from '@/components/occurrence/navigation';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { colors, getBandTone } from '@/constants/colors';
import { fonts, textVariants } from '@/constants/typography';
import { capitalizeText } from '@/lib/i18n/dateFormatter';
import { formatPercent } from '@/lib/i18n/formatter';
import type { MonthSummary } from '@/lib/planning/monthSummary';
import { useAppSelector, useFormatter } from '@/lib/store/hooks';

const CHART_HEIGHT = 104;
const BAR_WIDTH_RATIO = 0.74;
const MIN_BAR_HEIGHT = 4;
/** A larger total is wider than its bar. */
const MAX_LABELLED_CENTS = 9_999_900;
const THEME = { background: 'transparent', plotBackground: 'transparent' };

/** Bars show the percent of income, or the totals when a month has no income. */
export function OutlookChart({
  summaries,
  width,
}: {
  summaries: MonthSummary[];
  width: number;
}): ReactElement {
  const { t } = useTranslation();
  const { language, formatMoney, formatMonth, formatShortMonthName } = useFormatter();
  const areAmountsHidden = useAppSelector((state) => state.settings.areAmountsHidden);
  const hasPercents = summaries.every(({ percent }) => percent !== null);
  const data = summaries.map(({ month, percent, committedCents }) => ({
    month,
    value: hasPercents ? (percent ?? 0) : committedCents,
  }));
  const columnWidth = width / summaries.length;

  function formatBarLabel({ percent, committedCents }: MonthSummary): string {
    if (percent !== null) return formatPercent(percent);
    if (areAmountsHidden || committedCents > MAX_LABELLED_CENTS) return '';
    return Math.round(committedCents / 100).toLocaleString(language);
  }

  function renderBar({
    bar,
  }: {
    bar: { dataIndex: number; y: number; height: number };
  }): ReactElement {
    const summary = summaries[bar.dataIndex];
    const tone = getBandTone(summary.band);
    // Centred on its button, which the chart's own uneven margins would miss.
    const centerX = (bar.dataIndex + 0.5) * columnWidth;
    const barWidth = columnWidth * BAR_WIDTH_RATIO;
    const height = Math.max(bar.height, MIN_BAR_HEIGHT);
    const top = bar.y + bar.height - height;
    return (
      <G>
        <Rect
          x={centerX - barWidth / 2}
          y={top}
          width={barWidth}
          height={height}
          rx={Math.min(9, height / 2)}
          fill={tone.fill}
        />
        <SvgText
          x={centerX}
          y={top - 4}
          textAnchor="middle"
          fontFamily={fonts.bold}
          fontSize={textVariants.caption.fontSize}
          fill={tone.text}
        >
          {formatBarLabel(summary)}
        </SvgText>
      </G>
    );
  }

  return (
    <View style={styles.chart}>
      <View aria-hidden>
        <BarChart
          data={data}
          xKey="month"
          yKey="value"
          yDomain={[0, Math.max(1, ...data.map(({ value }) => value))]}
          width={width}
          height={CHART_HEIGHT}
          theme={THEME}
          showXAxisLabels={false}
          showYAxisLabels={false}
          showHorizontalGridLines={false}
          renderBar={renderBar}
        />
      </View>
      <View style={styles.columns}>
        {summaries.map(({ month, percent, committedCents }) => (
          <AppPressable
            key={month}
            aria-label={t('dashboard.openMonth', {
              month: formatMonth(month),
              figure: percent === null ? formatMoney(committedCents) : formatPercent(percent),
            })}
            haptic="selection"
            onPress={() => openTimeline(month)}
            style={styles.column}
          >
            <AppText variant="caption" color={colors.textTertiary}>
              {capitalizeText(formatShortMonthName(month))}
            </AppText>
          </AppPressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The chart reserves more room below its bars than the month labels need.
  chart: { height: CHART_HEIGHT - 14 },
  columns: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
});
