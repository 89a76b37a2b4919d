import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { tones } from '@/constants/colors';
import { bandIcons } from '@/constants/icons';
import { GUTTER, spacing } from '@/constants/layout';
import type { Month } from '@/lib/planning/month';
import type { EndingCommitment } from '@/lib/planning/outlook';
import { useFormatter } from '@/lib/store/hooks';

export function OverIncomeNote({ excessCents }: { excessCents: number }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const message = t('timeline.overIncome', { amount: formatMoney(excessCents) });
  return <Note icon={bandIcons.red} tone={tones.red} message={message} />;
}

/** `endings` all end in the month before the note's month. The largest comes first. */
export function EndingsNote({ endings }: { endings: EndingCommitment[] }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatMonthName } = useFormatter();
  const [{ commitment, lastMonth }, ...otherEndings] = endings;
  const freedCents = endings.reduce((totalCents, ending) => totalCents + ending.freedCents, 0);
  return (
    <Note
      icon="caret-down-circle"
      tone={tones.green}
      title={t('timeline.freed', { amount: formatMoney(freedCents) })}
      message={t(otherEndings.length === 0 ? 'timeline.oneEnding' : 'timeline.severalEndings', {
        name: commitment.name,
        otherCount: otherEndings.length,
        month: formatMonthName(lastMonth),
      })}
    />
  );
}

export function EmptyMonthNote({ month }: { month: Month }): ReactElement {
  const { t } = useTranslation();
  const { formatMonthName } = useFormatter();
  const message = t('timeline.emptyMonth', { month: formatMonthName(month) });
  return <Note icon="sunny" tone={tones.slate} message={message} />;
}

function Note(bannerProps: ComponentProps<typeof Banner>): ReactElement {
  return (
    <View style={styles.note}>
      <Banner {...bannerProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: GUTTER, paddingBottom: spacing.sm },
});
