import { getDayOfMonth, getWeekday, type CalendarDate } from '@/lib/planning/date';
import { getMonthNumber, getYear, type Month } from '@/lib/planning/month';

import { i18n } from './index';
import type { Language } from './language';

/** Portuguese writes months in lower case: pass a result through `capitalizeText` when it starts a label. */
export interface DateFormatter {
  /** `January`, `janeiro` */
  formatMonthName: (month: Month) => string;
  /** `Jan`, `jan` */
  formatShortMonthName: (month: Month) => string;
  /** `January 2027`, `janeiro de 2027` */
  formatMonth: (month: Month) => string;
  /** `Jan 2027`, `jan 2027` */
  formatShortMonth: (month: Month) => string;
  /** `March` within the year of `currentMonth`, otherwise `March 2028`. */
  formatRelativeMonth: (month: Month, currentMonth: Month) => string;
  /** `Jan 5`, `5 jan` */
  formatShortDate: (date: CalendarDate) => string;
  /** `Tuesday, January 12`, `terça-feira, 12 de janeiro` */
  formatWeekdayDate: (date: CalendarDate) => string;
  /** `January 9, 2028`, `9 de janeiro de 2028` */
  formatFullDate: (date: CalendarDate) => string;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Names and patterns come from the translations: Intl's abbreviations differ between Android and iOS. */
export function createDateFormatter(language: Language): DateFormatter {
  const t = i18n.getFixedT(language, 'translation', 'calendar');
  const monthNames = t('monthNames', { returnObjects: true });
  const weekdayNames = t('weekdayNames', { returnObjects: true });

  const formatMonthName = (month: Month): string => monthNames[getMonthNumber(month) - 1];
  const formatShortMonthName = (month: Month): string => formatMonthName(month).slice(0, 3);
  const formatMonth = (month: Month): string =>
    t('month', { month: formatMonthName(month), year: getYear(month) });

  return {
    formatMonthName,
    formatShortMonthName,
    formatMonth,
    formatShortMonth: (month) => `${formatShortMonthName(month)} ${getYear(month)}`,
    formatRelativeMonth: (month, currentMonth) =>
      getYear(month) === getYear(currentMonth) ? formatMonthName(month) : formatMonth(month),
    formatShortDate: (date) =>
      t('shortDate', { day: getDayOfMonth(date), month: formatShortMonthName(date) }),
    formatWeekdayDate: (date) =>
      t('weekdayDate', {
        weekday: weekdayNames[getWeekday(date)],
        day: getDayOfMonth(date),
        month: formatMonthName(date),
      }),
    formatFullDate: (date) =>
      t('fullDate', {
        day: getDayOfMonth(date),
        month: formatMonthName(date),
        year: getYear(date),
      }),
  };
}
