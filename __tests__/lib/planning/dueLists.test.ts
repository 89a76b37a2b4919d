import { buildCommitment, buildOccurrence, buildPlan } from '@/dev/fixtures/builders';
import { generateRecords } from '@/dev/fixtures/generated';
import { listNextDueOccurrences, listOverdueOccurrences } from '@/lib/planning/dueLists';
import type { ProjectedOccurrence } from '@/lib/planning/projection';

import { buildHouseholdPlan } from '../../support/householdPlan';

const shiftedIntoAugust = buildCommitment({
  type: 'oneoff',
  startMonth: '2027-07',
  dueDay: 31,
  shiftOnHoliday: true,
});

function getDueDates(occurrences: ProjectedOccurrence[]) {
  return occurrences.map(({ dueDate }) => dueDate);
}

describe('listNextDueOccurrences', () => {
  it('lists five pending occurrences from today', () => {
    expect(getDueDates(listNextDueOccurrences(buildHouseholdPlan()))).toEqual([
      '2027-01-11',
      '2027-01-12',
      '2027-01-15',
      '2027-01-20',
      '2027-01-25',
    ]);
  });

  it('includes last month’s occurrence when it is shifted into this month', () => {
    const plan = buildPlan({ commitments: [shiftedIntoAugust], today: '2027-08-01' });

    expect(listNextDueOccurrences(plan)).toMatchObject([
      { month: '2027-07', dueDate: '2027-08-02' },
    ]);
  });

  it('puts next month’s occurrence before five that are shifted past it', () => {
    const shifted = ['A', 'B', 'C', 'D', 'E'].map((id) => ({ ...shiftedIntoAugust, id }));
    const commitments = [...shifted, buildCommitment({ startMonth: '2027-08', dueDay: 1 })];

    expect(listNextDueOccurrences(buildPlan({ commitments, today: '2027-07-20' }))[0].dueDate).toBe(
      '2027-08-01',
    );
  });

  it('reaches a commitment that is years away', () => {
    const plan = buildPlan({
      commitments: [buildCommitment({ type: 'oneoff', startMonth: '2040-06' })],
    });

    expect(getDueDates(listNextDueOccurrences(plan))).toEqual(['2040-06-10']);
  });

  it('stops at the third month for a free user', () => {
    const plan = buildPlan({ commitments: [buildCommitment()], isPremium: false });

    expect(getDueDates(listNextDueOccurrences(plan))).toEqual([
      '2027-01-10',
      '2027-02-10',
      '2027-03-10',
    ]);
  });
});

describe('listOverdueOccurrences', () => {
  it('lists unpaid months, oldest first', () => {
    const plan = buildPlan({ commitments: [buildCommitment()], today: '2027-03-10' });

    expect(getDueDates(listOverdueOccurrences(plan))).toEqual(['2027-01-10', '2027-02-10']);
  });

  it('leaves out last month’s occurrence until its shifted date has passed', () => {
    expect(
      listOverdueOccurrences(buildPlan({ commitments: [shiftedIntoAugust], today: '2027-08-01' })),
    ).toEqual([]);
  });

  it('lists only the untracked month that was marked unpaid', () => {
    const mortgage = buildCommitment({ startMonth: '2020-01' });
    const plan = buildPlan({
      commitments: [mortgage],
      occurrences: [buildOccurrence(mortgage, '2024-06', { status: 'pending' })],
    });

    expect(getDueDates(listOverdueOccurrences(plan))).toEqual(['2024-06-10']);
  });

  it('leaves out commitments that a lapse made read-only', () => {
    const { commitments } = generateRecords('2027-01', 18, 0);
    const dueYesterday = commitments.map((commitment) => ({ ...commitment, dueDay: 8 }));

    expect(
      listOverdueOccurrences(buildPlan({ commitments: dueYesterday, isPremium: false })),
    ).toHaveLength(15);
  });
});
