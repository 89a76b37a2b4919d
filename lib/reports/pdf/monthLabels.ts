import { capitalizeText } from '@/lib/i18n/dateFormatter';
import { getMonthNumber, getYear } from '@/lib/planning/month';
import type { MonthSummary } from '@/lib/planning/monthSummary';

import type { ReportLocale } from '../reportText';

/** The first entry that covers the month count sets how often the horizontal axis is labelled. */
const MONTH_LABEL_STEPS = [
  { maxMonthCount: 18, monthStep: 1 },
  { maxMonthCount: 48, monthStep: 3 },
];
const MAX_YEARLY_LABEL_MONTH_COUNT = 180;
const SPARSE_YEAR_STEP = 5;

/** Returns the chart's label below the bar at `index`. An unlabelled bar has no lines. */
export function getMonthLabelLines(
  summaries: readonly MonthSummary[],
  index: number,
  locale: ReportLocale,
): string[] {
  const { month } = summaries[index];
  const year = getYear(month);
  const isJanuary = getMonthNumber(month) === 1;
  const monthStep = MONTH_LABEL_STEPS.find(
    ({ maxMonthCount }) => summaries.length <= maxMonthCount,
  )?.monthStep;
  if (monthStep === undefined) {
    const yearStep = summaries.length <= MAX_YEARLY_LABEL_MONTH_COUNT ? 1 : SPARSE_YEAR_STEP;
    return isJanuary && year % yearStep === 0 ? [String(year)] : [];
  }

  if ((getMonthNumber(month) - 1) % monthStep !== 0) return [];
  const monthName = capitalizeText(locale.formatShortMonthName(month));
  const isFirstLabel = index < monthStep;
  return isJanuary || isFirstLabel ? [monthName, String(year)] : [monthName];
}
