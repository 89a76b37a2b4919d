import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Mascot } from '@/components/mascot/Mascot';
import { AppText } from '@/components/ui/AppText';
import { GradientCard } from '@/components/ui/Card';
import { useIsCompact } from '@/components/ui/useIsCompact';
import { colors, gradients } from '@/constants/colors';
import { spacing } from '@/constants/layout';

export function LockHero({ title, message }: { title: string; message: string }): ReactElement {
  const isCompact = useIsCompact();
  return (
    <GradientCard gradient={gradients.lock} style={styles.card}>
      <Mascot mood="sleeping" size={isCompact ? 76 : 104} />
      <View style={styles.texts}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText variant={isCompact ? 'secondary' : 'body'} color={colors.textSecondary}>
          {message}
        </AppText>
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
