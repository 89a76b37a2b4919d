import { buildCommitment, buildPlan, buildProfile } from '@/dev/fixtures/builders';
import type { Plan } from '@/lib/planning/plan';
import { buildSummary, buildSummaryText } from '@/lib/reports/summary';

import { buildHouseholdPlan } from '../../support/householdPlan';
import { EN_LOCALE, PT_BR_LOCALE } from '../../support/reports';

function buildLines(plan: Plan, { isPercentOnly = false, locale = EN_LOCALE } = {}) {
  return buildSummaryText(
    buildSummary(plan, { monthCount: 3, isPercentOnly }, locale),
    locale,
  ).split('\n');
}

describe('buildSummaryText', () => {
  const planWithoutFebruaryIncome = buildPlan({
    profile: buildProfile({
      monthlyIncomeCents: 100_000,
      incomeOverrides: [{ month: '2027-02', amountCents: 0 }],
    }),
    commitments: [buildCommitment()],
  });

  it('writes one line for each month', () => {
    expect(buildLines(buildHouseholdPlan())).toEqual([
      'My next 3\u00a0months',
      'January to March 2027',
      '',
      '• January: R$5,062.38 (77% of income)',
      '• February: R$4,382.38 (67% of income)',
      '• March: R$4,065.80 (62% of income)',
      '',
      'Planned with Folga',
    ]);
  });

  it('writes a line in Portuguese', () => {
    expect(buildLines(buildHouseholdPlan(), { locale: PT_BR_LOCALE })).toContain(
      '• Março: R$\u00a04.065,80 (62% da renda)',
    );
  });

  it('writes only the total of a month without income', () => {
    expect(buildLines(planWithoutFebruaryIncome)).toContain('• February: R$100.00');
  });

  it('omits every amount when isPercentOnly is set, even in a month without income', () => {
    expect(buildLines(planWithoutFebruaryIncome, { isPercentOnly: true }).slice(3, 6)).toEqual([
      '• January: 10% of income',
      '• February: No income',
      '• March: 10% of income',
    ]);
  });
});
