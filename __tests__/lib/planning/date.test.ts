import {
  addDays,
  countDaysBetween,
  getLocalDate,
  getMsUntilLocalMidnight,
} from '@/lib/planning/date';

describe('getLocalDate', () => {
  it('stays on the local day late in the evening', () => {
    expect(getLocalDate(new Date(2027, 2, 31, 22, 30))).toBe('2027-03-31');
  });

  it('is on the new local day just after midnight', () => {
    expect(getLocalDate(new Date(2027, 3, 1, 0, 30))).toBe('2027-04-01');
  });
});

describe('addDays', () => {
  it.each([
    ['2028-02-28', 1, '2028-02-29'],
    ['2027-01-03', -7, '2026-12-27'],
  ])('moves %s by %d to %s', (date, dayCount, expected) => {
    expect(addDays(date, dayCount)).toBe(expected);
  });
});

describe('countDaysBetween', () => {
  it('counts across a month boundary', () => {
    expect(countDaysBetween('2027-02-27', '2027-03-15')).toBe(16);
  });
});

describe('getMsUntilLocalMidnight', () => {
  it('measures to the start of the next local day', () => {
    expect(getMsUntilLocalMidnight(new Date(2027, 2, 31, 23, 59))).toBe(60_000);
  });
});
