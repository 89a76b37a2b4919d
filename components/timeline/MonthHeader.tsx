import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useIsCompact } from '@/components/ui/useIsCompact';
import { colors, getBandTone } from '@/constants/colors';
import { GUTTER, spacing } from '@/constants/layout';
import { capitalizeText } from '@/lib/i18n/dateFormatter';
import { formatPercent } from '@/lib/i18n/formatter';
import type { MonthProjection } from '@/lib/planning/monthSummary';
import { useFormatter } from '@/lib/store/hooks';

interface Props {
  projection: MonthProjection;
  /** The list renders a pinned header a second time, which a screen reader must not repeat. */
  isStickyCopy: boolean;
}

export function MonthHeader({ projection, isStickyCopy }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatMonth, formatShortMonth } = useFormatter();
  const formatTitle = useIsCompact() ? formatShortMonth : formatMonth;
  const { month, committedCents, unpaidCents, isFullyPaid, percent, band } = projection;
  const tone = getBandTone(band);

  function describeUnpaid(): string {
    if (isFullyPaid) return t('dashboard.allPaid');
    if (unpaidCents === 0) return t('timeline.nothingToPay');
    return t('timeline.stillToPay', { amount: formatMoney(unpaidCents) });
  }

  return (
    <View aria-hidden={isStickyCopy} style={isStickyCopy && styles.stickyCopy}>
      <AppPressable
        tabIndex={isStickyCopy ? -1 : 0}
        onPress={() => router.navigate({ pathname: '/month/[month]', params: { month } })}
        style={styles.header}
      >
        <View style={styles.line}>
          <AppText role="heading" variant="heading">
            {capitalizeText(formatTitle(month))}
          </AppText>
          <View style={styles.figures}>
            <AppText isBold>{formatMoney(committedCents)}</AppText>
            {percent !== null && <Badge label={formatPercent(percent)} tone={tone} />}
          </View>
        </View>
        {percent !== null && <ProgressBar percent={percent} color={tone.fill} />}
        <View style={styles.line}>
          <AppText variant="secondary" color={isFullyPaid ? colors.link : colors.textTertiary}>
            {describeUnpaid()}
          </AppText>
          <View style={styles.link}>
            <AppText variant="secondary" color={colors.link} isBold>
              {t('timeline.breakdown.title')}
            </AppText>
            <Icon name="chevron-forward" size={14} color={colors.link} />
          </View>
        </View>
      </AppPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  stickyCopy: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  header: { gap: 6, paddingHorizontal: GUTTER + 2, paddingVertical: 10 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  figures: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  link: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
