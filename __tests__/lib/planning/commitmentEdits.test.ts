import { buildCommitment, buildOccurrence, buildPayment, buildPlan } from '@/dev/fixtures/builders';
import {
  changeAmountFromMonth,
  findEditRefusal,
  resolveDraft,
} from '@/lib/planning/commitmentEdits';
import type { Commitment } from '@/lib/planning/records';
import { getRegularAmountCents } from '@/lib/planning/schedule';

describe('findEditRefusal', () => {
  const loan = buildCommitment({ type: 'installment', firstInstallmentNo: 5 });
  const paidPlan = buildPlan({ commitments: [loan], occurrences: [buildPayment(loan, '2027-02')] });
  const fullPlan = buildPlan({
    isPremium: false,
    commitments: Array.from({ length: 15 }, (_, index) =>
      buildCommitment({ name: `Bill ${index}` }),
    ),
  });

  it.each<Partial<Commitment>>([
    { type: 'recurring' },
    { startMonth: '2027-02' },
    { firstInstallmentNo: 4 },
  ])('refuses %j once an installment is paid', (changes) => {
    expect(findEditRefusal(paidPlan, { ...loan, ...changes })).toBe('scheduleLocked');
  });

  it('refuses a count below the highest paid number', () => {
    expect(findEditRefusal(paidPlan, { ...loan, installmentCount: 5 })).toBe('countBelowPaid');
  });

  it('allows a count equal to the highest paid number', () => {
    expect(findEditRefusal(paidPlan, { ...loan, installmentCount: 6 })).toBeNull();
  });

  it('allows moving an installment that has no payment', () => {
    expect(
      findEditRefusal(buildPlan({ commitments: [loan] }), { ...loan, startMonth: '2027-02' }),
    ).toBeNull();
  });

  it('allows editing an active commitment at the free limit', () => {
    expect(findEditRefusal(fullPlan, { ...fullPlan.commitments[0], dueDay: 20 })).toBeNull();
  });

  it('allows adding a finished commitment at the free limit', () => {
    expect(
      findEditRefusal(fullPlan, buildCommitment({ type: 'oneoff', startMonth: '2026-12' })),
    ).toBeNull();
  });
});

describe('resolveDraft', () => {
  const debit = buildCommitment({ isAutoPay: true, trackingStartDate: '2027-01-07' });
  const electricity = buildCommitment({ type: 'variable' });

  it('starts tracking today when automatic payment is turned off', () => {
    const edit = resolveDraft(buildPlan({ commitments: [debit] }), {
      commitment: { ...debit, isAutoPay: false },
    });

    expect(edit.commitment.trackingStartDate).toBe('2027-01-09');
  });

  it('keeps a tracking date that the same edit sets', () => {
    const commitment = { ...debit, isAutoPay: false, trackingStartDate: '2027-01-05' };

    expect(
      resolveDraft(buildPlan({ commitments: [debit] }), { commitment }).commitment
        .trackingStartDate,
    ).toBe('2027-01-05');
  });

  it('writes a record only for a month whose amount changes', () => {
    const plan = buildPlan({
      occurrences: [buildOccurrence(electricity, '2027-02', { overrideAmountCents: 9_000 })],
    });
    const monthOverrides = { '2027-01': null, '2027-02': 9_000, '2027-03': 25_000 };

    expect(
      resolveDraft(plan, { commitment: electricity, monthOverrides }).occurrences,
    ).toMatchObject([{ month: '2027-03', overrideAmountCents: 25_000 }]);
  });

  it('leaves a paid month unchanged', () => {
    const plan = buildPlan({ occurrences: [buildPayment(electricity, '2027-01')] });

    expect(
      resolveDraft(plan, { commitment: electricity, monthOverrides: { '2027-01': 1 } }).occurrences,
    ).toEqual([]);
  });
});

describe('changeAmountFromMonth', () => {
  const rent = buildCommitment({ amountCents: 185_000 });

  it.each([
    ['2027-05', 185_000],
    ['2027-06', 195_000],
    ['2028-01', 195_000],
  ])('prices %s at %i after a change from June', (month, expectedCents) => {
    expect(getRegularAmountCents(changeAmountFromMonth(rent, 195_000, '2027-06'), month)).toBe(
      expectedCents,
    );
  });

  it('replaces the base amount from the start month', () => {
    expect(changeAmountFromMonth(rent, 195_000, '2027-01')).toMatchObject({
      amountCents: 195_000,
      amountChanges: [],
    });
  });
});
