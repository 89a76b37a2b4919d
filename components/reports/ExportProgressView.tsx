import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { GradientCard } from '@/components/ui/Card';
import { MascotMessage } from '@/components/ui/MascotMessage';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { colors, gradients } from '@/constants/colors';
import { radius, spacing } from '@/constants/layout';
import type { WriteProgress } from '@/lib/reports/reportWriter';

interface Props {
  progress: WriteProgress;
  onCancel: () => void;
}

/** Keeps Cancel out of the footer, so that a double tap on Export does not cancel the export. */
export function ExportProgressView({ progress, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const title = t('reports.export.progressTitle');
  const isWriting = progress.status === 'writing';
  const message = isWriting
    ? t('reports.export.writing', { percent: progress.percent })
    : t('reports.export.printing');
  return (
    <View style={styles.container}>
      <GradientCard gradient={gradients.welcome} style={styles.card}>
        <MascotMessage mood="happy" title={title} message={message}>
          {isWriting ? (
            <View
              accessible
              role="progressbar"
              aria-label={title}
              aria-valuemin={0}
              aria-valuemax={100}
              aria-valuenow={progress.percent}
              style={styles.bar}
            >
              <ProgressBar percent={progress.percent} color={colors.selected} />
            </View>
          ) : (
            <ActivityIndicator aria-label={title} color={colors.link} />
          )}
          <Button
            label={t('common.cancel')}
            variant="secondary"
            onPress={onCancel}
            style={styles.cancel}
          />
        </MascotMessage>
      </GradientCard>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', paddingBottom: 2 * spacing.xxxl },
  card: { padding: spacing.xl },
  bar: { padding: spacing.xs, borderRadius: radius.pill, backgroundColor: colors.surface },
  cancel: { marginTop: spacing.md },
});
