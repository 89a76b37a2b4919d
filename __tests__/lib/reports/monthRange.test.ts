import { buildCommitment, buildPlan } from '@/dev/fixtures/builders';
import { clampRange, findRangeToLastInstallment } from '@/lib/reports/monthRange';

import { buildHouseholdPlan } from '../../support/householdPlan';

describe('clampRange', () => {
  it('keeps a range of past months', () => {
    expect(clampRange({ firstMonth: '2025-03', lastMonth: '2025-08' }).lastMonth).toBe('2025-08');
  });

  it('moves a lastMonth that precedes firstMonth', () => {
    expect(clampRange({ firstMonth: '2028-02', lastMonth: '2027-12' }).lastMonth).toBe('2028-02');
  });

  it('shortens 421 months to 420', () => {
    expect(clampRange({ firstMonth: '2027-01', lastMonth: '2062-01' }).lastMonth).toBe('2061-12');
  });
});

describe('findRangeToLastInstallment', () => {
  it('ignores a recurring commitment that ends later', () => {
    expect(findRangeToLastInstallment(buildHouseholdPlan())).toEqual({
      firstMonth: '2027-01',
      lastMonth: '2027-03',
    });
  });

  it('returns null when every installment is in the past', () => {
    const commitments = [buildCommitment({ type: 'installment', startMonth: '2026-01' })];

    expect(findRangeToLastInstallment(buildPlan({ commitments }))).toBeNull();
  });

  it('stops at 420 months', () => {
    const commitments = [
      buildCommitment({ type: 'installment', startMonth: '2027-06', installmentCount: 420 }),
    ];

    expect(findRangeToLastInstallment(buildPlan({ commitments }))?.lastMonth).toBe('2061-12');
  });
});
