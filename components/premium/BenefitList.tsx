import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { colors, tones } from '@/constants/colors';
import { spacing } from '@/constants/layout';

import type { PaywallReason } from './premiumNavigation';

const BENEFITS = [
  { id: 'unlimited', icon: 'infinite', tone: tones.green },
  { id: 'sync', icon: 'cloud-done', tone: tones.blue },
  { id: 'profiles', icon: 'people', tone: tones.violet },
  { id: 'reports', icon: 'share-social', tone: tones.pink },
  { id: 'noAds', icon: 'sparkles', tone: tones.yellow },
] as const;

const BENEFIT_ID_BY_REASON: Record<PaywallReason, (typeof BENEFITS)[number]['id']> = {
  commitments: 'unlimited',
  readOnly: 'unlimited',
  months: 'unlimited',
  profiles: 'profiles',
  sync: 'sync',
  export: 'reports',
  share: 'reports',
  ads: 'noAds',
};

interface Props {
  /** The benefit that answers it comes first, in bold. */
  reason?: PaywallReason;
  isUnlocked?: boolean;
}

export function BenefitList({ reason, isUnlocked }: Props): ReactElement {
  const { t } = useTranslation();
  const featuredId = reason && BENEFIT_ID_BY_REASON[reason];
  const orderedBenefits = [
    ...BENEFITS.filter(({ id }) => id === featuredId),
    ...BENEFITS.filter(({ id }) => id !== featuredId),
  ];

  return (
    <View style={styles.list}>
      {orderedBenefits.map(({ id, icon, tone }) => (
        <View key={id} style={styles.row}>
          <IconTile icon={icon} tone={tone} size={32} />
          <AppText isBold={id === featuredId} style={styles.label}>
            {t(`premium.benefits.${id}`)}
          </AppText>
          {isUnlocked && <Icon name="checkmark-circle" size={22} color={colors.selected} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
