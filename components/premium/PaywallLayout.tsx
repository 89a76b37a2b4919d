import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Mascot } from '@/components/mascot/Mascot';
import { AppText } from '@/components/ui/AppText';
import { Footer } from '@/components/ui/Footer';
import { IconButton } from '@/components/ui/IconButton';
import { closeScreen } from '@/components/ui/navigation';
import { colors, gradients } from '@/constants/colors';
import { GUTTER, spacing } from '@/constants/layout';

interface Props {
  title: string;
  message: string;
  mascotSize: number;
  /** Drawn opposite the close button. */
  accessory?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

export function PaywallLayout({
  title,
  message,
  mascotSize,
  accessory,
  footer,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <LinearGradient
        colors={gradients.premium}
        locations={[0.1, 0.5]}
        start={{ x: 0.3, y: 0 }}
        end={{ x: 0.45, y: 1 }}
        style={styles.backdrop}
      >
        <LinearGradient colors={gradients.fadeOut} locations={[0.5, 1]} style={styles.screen} />
      </LinearGradient>
      <ScrollView contentContainerStyle={styles.content}>
        <View>
          <View style={styles.header}>
            <IconButton icon="close" label={t('common.close')} onPress={closeScreen} />
            {accessory}
          </View>
          <View style={styles.hero}>
            <Mascot mood="celebrating" size={mascotSize} />
            <AppText role="heading" variant="screenTitle" isCentered>
              {title}
            </AppText>
            <AppText color={colors.textSecondary} isCentered>
              {message}
            </AppText>
          </View>
        </View>
        {children}
      </ScrollView>
      <Footer style={styles.footer}>{footer}</Footer>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: 380 },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: GUTTER, paddingVertical: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  // The mascot rises between the header's controls and must not take their touches.
  hero: { alignItems: 'center', marginTop: -spacing.xxl, pointerEvents: 'box-none' },
});
