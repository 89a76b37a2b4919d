import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Mascot } from '@/components/mascot/Mascot';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { GradientCard } from '@/components/ui/Card';
import { useIsCompact } from '@/components/ui/useIsCompact';
import { bandGradients, colors, gradients, tones, type Gradient } from '@/constants/colors';
import { radius, spacing } from '@/constants/layout';
import type { Mood } from '@/lib/mascot/artwork';
import { useAppSelector } from '@/lib/store/hooks';
import { selectSync, selectSyncFailure, type SyncPhase } from '@/lib/store/sync/syncSelectors';
import { MAX_BATCH_SIZE } from '@/lib/sync/apiTypes';
import { isSubscriptionFailure } from '@/lib/sync/errors';

import { SyncProgress } from './SyncProgress';
import { useLastSyncText, usePhaseText } from './syncText';

type StatusPhase = Exclude<SyncPhase, 'off' | 'accountChoice'>;

const PHASE_STYLES: Record<StatusPhase, { mood: Mood; gradient: Gradient }> = {
  synced: { mood: 'happy', gradient: gradients.welcome },
  syncing: { mood: 'greeting', gradient: gradients.welcome },
  offline: { mood: 'neutral', gradient: bandGradients.yellow },
  failed: { mood: 'worried', gradient: bandGradients.coral },
  paused: { mood: 'sleeping', gradient: gradients.premium },
};
const PENDING_TONE = { ...tones.slate, tint: colors.surfaceTranslucent };

export function SyncStatusCard({ phase }: { phase: StatusPhase }): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const phaseText = usePhaseText();
  const lastSyncText = useLastSyncText();
  const failure = useAppSelector(selectSyncFailure);
  const { isRunning, pendingCount, pulledCount, pushedCount } = useAppSelector(selectSync);
  const { mood, gradient } = PHASE_STYLES[phase];
  const hasSeveralBatches = pulledCount > 0 || pushedCount + pendingCount > MAX_BATCH_SIZE;
  const showsProgress = phase === 'syncing' && isRunning && hasSeveralBatches;

  return (
    <GradientCard gradient={gradient} style={styles.card}>
      <View style={styles.summary}>
        <Mascot mood={mood} size={isCompact ? 68 : 88} />
        <View style={styles.texts}>
          <AppText variant="title" aria-live="polite">
            {phaseText}
          </AppText>
          <AppText variant="secondary" color={colors.textSecondary}>
            {lastSyncText}
          </AppText>
          {pendingCount > 0 && !showsProgress && (
            <Badge
              label={t('sync.pending', { count: pendingCount })}
              icon="arrow-up-circle"
              tone={PENDING_TONE}
              style={styles.badge}
            />
          )}
        </View>
      </View>
      {showsProgress && (
        <View style={styles.detail}>
          <SyncProgress />
        </View>
      )}
      {failure !== null && phase !== 'syncing' && (
        <View role="alert" style={styles.detail}>
          <AppText>{t(`sync.failure.${failure}`)}</AppText>
          {!isSubscriptionFailure(failure) && (
            <AppText variant="secondary" color={colors.textSecondary}>
              {t('sync.willRetry')}
            </AppText>
          )}
        </View>
      )}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  badge: { alignSelf: 'flex-start', marginTop: spacing.sm },
  detail: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.surfaceTranslucent,
  },
});
