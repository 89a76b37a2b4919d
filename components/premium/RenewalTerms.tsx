import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';

/** Both stores require these beside the purchase button. Above it, they also keep it clear of toasts. */
export function RenewalTerms(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <AppText variant="secondary" color={colors.textTertiary} isCentered>
        {t('premium.renewal')}
      </AppText>
      <View style={styles.links}>
        <Button
          label={t('premium.terms')}
          variant="link"
          onPress={() => router.navigate('/terms')}
        />
        <Button
          label={t('premium.privacy')}
          variant="link"
          onPress={() => router.navigate('/privacy')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The links' touch targets already pad the bottom edge.
  container: { marginBottom: -spacing.sm },
  links: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
});
