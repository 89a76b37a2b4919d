import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Mascot } from '@/components/mascot/Mascot';
import { AppText } from '@/components/ui/AppText';
import { colors, getBandTone, tones } from '@/constants/colors';
import { radius, shadows, spacing } from '@/constants/layout';
import { listMonths } from '@/lib/planning/month';
import { getMonthSummary } from '@/lib/planning/monthSummary';
import type { MonthRange } from '@/lib/reports/monthRange';
import type { ReportFormat } from '@/lib/reports/reportRows';
import { usePlan } from '@/lib/store/hooks';

const MAX_BAR_COUNT = 6;
const CELL_FLEX_FACTORS = [1, 2, 1];

/** A drawing of the file beside the mascot. A PDF's bars are the first months of `range`. */
export function FileThumbnail({
  range,
  format,
}: {
  range: MonthRange;
  format: ReportFormat;
}): ReactElement {
  const isPdf = format === 'pdf';
  const tone = isPdf ? tones.pink : tones.green;
  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.page}>
        <View style={[styles.tag, { backgroundColor: tone.tint }]}>
          <AppText variant="caption" color={tone.text} allowFontScaling={false}>
            {format.toUpperCase()}
          </AppText>
        </View>
        {isPdf && <ThumbnailChart range={range} />}
        <ThumbnailTable rowCount={isPdf ? 3 : 8} />
      </View>
      <Mascot mood="happy" size={116} />
    </View>
  );
}

function ThumbnailChart({ range }: { range: MonthRange }): ReactElement {
  const plan = usePlan();
  const summaries = listMonths(range.firstMonth, range.lastMonth)
    .slice(0, MAX_BAR_COUNT)
    .map((month) => getMonthSummary(plan, month));
  const highestCents = Math.max(1, ...summaries.map(({ committedCents }) => committedCents));
  return (
    <View style={styles.chart}>
      {summaries.map(({ month, committedCents, band }) => (
        <View
          key={month}
          style={[
            styles.bar,
            {
              height: `${(committedCents * 100) / highestCents}%`,
              backgroundColor: getBandTone(band).fill,
            },
          ]}
        />
      ))}
    </View>
  );
}

function ThumbnailTable({ rowCount }: { rowCount: number }): ReactElement[] {
  return Array.from({ length: rowCount }, (_, rowIndex) => (
    <View key={rowIndex} style={styles.row}>
      {CELL_FLEX_FACTORS.map((flex, columnIndex) => (
        <View
          key={columnIndex}
          style={[styles.cell, { flex }, rowIndex === 0 && styles.headerCell]}
        />
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginBottom: spacing.md,
    paddingLeft: spacing.xl,
  },
  page: {
    width: 108,
    height: 140,
    justifyContent: 'space-between',
    padding: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
    transform: [{ rotate: '-4deg' }],
  },
  tag: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
  },
  chart: {
    height: 52,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  bar: { flex: 1, maxWidth: spacing.xxl, minHeight: 2, borderRadius: 3 },
  row: { flexDirection: 'row', gap: spacing.xs },
  cell: { height: 5, borderRadius: radius.pill, backgroundColor: colors.border },
  headerCell: { backgroundColor: tones.slate.fill },
});
