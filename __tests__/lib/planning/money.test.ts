import fc from 'fast-check';

import {
  MAX_AMOUNT_CENTS,
  parseAmountCents,
  splitTotalPrice,
  validateAmountText,
} from '@/lib/planning/money';

describe.each(['en', 'pt-BR'])('parseAmountCents in %s', (locale) => {
  it.each([
    ['100', 10_000],
    ['14,99', 1_499],
    ['14.99', 1_499],
    ['14,9', 1_490],
    [',5', 50],
    ['100,', 10_000],
    ['1.234,56', 123_456],
    ['1,234.56', 123_456],
    ['1 234,56', 123_456],
    ['1.234.567', 123_456_700],
    ['R$\u00a01.850,00', 185_000],
    [' $12.50\n', 1_250],
    ['12,50 €', 1_250],
    ['50 reais', 5_000],
    ['１２．５', 1_250],
  ])('reads %j as %d cents', (text, expected) => {
    expect(parseAmountCents(text, locale)).toBe(expected);
  });

  it.each(['', ',', 'abc', '-5', '1e3', '12 34', '1.2.3', '1.234,567', '0.500', '10x50'])(
    'refuses %j',
    (text) => {
      expect(parseAmountCents(text, locale)).toBeNull();
    },
  );

  it('reads back every amount that the locale formats', () => {
    const moneyFormat = new Intl.NumberFormat(locale, { style: 'currency', currency: 'BRL' });

    fc.assert(
      fc.property(fc.integer({ min: 0, max: MAX_AMOUNT_CENTS }), (amountCents) => {
        expect(parseAmountCents(moneyFormat.format(amountCents / 100), locale)).toBe(amountCents);
      }),
    );
  });
});

describe('validateAmountText', () => {
  it.each([
    ['2.000', 'pt-BR'],
    ['2,000', 'en'],
  ])('reads %j as two thousand in %s', (text, locale) => {
    expect(validateAmountText(text, locale, 1).amountCents).toBe(200_000);
  });

  it.each([
    ['2.000', 'en', 'decimals'],
    ['2,000', 'pt-BR', 'decimals'],
    ['  ', 'en', 'required'],
    ['-5', 'en', 'negative'],
    ['ten', 'en', 'malformed'],
    ['0', 'en', 'tooSmall'],
    ['10000000', 'en', 'tooLarge'],
  ])('refuses %j in %s as %s', (text, locale, expected) => {
    expect(validateAmountText(text, locale, 1).error).toBe(expected);
  });

  it('accepts zero when minimumCents is 0', () => {
    expect(validateAmountText('0', 'en', 0).amountCents).toBe(0);
  });
});

describe('splitTotalPrice', () => {
  it('leaves a remainder of one cent for R$100 in 3', () => {
    expect(splitTotalPrice(10_000, 3)).toEqual({ amountCents: 3_333, remainderCents: 1 });
  });

  it('refuses a total below one cent an installment', () => {
    expect(splitTotalPrice(2, 3)).toBeNull();
  });
});
