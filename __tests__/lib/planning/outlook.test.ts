import { buildCommitment, buildPlan, buildProfile } from '@/dev/fixtures/builders';
import { findNextEndingCommitment, findNextOverIncomeMonth } from '@/lib/planning/outlook';

import { buildHouseholdPlan } from '../../support/householdPlan';

describe('findNextEndingCommitment', () => {
  it('passes over a one-off for the next monthly commitment to end', () => {
    expect(findNextEndingCommitment(buildHouseholdPlan())).toMatchObject({
      commitment: { name: 'Phone' },
      lastMonth: '2027-02',
      freedCents: 31_658,
    });
  });

  it('frees the price that is in force in the last month', () => {
    const commitment = buildCommitment({
      endMonth: '2027-06',
      amountChanges: [{ month: '2027-04', amountCents: 12_000 }],
    });

    expect(findNextEndingCommitment(buildPlan({ commitments: [commitment] }))?.freedCents).toBe(
      12_000,
    );
  });

  it('is null when the only end is in the past', () => {
    const plan = buildPlan({
      commitments: [buildCommitment({ endMonth: '2027-02' })],
      today: '2027-03-01',
    });

    expect(findNextEndingCommitment(plan)).toBeNull();
  });
});

describe('findNextOverIncomeMonth', () => {
  const inputs = {
    profile: buildProfile({ monthlyIncomeCents: 100_000 }),
    commitments: [buildCommitment({ type: 'oneoff', startMonth: '2027-04', amountCents: 120_000 })],
  };

  it('finds the first coming month over 100%', () => {
    expect(findNextOverIncomeMonth(buildPlan(inputs))).toMatchObject({
      month: '2027-04',
      percent: 120,
    });
  });

  it('reveals no month beyond the third to a free user', () => {
    expect(findNextOverIncomeMonth(buildPlan({ ...inputs, isPremium: false }))).toBeNull();
  });
});
