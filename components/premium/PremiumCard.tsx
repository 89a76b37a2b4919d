import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Mascot } from '@/components/mascot/Mascot';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { GradientCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { colors, gradients } from '@/constants/colors';
import { radius, spacing } from '@/constants/layout';
import { useAppSelector } from '@/lib/store/hooks';
import { selectIsPremium } from '@/lib/store/selectors';

import { openPaywall } from './premiumNavigation';
import { useEntitlementText } from './useEntitlementText';

export function PremiumCard(): ReactElement {
  const { t } = useTranslation();
  const entitlementText = useEntitlementText();
  const isPremium = useAppSelector(selectIsPremium);
  const isLapsed = useAppSelector((state) => state.entitlement.status === 'lapsed');
  return (
    <AppPressable onPress={() => openPaywall()}>
      <GradientCard gradient={gradients.premium} style={styles.card}>
        <Mascot mood={isLapsed ? 'sleeping' : 'celebrating'} size={60} />
        <View style={styles.texts}>
          <AppText variant="heading">{t('premium.title')}</AppText>
          <AppText variant="secondary" color={colors.textSecondary}>
            {entitlementText}
          </AppText>
          {!isPremium && (
            <AppText variant="secondary" color={colors.link} isBold>
              {t(isLapsed ? 'premium.renew' : 'premium.seePlans')}
            </AppText>
          )}
        </View>
        <Icon name="chevron-forward" size={18} />
      </GradientCard>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
  },
  texts: { flex: 1 },
});
