import { fontAssets } from '@/constants/fontAssets';
import { fonts } from '@/constants/typography';
import type { MonthProjection } from '@/lib/planning/monthSummary';
import type { Plan } from '@/lib/planning/plan';
import type { FileSharing } from '@/lib/services/fileSharing';

import { buildCsvHeader, buildCsvRows } from './csv';
import { countRangeMonths, type MonthRange } from './monthRange';
import { buildPdfDocument } from './pdf/document';
import { buildMonthTables } from './pdf/monthTables';
import { MAX_PDF_ROW_COUNT, measureReport, projectInBatches } from './reportRows';
import type { ReportLocale } from './reportText';

/** The web view reports no progress while it prints. */
export type WriteProgress = { status: 'writing'; percent: number } | { status: 'printing' };

interface WriteJob {
  plan: Plan;
  range: MonthRange;
  locale: ReportLocale;
  fileName: string;
  /** Once it is aborted, the write resolves early and the file must not be shared. */
  signal: AbortSignal;
  onProgress: (progress: WriteProgress) => void;
}

/** Appends batch by batch, so memory use does not grow with the range. */
export async function writeCsvReport(job: WriteJob, fileSharing: FileSharing): Promise<void> {
  const { plan, locale, fileName } = job;
  await fileSharing.appendText(fileName, buildCsvHeader(locale));
  await forEachBatch(job, (batch) =>
    fileSharing.appendText(fileName, buildCsvRows(batch, plan.profile.currency, locale)),
  );
}

export async function writePdfReport(job: WriteJob, fileSharing: FileSharing): Promise<void> {
  const { plan, range, locale, fileName, signal, onProgress } = job;
  if (measureReport(plan, range).isOverPdfLimit) {
    throw new RangeError(
      `range ${range.firstMonth}..${range.lastMonth} has more than ${MAX_PDF_ROW_COUNT} rows`,
    );
  }

  const projections: MonthProjection[] = [];
  let monthTablesHtml = '';
  await forEachBatch(job, (batch) => {
    projections.push(...batch);
    monthTablesHtml += buildMonthTables(batch, locale);
  });
  if (signal.aborted) return;

  onProgress({ status: 'printing' });
  const embeddedFonts = {
    regularBase64: await fileSharing.readAssetBase64(fontAssets[fonts.regular]),
    boldBase64: await fileSharing.readAssetBase64(fontAssets[fonts.bold]),
  };
  const html = buildPdfDocument(
    { plan, range, projections, monthTablesHtml, fonts: embeddedFonts },
    locale,
  );
  await fileSharing.writePdf(fileName, html, signal);
}

/** Yields to the event loop between batches, so that the UI renders and handles a cancellation. */
async function forEachBatch(
  { plan, range, signal, onProgress }: WriteJob,
  handleBatch: (batch: MonthProjection[]) => Promise<void> | void,
): Promise<void> {
  const monthCount = countRangeMonths(range);
  let writtenMonthCount = 0;
  for (const batch of projectInBatches(plan, range)) {
    await handleBatch(batch);
    writtenMonthCount += batch.length;
    if (writtenMonthCount === monthCount || signal.aborted) return;

    onProgress({ status: 'writing', percent: Math.floor((writtenMonthCount * 100) / monthCount) });
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (signal.aborted) return;
  }
}
