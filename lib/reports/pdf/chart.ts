import { getBandTone, tones } from '@/constants/colors';
import { BANDS } from '@/lib/planning/band';
import type { MonthSummary } from '@/lib/planning/monthSummary';

import type { ReportLocale } from '../reportText';
import { createChartScale, type ChartScale } from './chartScale';
import { getMonthLabelLines } from './monthLabels';

// Lengths are in the SVG's user units.
const WIDTH = 660;
const HEIGHT = 252;
const PLOT_TOP = 22;
const PLOT_BOTTOM = 218;
const PLOT_RIGHT = WIDTH - 12;
const LINE_HEIGHT = 14;
const CHARACTER_WIDTH = 6.5;
const LABEL_GAP = 6;
const MAX_BAR_WIDTH = 96;
const MIN_BAR_HEIGHT = 2;
const BAR_WIDTH_RATIO = 0.7;
/** In narrower slots the bars touch, because hairline gaps print as moiré. */
const MIN_SPACED_SLOT_WIDTH = 5;

interface Plot extends ChartScale {
  left: number;
  slotWidth: number;
}

export function buildChart(summaries: readonly MonthSummary[], locale: ReportLocale): string {
  const scale = createChartScale(summaries, locale);
  const left = scale.formatValue(scale.axisMax).length * CHARACTER_WIDTH + 3 * LABEL_GAP;
  const plot = { ...scale, left, slotWidth: (PLOT_RIGHT - left) / summaries.length };
  const title = locale.t(`reports.pdf.${scale.unit}Chart`, {
    currencySymbol: locale.currencySymbol,
  });
  const isPercentChart = scale.unit === 'percent';
  return `<section class="card chart">
    <h2>${title}</h2>
    <svg viewBox="0 0 ${WIDTH} ${HEIGHT}" role="img" aria-label="${title}">
      ${drawGrid(plot)}
      ${drawBars(summaries, plot)}
      ${isPercentChart ? drawHorizontalLine(plot, 100, 'income-line') : ''}
      ${drawValueLabels(plot)}
      ${drawMonthLabels(summaries, plot, locale)}
    </svg>
    ${isPercentChart ? buildLegend(scale, locale) : ''}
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
  const hasClippedBar = plot.values.some((value) => value !== null && value > plot.axisMax);
  return Array.from({ length: tickCount }, (_, index) => {
    const value = index * plot.tickStep;
    const suffix = hasClippedBar && value === plot.axisMax ? '+' : '';
    return `${drawHorizontalLine(plot, value, 'grid-line')}
      <text class="tick" x="${plot.left - LABEL_GAP}" y="${getY(plot, value)}" dy="0.35em">${plot.formatValue(value)}${suffix}</text>`;
  }).join('');
}

function drawHorizontalLine(plot: Plot, value: number, className: string): string {
  return `<path class="${className}" d="M${plot.left} ${getY(plot, value)}H${PLOT_RIGHT}"/>`;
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
