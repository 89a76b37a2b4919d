import { listMonthItems, type TimelineItem } from '@/components/timeline/timelineItems';
import { buildCommitment, buildPlan, buildProfile } from '@/dev/fixtures/builders';

const commitments = [buildCommitment()];

function describeItems(items: TimelineItem[]) {
  return items.map(({ type, month }) => `${month} ${type}`);
}

describe('listMonthItems', () => {
  it('stops after the month that reaches minItemCount', () => {
    const items = listMonthItems(buildPlan({ commitments }), '2057-12', 3);

    expect(describeItems(items)).toEqual([
      '2057-12 header',
      '2057-12 occurrence',
      '2058-01 header',
      '2058-01 occurrence',
    ]);
  });

  it('ends with the locked card after the third month of a free user', () => {
    const items = listMonthItems(buildPlan({ commitments, isPremium: false }), '2027-03', 100);

    expect(describeItems(items)).toEqual([
      '2027-03 header',
      '2027-03 occurrence',
      '2027-04 lockedCard',
    ]);
  });

  it('ends at the last supported month', () => {
    const items = listMonthItems(buildPlan({ commitments }), '2199-12', 100);

    expect(describeItems(items)).toEqual(['2199-12 header', '2199-12 occurrence']);
  });

  it('marks a month at 100% whose total exceeds income', () => {
    const plan = buildPlan({
      profile: buildProfile({ monthlyIncomeCents: 100_000 }),
      commitments: [buildCommitment({ amountCents: 100_400 })],
    });

    expect(listMonthItems(plan, '2027-01', 1)).toContainEqual({
      type: 'overIncome',
      month: '2027-01',
      excessCents: 400,
    });
  });

  it('does not mark a month whose total equals income', () => {
    const plan = buildPlan({ profile: buildProfile({ monthlyIncomeCents: 10_000 }), commitments });

    expect(describeItems(listMonthItems(plan, '2027-01', 1))).toEqual([
      '2027-01 header',
      '2027-01 occurrence',
    ]);
  });

  it('marks the first month without an ended commitment', () => {
    const plan = buildPlan({ commitments: [buildCommitment({ endMonth: '2027-02' })] });

    const marks = listMonthItems(plan, '2027-01', 20).filter(({ type }) => type === 'endings');

    expect(describeItems(marks)).toEqual(['2027-03 endings']);
  });
});
