import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useIsShortScreen } from '@/components/ui/useIsShortScreen';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { fonts } from '@/constants/typography';

import { IllustrationCanvas } from './IllustrationCanvas';
import { CommitmentsIllustration, GaugeIllustration, RemindersIllustration } from './Illustrations';

const ILLUSTRATIONS = {
  commitments: CommitmentsIllustration,
  gauge: GaugeIllustration,
  reminders: RemindersIllustration,
};

export type IntroCardId = keyof typeof ILLUSTRATIONS;

export function IntroCard({ id }: { id: IntroCardId }): ReactElement {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const Illustration = ILLUSTRATIONS[id];
  return (
    <View style={styles.card}>
      <IllustrationCanvas>
        <Illustration />
      </IllustrationCanvas>
      <View style={[styles.texts, !isShortScreen && styles.spaciousTexts]}>
        <AppText role="heading" variant={isShortScreen ? 'screenTitle' : 'amount'} isCentered>
          {t(`onboarding.cards.${id}.title`)}
        </AppText>
        <AppText
          variant={isShortScreen ? 'body' : 'heading'}
          color={colors.textSecondary}
          isCentered
          style={styles.message}
        >
          {t(`onboarding.cards.${id}.message`)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  // The minimum heights fit the longest text, so the three cards line up while they slide.
  texts: { minHeight: 144, gap: spacing.sm, paddingHorizontal: spacing.xxl },
  spaciousTexts: { minHeight: 192, gap: spacing.md, paddingHorizontal: spacing.xxxl },
  message: { fontFamily: fonts.regular },
});
