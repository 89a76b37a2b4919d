import { buildCommitment, buildPlan, buildProfile } from '@/dev/fixtures/builders';
import type { Plan } from '@/lib/planning/plan';
import { buildChart } from '@/lib/reports/pdf/chart';

import { buildHouseholdPlan } from '../../../support/householdPlan';
import { EN_LOCALE, findTextsByClass, projectMonths } from '../../../support/reports';

function buildHtml(plan: Plan, monthCount: number) {
  return buildChart(projectMonths(plan, monthCount), EN_LOCALE);
}

describe('buildChart', () => {
  it('fills each bar with the colour of its band', () => {
    expect(buildHtml(buildHouseholdPlan(), 4).match(/(?<=fill=")#\w+/g)).toEqual([
      '#FF7F5C',
      '#FBBF24',
      '#FBBF24',
      '#10B981',
    ]);
  });

  it('labels every bar of 12 months', () => {
    expect(findTextsByClass(buildHtml(buildHouseholdPlan(), 12), 'value').join(' ')).toBe(
      '77% 67% 62% 48% 48% 48% 42% 42% 42% 42% 42% 42%',
    );
  });

  it('labels only the tallest bar of 420 months', () => {
    expect(findTextsByClass(buildHtml(buildHouseholdPlan(), 420), 'value')).toEqual(['77%']);
  });

  it.each([
    [1, 'Jan 2027'],
    [3, 'Jan 2027 Feb Mar'],
    [24, 'Jan 2027 Apr Jul Oct Jan 2028 Apr Jul Oct'],
    [60, '2027 2028 2029 2030 2031'],
    [420, '2030 2035 2040 2045 2050 2055 2060'],
  ])('labels the axis of %i months "%s"', (monthCount, expected) => {
    expect(findTextsByClass(buildHtml(buildHouseholdPlan(), monthCount), 'period').join(' ')).toBe(
      expected,
    );
  });

  it('marks the top of the axis when a bar is clipped', () => {
    const plan = buildPlan({
      profile: buildProfile({ monthlyIncomeCents: 2_000 }),
      commitments: [buildCommitment()],
    });

    expect(findTextsByClass(buildHtml(plan, 1), 'tick').at(-1)).toBe('200%+');
  });

  it('plots amounts when no month has an income', () => {
    const plan = buildPlan({ commitments: [buildCommitment({ amountCents: 506_238 })] });

    expect(findTextsByClass(buildHtml(plan, 3), 'tick')).toEqual(['0', '2,000', '4,000', '6,000']);
  });

  it('has finite coordinates when every total is zero', () => {
    expect(buildHtml(buildPlan(), 3)).not.toMatch(/NaN|Infinity/);
  });
});
