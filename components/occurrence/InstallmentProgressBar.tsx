import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { colors } from '@/constants/colors';
import { typeIcons } from '@/constants/icons';
import { spacing } from '@/constants/layout';
import type { InstallmentProgress } from '@/lib/planning/installments';
import { useAppSelector, useFormatter } from '@/lib/store/hooks';
import { selectCurrentMonth } from '@/lib/store/selectors';

export function InstallmentProgressBar({
  paidCount,
  totalCount,
  remainingCents,
  lastMonth,
}: InstallmentProgress): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatRelativeMonth } = useFormatter();
  const currentMonth = useAppSelector(selectCurrentMonth);
  return (
    <View style={styles.container}>
      <ProgressBar
        percent={(paidCount * 100) / totalCount}
        color={typeIcons.installment.tone.fill}
      />
      <View style={styles.captions}>
        <AppText variant="secondary" color={colors.textTertiary} style={styles.caption}>
          {t('occurrence.installmentsPaid', { paidCount, totalCount })}
          {lastMonth >= currentMonth &&
            ` · ${t('occurrence.installmentsEnd', { month: formatRelativeMonth(lastMonth, currentMonth) })}`}
        </AppText>
        {remainingCents > 0 && (
          <AppText variant="secondary" color={colors.textTertiary}>
            {t('occurrence.amountToGo', { amount: formatMoney(remainingCents) })}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', gap: spacing.xs },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  caption: { flexShrink: 1 },
});
