import { buildCommitment, buildPayment, buildPlan } from '@/dev/fixtures/builders';
import { canEndNow, mayOweCurrentMonth, resolveEnding } from '@/lib/planning/ending';

const SUBSCRIPTION = buildCommitment({ startMonth: '2026-10' });
const LOAN = buildCommitment({ type: 'installment', installmentCount: 3 });

describe('canEndNow', () => {
  it.each([
    ['a running subscription', true, SUBSCRIPTION],
    ['a running loan', true, LOAN],
    ['a commitment that has not started', false, buildCommitment({ startMonth: '2027-02' })],
    ['a commitment in its last month', false, buildCommitment({ endMonth: '2027-01' })],
    ['a loan whose payoff is due next month', false, { ...LOAN, endMonth: '2027-02' }],
    ['a one-off', false, buildCommitment({ type: 'oneoff' })],
  ])('for %s is %s', (_, expected, commitment) => {
    expect(canEndNow(buildPlan(), commitment)).toBe(expected);
  });

  it('is false for a loan whose installments are all paid in advance', () => {
    const occurrences = ['2027-01', '2027-02', '2027-03'].map((month) => buildPayment(LOAN, month));

    expect(canEndNow(buildPlan({ occurrences }), LOAN)).toBe(false);
  });
});

describe('mayOweCurrentMonth', () => {
  it('is true while this month is pending', () => {
    expect(mayOweCurrentMonth(buildPlan(), SUBSCRIPTION)).toBe(true);
  });

  it('is false once this month was paid automatically', () => {
    expect(mayOweCurrentMonth(buildPlan(), { ...SUBSCRIPTION, dueDay: 5, isAutoPay: true })).toBe(
      false,
    );
  });

  it('is false between two occurrences', () => {
    expect(mayOweCurrentMonth(buildPlan(), { ...SUBSCRIPTION, intervalMonths: 12 })).toBe(false);
  });
});

describe('resolveEnding', () => {
  it('ends in the current month when it is still owed', () => {
    expect(
      resolveEnding(buildPlan(), SUBSCRIPTION, { isCurrentMonthOwed: true }).commitment.endMonth,
    ).toBe('2027-01');
  });

  it('ends in the previous month when the current one is not owed', () => {
    expect(
      resolveEnding(buildPlan(), SUBSCRIPTION, { isCurrentMonthOwed: false }).commitment.endMonth,
    ).toBe('2026-12');
  });

  it('keeps a current month that is paid', () => {
    const plan = buildPlan({ occurrences: [buildPayment(SUBSCRIPTION, '2027-01')] });

    expect(
      resolveEnding(plan, SUBSCRIPTION, { isCurrentMonthOwed: false }).commitment.endMonth,
    ).toBe('2027-01');
  });

  it('skips the first month when it is not owed', () => {
    expect(
      resolveEnding(buildPlan(), buildCommitment(), { isCurrentMonthOwed: false }),
    ).toMatchObject({
      commitment: { endMonth: '2027-01' },
      occurrences: [{ month: '2027-01', status: 'skipped' }],
    });
  });

  it('puts a payoff on the first unpaid installment', () => {
    const plan = buildPlan({ occurrences: [buildPayment(LOAN, '2027-01')] });

    expect(resolveEnding(plan, LOAN, { payoffCents: 19_000 })).toMatchObject({
      commitment: { endMonth: '2027-02' },
      occurrences: [{ month: '2027-02', overrideAmountCents: 19_000 }],
    });
  });

  it('leaves an overdue installment of an earlier month out of a payoff', () => {
    const lateLoan = { ...LOAN, startMonth: '2026-12', trackingStartDate: '2026-12-01' };

    expect(resolveEnding(buildPlan(), lateLoan, { payoffCents: 19_000 }).commitment.endMonth).toBe(
      '2027-01',
    );
  });
});
