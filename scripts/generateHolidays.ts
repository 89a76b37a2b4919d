/** Writes the bank holidays in assets/holidays from the date-holidays package. */
import { writeFileSync } from 'node:fs';

import Holidays from 'date-holidays';

import { addDays, getWeekday, SUNDAY, type CalendarDate } from '@/lib/planning/date';
import type { HolidayCountry } from '@/lib/planning/holidays';

const FIRST_YEAR = 2025;
const LAST_YEAR = 2070;

function listDates(country: HolidayCountry, year: number, types: string[]): CalendarDate[] {
  return new Holidays(country)
    .getHolidays(year)
    .filter((holiday) => types.includes(holiday.type) && !holiday.substitute)
    .map((holiday) => holiday.date.slice(0, 10));
}

/** The Federal Reserve closes on the Monday after a Sunday holiday, and on no Friday before. */
function addObservedMonday(date: CalendarDate): CalendarDate[] {
  return getWeekday(date) === SUNDAY ? [date, addDays(date, 1)] : [date];
}

const DATE_SOURCES: Record<HolidayCountry, (year: number) => CalendarDate[]> = {
  BR: (year) => listDates('BR', year, ['public', 'bank']),
  PT: (year) => listDates('PT', year, ['public']),
  US: (year) => listDates('US', year, ['public']).flatMap(addObservedMonday),
};

for (const [country, listBankHolidays] of Object.entries(DATE_SOURCES)) {
  const yearLines: string[] = [];
  for (let year = FIRST_YEAR; year <= LAST_YEAR; year += 1) {
    const dates = [...new Set(listBankHolidays(year))].sort();
    yearLines.push(`  "${year}": ${JSON.stringify(dates)}`);
  }
  writeFileSync(`assets/holidays/${country}.json`, `{\n${yearLines.join(',\n')}\n}\n`);
}
