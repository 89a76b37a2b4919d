import type { TFunction } from 'i18next';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { useIsCompact } from '@/components/ui/useIsCompact';
import { colors, tones } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { capitalizeText } from '@/lib/i18n/dateFormatter';
import { formatOccurrenceAmount, type Formatter } from '@/lib/i18n/formatter';
import { getScheduledAmountCents } from '@/lib/planning/commitmentPrice';
import { countDaysBetween, getLocalDate } from '@/lib/planning/date';
import { findShift } from '@/lib/planning/dueDate';
import { getPayoffMonth } from '@/lib/planning/ending';
import { getInstallmentProgress } from '@/lib/planning/installments';
import { getYear } from '@/lib/planning/month';
import type { Plan } from '@/lib/planning/plan';
import type { ProjectedOccurrence } from '@/lib/planning/projection';
import { useFormatter, usePlan } from '@/lib/store/hooks';

import { InstallmentProgressBar } from './InstallmentProgressBar';

const COUNTDOWN_DAYS = 31;

export function OccurrenceSummary({
  occurrence,
}: {
  occurrence: ProjectedOccurrence;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const plan = usePlan();
  const isCompact = useIsCompact();
  const progress = getInstallmentProgress(plan, occurrence.commitment);
  const isThisYear = getYear(occurrence.dueDate) === getYear(plan.today);
  const formatDate = isThisYear ? formatter.formatWeekdayDate : formatter.formatFullDate;

  return (
    <Card style={styles.card}>
      <Badge {...getStatusBadge(occurrence, plan, formatter, t)} />
      <AppText
        variant={isCompact ? 'screenTitle' : 'amount'}
        style={occurrence.status === 'skipped' && styles.skipped}
      >
        {formatOccurrenceAmount(occurrence, formatter)}
      </AppText>
      <AppText color={colors.textSecondary} isCentered style={styles.date}>
        {capitalizeText(formatDate(occurrence.dueDate))}
      </AppText>
      {listExplanations(occurrence, plan, formatter, t).map((explanation) => (
        <AppText key={explanation} variant="secondary" color={colors.textTertiary} isCentered>
          {explanation}
        </AppText>
      ))}
      {progress && <InstallmentProgressBar {...progress} />}
    </Card>
  );
}

function getStatusBadge(
  { commitment, month, dueDate, status, isOverdue, isReadOnly }: ProjectedOccurrence,
  plan: Plan,
  formatter: Formatter,
  t: TFunction,
): ComponentProps<typeof Badge> {
  if (status === 'paid') {
    const paidAt = plan.occurrenceIndex[month]?.[commitment.id]?.paidAt;
    const label = paidAt
      ? t('occurrence.detail.paidOn', {
          date: formatter.formatShortDate(getLocalDate(new Date(paidAt))),
        })
      : t(commitment.isAutoPay ? 'occurrence.detail.paidAutomatically' : 'occurrence.paid');
    return { label, tone: tones.green, icon: 'checkmark-circle' };
  }
  if (status === 'skipped')
    return { label: t('occurrence.skipped'), tone: tones.slate, icon: 'play-skip-forward' };
  if (isReadOnly)
    return { label: t('occurrence.readOnly'), tone: tones.slate, icon: 'lock-closed' };

  const count = Math.abs(countDaysBetween(plan.today, dueDate));
  if (isOverdue)
    return { label: t('occurrence.late', { count }), tone: tones.red, icon: 'alert-circle' };
  if (count > COUNTDOWN_DAYS)
    return { label: t('occurrence.detail.upcoming'), tone: tones.blue, icon: 'calendar' };
  const label =
    count === 0 ? t('occurrence.detail.dueToday') : t('occurrence.detail.dueIn', { count });
  return { label, tone: tones.yellow, icon: 'time' };
}

function listExplanations(
  occurrence: ProjectedOccurrence,
  plan: Plan,
  formatter: Formatter,
  t: TFunction,
): string[] {
  const { commitment, month, status } = occurrence;
  if (status === 'skipped') return [t('occurrence.detail.skipped')];

  const explanations: string[] = [];
  const shift = findShift(commitment, month, plan.holidayDates);
  if (shift?.toDate === occurrence.dueDate) {
    const date = formatter.formatShortDate(shift.fromDate);
    explanations.push(
      t(
        shift.cause === 'weekend'
          ? 'occurrence.detail.movedFromWeekend'
          : 'occurrence.detail.movedFromHoliday',
        { date },
      ),
    );
  }
  if (occurrence.isEstimate) explanations.push(t('occurrence.detail.estimate'));
  if (month === getPayoffMonth(commitment)) {
    explanations.push(t('occurrence.detail.payoff'));
  } else if (occurrence.isOverridden) {
    const amount = formatter.formatMoney(getScheduledAmountCents(occurrence));
    explanations.push(t('occurrence.detail.overridden', { amount }));
  }
  if (commitment.isAutoPay && status === 'pending' && occurrence.dueDate >= plan.today) {
    explanations.push(t('occurrence.detail.autoPay'));
  }
  return explanations;
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs },
  date: { marginBottom: spacing.xs },
  skipped: { textDecorationLine: 'line-through', color: colors.textTertiary },
});
