import type { View } from 'react-native';

import type { MonthRange } from '@/lib/reports/monthRange';
import type { ReportFormat } from '@/lib/reports/reportRows';
import { buildFileName } from '@/lib/reports/reportText';
import { writeCsvReport, writePdfReport, type WriteProgress } from '@/lib/reports/reportWriter';
import { buildSummaryText, type Summary } from '@/lib/reports/summary';

import { selectActiveProfile, selectPlan } from '../selectors';
import type { AppThunk } from '../types';
import { selectReportLocale } from './selectors';

export type ExportProgress = WriteProgress | { status: 'sharing' };

interface ExportRequest {
  range: MonthRange;
  format: ReportFormat;
  signal: AbortSignal;
  onProgress: (progress: ExportProgress) => void;
}

/** Writes the active profile's report and opens the share sheet. Rejects when either step fails. */
export function exportReport({ format, ...request }: ExportRequest): AppThunk<Promise<void>> {
  return async (_, getState, { fileSharing }) => {
    const plan = selectPlan(getState());
    const locale = selectReportLocale(getState());
    const fileName = buildFileName(plan.profile.name, request.range, format, locale);
    const writeReport = format === 'pdf' ? writePdfReport : writeCsvReport;

    // The next export deletes a file: the receiving app may read it after the share sheet closes.
    await fileSharing.deleteExportedFiles();
    await writeReport({ ...request, plan, locale, fileName }, fileSharing);
    if (request.signal.aborted) return;

    request.onProgress({ status: 'sharing' });
    await fileSharing.shareFile(fileName, format);
  };
}

/** `cardView` is the rendered card of `summary`. */
export function shareSummaryImage(summary: Summary, cardView: View): AppThunk<Promise<void>> {
  return async (_, getState, { fileSharing }) => {
    const profile = selectActiveProfile(getState());
    const fileName = buildFileName(
      profile.name,
      summary.range,
      'png',
      selectReportLocale(getState()),
    );
    await fileSharing.deleteExportedFiles();
    await fileSharing.writeImage(fileName, cardView);
    await fileSharing.shareFile(fileName, 'png');
  };
}

export function shareSummaryText(summary: Summary): AppThunk<Promise<void>> {
  return (_, getState, { fileSharing }) =>
    fileSharing.shareText(buildSummaryText(summary, selectReportLocale(getState())));
}
