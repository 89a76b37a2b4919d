import { capitalizeText } from '@/lib/i18n/dateFormatter';
import { formatPercent } from '@/lib/i18n/formatter';
import { listMonths } from '@/lib/planning/month';
import { getMonthSummary, type MonthSummary } from '@/lib/planning/monthSummary';
import type { Plan } from '@/lib/planning/plan';

import { createRange, type MonthRange } from './monthRange';
import { formatRange, type ReportLocale } from './reportText';

export interface SummaryRow extends Pick<MonthSummary, 'month' | 'percent' | 'band'> {
  monthName: string;
  /** Null when only percents are shared. */
  amountText: string | null;
}

/** The only input of the image and of the text, so neither can show an amount that it omits. */
export interface Summary {
  heading: string;
  range: MonthRange;
  rangeText: string;
  rows: SummaryRow[];
}

/** Summarizes `monthCount` months from the current one. */
export function buildSummary(
  plan: Plan,
  { monthCount, isPercentOnly }: { monthCount: number; isPercentOnly: boolean },
  locale: ReportLocale,
): Summary {
  const range = createRange(plan.currentMonth, monthCount);
  const rows = listMonths(range.firstMonth, range.lastMonth).map((month) => {
    const { committedCents, percent, band } = getMonthSummary(plan, month);
    return {
      month,
      percent,
      band,
      monthName: capitalizeText(locale.formatMonthName(month)),
      amountText: isPercentOnly ? null : locale.formatUnmaskedMoney(committedCents),
    };
  });
  return {
    heading: locale.t('reports.summary.heading', { count: monthCount }),
    range,
    rangeText: formatRange(range, locale),
    rows,
  };
}

/** Plain text with one line a month: chat apps disagree on markup and use proportional fonts. */
export function buildSummaryText(
  { heading, rangeText, rows }: Summary,
  locale: ReportLocale,
): string {
  const monthLines = rows.map((row) => `• ${row.monthName}: ${describeRow(row, locale)}`);
  return [heading, rangeText, '', ...monthLines, '', locale.t('reports.summary.signature')].join(
    '\n',
  );
}

function describeRow({ amountText, percent }: SummaryRow, { t }: ReportLocale): string {
  if (percent === null) return amountText ?? t('reports.noIncome');
  const percentText = t('reports.percentOfIncome', { percent: formatPercent(percent) });
  return amountText === null ? percentText : `${amountText} (${percentText})`;
}
