/** A calendar month as `YYYY-MM`. Months compare chronologically as strings. */
export type Month = string;

export const MONTHS_PER_YEAR = 12;
/** The range of months that a picker offers and a link may name. */
export const MIN_MONTH: Month = '1990-01';
export const MAX_MONTH: Month = '2199-12';

const MONTH_PATTERN = /^\d{4}-(0[1-9]|1[0-2])$/;
const COMMON_YEAR_DAY_COUNTS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const FEBRUARY = 2;

export function isMonth(text: string): boolean {
  return MONTH_PATTERN.test(text) && text >= MIN_MONTH && text <= MAX_MONTH;
}

export function createMonth(year: number, monthNumber: number): Month {
  return `${year}-${String(monthNumber).padStart(2, '0')}`;
}

export function getYear(month: Month): number {
  return Number(month.slice(0, 4));
}

/** Returns 1 for January through 12 for December. */
export function getMonthNumber(month: Month): number {
  return Number(month.slice(5, 7));
}

/** The projection converts the same few months for every commitment. */
const monthIndexCache: Partial<Record<Month, number>> = {};

function toMonthIndex(month: Month): number {
  return (monthIndexCache[month] ??= getYear(month) * MONTHS_PER_YEAR + getMonthNumber(month) - 1);
}

export function addMonths(month: Month, monthCount: number): Month {
  const monthIndex = toMonthIndex(month) + monthCount;
  return createMonth(Math.floor(monthIndex / MONTHS_PER_YEAR), (monthIndex % MONTHS_PER_YEAR) + 1);
}

/** Negative when `toMonth` precedes `fromMonth`. */
export function countMonthsBetween(fromMonth: Month, toMonth: Month): number {
  return toMonthIndex(toMonth) - toMonthIndex(fromMonth);
}

/** Both ends are included. Empty when `lastMonth` precedes `firstMonth`. */
export function listMonths(firstMonth: Month, lastMonth: Month): Month[] {
  const length = countMonthsBetween(firstMonth, lastMonth) + 1;
  return Array.from({ length }, (_, offset) => addMonths(firstMonth, offset));
}

export function getEarlierMonth(first: Month, second: Month): Month {
  return first < second ? first : second;
}

export function getLaterMonth(first: Month, second: Month): Month {
  return first > second ? first : second;
}

export function countDaysInMonth(month: Month): number {
  const monthNumber = getMonthNumber(month);
  if (monthNumber === FEBRUARY && isLeapYear(getYear(month))) return 29;
  return COMMON_YEAR_DAY_COUNTS[monthNumber - 1];
}

function isLeapYear(year: number): boolean {
  return year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
}
