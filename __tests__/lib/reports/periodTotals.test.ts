import { buildProfile } from '@/dev/fixtures/builders';
import { createMonthSummary } from '@/lib/planning/monthSummary';
import { getPeriodTotals } from '@/lib/reports/periodTotals';

describe('getPeriodTotals', () => {
  const january = createMonthSummary(
    buildProfile({ monthlyIncomeCents: 100_000 }),
    '2027-01',
    90_000,
  );
  const february = createMonthSummary(
    buildProfile({ monthlyIncomeCents: 300_000 }),
    '2027-02',
    110_000,
  );
  const marchWithoutIncome = createMonthSummary(buildProfile(), '2027-03', 100_002);
  const quarter = [january, february, marchWithoutIncome];

  it('sums every month', () => {
    expect(getPeriodTotals(quarter).committedCents).toBe(300_002);
  });

  it('rounds the average to the nearest cent', () => {
    expect(getPeriodTotals(quarter).averageCents).toBe(100_001);
  });

  it('finds the month with the largest total', () => {
    expect(getPeriodTotals(quarter).highestMonth.month).toBe('2027-02');
  });

  it('weights the percent by income', () => {
    expect(getPeriodTotals([january, february]).percent).toBe(50);
  });

  it('excludes a month without income from the percent', () => {
    expect(getPeriodTotals([january, marchWithoutIncome]).percent).toBe(90);
  });

  it('has no percent when no month has an income', () => {
    expect(getPeriodTotals([marchWithoutIncome]).percent).toBeNull();
  });
});
