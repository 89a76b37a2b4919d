import { buildCommitment, buildPayment, buildPlan } from '@/dev/fixtures/builders';
import {
  getCardInstallmentCents,
  getInstallmentDebtCents,
  getInstallmentProgress,
} from '@/lib/planning/installments';

import { buildHouseholdPlan } from '../../support/householdPlan';

describe('getInstallmentProgress', () => {
  const car = buildCommitment({
    type: 'installment',
    amountCents: 89_000,
    installmentCount: 24,
    firstInstallmentNo: 22,
  });

  it('counts the installments before the first tracked one as paid', () => {
    expect(getInstallmentProgress(buildPlan(), car)).toEqual({
      paidCount: 21,
      totalCount: 24,
      remainingCents: 267_000,
      lastMonth: '2027-03',
    });
  });

  it('counts an installment that was paid ahead', () => {
    const plan = buildPlan({ occurrences: [buildPayment(car, '2027-03')] });

    expect(getInstallmentProgress(plan, car)).toMatchObject({
      paidCount: 22,
      remainingCents: 178_000,
    });
  });

  it('is null for a recurring commitment with an end', () => {
    expect(
      getInstallmentProgress(buildPlan(), buildCommitment({ endMonth: '2027-06' })),
    ).toBeNull();
  });
});

describe('getInstallmentDebtCents', () => {
  it('sums what is left of every installment commitment', () => {
    expect(getInstallmentDebtCents(buildHouseholdPlan())).toBe(330_316);
  });
});

describe('getCardInstallmentCents', () => {
  it('sums only installments in the card category', () => {
    expect(getCardInstallmentCents(buildHouseholdPlan(), '2027-01')).toBe(31_658);
  });
});
