import { buildCommitment, buildOccurrence, buildPlan, buildProfile } from '@/dev/fixtures/builders';
import type { Plan } from '@/lib/planning/plan';
import { buildMonthTables } from '@/lib/reports/pdf/monthTables';

import { buildHouseholdPlan } from '../../../support/householdPlan';
import { EN_LOCALE, findTextsByClass, projectMonths } from '../../../support/reports';

function buildHtml(plan: Plan, monthCount = 1) {
  return buildMonthTables(projectMonths(plan, monthCount), EN_LOCALE);
}

describe('buildMonthTables', () => {
  it('ends each month with its total', () => {
    expect(findTextsByClass(buildHtml(buildHouseholdPlan(), 4), 'total-amount')).toEqual([
      'R$5,062.38',
      'R$4,382.38',
      'R$4,065.80',
      'R$3,175.80',
    ]);
  });

  it('names the band beside the percent', () => {
    expect(findTextsByClass(buildHtml(buildHouseholdPlan()), 'badge coral')).toEqual([
      '77% of income · Tight',
    ]);
  });

  it('numbers an installment', () => {
    expect(findTextsByClass(buildHtml(buildHouseholdPlan()), 'type')).toContain(
      'Installment 22/24',
    );
  });

  it('marks an estimate', () => {
    expect(findTextsByClass(buildHtml(buildHouseholdPlan()), 'amount')).toContain('≈ R$240.00');
  });

  it('excludes a skipped occurrence from the total', () => {
    const commitments = [buildCommitment(), buildCommitment({ name: 'Gym', amountCents: 8_000 })];
    const occurrences = [buildOccurrence(commitments[0], '2027-01', { status: 'skipped' })];

    expect(
      findTextsByClass(buildHtml(buildPlan({ commitments, occurrences })), 'total-amount'),
    ).toEqual(['R$80.00']);
  });

  it('states by how much a month exceeds the income', () => {
    const profile = buildProfile({ monthlyIncomeCents: 9_600 });

    expect(buildHtml(buildPlan({ profile, commitments: [buildCommitment()] }))).toContain(
      'Income R$96.00 · Over by R$4.00',
    );
  });

  it('escapes markup in a name', () => {
    const html = buildHtml(buildPlan({ commitments: [buildCommitment({ name: '<b>x</b>' })] }));

    expect(findTextsByClass(html, 'name')).toEqual(['Commitment', '&lt;b&gt;x&lt;/b&gt;']);
  });

  it('says that an empty month has nothing due', () => {
    expect(buildHtml(buildPlan())).toContain('Nothing due this month.');
  });

  describe('with a month longer than a page', () => {
    const plan = buildPlan({ commitments: Array(37).fill(buildCommitment()) });

    it('repeats the heading', () => {
      expect(buildHtml(plan).match(/January 2027[^<]*/g)).toEqual([
        'January 2027',
        'January 2027 (continued)',
      ]);
    });

    it('writes every row', () => {
      expect(buildHtml(plan).match(/>Bill</g)).toHaveLength(37);
    });

    it('writes the total once', () => {
      expect(findTextsByClass(buildHtml(plan), 'total-amount')).toEqual(['R$3,700.00']);
    });
  });
});
