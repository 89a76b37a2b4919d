import { getHolidayDates } from '@/lib/planning/holidays';

describe('getHolidayDates', () => {
  it.each([
    ['BR', '2027-02-08', 'Carnival Monday'],
    ['BR', '2070-11-20', 'Black Consciousness Day'],
    ['PT', '2027-06-10', 'Portugal Day'],
    ['US', '2027-07-05', 'the Monday after a Sunday holiday'],
  ] as const)('closes banks in %s on %s, %s', (country, date, _) => {
    expect(getHolidayDates(country).has(date)).toBe(true);
  });

  it.each([
    ['BR', '2027-02-10', 'Ash Wednesday'],
    ['BR', '2027-12-24', 'Christmas Eve'],
    ['BR', '2027-12-31', 'New Year’s Eve'],
    ['US', '2027-12-24', 'the Friday before a Saturday holiday'],
  ] as const)('keeps banks open in %s on %s, %s', (country, date, _) => {
    expect(getHolidayDates(country).has(date)).toBe(false);
  });
});
