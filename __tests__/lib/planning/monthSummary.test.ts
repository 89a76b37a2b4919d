import {
  buildCommitment,
  buildOccurrence,
  buildPayment,
  buildPlan,
  buildProfile,
} from '@/dev/fixtures/builders';
import { getCategoryTotals, getMonthSummary, projectMonth } from '@/lib/planning/monthSummary';

import { buildHouseholdPlan } from '../../support/householdPlan';

describe('getMonthSummary', () => {
  it.each([
    ['2027-01', 506_238, 77, 'coral'],
    ['2027-02', 438_238, 67, 'yellow'],
    ['2027-04', 317_580, 48, 'green'],
  ])('sums the household in %s to %d cents', (month, committedCents, percent, band) => {
    expect(getMonthSummary(buildHouseholdPlan(), month)).toMatchObject({
      committedCents,
      percent,
      band,
    });
  });

  it('has no percent without income', () => {
    const plan = buildPlan({ commitments: [buildCommitment()] });

    expect(getMonthSummary(plan, '2027-01')).toMatchObject({
      committedCents: 10_000,
      percent: null,
      band: null,
    });
  });

  it.each([
    ['2027-11', 50],
    ['2027-12', 25],
  ])('divides %s by the income of that month', (month, expected) => {
    const profile = buildProfile({
      monthlyIncomeCents: 650_000,
      incomeOverrides: [{ month: '2027-12', amountCents: 1_300_000 }],
    });
    const plan = buildPlan({ profile, commitments: [buildCommitment({ amountCents: 325_000 })] });

    expect(getMonthSummary(plan, month).percent).toBe(expected);
  });

  it('counts a shifted occurrence in its own month', () => {
    const commitment = buildCommitment({
      type: 'oneoff',
      startMonth: '2027-07',
      dueDay: 31,
      shiftOnHoliday: true,
    });

    expect(
      getMonthSummary(buildPlan({ commitments: [commitment] }), '2027-07').committedCents,
    ).toBe(10_000);
  });
});

describe('projectMonth', () => {
  const commitment = buildCommitment();

  it('orders rows by their shifted due date', () => {
    const commitments = [
      buildCommitment({ name: 'Shifted to the 11th', dueDay: 9, shiftOnHoliday: true }),
      buildCommitment({ name: 'On the 10th', dueDay: 10 }),
    ];

    expect(projectMonth(buildPlan({ commitments }), '2027-01').occurrences).toMatchObject([
      { dueDate: '2027-01-10' },
      { dueDate: '2027-01-11' },
    ]);
  });

  it('sums what is still to pay', () => {
    expect(projectMonth(buildHouseholdPlan(), '2027-01').unpaidCents).toBe(309_248);
  });

  it('lists a skipped occurrence outside the total', () => {
    const plan = buildPlan({
      commitments: [commitment],
      occurrences: [buildOccurrence(commitment, '2027-01', { status: 'skipped' })],
    });

    expect(projectMonth(plan, '2027-01')).toMatchObject({
      committedCents: 0,
      occurrences: [{ status: 'skipped' }],
    });
  });

  it('is fully paid when nothing is pending', () => {
    const plan = buildPlan({
      commitments: [commitment],
      occurrences: [buildPayment(commitment, '2027-01')],
    });

    expect(projectMonth(plan, '2027-01').isFullyPaid).toBe(true);
  });

  it('is not fully paid when the month is empty', () => {
    expect(projectMonth(buildPlan(), '2027-01').isFullyPaid).toBe(false);
  });
});

describe('getCategoryTotals', () => {
  it('lists the categories of a month, largest first', () => {
    expect(getCategoryTotals(buildHouseholdPlan(), '2027-07')).toEqual([
      { category: 'housing', amountCents: 185_000 },
      { category: 'health', amountCents: 52_000 },
      { category: 'utilities', amountCents: 35_990 },
      { category: 'subscription', amountCents: 5_590 },
    ]);
  });
});
