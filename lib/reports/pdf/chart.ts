import { getBandTone, tones } from '@/constants/colors';
import { capitalizeText } from '@/lib/i18n/dateFormatter';
import { BANDS } from '@/lib/planning/band';
import { getMonthNumber, getYear } from '@/lib/planning/month';
import type { MonthSummary } from '@/lib/planning/monthSummary';

import type { ReportLocale } from '../reportText';
import { createChartScale, type ChartScale } from './chartScale';

// Lengths are in the SVG's user units.
const WIDTH = 660;
const HEIGHT = 224;
const PLOT_TOP = 22;
const PLOT_BOTTOM = 192;
const PLOT_RIGHT = WIDTH - 12;
const LINE_HEIGHT = 14;
const CHARACTER_WIDTH = 6.5;
const LABEL_GAP = 6;
const MAX_BAR_WIDTH = 96;
const MIN_BAR_HEIGHT = 2;
const BAR_WIDTH_RATIO = 0.7;
/** In narrower slots the bars touch, because hairline gaps print as moiré. */
const MIN_SPACED_SLOT_WIDTH = 5;
/** The first entry that covers the month count sets how often the horizontal axis is labelled. */
const MONTH_LABEL_STEPS = [
  { maxMonthCount: 18, monthStep: 1 },
  { maxMonthCount: 48, monthStep: 3 },
];
const MAX_YEARLY_LABEL_MONTH_COUNT = 180;
const SPARSE_YEAR_STEP = 5;

interface Plot extends ChartScale {
  left: number;
  slotWidth: number;
}

export function buildChart(summaries: readonly MonthSummary[], locale: ReportLocale): string {
  const scale = createChartScale(summaries, locale);
  const left = scale.formatValue(scale.axisMax).length * CHARACTER_WIDTH + 2 * LABEL_GAP;
  const plot = { ...scale, left, slotWidth: (PLOT_RIGHT - left) / summaries.length };
  const title = locale.t(`reports.pdf.${scale.unit}Chart`, {
    currencySymbol: locale.currencySymbol,
  });
  return `<section class="card chart">
    <h2>${title}</h2>
    <svg viewBox="0 0 ${WIDTH} ${HEIGHT}" role="img" aria-label="${title}">
      ${drawGrid(plot)}${drawBars(summaries, plot)}${drawValueLabels(plot)}${drawMonthLabels(summaries, plot, locale)}
    </svg>
    ${scale.unit === 'percent' ? buildLegend(scale, locale) : ''}
  </section>`;
}

function getCenterX({ left, slotWidth }: Plot, index: number): number {
  return left + (index + 0.5) * slotWidth;
}

function getY({ axisMax }: Plot, value: number): number {
  return PLOT_BOTTOM - (Math.min(value, axisMax) / axisMax) * (PLOT_BOTTOM - PLOT_TOP);
}

function drawGrid(plot: Plot): string {
  const tickCount = plot.axisMax / plot.tickStep + 1;
  return Array.from({ length: tickCount }, (_, index) => {
    const value = index * plot.tickStep;
    const y = getY(plot, value);
    const isIncomeLine = plot.unit === 'percent' && value === 100;
    return `<path class="${isIncomeLine ? 'income-line' : 'grid-line'}" d="M${plot.left} ${y}H${PLOT_RIGHT}"/>
      <text class="tick" x="${plot.left - LABEL_GAP}" y="${y}" dy="0.35em">${plot.formatValue(value)}</text>`;
  }).join('');
}

function drawBars(summaries: readonly MonthSummary[], plot: Plot): string {
  const isSpaced = plot.slotWidth >= MIN_SPACED_SLOT_WIDTH;
  const width = isSpaced
    ? Math.min(plot.slotWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH)
    : plot.slotWidth;
  const bars = summaries.map(({ band }, index) => {
    const x = getCenterX(plot, index) - width / 2;
    const y = Math.min(getY(plot, plot.values[index] ?? 0), PLOT_BOTTOM - MIN_BAR_HEIGHT);
    const color = getBandTone(band).fill;
    // The stroke covers the anti-aliasing seam between bars that touch.
    const outline = isSpaced ? 'rx="3"' : `stroke="${color}" stroke-width="0.8"`;
    return `<rect x="${x}" y="${y}" width="${width}" height="${PLOT_BOTTOM - y}" fill="${color}" ${outline}/>`;
  });
  return bars.join('');
}

/** Labels every bar, or only the tallest when the labels would overlap. */
function drawValueLabels(plot: Plot): string {
  const highestValue = Math.max(...plot.values.map((value) => value ?? 0));
  const highestIndex = plot.values.indexOf(highestValue);
  const labelWidth = plot.formatValue(highestValue).length * CHARACTER_WIDTH;
  const hasRoomForAll = labelWidth + LABEL_GAP <= plot.slotWidth;
  const labels = plot.values.map((value, index) => {
    if (value === null || (!hasRoomForAll && index !== highestIndex)) return '';
    const minX = plot.left + labelWidth / 2;
    const x = Math.min(Math.max(getCenterX(plot, index), minX), PLOT_RIGHT - labelWidth / 2);
    return `<text class="value" x="${x}" y="${getY(plot, value) - LABEL_GAP}">${plot.formatValue(value)}</text>`;
  });
  return labels.join('');
}

function drawMonthLabels(
  summaries: readonly MonthSummary[],
  plot: Plot,
  locale: ReportLocale,
): string {
  const labels = summaries.flatMap((_, index) =>
    getMonthLabelLines(summaries, index, locale).map(
      (line, lineIndex) =>
        `<text class="period" x="${getCenterX(plot, index)}" y="${PLOT_BOTTOM + (lineIndex + 1) * LINE_HEIGHT}">${line}</text>`,
    ),
  );
  return labels.join('');
}

/** Returns no lines for a month that the axis does not label. */
function getMonthLabelLines(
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

function buildLegend({ values }: ChartScale, { t }: ReportLocale): string {
  const entries = BANDS.map((band) =>
    buildLegendEntry(
      tones[band].fill,
      `<b>${t(`band.${band}`)}</b> ${t(`reports.pdf.bandRange.${band}`)}`,
    ),
  );
  if (values.includes(null))
    entries.push(buildLegendEntry(getBandTone(null).fill, `<b>${t('reports.noIncome')}</b>`));
  return `<p class="legend secondary">${entries.join('')}</p>`;
}

function buildLegendEntry(color: string, labelHtml: string): string {
  return `<span><i style="background: ${color}"></i>${labelHtml}</span>`;
}
