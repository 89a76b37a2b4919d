import fc from 'fast-check';
import { parse } from 'papaparse';

import { buildCommitment, buildOccurrence, buildPlan } from '@/dev/fixtures/builders';
import { MAX_AMOUNT_CENTS } from '@/lib/planning/money';
import type { Plan } from '@/lib/planning/plan';
import type { Commitment } from '@/lib/planning/records';
import { buildCsvHeader, buildCsvRows } from '@/lib/reports/csv';

import { buildHouseholdPlan } from '../../support/householdPlan';
import { EN_LOCALE, projectMonths, PT_BR_LOCALE } from '../../support/reports';

function buildSinglePlan(overrides: Partial<Commitment>) {
  return buildPlan({ commitments: [buildCommitment(overrides)] });
}

function buildJanuaryRows(plan: Plan, locale = EN_LOCALE) {
  return buildCsvRows(projectMonths(plan, 1), 'BRL', locale);
}

function parseJanuary(plan: Plan, locale = EN_LOCALE) {
  const csv = buildCsvHeader(locale) + buildJanuaryRows(plan, locale);
  return parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data;
}

describe('buildCsvHeader', () => {
  it('starts with a byte order mark', () => {
    expect(buildCsvHeader(EN_LOCALE)).toMatch(/^\ufeffMonth,Due date,/);
  });

  it('names the columns in Portuguese', () => {
    expect(buildCsvHeader(PT_BR_LOCALE).slice(1)).toBe(
      'Mês;Vencimento;"Compromisso";Categoria;Tipo;Parcela;Total de parcelas;Situação;Valor;Moeda;Estimado;"Observação"\r\n',
    );
  });
});

describe('buildCsvRows', () => {
  const sofaPlan = buildSinglePlan({
    name: 'Sofa',
    type: 'installment',
    category: 'card',
    firstInstallmentNo: 3,
    amountCents: 123_450,
  });

  it('writes the English dialect', () => {
    expect(buildJanuaryRows(sofaPlan)).toBe(
      '2027-01,2027-01-10,"Sofa",Card,Installment,3,12,To pay,1234.50,BRL,No,\r\n',
    );
  });

  it('writes the Brazilian dialect', () => {
    expect(buildJanuaryRows(sofaPlan, PT_BR_LOCALE)).toBe(
      '2027-01;2027-01-10;"Sofa";Cartão;Parcelado;3;12;A pagar;1234,50;BRL;Não;\r\n',
    );
  });

  it('writes nothing for a month without occurrences', () => {
    expect(buildJanuaryRows(buildPlan())).toBe('');
  });

  it('writes the status of each occurrence', () => {
    const statuses = parseJanuary(buildHouseholdPlan()).map((row) => row.Status);

    expect(statuses.slice(0, 4)).toEqual(['Paid', 'Paid', 'Overdue', 'To pay']);
  });

  it('marks an estimate outside the amount column', () => {
    expect(parseJanuary(buildSinglePlan({ type: 'variable' }))).toMatchObject([
      { Amount: '100.00', Estimated: 'Yes' },
    ]);
  });

  it('writes an amount of zero for a skipped occurrence', () => {
    const commitment = buildCommitment();
    const occurrences = [buildOccurrence(commitment, '2027-01', { status: 'skipped' })];

    expect(parseJanuary(buildPlan({ commitments: [commitment], occurrences }))).toMatchObject([
      { Status: 'Skipped', Amount: '0.00' },
    ]);
  });

  it('keeps a shifted occurrence in its own month', () => {
    expect(parseJanuary(buildSinglePlan({ dueDay: 31, shiftOnHoliday: true }))).toMatchObject([
      { Month: '2027-01', 'Due date': '2027-02-01' },
    ]);
  });

  it('writes any amount to the cent', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: MAX_AMOUNT_CENTS }), (amountCents) => {
        const [row] = parseJanuary(buildSinglePlan({ amountCents }));

        expect(Number(row.Amount.replace('.', ''))).toBe(amountCents);
      }),
    );
  });

  describe.each([
    ['en', EN_LOCALE, 'Commitment'],
    ['pt-BR', PT_BR_LOCALE, 'Compromisso'],
  ])('in %s', (_, locale, nameColumn) => {
    it.each(['TV 55", sala; quarto', 'Condomínio', '<b>x</b>'])('preserves the name %s', (name) => {
      expect(parseJanuary(buildSinglePlan({ name }), locale)[0][nameColumn]).toBe(name);
    });

    it.each(['=1+1', '+55 11', '-10%', '@casa'])('neutralizes the formula %s', (name) => {
      expect(parseJanuary(buildSinglePlan({ name }), locale)[0][nameColumn]).toBe(`'${name}`);
    });
  });

  it('neutralizes a formula in a note of several lines', () => {
    expect(parseJanuary(buildSinglePlan({ note: '=1+1\n+2' }))[0].Note).toBe("'=1+1\n+2");
  });
});
