import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Mascot } from '@/components/mascot/Mascot';
import { AppText } from '@/components/ui/AppText';
import { GradientCard } from '@/components/ui/Card';
import { ListGroup } from '@/components/ui/ListGroup';
import { StackScreen } from '@/components/ui/StackScreen';
import { colors, gradients } from '@/constants/colors';
import { spacing } from '@/constants/layout';

export function LegalScreen({ documentId }: { documentId: 'terms' | 'privacy' }): ReactElement {
  const { t } = useTranslation();
  const { title, summary, sections } = t(`legal.${documentId}`, { returnObjects: true });
  return (
    <StackScreen title={title}>
      <GradientCard gradient={gradients.welcome} style={styles.summaryCard}>
        <Mascot mood="happy" size={72} />
        <AppText isBold style={styles.summary}>
          {summary}
        </AppText>
      </GradientCard>
      <ListGroup>
        {sections.map(({ heading, body }) => (
          <View key={heading} style={styles.section}>
            <AppText role="heading" variant="heading">
              {heading}
            </AppText>
            <AppText color={colors.textSecondary}>{body}</AppText>
          </View>
        ))}
      </ListGroup>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  summaryCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flex: 1 },
  section: { gap: spacing.xs, paddingVertical: spacing.lg },
});
