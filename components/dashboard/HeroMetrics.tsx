import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useIsCompact } from '@/components/ui/useIsCompact';
import { colors } from '@/constants/colors';
import { LIST_PADDING, radius, spacing } from '@/constants/layout';
import type { MonthProjection } from '@/lib/planning/monthSummary';
import { useFormatter } from '@/lib/store/hooks';

/** From 100,000.00 on, three amounts no longer fit side by side. */
const WIDE_AMOUNT_CENTS = 10_000_000;

interface Metric {
  name: 'committed' | 'income' | 'leftOver' | 'overBy' | 'stillToPay';
  amountCents: number;
  color?: string;
}

export function HeroMetrics({ projection }: { projection: MonthProjection }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const metrics = listMetrics(projection);
  const isStacked =
    useIsCompact() || metrics.some(({ amountCents }) => amountCents >= WIDE_AMOUNT_CENTS);

  return (
    <View style={[styles.panel, !isStacked && styles.line]}>
      {metrics.map(({ name, amountCents, color }) => (
        <View
          key={name}
          accessible
          role="group"
          aria-label={`${t(`dashboard.${name}`)}: ${formatMoney(amountCents)}`}
          style={isStacked && styles.line}
        >
          <AppText variant="secondary" color={colors.textTertiary}>
            {t(`dashboard.${name}`)}
          </AppText>
          <AppText color={color} isBold>
            {formatMoney(amountCents)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function listMetrics({ committedCents, incomeCents, unpaidCents }: MonthProjection): Metric[] {
  const committed: Metric = { name: 'committed', amountCents: committedCents };
  if (incomeCents === null) return [committed, { name: 'stillToPay', amountCents: unpaidCents }];

  const balance: Metric =
    committedCents > incomeCents
      ? { name: 'overBy', amountCents: committedCents - incomeCents, color: colors.danger }
      : { name: 'leftOver', amountCents: incomeCents - committedCents, color: colors.link };
  return [committed, { name: 'income', amountCents: incomeCents }, balance];
}

const styles = StyleSheet.create({
  panel: {
    rowGap: spacing.xs,
    paddingHorizontal: LIST_PADDING,
    paddingVertical: 10,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
});
