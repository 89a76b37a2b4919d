import { buildCommitment, buildPlan } from '@/dev/fixtures/builders';
import { canAddCommitment, isMonthVisible } from '@/lib/planning/plan';

function buildCommitments(commitmentCount: number) {
  return Array.from({ length: commitmentCount }, (_, index) =>
    buildCommitment({ id: `bill-${index + 1}`, createdAt: index + 1 }),
  );
}

describe('canAddCommitment', () => {
  it.each([
    [14, false, true],
    [15, false, false],
    [15, true, true],
  ])(
    'with %d active commitments when isPremium is %s is %s',
    (commitmentCount, isPremium, expected) => {
      expect(
        canAddCommitment(buildPlan({ commitments: buildCommitments(commitmentCount), isPremium })),
      ).toBe(expected);
    },
  );

  it('does not count a finished commitment', () => {
    const commitments = [
      ...buildCommitments(14),
      buildCommitment({ type: 'oneoff', startMonth: '2026-12' }),
    ];

    expect(canAddCommitment(buildPlan({ commitments, isPremium: false }))).toBe(true);
  });
});

describe('createPlan', () => {
  it('makes all but the 15 oldest commitments read-only for a free user', () => {
    const plan = buildPlan({ commitments: buildCommitments(17).reverse(), isPremium: false });

    expect([...plan.readOnlyCommitmentIds]).toEqual(['bill-16', 'bill-17']);
  });
});

describe('isMonthVisible for a free user in January 2027', () => {
  it.each([
    ['2020-01', true],
    ['2027-03', true],
    ['2027-04', false],
  ])('for %s is %s', (month, expected) => {
    expect(isMonthVisible(buildPlan({ isPremium: false }), month)).toBe(expected);
  });
});
