import { buildCommitment, buildOccurrence, buildPayment, buildPlan } from '@/dev/fixtures/builders';
import { listMonths } from '@/lib/planning/month';
import { projectOccurrence } from '@/lib/planning/projection';
import type { Commitment, Occurrence } from '@/lib/planning/records';

/** Projects December 2026 through December 2028. */
function projectCommitment(commitment: Commitment, occurrences: Occurrence[] = []) {
  const plan = buildPlan({ commitments: [commitment], occurrences });
  return listMonths('2026-12', '2028-12').flatMap(
    (month) => projectOccurrence(plan, commitment, month) ?? [],
  );
}

describe('schedule', () => {
  function listScheduledMonths(fields: Partial<Commitment>) {
    return projectCommitment(buildCommitment(fields)).map(({ month }) => month);
  }

  it('runs a recurring commitment from startMonth through endMonth', () => {
    expect(listScheduledMonths({ endMonth: '2027-03' })).toEqual(['2027-01', '2027-02', '2027-03']);
  });

  it('has no end without an endMonth', () => {
    expect(projectOccurrence(buildPlan(), buildCommitment(), '2127-01')?.dueDate).toBe(
      '2127-01-10',
    );
  });

  it('has one occurrence for a one-off', () => {
    expect(listScheduledMonths({ type: 'oneoff', startMonth: '2027-05' })).toEqual(['2027-05']);
  });

  it('repeats every intervalMonths', () => {
    expect(listScheduledMonths({ startMonth: '2027-03', intervalMonths: 12 })).toEqual([
      '2027-03',
      '2028-03',
    ]);
  });

  it('has one occurrence when the first installment is the last', () => {
    const commitment = buildCommitment({
      type: 'installment',
      installmentCount: 12,
      firstInstallmentNo: 12,
    });

    expect(projectCommitment(commitment)).toMatchObject([{ installmentNo: 12 }]);
  });

  it('stops installments at the endMonth of a payoff', () => {
    expect(listScheduledMonths({ type: 'installment', endMonth: '2027-02' })).toEqual([
      '2027-01',
      '2027-02',
    ]);
  });
});

describe('amount', () => {
  function listAmounts(commitment: Commitment, occurrences?: Occurrence[]) {
    return projectCommitment(commitment, occurrences).map(({ amountCents }) => amountCents);
  }

  it('adds the remainder to installment number 1', () => {
    const commitment = buildCommitment({
      type: 'installment',
      installmentCount: 3,
      amountCents: 3_333,
      remainderCents: 1,
    });

    expect(listAmounts(commitment)).toEqual([3_334, 3_333, 3_333]);
  });

  it('applies a price change from its month on', () => {
    const rent = buildCommitment({
      amountCents: 185_000,
      startMonth: '2027-05',
      endMonth: '2027-07',
      amountChanges: [{ month: '2027-06', amountCents: 195_000 }],
    });

    expect(listAmounts(rent)).toEqual([185_000, 195_000, 195_000]);
  });

  it('applies an override of zero to its month only', () => {
    const commitment = buildCommitment({ type: 'variable', endMonth: '2027-03' });
    const override = buildOccurrence(commitment, '2027-02', { overrideAmountCents: 0 });

    expect(listAmounts(commitment, [override])).toEqual([10_000, 0, 10_000]);
  });

  it('is an estimate until a variable month has its own amount', () => {
    const commitment = buildCommitment({ type: 'variable', endMonth: '2027-02' });
    const override = buildOccurrence(commitment, '2027-02', { overrideAmountCents: 25_000 });

    expect(projectCommitment(commitment, [override])).toMatchObject([
      { isEstimate: true },
      { isEstimate: false },
    ]);
  });

  it('stays as paid after the amount changes', () => {
    const rent = buildCommitment({ amountCents: 100_000, endMonth: '2027-03' });
    const payments = [buildPayment(rent, '2027-01'), buildPayment(rent, '2027-02')];

    expect(listAmounts({ ...rent, amountCents: 110_000 }, payments)).toEqual([
      100_000, 100_000, 110_000,
    ]);
  });
});

describe('a paid occurrence', () => {
  const commitment = buildCommitment({ dueDay: 15, endMonth: '2027-02' });
  const payments = [buildPayment(commitment, '2027-01')];

  it('keeps its due date after dueDay changes', () => {
    expect(projectCommitment({ ...commitment, dueDay: 5 }, payments)).toMatchObject([
      { dueDate: '2027-01-15' },
      { dueDate: '2027-02-05' },
    ]);
  });

  it('stays after the schedule leaves its month', () => {
    expect(projectCommitment({ ...commitment, startMonth: '2027-02' }, payments)).toMatchObject([
      { month: '2027-01' },
      { month: '2027-02' },
    ]);
  });
});

describe('status on 2027-01-09', () => {
  it.each([
    [
      'overdue when pending and due yesterday',
      { dueDay: 8 },
      null,
      { status: 'pending', isOverdue: true },
    ],
    ['not overdue when due today', { dueDay: 9 }, null, { status: 'pending', isOverdue: false }],
    [
      'paid when due before trackingStartDate',
      { dueDay: 8, trackingStartDate: '2027-01-09' },
      null,
      { status: 'paid' },
    ],
    [
      'pending when marked unpaid before trackingStartDate',
      { dueDay: 8, trackingStartDate: '2027-01-09' },
      'pending',
      { status: 'pending' },
    ],
    [
      'paid after the due date of an automatic payment',
      { dueDay: 8, isAutoPay: true },
      null,
      { status: 'paid' },
    ],
    [
      'pending on the due date of an automatic payment',
      { dueDay: 9, isAutoPay: true },
      null,
      { status: 'pending' },
    ],
    [
      'overdue when an automatic payment is marked unpaid',
      { dueDay: 8, isAutoPay: true },
      'pending',
      { isOverdue: true },
    ],
    [
      'never overdue when skipped',
      { dueDay: 8 },
      'skipped',
      { status: 'skipped', isOverdue: false },
    ],
    [
      'pending when a skipped month became an installment',
      { type: 'installment' },
      'skipped',
      { status: 'pending' },
    ],
  ] as const)('is %s', (_, fields, status, expected) => {
    const commitment = buildCommitment(fields);

    const [january] = projectCommitment(commitment, [
      buildOccurrence(commitment, '2027-01', { status }),
    ]);

    expect(january).toMatchObject(expected);
  });
});
