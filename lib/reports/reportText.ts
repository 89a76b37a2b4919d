import type { TFunction } from 'i18next';

import { i18n } from '@/lib/i18n';
import { capitalizeText } from '@/lib/i18n/dateFormatter';
import type { Formatter } from '@/lib/i18n/formatter';
import type { ProjectedOccurrence } from '@/lib/planning/projection';
import type { OccurrenceStatus } from '@/lib/planning/records';
import type { FileType } from '@/lib/services/fileSharing';

import type { MonthRange } from './monthRange';

const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Omits `formatMoney`: an export has real amounts even while the app hides them. */
export interface ReportLocale extends Omit<Formatter, 'formatMoney'> {
  t: TFunction;
}

export function createReportLocale(formatter: Formatter): ReportLocale {
  return { ...formatter, t: i18n.getFixedT(formatter.language) };
}

/** `January 2027`, `January to April 2027` or `December 2026 to April 2027` */
export function formatRange({ firstMonth, lastMonth }: MonthRange, locale: ReportLocale): string {
  if (firstMonth === lastMonth) return capitalizeText(locale.formatMonth(firstMonth));
  return locale.t('reports.range', {
    firstMonth: capitalizeText(locale.formatRelativeMonth(firstMonth, lastMonth)),
    lastMonth: locale.formatMonth(lastMonth),
  });
}

export function getReportStatus(occurrence: ProjectedOccurrence): OccurrenceStatus | 'overdue' {
  return occurrence.isOverdue ? 'overdue' : occurrence.status;
}

/** `folga-me-2027-01-to-2027-12.pdf`. The base name has only ASCII letters, digits and hyphens. */
export function buildFileName(
  profileName: string,
  { firstMonth, lastMonth }: MonthRange,
  fileType: FileType,
  { t }: ReportLocale,
): string {
  const rangeText =
    firstMonth === lastMonth ? firstMonth : t('reports.range', { firstMonth, lastMonth });
  const baseName = `${t('reports.brand')} ${profileName} ${rangeText}`
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '-');
  return `${baseName}.${fileType}`;
}
