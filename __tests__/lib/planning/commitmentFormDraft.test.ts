import fc from 'fast-check';

import { buildCommitment, buildOccurrence, buildPayment, buildPlan } from '@/dev/fixtures/builders';
import {
  buildDraft,
  findAssumedPaidDate,
  getDefaultPriceMonth,
  listAmountMonths,
  needsPriceMonth,
  type FormState,
} from '@/lib/planning/commitmentFormDraft';
import { parseFormNumbers } from '@/lib/planning/commitmentFormSchema';
import type { Month } from '@/lib/planning/month';
import type { Commitment } from '@/lib/planning/records';

import { commitmentArbitrary } from '../../support/arbitraries';
import { buildEditState, buildNewState } from '../../support/commitmentForm';

const RENT = buildCommitment({ amountCents: 185_000, startMonth: '2026-06' });
const UNEVEN_PURCHASE = buildCommitment({
  type: 'installment',
  installmentCount: 3,
  amountCents: 3_333,
  remainderCents: 1,
});

function getNumbers({ values }: FormState) {
  const numbers = parseFormNumbers(values, 'en');
  if (!numbers) throw new Error(`values must be valid, received ${JSON.stringify(values)}`);
  return numbers;
}

function getDraft(state: FormState, priceMonth?: Month) {
  return buildDraft(state, getNumbers(state), priceMonth);
}

describe('buildDraft', () => {
  it('returns any commitment unchanged when nothing was edited', () => {
    fc.assert(
      fc.property(commitmentArbitrary, (commitment) => {
        expect(getDraft(buildEditState(commitment)).commitment).toEqual(commitment);
      }),
    );
  });

  it('normalizes the name', () => {
    expect(getDraft(buildNewState({ name: ' Health\u0000 \n plan ' })).commitment.name).toBe(
      'Health plan',
    );
  });

  it('stores a blank note as null', () => {
    expect(getDraft(buildNewState({ note: ' \n' })).commitment.note).toBeNull();
  });

  it('drops the fields of another type', () => {
    const state = buildNewState({ type: 'oneoff', installmentCount: '10', intervalMonths: 6 });

    expect(getDraft(state).commitment).toMatchObject({
      installmentCount: null,
      firstInstallmentNo: null,
      intervalMonths: 1,
    });
  });

  it('starts tracking on this month’s due date when it is not paid yet', () => {
    const state = buildNewState({ dueDay: 5, isCurrentMonthPaid: false });

    expect(getDraft(state).commitment.trackingStartDate).toBe('2027-01-05');
  });

  it('records a new price as a change from priceMonth', () => {
    expect(getDraft(buildEditState(RENT, { amount: '1950' }), '2027-06').commitment).toMatchObject({
      amountCents: 185_000,
      amountChanges: [{ month: '2027-06', amountCents: 195_000 }],
    });
  });

  it('replaces only the changes between a backdated price and the current month', () => {
    const amountChanges = [
      { month: '2026-08', amountCents: 186_000 },
      { month: '2026-12', amountCents: 190_000 },
      { month: '2027-06', amountCents: 200_000 },
    ];
    const state = buildEditState({ ...RENT, amountChanges }, { amount: '1950' });

    expect(getDraft(state, '2026-10').commitment.amountChanges).toEqual([
      { month: '2026-08', amountCents: 186_000 },
      { month: '2026-10', amountCents: 195_000 },
      { month: '2027-06', amountCents: 200_000 },
    ]);
  });

  it('corrects the next price of a yearly commitment from the start', () => {
    const insurance = buildCommitment({
      startMonth: '2026-03',
      intervalMonths: 12,
      amountChanges: [{ month: '2027-03', amountCents: 13_000 }],
    });
    const state = buildEditState(insurance, { amount: '120' });

    expect(getDraft(state, '2026-03').commitment.amountChanges).toEqual([]);
  });

  it('keeps a price change when only the start moves past it', () => {
    const amountChanges = [{ month: '2027-03', amountCents: 195_000 }];
    const state = buildEditState({ ...RENT, amountChanges }, { startMonth: '2027-04' });

    expect(getDraft(state).commitment.amountChanges).toEqual(amountChanges);
  });

  it('keeps the price in force when a commitment becomes a one-off', () => {
    const amountChanges = [{ month: '2026-12', amountCents: 190_000 }];
    const state = buildEditState({ ...RENT, amountChanges }, { type: 'oneoff' });

    expect(getDraft(state).commitment).toMatchObject({ amountCents: 190_000, amountChanges: [] });
  });

  it('drops the remainder when every installment gets a new amount', () => {
    const state = buildEditState(UNEVEN_PURCHASE, { amount: '40' });

    expect(getDraft(state, '2027-01').commitment.remainderCents).toBe(0);
  });

  it('keeps the remainder when only later installments change', () => {
    const state = buildEditState(UNEVEN_PURCHASE, { amount: '40' });

    expect(getDraft(state, '2027-02').commitment.remainderCents).toBe(1);
  });

  it('removes the payoff amount when the payoff is undone', () => {
    const paidOff = buildCommitment({ type: 'installment', endMonth: '2027-02' });

    expect(getDraft(buildEditState(paidOff, { endMonth: null })).monthOverrides).toEqual({
      '2027-02': null,
    });
  });

  it('removes the payoff amount when the type changes to one with an end month', () => {
    const paidOff = buildCommitment({ type: 'installment', endMonth: '2027-02' });
    const state = buildEditState(paidOff, { type: 'recurring', endMonth: '2027-12' });

    expect(getDraft(state).monthOverrides).toEqual({ '2027-02': null });
  });
});

describe('needsPriceMonth', () => {
  const newPrice = { amount: '1950' };

  it.each([
    ['a running commitment', true, buildEditState(RENT, newPrice)],
    ['a finished commitment', true, buildEditState({ ...RENT, endMonth: '2026-09' }, newPrice)],
    ['the same price written differently', false, buildEditState(RENT, { amount: '1850' })],
    ['a new commitment', false, buildNewState(newPrice)],
    [
      'a commitment that has not started',
      false,
      buildEditState({ ...RENT, startMonth: '2027-02' }, newPrice),
    ],
    ['a one-off', false, buildEditState({ ...RENT, type: 'oneoff' }, newPrice)],
  ])('for %s is %s', (_, expected, state) => {
    expect(needsPriceMonth(state, getNumbers(state))).toBe(expected);
  });
});

describe('getDefaultPriceMonth', () => {
  it('is the current month while it is pending', () => {
    const state = buildEditState(RENT, { amount: '1950' });

    expect(getDefaultPriceMonth(state, getNumbers(state))).toBe('2027-01');
  });

  it('is the next month once the current one is paid', () => {
    const state = buildEditState(RENT, { amount: '1950' }, [buildPayment(RENT, '2027-01')]);

    expect(getDefaultPriceMonth(state, getNumbers(state))).toBe('2027-02');
  });

  it('is the last month of a finished commitment', () => {
    const state = buildEditState({ ...RENT, endMonth: '2026-09' }, { amount: '1950' });

    expect(getDefaultPriceMonth(state, getNumbers(state))).toBe('2026-09');
  });
});

describe('findAssumedPaidDate', () => {
  const passedBill = buildCommitment({ dueDay: 5, trackingStartDate: '2027-01-09' });

  it('returns this month’s date when it precedes tracking', () => {
    expect(findAssumedPaidDate(buildPlan(), passedBill)).toBe('2027-01-05');
  });

  it.each<[string, Partial<Commitment>]>([
    ['is due today', { dueDay: 9 }],
    ['starts next month', { startMonth: '2027-02' }],
    ['is paid automatically', { isAutoPay: true }],
  ])('returns null when the commitment %s', (_, overrides) => {
    expect(findAssumedPaidDate(buildPlan(), { ...passedBill, ...overrides })).toBeNull();
  });

  it('returns null once the user has marked the month', () => {
    const occurrences = [buildOccurrence(passedBill, '2027-01', { status: 'pending' })];

    expect(findAssumedPaidDate(buildPlan({ occurrences }), passedBill)).toBeNull();
  });
});

describe('listAmountMonths', () => {
  it('follows the interval', () => {
    expect(listAmountMonths(buildNewState({ type: 'variable', intervalMonths: 2 }), 3)).toEqual({
      months: ['2027-01', '2027-03', '2027-05'],
      nextMonth: '2027-07',
    });
  });

  it('stops at the last month of the free tier', () => {
    const state = { ...buildNewState({ type: 'variable' }), plan: buildPlan({ isPremium: false }) };

    expect(listAmountMonths(state, 6).months).toEqual(['2027-01', '2027-02', '2027-03']);
  });

  it('keeps an edited month that the schedule has left', () => {
    const state = buildNewState({
      type: 'variable',
      startMonth: '2027-03',
      monthAmounts: { '2027-01': 'x' },
    });

    expect(listAmountMonths(state, 1).months).toEqual(['2027-01', '2027-03']);
  });
});
