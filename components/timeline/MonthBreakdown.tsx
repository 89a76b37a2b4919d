import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { MascotMessage } from '@/components/ui/MascotMessage';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { tones } from '@/constants/colors';
import { typeIcons } from '@/constants/icons';
import { capitalizeText } from '@/lib/i18n/dateFormatter';
import { getInstallmentDebtCents } from '@/lib/planning/installments';
import type { Month } from '@/lib/planning/month';
import { getCategoryTotals, getMonthSummary } from '@/lib/planning/monthSummary';
import type { Plan } from '@/lib/planning/plan';
import { useFormatter } from '@/lib/store/hooks';

import { CategorySplit } from './CategorySplit';

/** The "Where it goes" sheet. */
export function MonthBreakdown({ plan, month }: { plan: Plan; month: Month }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatMonth, formatMonthName } = useFormatter();
  const summary = getMonthSummary(plan, month);
  const totals = useMemo(() => getCategoryTotals(plan, month), [plan, month]);
  const debtCents = useMemo(() => getInstallmentDebtCents(plan), [plan]);
  const monthName = formatMonthName(month);

  return (
    <SheetScreen
      title={t('timeline.breakdown.title')}
      subtitle={capitalizeText(formatMonth(month))}
    >
      {totals.length === 0 ? (
        <MascotMessage
          mood="happy"
          mascotSize={112}
          title={t('timeline.breakdown.emptyTitle')}
          message={t('timeline.emptyMonth', { month: monthName })}
        />
      ) : (
        <CategorySplit summary={summary} totals={totals} />
      )}
      <ListGroup>
        <ListRow
          tile={{ icon: 'wallet', tone: tones.green }}
          label={t('timeline.breakdown.income', { month: monthName })}
          value={
            summary.incomeCents === null
              ? t('dashboard.addIncome')
              : formatMoney(summary.incomeCents)
          }
          onPress={() => router.replace('/income')}
        />
        {debtCents > 0 && (
          <ListRow
            tile={typeIcons.installment}
            label={t('timeline.breakdown.installmentDebt')}
            description={t('timeline.breakdown.installmentDebtHint')}
            value={formatMoney(debtCents)}
          />
        )}
      </ListGroup>
    </SheetScreen>
  );
}
