import { unparse } from 'papaparse';

import type { Language } from '@/lib/i18n/language';
import type { MonthProjection } from '@/lib/planning/monthSummary';
import { isCounted, type ProjectedOccurrence } from '@/lib/planning/projection';

import { getReportStatus, type ReportLocale } from './reportText';

const BYTE_ORDER_MARK = '\ufeff';
const LINE_BREAK = '\r\n';
/** Papa Parse's default pattern does not match a formula that contains a line break. */
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

const DIALECTS: Record<Language, { delimiter: string; decimalMark: string }> = {
  en: { delimiter: ',', decimalMark: '.' },
  'pt-BR': { delimiter: ';', decimalMark: ',' },
};

// An installment takes two columns, because a spreadsheet parses `3/12` as a date.
const COLUMNS = [
  'month',
  'dueDate',
  'name',
  'category',
  'type',
  'installmentNo',
  'installmentCount',
  'status',
  'amount',
  'currency',
  'isEstimate',
  'note',
] as const;
const IS_COLUMN_QUOTED = COLUMNS.map((column) => column === 'name' || column === 'note');

type CsvRow = Record<(typeof COLUMNS)[number], string | number | null>;

export function buildCsvHeader({ t, language }: ReportLocale): string {
  return BYTE_ORDER_MARK + serializeRows([t('reports.column', { returnObjects: true })], language);
}

/** Returns one terminated line for each occurrence, so that results can be concatenated. */
export function buildCsvRows(
  projections: readonly MonthProjection[],
  currency: string,
  { t, language }: ReportLocale,
): string {
  // Looked up once: a call to `t` for each cell would dominate a long export.
  const categoryLabels = t('category', { returnObjects: true });
  const typeLabels = t('commitmentType', { returnObjects: true });
  const statusLabels = t('reports.status', { returnObjects: true });
  const { yes, no } = t('reports.csv', { returnObjects: true });

  function createRow(occurrence: ProjectedOccurrence): CsvRow {
    const { commitment, installmentNo } = occurrence;
    // Zero for a skipped occurrence, so that the sum of the column equals the month's total.
    const amountCents = isCounted(occurrence) ? occurrence.amountCents : 0;
    return {
      month: occurrence.month,
      dueDate: occurrence.dueDate,
      name: commitment.name,
      category: categoryLabels[commitment.category],
      type: typeLabels[commitment.type],
      installmentNo,
      installmentCount: installmentNo === null ? null : commitment.installmentCount,
      status: statusLabels[getReportStatus(occurrence)],
      amount: (amountCents / 100).toFixed(2).replace('.', DIALECTS[language].decimalMark),
      currency,
      isEstimate: occurrence.isEstimate ? yes : no,
      note: commitment.note,
    };
  }

  const rows = projections.flatMap(({ occurrences }) => occurrences.map(createRow));
  return rows.length === 0 ? '' : serializeRows(rows, language);
}

function serializeRows(rows: CsvRow[], language: Language): string {
  const lines = unparse(rows, {
    columns: [...COLUMNS],
    header: false,
    delimiter: DIALECTS[language].delimiter,
    newline: LINE_BREAK,
    quotes: IS_COLUMN_QUOTED,
    escapeFormulae: FORMULA_PREFIX,
  });
  return lines + LINE_BREAK;
}
