import { buildCommitment, buildPlan } from '@/dev/fixtures/builders';
import { createRange } from '@/lib/reports/monthRange';
import { measureReport, projectInBatches } from '@/lib/reports/reportRows';

function buildPlanWithRows(rowsPerMonth: number) {
  return buildPlan({ commitments: Array(rowsPerMonth).fill(buildCommitment()) });
}

describe('measureReport', () => {
  it('accepts exactly 5,000 rows', () => {
    expect(measureReport(buildPlanWithRows(500), createRange('2027-01', 10))).toEqual({
      isOverPdfLimit: false,
      rowCount: 5_000,
    });
  });

  it('names the last month that fits a PDF', () => {
    expect(measureReport(buildPlanWithRows(500), createRange('2027-01', 420))).toEqual({
      isOverPdfLimit: true,
      lastPdfMonth: '2027-10',
    });
  });

  it('names no month when the first one exceeds the limit', () => {
    expect(measureReport(buildPlanWithRows(5_001), createRange('2027-01', 3))).toEqual({
      isOverPdfLimit: true,
      lastPdfMonth: null,
    });
  });
});

describe('projectInBatches', () => {
  it('ends a batch with the month that reaches 1,000 rows', () => {
    const batches = [...projectInBatches(buildPlanWithRows(600), createRange('2027-01', 5))];

    expect(batches.map((batch) => batch.map(({ month }) => month))).toEqual([
      ['2027-01', '2027-02'],
      ['2027-03', '2027-04'],
      ['2027-05'],
    ]);
  });
});
