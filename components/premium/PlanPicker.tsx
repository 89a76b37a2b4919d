import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { colors, tones } from '@/constants/colors';
import { LIST_PADDING, radius, spacing } from '@/constants/layout';
import type { SubscriptionPlan } from '@/lib/services/billing';
import { useFormatter } from '@/lib/store/hooks';

import { formatPrice, getMonthlyEquivalentCents, getSavingPercent } from './subscriptionPricing';

const SAVING_TONE = { ...tones.yellow, tint: tones.yellow.fill, text: colors.text };
const SKELETON_LINE_WIDTHS = ['45%', '70%', '85%'] as const;

interface Props {
  /** Null while loading. Empty when the store is unavailable. */
  plans: SubscriptionPlan[] | null;
  selectedPlan: SubscriptionPlan | undefined;
  onSelect: (plan: SubscriptionPlan) => void;
  isDisabled: boolean;
}

export function PlanPicker({ plans, selectedPlan, onSelect, isDisabled }: Props): ReactElement {
  const { t } = useTranslation();

  if (plans === null)
    return (
      <View
        accessible
        role="progressbar"
        aria-label={t('premium.plans.loading')}
        style={styles.row}
      >
        <PlanSkeleton />
        <PlanSkeleton />
      </View>
    );

  if (plans.length === 0)
    return (
      <Banner
        icon="cloud-offline"
        tone={tones.coral}
        title={t('premium.plans.unavailableTitle')}
        message={t('premium.plans.unavailableMessage')}
      />
    );

  return (
    <View role="radiogroup" aria-label={t('premium.plans.label')} style={styles.row}>
      {plans.map((plan) => (
        <AppPressable
          key={plan.productId}
          role="radio"
          aria-checked={plan === selectedPlan}
          haptic="selection"
          disabled={isDisabled}
          onPress={() => onSelect(plan)}
          style={[styles.plan, plan === selectedPlan && styles.selected]}
        >
          <PlanDetails plan={plan} savingPercent={getSavingPercent(plan, plans)} />
        </AppPressable>
      ))}
    </View>
  );
}

function PlanDetails({
  plan,
  savingPercent,
}: {
  plan: SubscriptionPlan;
  savingPercent: number;
}): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const formatCents = (cents: number): string => formatPrice(cents, plan.currency, language);
  return (
    <>
      <AppText isBold>{t(`premium.plans.${plan.period}`)}</AppText>
      <AppText variant="title">{formatCents(plan.priceCents)}</AppText>
      <AppText variant="secondary" color={colors.textSecondary}>
        {plan.period === 'yearly'
          ? t('premium.plans.monthlyEquivalent', {
              price: formatCents(getMonthlyEquivalentCents(plan)),
            })
          : t('premium.plans.everyMonth')}
      </AppText>
      {savingPercent > 0 && (
        <Badge
          label={t('premium.plans.saving', { percent: savingPercent })}
          tone={SAVING_TONE}
          style={styles.saving}
        />
      )}
    </>
  );
}

function PlanSkeleton(): ReactElement {
  return (
    <View style={styles.plan}>
      {SKELETON_LINE_WIDTHS.map((width) => (
        <View key={width} style={[styles.skeletonLine, { width }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, marginTop: spacing.md },
  plan: {
    flex: 1,
    padding: LIST_PADDING,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.selected, backgroundColor: tones.green.tint },
  saving: { position: 'absolute', top: -spacing.md, right: spacing.md },
  skeletonLine: {
    height: 14,
    marginVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
});
