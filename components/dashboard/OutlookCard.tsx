import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useIsCompact } from '@/components/ui/useIsCompact';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { capitalizeText } from '@/lib/i18n/dateFormatter';
import { addMonths, type Month } from '@/lib/planning/month';
import { getMonthSummary } from '@/lib/planning/monthSummary';
import { findNextEndingCommitment, findNextOverIncomeMonth } from '@/lib/planning/outlook';
import type { Plan } from '@/lib/planning/plan';
import { useFormatter } from '@/lib/store/hooks';

import { OutlookChart } from './OutlookChart';

export const OutlookCard = memo(function OutlookCard({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const summaries = [0, 1, 2].map((offset) =>
    getMonthSummary(plan, addMonths(plan.currentMonth, offset)),
  );
  return (
    <Card style={[styles.card, !isCompact && styles.row]}>
      <View style={[styles.texts, !isCompact && styles.rowTexts]}>
        <AppText role="heading" variant="heading">
          {t('dashboard.comingMonths')}
        </AppText>
        <AppText variant="secondary" color={colors.textTertiary}>
          <OutlookSentence plan={plan} />
        </AppText>
      </View>
      <OutlookChart summaries={summaries} width={isCompact ? 220 : 138} />
    </Card>
  );
});

/** Warns of the next month over income, or else says when the load eases. */
function OutlookSentence({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatRelativeMonth } = useFormatter();
  const formatMonth = (month: Month): string => formatRelativeMonth(month, plan.currentMonth);

  const overIncome = findNextOverIncomeMonth(plan);
  if (overIncome) {
    const excessCents = overIncome.committedCents - (overIncome.incomeCents ?? 0);
    return (
      <>
        <AppText variant="secondary" color={colors.danger} isBold>
          {t('dashboard.overIncome', { month: capitalizeText(formatMonth(overIncome.month)) })}
        </AppText>{' '}
        {t('dashboard.overIncomeBy', { amount: formatMoney(excessCents) })}
      </>
    );
  }

  const ending = findNextEndingCommitment(plan);
  if (ending) {
    return (
      <>
        {t('dashboard.ending', {
          name: ending.commitment.name,
          month: formatMonth(ending.lastMonth),
        })}{' '}
        <AppText variant="secondary" color={colors.link} isBold>
          {t('dashboard.freedAmount', { amount: formatMoney(ending.freedCents) })}
        </AppText>{' '}
        {t('dashboard.freedFrom', { month: formatMonth(addMonths(ending.lastMonth, 1)) })}
      </>
    );
  }

  const { month, committedCents } = getMonthSummary(plan, addMonths(plan.currentMonth, 1));
  return (
    <>
      {t('dashboard.nextMonthTotal', {
        amount: formatMoney(committedCents),
        month: formatMonth(month),
      })}
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  row: { flexDirection: 'row', paddingRight: spacing.md },
  texts: { alignSelf: 'stretch', justifyContent: 'center', gap: 2 },
  rowTexts: { flex: 1 },
});
