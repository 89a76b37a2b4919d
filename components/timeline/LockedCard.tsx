import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { openPaywall } from '@/components/premium/premiumNavigation';
import { Button } from '@/components/ui/Button';
import { GradientCard } from '@/components/ui/Card';
import { MascotMessage } from '@/components/ui/MascotMessage';
import { gradients } from '@/constants/colors';
import { GUTTER, spacing } from '@/constants/layout';
import { capitalizeText } from '@/lib/i18n/dateFormatter';
import { FREE_MONTH_COUNT } from '@/lib/planning/freeTier';
import { addMonths } from '@/lib/planning/month';
import { useAppSelector, useFormatter } from '@/lib/store/hooks';
import { selectCurrentMonth } from '@/lib/store/selectors';

/** Stands for every month beyond the free tier. */
export function LockedCard(): ReactElement {
  const { t } = useTranslation();
  const { formatMonthName } = useFormatter();
  const firstLockedMonth = addMonths(useAppSelector(selectCurrentMonth), FREE_MONTH_COUNT);
  return (
    <GradientCard gradient={gradients.premium} style={styles.card}>
      <MascotMessage
        mood="celebrating"
        mascotSize={132}
        title={t('timeline.locked.title', {
          month: capitalizeText(formatMonthName(firstLockedMonth)),
        })}
        message={t('timeline.locked.message')}
      >
        <Button
          label={t('occurrence.detail.unlock')}
          icon="lock-open"
          onPress={() => openPaywall('months')}
        />
      </MascotMessage>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: GUTTER, marginTop: spacing.sm },
});
