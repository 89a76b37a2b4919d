import { createMonth, getMonthNumber, getYear, type Month } from './month';

/** A calendar day as `YYYY-MM-DD`, never an instant. Dates compare chronologically as strings. */
export type CalendarDate = string;

export const DAY_MS = 86_400_000;

export const SUNDAY = 0;
const SATURDAY = 6;

export function createDate(month: Month, day: number): CalendarDate {
  return `${month}-${String(day).padStart(2, '0')}`;
}

export function getMonthOfDate(date: CalendarDate): Month {
  return date.slice(0, 7);
}

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8, 10));
}

/** Returns the day on which `instant` falls in the device's time zone. */
export function getLocalDate(instant: Date): CalendarDate {
  return createDate(createMonth(instant.getFullYear(), instant.getMonth() + 1), instant.getDate());
}

/** Day arithmetic uses UTC: it has no daylight saving, and local `Date` calls are slow on Hermes. */
function toUtcMidnightMs(date: CalendarDate): number {
  return Date.UTC(getYear(date), getMonthNumber(date) - 1, getDayOfMonth(date));
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(toUtcMidnightMs(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Negative when `toDate` precedes `fromDate`. */
export function countDaysBetween(fromDate: CalendarDate, toDate: CalendarDate): number {
  return (toUtcMidnightMs(toDate) - toUtcMidnightMs(fromDate)) / DAY_MS;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: CalendarDate): number {
  return new Date(toUtcMidnightMs(date)).getUTCDay();
}

export function isWeekend(date: CalendarDate): boolean {
  const weekday = getWeekday(date);
  return weekday === SATURDAY || weekday === SUNDAY;
}

export function getMsUntilLocalMidnight(now: Date): number {
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() + 1).getTime() - now.getTime();
}
