import { useTranslation } from 'react-i18next';

import type { IncomeEntry, IncomePeriod } from '@/lib/planning/income';
import { useFormatter } from '@/lib/store/hooks';

interface IncomeText {
  /** `R$6,500.00`, or `No income` for zero. */
  formatIncome: (amountCents: number) => string;
  /** `From June 2027` */
  formatEntryTitle: (entry: IncomeEntry) => string;
  /** `Applies until May 2027.` */
  describePeriod: (period: IncomePeriod) => string;
}

export function useIncomeText(): IncomeText {
  const { t } = useTranslation();
  const { formatMoney, formatMonth } = useFormatter();
  return {
    formatIncome: (amountCents) =>
      amountCents === 0 ? t('income.none') : formatMoney(amountCents),
    formatEntryTitle: ({ kind, month }) => t(`income.kinds.${kind}`, { month: formatMonth(month) }),
    describePeriod: (period) =>
      t(`income.period.${getPeriodKey(period)}`, {
        firstMonth: period.firstMonth && formatMonth(period.firstMonth),
        lastMonth: period.lastMonth && formatMonth(period.lastMonth),
      }),
  };
}

function getPeriodKey({
  firstMonth,
  lastMonth,
}: IncomePeriod): 'always' | 'until' | 'from' | 'single' | 'between' {
  if (firstMonth === null) return lastMonth === null ? 'always' : 'until';
  if (lastMonth === null) return 'from';
  return firstMonth === lastMonth ? 'single' : 'between';
}
