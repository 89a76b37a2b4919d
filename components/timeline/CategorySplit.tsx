import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { useIsCompact } from '@/components/ui/useIsCompact';
import { colors, getBandTone } from '@/constants/colors';
import { categoryIcons } from '@/constants/icons';
import { LIST_PADDING, radius, spacing } from '@/constants/layout';
import { formatPercent } from '@/lib/i18n/formatter';
import type { CategoryTotal, MonthSummary } from '@/lib/planning/monthSummary';
import { useFormatter } from '@/lib/store/hooks';

interface Props {
  summary: MonthSummary;
  totals: CategoryTotal[];
}

/** A month's total, a stacked bar of its categories, and a row for each. */
export function CategorySplit({ summary, totals }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { committedCents, percent, band } = summary;
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <AppText variant="screenTitle">{formatMoney(committedCents)}</AppText>
        {percent !== null && (
          <Badge
            label={t('timeline.breakdown.ofIncome', { percent: formatPercent(percent) })}
            tone={getBandTone(band)}
          />
        )}
      </View>
      <View style={styles.stackedBar}>
        {totals.map(({ category, amountCents }) => (
          <View
            key={category}
            style={{ flexGrow: amountCents, backgroundColor: categoryIcons[category].tone.fill }}
          />
        ))}
      </View>
      {totals.map((total) => (
        <CategoryRow key={total.category} {...total} committedCents={committedCents} />
      ))}
    </Card>
  );
}

function CategoryRow({
  category,
  amountCents,
  committedCents,
}: CategoryTotal & { committedCents: number }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const isCompact = useIsCompact();
  const name = t(`category.${category}`);
  const amount = formatMoney(amountCents);
  const sharePercent = (amountCents * 100) / committedCents;
  const share = sharePercent < 1 ? `<${formatPercent(1)}` : formatPercent(Math.round(sharePercent));
  return (
    <View accessible role="group" aria-label={`${name}: ${amount}, ${share}`} style={styles.row}>
      <IconTile {...categoryIcons[category]} size={32} />
      <View style={[!isCompact && styles.line, styles.rowTexts]}>
        <AppText>{name}</AppText>
        <AppText isBold>{amount}</AppText>
      </View>
      <AppText variant="secondary" color={colors.textTertiary} style={styles.share}>
        {share}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: LIST_PADDING },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  stackedBar: {
    height: 14,
    flexDirection: 'row',
    gap: 2,
    marginBottom: spacing.xs,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  rowTexts: { flex: 1, marginLeft: spacing.md, marginRight: spacing.xs },
  share: { minWidth: 40, textAlign: 'right' },
});
