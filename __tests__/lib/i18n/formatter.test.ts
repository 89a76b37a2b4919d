import { createFormatter, formatPercent } from '@/lib/i18n/formatter';

describe('createFormatter', () => {
  it.each([
    ['en', 'R$5,062.38'],
    ['pt-BR', 'R$\u00a05.062,38'],
  ] as const)('formats money in %s as %s', (language, expected) => {
    expect(createFormatter(language, 'BRL', false).formatMoney(506_238)).toBe(expected);
  });

  it('masks money while amounts are hidden', () => {
    expect(createFormatter('en', 'EUR', true).formatMoney(506_238)).toBe('€\u00a0••••');
  });

  it.each([
    ['en', 'Tuesday, January 12'],
    ['pt-BR', 'terça-feira, 12 de janeiro'],
  ] as const)('formats a weekday date in %s as %s', (language, expected) => {
    expect(createFormatter(language, 'BRL', false).formatWeekdayDate('2027-01-12')).toBe(expected);
  });

  it.each([
    ['2027-03', 'March'],
    ['2028-03', 'March 2028'],
  ])('formats %s as %s when seen from 2027', (month, expected) => {
    expect(createFormatter('en', 'BRL', false).formatRelativeMonth(month, '2027-01')).toBe(
      expected,
    );
  });
});

describe('formatPercent', () => {
  it('caps at three digits', () => {
    expect(formatPercent(12_345)).toBe('999%+');
  });
});
