import type { FormValues } from '@/lib/planning/commitmentForm';
import {
  listFormErrors,
  parseFormNumbers,
  type FormErrorCode,
} from '@/lib/planning/commitmentFormSchema';

import { buildNewState } from '../../support/commitmentForm';

const INSTALLMENT = { type: 'installment', installmentCount: '10' } as const;

function listErrors(edits: Partial<FormValues>, highestPaidNo: number | null = null) {
  return listFormErrors(buildNewState(edits).values, { locale: 'en', highestPaidNo });
}

function parseNumbers(edits: Partial<FormValues>, locale = 'en') {
  return parseFormNumbers(buildNewState(edits).values, locale);
}

describe('listFormErrors', () => {
  // prettier-ignore
  it.each<[string, Partial<FormValues>, string, FormErrorCode]>([
    ['a blank amount', { amount: ' ' }, 'amount', 'required'],
    ['an amount of zero', { amount: '0' }, 'amount', 'tooSmall'],
    ['an amount over the limit', { amount: '10,000,000' }, 'amount', 'tooLarge'],
    ['an ambiguous amount', { amount: '2.000' }, 'amount', 'decimals'],
    ['a name of invisible characters', { name: ' \u200b\n' }, 'name', 'nameRequired'],
    ['a name of 61 characters', { name: 'a'.repeat(61) }, 'name', 'nameTooLong'],
    ['a note of 201 characters', { note: 'a'.repeat(201) }, 'note', 'noteTooLong'],
    ['an end before the start', { endMonth: '2026-12' }, 'endMonth', 'endBeforeStart'],
    ['a negative month amount', { type: 'variable', monthAmounts: { '2027-03': '-5' } }, 'monthAmounts.2027-03', 'negative'],
    ['a first installment of zero', { ...INSTALLMENT, firstInstallmentNo: '0' }, 'firstInstallmentNo', 'numberOutOfRange'],
    ['a first installment after the last', { ...INSTALLMENT, firstInstallmentNo: '11' }, 'firstInstallmentNo', 'numberOutOfRange'],
    ['a total below one cent an installment', { ...INSTALLMENT, priceMode: 'total', amount: '0.09' }, 'amount', 'totalTooSmall'],
  ])('rejects %s', (_, edits, path, code) => {
    expect(listErrors(edits)).toEqual([{ path, code }]);
  });

  it.each(['', '1', '421', '2.5', '-3', 'ten', '9'.repeat(400)])(
    'rejects installmentCount case %#',
    (installmentCount) => {
      expect(listErrors({ ...INSTALLMENT, installmentCount })).toEqual([
        { path: 'installmentCount', code: 'countOutOfRange' },
      ]);
    },
  );

  it('rejects a count below the highest paid installment', () => {
    expect(listErrors(INSTALLMENT, 11)).toEqual([
      { path: 'installmentCount', code: 'countBelowPaid' },
    ]);
  });

  it.each<[string, Partial<FormValues>]>([
    ['a name of 60 emoji', { name: '🏠'.repeat(60) }],
    ['an end in the start month', { endMonth: '2027-01' }],
    [
      'installment 420 of 420',
      { type: 'installment', installmentCount: '420', firstInstallmentNo: '420' },
    ],
    [
      'invalid text in the fields of another type',
      { installmentCount: 'x', monthAmounts: { '2027-03': 'x' } },
    ],
  ])('accepts %s', (_, edits) => {
    expect(listErrors(edits)).toEqual([]);
  });

  it('lists errors in the order of their fields on screen', () => {
    const errors = listErrors({ type: 'installment', amount: '', name: '', note: 'a'.repeat(201) });

    expect(errors.map(({ path }) => path)).toEqual(['amount', 'name', 'installmentCount', 'note']);
  });
});

describe('parseFormNumbers', () => {
  it('reads an amount in the given locale', () => {
    expect(parseNumbers({ amount: '2.000' }, 'pt-BR')).toEqual({ amountCents: 200_000 });
  });

  it('reads "12x" as 12 installments', () => {
    expect(parseNumbers({ ...INSTALLMENT, installmentCount: ' 12x ' })?.installmentCount).toBe(12);
  });

  it('splits a total price', () => {
    const numbers = parseNumbers({
      type: 'installment',
      priceMode: 'total',
      installmentCount: '3',
    });

    expect(numbers).toMatchObject({ amountCents: 3_333, remainderCents: 1 });
  });

  it('tells a month amount of zero from a blank one', () => {
    const numbers = parseNumbers({
      type: 'variable',
      monthAmounts: { '2027-02': '0', '2027-03': ' ' },
    });

    expect(numbers?.monthOverrides).toEqual({ '2027-02': 0, '2027-03': null });
  });

  it('needs no name', () => {
    expect(parseNumbers({ name: '' })).toEqual({ amountCents: 10_000 });
  });
});
