import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAddCommitment } from '@/components/premium/premiumNavigation';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { GradientCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { MascotMessage } from '@/components/ui/MascotMessage';
import { useIsCompact } from '@/components/ui/useIsCompact';
import { gradients } from '@/constants/colors';
import { typeIcons, type IconName } from '@/constants/icons';
import { spacing } from '@/constants/layout';
import { TEMPLATE_IDS, TEMPLATES, type TemplateId } from '@/lib/planning/templates';

const TEMPLATE_ICONS: Record<TemplateId, IconName> = {
  rent: 'home',
  electricity: 'flash',
  internet: 'wifi',
  cardPurchase: 'card',
  carFinancing: 'car',
};

/** The empty state of the three tabs that list commitments. */
export function NoCommitments({
  tab,
}: {
  tab: 'dashboard' | 'timeline' | 'commitments';
}): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const addCommitment = useAddCommitment();
  return (
    <View style={styles.container}>
      <GradientCard gradient={gradients.welcome} style={styles.card}>
        <MascotMessage
          mood="greeting"
          mascotSize={184}
          title={t(`noCommitments.${tab}.title`)}
          message={t(`noCommitments.${tab}.message`)}
        >
          <Button
            label={t('noCommitments.addFirst')}
            icon={isCompact ? undefined : 'add'}
            onPress={() => addCommitment()}
          />
        </MascotMessage>
      </GradientCard>
      <AppText role="heading" variant="heading">
        {t('noCommitments.templatesTitle')}
      </AppText>
      <View style={styles.templates}>
        {TEMPLATE_IDS.map((templateId) => (
          <Chip
            key={templateId}
            label={t(`template.${templateId}`)}
            icon={TEMPLATE_ICONS[templateId]}
            tone={typeIcons[TEMPLATES[templateId].type].tone}
            onPress={() => addCommitment(templateId)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  card: { paddingVertical: spacing.xl, marginBottom: spacing.xs },
  templates: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
