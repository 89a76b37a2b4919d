import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { colors, getBandTone } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { capitalizeText } from '@/lib/i18n/dateFormatter';
import type { MonthImpact } from '@/lib/planning/impactPreview';
import { countMonthsBetween, MONTHS_PER_YEAR } from '@/lib/planning/month';
import { useAppSelector, useFormatter } from '@/lib/store/hooks';
import { selectCurrentMonth } from '@/lib/store/selectors';

import { formatFigure } from './impactText';

/** One of three months side by side: its old percent above the new one. */
export function ImpactColumn({ impact }: { impact: MonthImpact }): ReactElement {
  const { t } = useTranslation();
  const { monthText, beforeText, afterText, spokenText } = useImpactTexts(impact);
  return (
    <View accessible role="group" aria-label={spokenText} style={styles.column}>
      <View style={styles.caption}>
        <AppText variant="caption">{monthText}</AppText>
        <AppText variant="caption" color={colors.textTertiary}>
          {t('editor.impact.before', { figure: beforeText })}
        </AppText>
      </View>
      <Badge label={afterText} tone={getBandTone(impact.after.band)} />
    </View>
  );
}

/** One month on one line. `title` replaces the name of the month. */
export function ImpactRow({
  impact,
  title,
}: {
  impact: MonthImpact;
  title?: string;
}): ReactElement {
  const { monthText, beforeText, afterText, spokenText } = useImpactTexts(impact);
  const { band } = impact.after;
  return (
    <View accessible role="group" aria-label={spokenText} style={styles.row}>
      <AppText variant="secondary" isBold numberOfLines={1} style={styles.title}>
        {title ?? monthText}
      </AppText>
      <AppText variant="secondary" color={colors.textTertiary}>
        {beforeText}
      </AppText>
      <Icon name="arrow-forward" size={13} />
      {band ? (
        <Badge label={afterText} tone={getBandTone(band)} />
      ) : (
        <AppText variant="secondary" isBold>
          {afterText}
        </AppText>
      )}
    </View>
  );
}

function useImpactTexts({
  before,
  after,
}: MonthImpact): Record<'monthText' | 'beforeText' | 'afterText' | 'spokenText', string> {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const currentMonth = useAppSelector(selectCurrentMonth);
  const { month } = after;
  const isWithinYear = countMonthsBetween(currentMonth, month) < MONTHS_PER_YEAR;
  const beforeText = formatFigure(before, formatter);
  const afterText = formatFigure(after, formatter);
  return {
    monthText: capitalizeText(
      isWithinYear ? formatter.formatShortMonthName(month) : formatter.formatShortMonth(month),
    ),
    beforeText,
    afterText,
    spokenText: t('editor.impact.change', {
      month: formatter.formatMonth(month),
      before: beforeText,
      after: afterText,
    }),
  };
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: 2,
  },
  caption: { flexDirection: 'row', flexWrap: 'wrap', alignSelf: 'stretch', columnGap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
});
