import { addMonths, countDaysInMonth, isMonth, listMonths } from '@/lib/planning/month';

describe('addMonths', () => {
  it.each([
    ['2027-12', 1, '2028-01'],
    ['2027-01', -1, '2026-12'],
    ['2027-01', 419, '2061-12'],
  ])('moves %s by %d to %s', (month, monthCount, expected) => {
    expect(addMonths(month, monthCount)).toBe(expected);
  });
});

describe('listMonths', () => {
  it('includes both ends', () => {
    expect(listMonths('2027-11', '2028-01')).toEqual(['2027-11', '2027-12', '2028-01']);
  });

  it('is empty for a reversed range', () => {
    expect(listMonths('2027-05', '2027-01')).toEqual([]);
  });
});

describe('countDaysInMonth', () => {
  it.each([
    ['2027-02', 28],
    ['2028-02', 29],
    ['2100-02', 28],
    ['2027-04', 30],
  ])('gives %s %d days', (month, expected) => {
    expect(countDaysInMonth(month)).toBe(expected);
  });
});

describe('isMonth', () => {
  it.each(['2027-13', '2027-1', '2027-01-05', '0001-01'])('refuses %s', (text) => {
    expect(isMonth(text)).toBe(false);
  });
});
