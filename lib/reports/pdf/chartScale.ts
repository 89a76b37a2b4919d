import { formatPercent } from '@/lib/i18n/formatter';
import type { MonthSummary } from '@/lib/planning/monthSummary';

import type { ReportLocale } from '../reportText';

/** Taller bars are clipped, so that one outlier does not flatten the other months. */
const MAX_AXIS_PERCENT = 200;
const PERCENT_TICK_STEP = 25;
const MAX_AMOUNT_STEP_COUNT = 5;

/** The vertical axis of the chart. */
export interface ChartScale {
  unit: 'percent' | 'amount';
  /** One for each month. A month without income has no percent. */
  values: (number | null)[];
  axisMax: number;
  tickStep: number;
  formatValue: (value: number) => string;
}

/** Plots percents of income, or whole currency units when no month has an income. */
export function createChartScale(
  summaries: readonly MonthSummary[],
  { language }: ReportLocale,
): ChartScale {
  if (summaries.some(({ percent }) => percent !== null)) {
    const highestPercent = Math.max(100, ...summaries.map(({ percent }) => percent ?? 0));
    return {
      unit: 'percent',
      values: summaries.map(({ percent }) => percent),
      axisMax: Math.min(roundUp(highestPercent, PERCENT_TICK_STEP), MAX_AXIS_PERCENT),
      tickStep: PERCENT_TICK_STEP,
      formatValue: formatPercent,
    };
  }

  const amounts = summaries.map(({ committedCents }) => committedCents / 100);
  // The lower bound keeps the tick step at one currency unit or more.
  const highestAmount = Math.max(MAX_AMOUNT_STEP_COUNT, ...amounts);
  const minTickStep = highestAmount / MAX_AMOUNT_STEP_COUNT;
  const tickStep = roundUp(minTickStep, 10 ** Math.floor(Math.log10(minTickStep)));
  const integerFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 0 });
  return {
    unit: 'amount',
    values: amounts,
    axisMax: roundUp(highestAmount, tickStep),
    tickStep,
    formatValue: (amount) => integerFormat.format(amount),
  };
}

function roundUp(value: number, step: number): number {
  return Math.ceil(value / step) * step;
}
