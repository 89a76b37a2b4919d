import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { GradientCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { useIsCompact } from '@/components/ui/useIsCompact';
import { bandGradients, colors, getBandTone, gradients, tones } from '@/constants/colors';
import { bandIcons } from '@/constants/icons';
import { spacing } from '@/constants/layout';
import { formatPercent } from '@/lib/i18n/formatter';
import { getMonthMood } from '@/lib/mascot/artwork';
import type { Band } from '@/lib/planning/band';
import type { MonthProjection } from '@/lib/planning/monthSummary';

import { Gauge } from './Gauge';
import { HeroMetrics } from './HeroMetrics';

export const HeroCard = memo(function HeroCard({
  projection,
}: {
  projection: MonthProjection;
}): ReactElement {
  const isCompact = useIsCompact();
  const { percent, band, isFullyPaid } = projection;
  return (
    <GradientCard gradient={band ? bandGradients[band] : gradients.welcome} style={styles.card}>
      <View style={styles.gaugeRow}>
        <Gauge
          percent={percent ?? 0}
          color={getBandTone(band).fill}
          mood={getMonthMood(projection)}
          width={isCompact ? 116 : 158}
        />
        {percent === null || band === null ? (
          <IncomePrompt />
        ) : (
          <GaugeReading percent={percent} band={band} isFullyPaid={isFullyPaid} />
        )}
      </View>
      <HeroMetrics projection={projection} />
    </GradientCard>
  );
});

function GaugeReading({
  percent,
  band,
  isFullyPaid,
}: {
  percent: number;
  band: Band;
  isFullyPaid: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const isSmall = useIsCompact() || percent > 999;
  return (
    <View
      accessible
      role="img"
      aria-label={t('dashboard.gaugeLabel', { percent, band: t(`band.${band}`) })}
      style={styles.reading}
    >
      <AppText variant={isSmall ? 'amount' : 'gauge'} color={tones[band].text}>
        {formatPercent(percent)}
      </AppText>
      <AppText
        variant={isSmall ? 'secondary' : 'body'}
        color={colors.textSecondary}
        style={styles.caption}
      >
        {t('dashboard.gaugeCaption')}
      </AppText>
      <View style={styles.badges}>
        <Badge
          label={t(`band.${band}`)}
          tone={tones[band]}
          icon={bandIcons[band]}
          style={styles.badge}
        />
        {isFullyPaid && (
          <Badge
            label={t('dashboard.allPaid')}
            tone={tones.green}
            icon="checkmark-done"
            style={styles.badge}
          />
        )}
      </View>
    </View>
  );
}

function IncomePrompt(): ReactElement {
  const { t } = useTranslation();
  return (
    <AppPressable
      aria-label={t('dashboard.addIncome')}
      onPress={() => router.navigate('/income')}
      style={styles.reading}
    >
      <Icon name="add-circle" size={32} color={colors.link} />
      <AppText variant="title" color={colors.link}>
        {t('dashboard.addIncome')}
      </AppText>
      <AppText variant="secondary" color={colors.textSecondary}>
        {t('dashboard.addIncomeCaption')}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  gaugeRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingLeft: spacing.xs,
    paddingTop: spacing.xs,
  },
  reading: { flex: 1 },
  caption: { marginTop: -spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.sm },
  badge: { flexShrink: 1, backgroundColor: colors.surface },
});
