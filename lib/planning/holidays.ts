import BR from '@/assets/holidays/BR.json';
import PT from '@/assets/holidays/PT.json';
import US from '@/assets/holidays/US.json';

import type { CalendarDate } from './date';

export const HOLIDAY_COUNTRIES = ['BR', 'PT', 'US'] as const;
export type HolidayCountry = (typeof HOLIDAY_COUNTRIES)[number];

const DATES_BY_YEAR: Record<HolidayCountry, Record<string, CalendarDate[]>> = { BR, PT, US };

/** Returns the days on which banks close. A year outside the bundled range has none. */
export function getHolidayDates(country: HolidayCountry): ReadonlySet<CalendarDate> {
  return new Set(Object.values(DATES_BY_YEAR[country]).flat());
}
