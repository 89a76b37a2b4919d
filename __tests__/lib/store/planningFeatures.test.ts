import { buildCommitment, buildOccurrence, buildProfile } from '@/dev/fixtures/builders';
import type { Commitment, RecordSet } from '@/lib/planning/records';

import { createUpdatedStore } from '../../support/deferredUpdates';

const profile = buildProfile({ monthlyIncomeCents: 400_000 });
const rent = buildCommitment({
  name: 'Rent',
  amountCents: 100_000,
  dueDay: 20,
  startMonth: '2026-12',
});

const changeRent = (changes: Partial<Commitment>) => ({ commitments: [{ ...rent, ...changes }] });

interface FeatureCase {
  feature: string;
  records: Partial<RecordSet>;
  /** The month and the amount of the first two reminders. */
  expectedReminders: string[];
  expectedWidget: object;
}

const FEATURE_CASES: FeatureCase[] = [
  {
    feature: 'an interval of 3 months',
    records: changeRent({ intervalMonths: 3 }),
    expectedReminders: ['2027-03 R$1,000.00', '2027-06 R$1,000.00'],
    expectedWidget: { headline: '0%', nextDue: { date: 'Mar 20' } },
  },
  {
    feature: 'a price change',
    records: changeRent({
      amountChanges: [
        { month: '2027-01', amountCents: 120_000 },
        { month: '2027-02', amountCents: 130_000 },
      ],
    }),
    expectedReminders: ['2027-01 R$1,200.00', '2027-02 R$1,300.00'],
    expectedWidget: { headline: '30%', nextDue: { amount: 'R$1,200.00' } },
  },
  {
    feature: 'a skipped month',
    records: { occurrences: [buildOccurrence(rent, '2027-01', { status: 'skipped' })] },
    expectedReminders: ['2027-02 R$1,000.00', '2027-03 R$1,000.00'],
    expectedWidget: { detail: 'R$0.00', nextDue: { date: 'Feb 20' } },
  },
  {
    feature: 'an ended commitment',
    records: changeRent({ endMonth: '2026-12' }),
    expectedReminders: [],
    expectedWidget: { detail: 'R$0.00', nextDue: { name: 'Nothing due' } },
  },
  {
    feature: 'an automatic payment whose date has passed',
    records: changeRent({ isAutoPay: true, dueDay: 5 }),
    expectedReminders: ['2027-02 R$1,000.00', '2027-03 R$1,000.00'],
    expectedWidget: { mood: 'celebrating', headline: '25%', nextDue: { date: 'Feb 5' } },
  },
  {
    feature: 'an income for one month',
    records: {
      profiles: [{ ...profile, incomeOverrides: [{ month: '2027-01', amountCents: 800_000 }] }],
    },
    expectedReminders: ['2027-01 R$1,000.00', '2027-02 R$1,000.00'],
    expectedWidget: { headline: '12%', band: 'green' },
  },
  {
    feature: 'an income change',
    records: {
      profiles: [{ ...profile, incomeChanges: [{ month: '2026-12', amountCents: 200_000 }] }],
    },
    expectedReminders: ['2027-01 R$1,000.00', '2027-02 R$1,000.00'],
    expectedWidget: { headline: '50%', band: 'yellow' },
  },
];

describe.each(FEATURE_CASES)('with $feature', ({ records, expectedReminders, expectedWidget }) => {
  const fixture = { profiles: [profile], commitments: [rent], ...records };

  it('reminders follow the projection', async () => {
    const { scheduler } = await createUpdatedStore({ fixture });

    const reminders = scheduler.listScheduledReminders().slice(0, 2);

    expect(reminders.map(({ month, title }) => `${month} ${title.split(' · ')[1]}`)).toEqual(
      expectedReminders,
    );
  });

  it('the widget follows the projection', async () => {
    const { widget } = await createUpdatedStore({ fixture });

    expect(widget.content).toMatchObject(expectedWidget);
  });
});
