import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { InstallmentProgressBar } from '@/components/occurrence/InstallmentProgressBar';
import { AmountRow } from '@/components/ui/AmountRow';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { cardStyles } from '@/components/ui/Card';
import { colors, tones } from '@/constants/colors';
import { typeIcons } from '@/constants/icons';
import { LIST_PADDING, spacing } from '@/constants/layout';
import { formatOccurrenceAmount } from '@/lib/i18n/formatter';
import { getCurrentPriceCents } from '@/lib/planning/commitmentPrice';
import { listOverdueOccurrences } from '@/lib/planning/dueLists';
import { getInstallmentProgress } from '@/lib/planning/installments';
import type { Plan } from '@/lib/planning/plan';
import type { Commitment } from '@/lib/planning/records';
import { isActive } from '@/lib/planning/schedule';
import { useFormatter } from '@/lib/store/hooks';

import { describeSchedule } from './scheduleText';

interface Props {
  plan: Plan;
  commitment: Commitment;
}

export const CommitmentCard = memo(function CommitmentCard({
  plan,
  commitment,
}: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { id, name, type, category } = commitment;
  const isFinished = !isActive(commitment, plan.currentMonth);
  const progress = getInstallmentProgress(plan, commitment);
  const amountCents = getCurrentPriceCents(commitment, plan.currentMonth);

  function openEditor(): void {
    Keyboard.dismiss();
    router.navigate({ pathname: '/commitment/[id]', params: { id } });
  }

  return (
    <AppPressable onPress={openEditor} style={[cardStyles.card, styles.card]}>
      <AmountRow
        tile={isFinished ? { ...typeIcons[type], tone: tones.slate } : typeIcons[type]}
        title={name}
        amountText={formatOccurrenceAmount(
          { amountCents, isEstimate: type === 'variable' },
          formatter,
        )}
        isDimmed={isFinished}
      >
        <AppText variant="secondary" color={colors.textTertiary}>
          {`${t(`category.${category}`)} · ${describeSchedule(commitment, plan, formatter, t)}`}
        </AppText>
        {isFinished && <OverdueBadge plan={plan} commitment={commitment} />}
        {plan.readOnlyCommitmentIds.has(id) && (
          <Badge
            label={t('occurrence.readOnly')}
            icon="lock-closed"
            tone={tones.violet}
            style={styles.badge}
          />
        )}
      </AmountRow>
      {progress && (
        <View style={styles.progress}>
          <InstallmentProgressBar {...progress} />
        </View>
      )}
    </AppPressable>
  );
});

/** A finished commitment is dimmed, so it would otherwise look settled. */
function OverdueBadge({ plan, commitment }: Props): ReactElement | null {
  const { t } = useTranslation();
  const overdueCount = listOverdueOccurrences(plan).filter(
    (occurrence) => occurrence.commitment.id === commitment.id,
  ).length;
  if (overdueCount === 0) return null;

  return (
    <Badge
      label={t('timeline.overdue', { count: overdueCount })}
      icon="alert-circle"
      tone={tones.red}
      style={styles.badge}
    />
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm, paddingHorizontal: LIST_PADDING, paddingVertical: 2 },
  badge: { alignSelf: 'flex-start', marginVertical: spacing.xs },
  progress: { paddingBottom: 10 },
});
