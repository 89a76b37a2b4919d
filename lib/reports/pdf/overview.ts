import escapeHtml from 'escape-html';

import { capitalizeText } from '@/lib/i18n/dateFormatter';
import { formatPercent } from '@/lib/i18n/formatter';
import { getBand } from '@/lib/planning/band';
import { sumByCategory, type MonthProjection } from '@/lib/planning/monthSummary';
import { listEndingCommitments } from '@/lib/planning/outlook';
import type { Plan } from '@/lib/planning/plan';
import { isCounted } from '@/lib/planning/projection';

import { getPeriodTotals } from '../periodTotals';
import type { ReportLocale } from '../reportText';

/** Keeps the overview on the first page. */
const MAX_ENDING_COUNT = 5;

export function buildMetrics(
  projections: readonly MonthProjection[],
  locale: ReportLocale,
): string {
  const { t, formatUnmaskedMoney } = locale;
  const { committedCents, averageCents, percent, highestMonth } = getPeriodTotals(projections);
  const payments = projections.flatMap(({ occurrences }) => occurrences.filter(isCounted));
  const metrics = [
    buildMetric(
      t('reports.pdf.totalCommitted'),
      formatUnmaskedMoney(committedCents),
      t('reports.paymentCount', { count: payments.length }),
    ),
  ];
  if (percent !== null) {
    const band = getBand(percent);
    const bandBadge = `<span class="badge ${band}">${t(`band.${band}`)}</span>`;
    metrics.push(buildMetric(t('reports.pdf.incomeCommitted'), formatPercent(percent), bandBadge));
  }
  if (projections.length > 1) {
    metrics.push(
      buildMetric(
        t('reports.pdf.monthlyAverage'),
        formatUnmaskedMoney(averageCents),
        t('reports.monthCount', { count: projections.length }),
      ),
      buildMetric(
        t('reports.pdf.highestMonth'),
        formatUnmaskedMoney(highestMonth.committedCents),
        capitalizeText(locale.formatMonth(highestMonth.month)),
      ),
    );
  }
  return `<div class="columns">${metrics.join('')}</div>`;
}

export function buildBreakdown(
  plan: Plan,
  projections: readonly MonthProjection[],
  locale: ReportLocale,
): string {
  const cards = buildCategoryCard(projections, locale) + buildEndingCard(plan, projections, locale);
  return `<div class="columns">${cards}</div>`;
}

function buildMetric(label: string, value: string, captionHtml: string): string {
  return `<div class="card metric">
    <p class="secondary">${label}</p><b>${value}</b><p class="secondary">${captionHtml}</p>
  </div>`;
}

function buildCategoryCard(
  projections: readonly MonthProjection[],
  { t, formatUnmaskedMoney }: ReportLocale,
): string {
  const totals = sumByCategory(projections.flatMap(({ occurrences }) => occurrences));
  if (totals.length === 0) return '';

  const largestCents = totals[0].amountCents;
  const items = totals.map(
    ({ category, amountCents }) => `<div class="item">
      <p class="spread"><span>${t(`category.${category}`)}</span><b>${formatUnmaskedMoney(amountCents)}</b></p>
      <div class="track"><div style="width: ${((amountCents * 100) / largestCents).toFixed(1)}%"></div></div>
    </div>`,
  );
  return `<section class="card"><h2>${t('reports.pdf.categories')}</h2>${items.join('')}</section>`;
}

function buildEndingCard(
  plan: Plan,
  projections: readonly MonthProjection[],
  { t, formatMonth, formatUnmaskedMoney }: ReportLocale,
): string {
  const months = new Set(projections.map(({ month }) => month));
  // `listEndingCommitments` starts at `currentMonth`, and the period can start before it.
  const planAtPeriodStart = { ...plan, currentMonth: projections[0].month };
  const endings = listEndingCommitments(planAtPeriodStart).filter(({ lastMonth }) =>
    months.has(lastMonth),
  );
  if (endings.length === 0) return '';

  const items = endings.slice(0, MAX_ENDING_COUNT).map(
    ({ commitment, lastMonth, freedCents }) => `<div class="item">
      <p class="spread">
        <span>${escapeHtml(commitment.name)}</span>
        <b>${t('reports.pdf.perMonth', { amount: formatUnmaskedMoney(freedCents) })}</b>
      </p>
      <p class="secondary">${t('reports.pdf.endsIn', { month: formatMonth(lastMonth) })}</p>
    </div>`,
  );
  const omittedCount = endings.length - items.length;
  if (omittedCount > 0)
    items.push(
      `<p class="item secondary">${t('reports.pdf.moreEndings', { count: omittedCount })}</p>`,
    );
  return `<section class="card"><h2>${t('reports.pdf.endings')}</h2>${items.join('')}</section>`;
}
