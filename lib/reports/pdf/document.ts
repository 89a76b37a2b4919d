import escapeHtml from 'escape-html';

import { buildMascotSvg } from '@/lib/mascot/artwork';
import type { MonthProjection } from '@/lib/planning/monthSummary';
import type { Plan } from '@/lib/planning/plan';

import type { MonthRange } from '../monthRange';
import { formatRange, type ReportLocale } from '../reportText';
import { buildChart } from './chart';
import { buildBreakdown, buildMetrics } from './overview';
import { buildStyleSheet, type EmbeddedFonts } from './styleSheet';

interface DocumentInputs {
  plan: Plan;
  range: MonthRange;
  projections: readonly MonthProjection[];
  /** The results of `buildMonthTables`, which a long export builds in batches. */
  monthTablesHtml: string;
  fonts: EmbeddedFonts;
}

/** Returns a self-contained HTML document: iOS's print web view cannot load local files. */
export function buildPdfDocument(
  { plan, range, projections, monthTablesHtml, fonts }: DocumentInputs,
  locale: ReportLocale,
): string {
  const { t } = locale;
  const subject = escapeHtml(`${plan.profile.name} · ${formatRange(range, locale)}`);
  const issuedText = t('reports.pdf.issued', {
    date: locale.formatFullDate(plan.today),
    currency: plan.profile.currency,
  });
  return `<!DOCTYPE html>
<html lang="${locale.language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${t('reports.pdf.title')} · ${subject}</title>
    <style>${buildStyleSheet(fonts)}</style>
  </head>
  <body>
    <header class="cover">
      <div>
        <p class="brand">${t('reports.brand')}</p>
        <h1>${t('reports.pdf.title')}</h1>
        <p class="subject">${subject}</p>
        <p class="secondary">${escapeHtml(issuedText)}</p>
      </div>
      ${buildMascotSvg('happy')}
    </header>
    ${buildMetrics(projections, locale)}
    ${buildChart(projections, locale)}
    ${buildBreakdown(plan, projections, locale)}
    <p class="footnote">${t('reports.pdf.footnote')}</p>
    ${monthTablesHtml}
  </body>
</html>`;
}
