import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/colors';
import { radius } from '@/constants/layout';

/** The app's `AdSlot`: it reserves the space of a standard banner and loads nothing. */
export function AdPlaceholder(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.banner}>
      <AppText variant="secondary" color={colors.textSecondary}>
        {t('dashboard.advertisement')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
});
