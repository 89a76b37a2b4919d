import { buildCommitment, buildPayment, buildPlan, buildProfile } from '@/dev/fixtures/builders';
import { memoizeByMonth } from '@/lib/planning/monthCache';

const commitment = buildCommitment();
const commitments = [commitment];

function countComputations(changes: Parameters<typeof buildPlan>[0]) {
  const computeResult = jest.fn();
  const getResult = memoizeByMonth(computeResult);
  getResult(buildPlan({ commitments }), '2027-01');
  getResult(buildPlan({ commitments, ...changes }), '2027-01');
  return computeResult.mock.calls.length;
}

describe('memoizeByMonth', () => {
  it('keeps a result when another month is paid', () => {
    expect(countComputations({ occurrences: [buildPayment(commitment, '2027-02')] })).toBe(1);
  });

  it.each([
    ['the month’s records', { occurrences: [buildPayment(commitment, '2027-01')] }],
    ['commitments', { commitments: [] }],
    ['profile', { profile: buildProfile({ monthlyIncomeCents: 1 }) }],
    ['holidayDates', { holidayDates: new Set<string>() }],
    ['today', { today: '2027-01-10' }],
    ['isPremium', { isPremium: false }],
  ])('computes again after a change of %s', (_, changes) => {
    expect(countComputations(changes)).toBe(2);
  });
});
