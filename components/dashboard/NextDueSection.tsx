import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openTimeline } from '@/components/occurrence/navigation';
import { OccurrenceRow } from '@/components/occurrence/OccurrenceRow';
import { usePaidToggle } from '@/components/occurrence/usePaidToggle';
import { AmountRow } from '@/components/ui/AmountRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListGroup } from '@/components/ui/ListGroup';
import { MascotMessage } from '@/components/ui/MascotMessage';
import { colors, tones } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { listNextDueOccurrences, listOverdueOccurrences } from '@/lib/planning/dueLists';
import { sumAmountCents } from '@/lib/planning/money';
import type { Plan } from '@/lib/planning/plan';
import { getOccurrenceKey } from '@/lib/planning/projection';
import { useFormatter } from '@/lib/store/hooks';

const MAX_OVERDUE_ROW_COUNT = 2;

export const NextDueSection = memo(function NextDueSection({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatShortDate } = useFormatter();
  const { togglePaid, paidAmountSheet } = usePaidToggle();
  const overdue = useMemo(() => listOverdueOccurrences(plan), [plan]);
  const nextDue = useMemo(() => listNextDueOccurrences(plan), [plan]);
  const isOverdueCollapsed = overdue.length > MAX_OVERDUE_ROW_COUNT;
  const listedOccurrences = isOverdueCollapsed ? nextDue : [...overdue, ...nextDue];
  const openCurrentMonth = (): void => openTimeline(plan.currentMonth);

  return (
    <View>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {t('dashboard.nextDue')}
        </AppText>
        <Button label={t('dashboard.seeTimeline')} variant="link" onPress={openCurrentMonth} />
      </View>
      {overdue.length + nextDue.length === 0 ? (
        <Card>
          <MascotMessage
            mood="happy"
            mascotSize={88}
            title={t('dashboard.nothingDueTitle')}
            message={t('dashboard.nothingDueMessage')}
          />
        </Card>
      ) : (
        <ListGroup>
          {isOverdueCollapsed && (
            <AmountRow
              tile={{ icon: 'alert-circle', tone: tones.red }}
              title={t('occurrence.overdueSummary', { count: overdue.length })}
              amountText={formatMoney(sumAmountCents(overdue))}
              onPress={openCurrentMonth}
            >
              <AppText variant="secondary" color={colors.danger} isBold>
                {t('occurrence.overdueSince', { date: formatShortDate(overdue[0].dueDate) })}
              </AppText>
            </AmountRow>
          )}
          {listedOccurrences.map((occurrence) => (
            <OccurrenceRow
              key={getOccurrenceKey(occurrence)}
              occurrence={occurrence}
              onTogglePaid={togglePaid}
            />
          ))}
        </ListGroup>
      )}
      {paidAmountSheet}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.sm,
    marginRight: -spacing.sm,
  },
  title: { flex: 1 },
});
