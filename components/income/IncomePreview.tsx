import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Gauge } from '@/components/dashboard/Gauge';
import { AppText } from '@/components/ui/AppText';
import { colors, getBandTone } from '@/constants/colors';
import { radius, spacing } from '@/constants/layout';
import { formatPercent } from '@/lib/i18n/formatter';
import { BAND_MOODS } from '@/lib/mascot/artwork';
import type { MonthSummary } from '@/lib/planning/monthSummary';
import { useFormatter } from '@/lib/store/hooks';

/** The gauge of a month as it would read with the income that is being typed. */
export function IncomePreview({ summary }: { summary: MonthSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatMonthName } = useFormatter();
  const { month, percent, band } = summary;
  const tone = getBandTone(band);
  return (
    <View accessible style={[styles.preview, { backgroundColor: tone.tint }]}>
      <Gauge
        percent={percent ?? 0}
        color={tone.fill}
        mood={band ? BAND_MOODS[band] : 'greeting'}
        width={84}
      />
      <View style={styles.texts}>
        {percent !== null && (
          <AppText variant="title" color={tone.text}>
            {formatPercent(percent)}
          </AppText>
        )}
        <AppText variant="secondary" color={colors.textSecondary}>
          {percent === null
            ? t('income.preview.noIncome')
            : t('income.preview.committed', { month: formatMonthName(month) })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.md,
    borderRadius: radius.button,
  },
  texts: { flex: 1 },
});
