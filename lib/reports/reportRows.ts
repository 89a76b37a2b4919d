import { addMonths, listMonths, type Month } from '@/lib/planning/month';
import { projectMonth, type MonthProjection } from '@/lib/planning/monthSummary';
import type { Plan } from '@/lib/planning/plan';
import { listOccurrences } from '@/lib/planning/projection';

import type { MonthRange } from './monthRange';

/** A phone's web view lays out the whole document in memory before it prints the first page. */
export const MAX_PDF_ROW_COUNT = 5_000;
const BATCH_ROW_COUNT = 1_000;

export type ReportFormat = 'pdf' | 'csv';

export type ReportSize =
  | { isOverPdfLimit: false; rowCount: number }
  /** `lastPdfMonth` ends the longest range that fits. It is null when the first month alone does not. */
  | { isOverPdfLimit: true; lastPdfMonth: Month | null };

/** Stops counting at MAX_PDF_ROW_COUNT, so that it is cheap enough to run while rendering. */
export function measureReport(plan: Plan, { firstMonth, lastMonth }: MonthRange): ReportSize {
  let rowCount = 0;
  for (const month of listMonths(firstMonth, lastMonth)) {
    rowCount += listOccurrences(plan, month).length;
    if (rowCount > MAX_PDF_ROW_COUNT) {
      const lastPdfMonth = month === firstMonth ? null : addMonths(month, -1);
      return { isOverPdfLimit: true, lastPdfMonth };
    }
  }
  return { isOverPdfLimit: false, rowCount };
}

/** Lazily projects `range` in batches of whole months. A batch ends once it has BATCH_ROW_COUNT rows. */
export function* projectInBatches(
  plan: Plan,
  { firstMonth, lastMonth }: MonthRange,
): Generator<MonthProjection[]> {
  let batch: MonthProjection[] = [];
  let rowCount = 0;
  for (const month of listMonths(firstMonth, lastMonth)) {
    const projection = projectMonth(plan, month);
    batch.push(projection);
    rowCount += projection.occurrences.length;
    if (rowCount >= BATCH_ROW_COUNT || month === lastMonth) {
      yield batch;
      batch = [];
      rowCount = 0;
    }
  }
}
