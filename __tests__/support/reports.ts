import { createFormatter } from '@/lib/i18n/formatter';
import { listMonths } from '@/lib/planning/month';
import { projectMonth } from '@/lib/planning/monthSummary';
import type { Plan } from '@/lib/planning/plan';
import { createRange } from '@/lib/reports/monthRange';
import { createReportLocale } from '@/lib/reports/reportText';

export const EN_LOCALE = createReportLocale(createFormatter('en', 'BRL', false));
export const PT_BR_LOCALE = createReportLocale(createFormatter('pt-BR', 'BRL', false));

/** Projects `monthCount` months from January 2027. */
export function projectMonths(plan: Plan, monthCount: number) {
  const { firstMonth, lastMonth } = createRange('2027-01', monthCount);
  return listMonths(firstMonth, lastMonth).map((month) => projectMonth(plan, month));
}

/** Returns the leading text of each element in `html` whose class is exactly `className`. */
export function findTextsByClass(html: string, className: string) {
  const pattern = new RegExp(`class="${className}"[^>]*>([^<]*)`, 'g');
  return Array.from(html.matchAll(pattern), (match) => match[1]);
}
