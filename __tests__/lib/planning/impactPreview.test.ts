import { buildCommitment, buildPayment, buildPlan, buildProfile } from '@/dev/fixtures/builders';
import { getImpactPreview, type ImpactPreview } from '@/lib/planning/impactPreview';

import { buildHouseholdPlan } from '../../support/householdPlan';

const SOFA = buildCommitment({
  name: 'Sofa',
  type: 'installment',
  installmentCount: 10,
  amountCents: 54_990,
  startMonth: '2027-02',
});
const BILL = buildCommitment();

function listTotals({ months }: ImpactPreview) {
  return months.map(({ before, after }) => [
    after.month,
    before.committedCents,
    after.committedCents,
  ]);
}

describe('getImpactPreview', () => {
  it('compares the percent of the first three affected months', () => {
    const { months } = getImpactPreview(buildHouseholdPlan(), { commitment: SOFA });

    expect(months.map(({ before, after }) => [after.month, before.percent, after.percent])).toEqual(
      [
        ['2027-02', 67, 75],
        ['2027-03', 62, 71],
        ['2027-04', 48, 57],
      ],
    );
  });

  it('names the first month that moves to a worse band', () => {
    const { firstWorseMonth } = getImpactPreview(buildHouseholdPlan(), { commitment: SOFA });

    expect(firstWorseMonth?.after).toMatchObject({ month: '2027-02', band: 'coral' });
  });

  describe('with a tight month after the first three', () => {
    const inputs = {
      profile: buildProfile({ monthlyIncomeCents: 100_000 }),
      commitments: [
        buildCommitment({
          name: 'Tax',
          type: 'oneoff',
          amountCents: 45_000,
          startMonth: '2027-09',
        }),
      ],
    };

    it('finds it for a premium user', () => {
      expect(
        getImpactPreview(buildPlan(inputs), { commitment: BILL }).firstWorseMonth?.after.month,
      ).toBe('2027-09');
    });

    it('does not reveal it to a free user', () => {
      expect(
        getImpactPreview(buildPlan({ ...inputs, isPremium: false }), { commitment: BILL })
          .firstWorseMonth,
      ).toBeNull();
    });
  });

  it('stops at the last month of the free tier', () => {
    expect(
      listTotals(getImpactPreview(buildPlan({ isPremium: false }), { commitment: SOFA })),
    ).toEqual([
      ['2027-02', 0, 54_990],
      ['2027-03', 0, 54_990],
    ]);
  });

  it('is empty for an edit that changes no amount', () => {
    expect(
      getImpactPreview(buildPlan({ commitments: [BILL] }), { commitment: { ...BILL, dueDay: 20 } })
        .months,
    ).toEqual([]);
  });

  it('leaves a paid month out of a price change', () => {
    const plan = buildPlan({ commitments: [BILL], occurrences: [buildPayment(BILL, '2027-01')] });

    expect(
      listTotals(getImpactPreview(plan, { commitment: { ...BILL, amountCents: 8_000 } }))[0],
    ).toEqual(['2027-02', 10_000, 8_000]);
  });

  it('includes a month amount that is not saved yet', () => {
    const draft = { commitment: BILL, monthOverrides: { '2027-03': 15_000 } };

    expect(listTotals(getImpactPreview(buildPlan({ commitments: [BILL] }), draft))).toEqual([
      ['2027-03', 10_000, 15_000],
    ]);
  });
});
