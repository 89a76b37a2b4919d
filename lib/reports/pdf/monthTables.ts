import escapeHtml from 'escape-html';

import { capitalizeText } from '@/lib/i18n/dateFormatter';
import { formatPercent } from '@/lib/i18n/formatter';
import type { MonthProjection } from '@/lib/planning/monthSummary';
import type { ProjectedOccurrence } from '@/lib/planning/projection';

import { getReportStatus, type ReportLocale } from '../reportText';

/** The single-line rows that fit one page. A longer month continues under a repeated heading. */
const ROWS_PER_TABLE = 36;
const COLUMNS = ['dueDate', 'name', 'category', 'type', 'status', 'amount'] as const;

type CellsHtml = Record<(typeof COLUMNS)[number], string>;

export function buildMonthTables(
  projections: readonly MonthProjection[],
  locale: ReportLocale,
): string {
  const headerRow = buildRow('labels', locale.t('reports.column', { returnObjects: true }));
  return projections.map((projection) => buildMonth(projection, headerRow, locale)).join('');
}

function buildMonth(projection: MonthProjection, headerRow: string, locale: ReportLocale): string {
  const { t } = locale;
  const monthText = capitalizeText(locale.formatMonth(projection.month));
  const badge = buildBandBadge(projection, locale);
  const totalRow = buildTotalRow(projection, locale);
  const rows = projection.occurrences.map((occurrence) => buildOccurrenceRow(occurrence, locale));
  if (rows.length === 0) {
    const emptyRow = `<p class="row secondary">${t('reports.pdf.emptyMonth')}</p>`;
    return buildTable(monthText, badge, [emptyRow, totalRow]);
  }

  const tables: string[] = [];
  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_TABLE) {
    const endIndex = startIndex + ROWS_PER_TABLE;
    const title = startIndex === 0 ? monthText : t('reports.pdf.continued', { month: monthText });
    const tableRows = [headerRow, ...rows.slice(startIndex, endIndex)];
    if (endIndex >= rows.length) tableRows.push(totalRow);
    tables.push(buildTable(title, badge, tableRows));
  }
  return tables.join('');
}

function buildTable(title: string, badgeHtml: string, rowsHtml: string[]): string {
  return `<section class="month">
    <header class="spread"><h2>${title}</h2>${badgeHtml}</header>${rowsHtml.join('')}
  </section>`;
}

/** Rows are blocks, because WebKit ignores `break-inside` on table rows. */
function buildRow(className: string, cellsHtml: CellsHtml): string {
  const cells = COLUMNS.map((column) => `<span class="${column}">${cellsHtml[column]}</span>`);
  return `<div class="row ${className}">${cells.join('')}</div>`;
}

function buildOccurrenceRow(occurrence: ProjectedOccurrence, locale: ReportLocale): string {
  const { t } = locale;
  const { commitment, installmentNo } = occurrence;
  const status = getReportStatus(occurrence);
  const amountText = locale.formatUnmaskedMoney(occurrence.amountCents);
  return buildRow(status, {
    dueDate: locale.formatShortDate(occurrence.dueDate),
    name: escapeHtml(commitment.name),
    category: t(`category.${commitment.category}`),
    type:
      installmentNo === null
        ? t(`commitmentType.${commitment.type}`)
        : t('reports.pdf.installment', {
            number: installmentNo,
            total: commitment.installmentCount,
          }),
    status: t(`reports.status.${status}`),
    amount: occurrence.isEstimate ? `≈ ${amountText}` : amountText,
  });
}

function buildBandBadge({ percent, band }: MonthProjection, { t }: ReportLocale): string {
  if (percent === null || band === null) return '';
  const percentText = t('reports.percentOfIncome', { percent: formatPercent(percent) });
  return `<span class="badge ${band}">${percentText} · ${t(`band.${band}`)}</span>`;
}

function buildTotalRow(projection: MonthProjection, locale: ReportLocale): string {
  return `<div class="row total spread">
    <span class="secondary">${describeBalance(projection, locale)}</span>
    <b>${locale.t('reports.pdf.total')} <span class="total-amount">${locale.formatUnmaskedMoney(projection.committedCents)}</span></b>
  </div>`;
}

function describeBalance(
  { incomeCents, committedCents }: MonthProjection,
  { t, formatUnmaskedMoney }: ReportLocale,
): string {
  if (incomeCents === null) return '';
  const balanceLabel = t(committedCents > incomeCents ? 'dashboard.overBy' : 'dashboard.leftOver');
  const balanceText = formatUnmaskedMoney(Math.abs(incomeCents - committedCents));
  return `${t('dashboard.income')} ${formatUnmaskedMoney(incomeCents)} · ${balanceLabel} ${balanceText}`;
}
