import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { GradientCard } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useIsCompact } from '@/components/ui/useIsCompact';
import { colors, getBandTone, gradients } from '@/constants/colors';
import { LIST_PADDING, radius, spacing } from '@/constants/layout';
import { formatPercent } from '@/lib/i18n/formatter';
import { BAND_MOODS, buildMascotSvg } from '@/lib/mascot/artwork';
import type { Summary, SummaryRow } from '@/lib/reports/summary';

interface Props {
  summary: Summary;
  /** Receives the view to capture. It has square corners, because chat apps fill transparent pixels. */
  ref: Ref<View>;
}

export function SummaryCard({ summary, ref }: Props): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const mascotSize = isCompact ? 88 : 112;
  const finalBand = summary.rows.at(-1)?.band ?? 'green';
  return (
    <View style={styles.frame}>
      <View ref={ref} collapsable={false} style={styles.capturedView}>
        <GradientCard
          gradient={gradients.welcome}
          style={[styles.card, isCompact && styles.compactCard]}
        >
          <View style={[styles.header, !isCompact && styles.wideHeader]}>
            <View style={styles.titles}>
              <AppText role="heading" variant={isCompact ? 'title' : 'screenTitle'}>
                {summary.heading}
              </AppText>
              <AppText variant={isCompact ? 'secondary' : 'body'} color={colors.textSecondary}>
                {summary.rangeText}
              </AppText>
            </View>
            {/* Not the animated Mascot, which could be captured in the middle of a blink. */}
            <SvgXml
              aria-hidden
              xml={buildMascotSvg(BAND_MOODS[finalBand])}
              width={mascotSize}
              height={mascotSize}
            />
          </View>
          <View style={styles.rows}>
            {summary.rows.map((row) => (
              <MonthRow key={row.month} {...row} />
            ))}
          </View>
          <AppText variant="title" color={colors.link} isCentered>
            {t('reports.brand')}
          </AppText>
        </GradientCard>
      </View>
    </View>
  );
}

function MonthRow({ monthName, amountText, percent, band }: SummaryRow): ReactElement {
  const { t } = useTranslation();
  const tone = getBandTone(band);
  return (
    <View accessible style={styles.row}>
      <View style={styles.line}>
        <AppText variant="heading">{monthName}</AppText>
        <View style={styles.figures}>
          {amountText !== null && <AppText isBold>{amountText}</AppText>}
          {percent !== null && <Badge label={formatPercent(percent)} tone={tone} />}
          {percent === null && amountText === null && (
            <Badge label={t('reports.noIncome')} tone={tone} />
          )}
        </View>
      </View>
      {percent !== null && <ProgressBar percent={percent} color={tone.fill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.hero, overflow: 'hidden' },
  capturedView: { backgroundColor: colors.surface },
  card: { gap: spacing.md, paddingHorizontal: spacing.xl, borderRadius: 0, borderWidth: 0 },
  compactCard: { paddingHorizontal: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center' },
  // The mascot's blank margin overlaps the padding, which keeps the Portuguese heading on two lines.
  wideHeader: { marginRight: -spacing.md },
  titles: { flex: 1 },
  rows: {
    paddingHorizontal: LIST_PADDING,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
  },
  row: { gap: spacing.sm, paddingVertical: spacing.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
});
