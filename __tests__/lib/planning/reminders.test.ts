import * as fc from 'fast-check';

import { buildCommitment, buildPayment, buildPlan, buildProfile } from '@/dev/fixtures/builders';
import { generateRecords } from '@/dev/fixtures/generated';
import { addDays } from '@/lib/planning/date';
import { listMonths } from '@/lib/planning/month';
import { isPending, listOccurrences } from '@/lib/planning/projection';
import type { Commitment, Occurrence } from '@/lib/planning/records';
import { planReminders, type PlannedReminder, type ReminderPlan } from '@/lib/planning/reminders';

const parseLocalTime = (text: string) => new Date(text).getTime();
const listTriggerTimes = (reminders: PlannedReminder[]) =>
  reminders.map(({ triggerAt }) => triggerAt);

const DEFAULT_OPTIONS = {
  reminderTime: '09:00',
  now: parseLocalTime('2027-01-09T12:00'),
  previousTriggerTimes: new Map(),
};

/** Due once, on 2027-03-10, with one lead day. */
function buildMarchBill(overrides: Partial<Commitment> = {}) {
  return buildCommitment({ type: 'oneoff', startMonth: '2027-03', ...overrides });
}

interface PlanOptions {
  occurrences?: Occurrence[];
  reminderTime?: string;
  previousPlan?: ReminderPlan;
}

function planAt(
  localTime: string,
  commitments: Commitment[],
  { occurrences, reminderTime = '09:00', previousPlan }: PlanOptions = {},
) {
  const previousReminders = previousPlan ? [...previousPlan.elapsed, ...previousPlan.upcoming] : [];
  return planReminders([buildPlan({ commitments, occurrences, today: localTime.slice(0, 10) })], {
    reminderTime,
    now: parseLocalTime(localTime),
    previousTriggerTimes: new Map(previousReminders.map(({ id, triggerAt }) => [id, triggerAt])),
  });
}

describe('planReminders', () => {
  it.each([
    [0, '2027-03-10T09:00'],
    [1, '2027-03-09T09:00'],
    [7, '2027-03-03T09:00'],
  ])('plans %i lead days at %s', (reminderLeadDays, expectedTime) => {
    const { upcoming } = planAt('2027-03-01T12:00', [buildMarchBill({ reminderLeadDays })]);

    expect(listTriggerTimes(upcoming)).toEqual([parseLocalTime(expectedTime)]);
  });

  it('uses the reminder time', () => {
    const { upcoming } = planAt('2027-03-08T12:00', [buildMarchBill()], { reminderTime: '18:30' });

    expect(listTriggerTimes(upcoming)).toEqual([parseLocalTime('2027-03-09T18:30')]);
  });

  it('counts lead days back into the previous year', () => {
    const bill = buildMarchBill({ startMonth: '2028-01', dueDay: 2, reminderLeadDays: 3 });

    expect(listTriggerTimes(planAt('2027-03-08T12:00', [bill]).upcoming)).toEqual([
      parseLocalTime('2027-12-30T09:00'),
    ]);
  });

  it('counts lead days from the shifted due date', () => {
    const bill = buildMarchBill({ startMonth: '2027-02', dueDay: 8, shiftOnHoliday: true });

    expect(listTriggerTimes(planAt('2027-02-01T12:00', [bill]).upcoming)).toEqual([
      parseLocalTime('2027-02-09T09:00'),
    ]);
  });

  it('reminds of last month’s occurrence that was shifted into this month', () => {
    const bill = buildMarchBill({ startMonth: '2027-07', dueDay: 31, shiftOnHoliday: true });

    expect(listTriggerTimes(planAt('2027-08-01T07:00', [bill]).upcoming)).toEqual([
      parseLocalTime('2027-08-01T09:00'),
    ]);
  });

  it('plans nothing for a paid occurrence', () => {
    const bill = buildMarchBill();

    const plan = planAt('2027-03-08T12:00', [bill], {
      occurrences: [buildPayment(bill, '2027-03')],
    });

    expect(plan).toEqual({ upcoming: [], elapsed: [] });
  });

  it('plans nothing in the past', () => {
    expect(planAt('2027-03-09T10:00', [buildMarchBill()])).toEqual({ upcoming: [], elapsed: [] });
  });

  describe('for a commitment created after its reminder time', () => {
    it.each([
      [1, '2027-03-09T21:00', '2027-03-10T09:00'],
      [7, '2027-03-06T08:00', '2027-03-06T09:00'],
      [7, '2027-03-06T10:00', '2027-03-07T09:00'],
    ])(
      'with %i lead days, created at %s, plans %s',
      (reminderLeadDays, creationTime, expectedTime) => {
        const bill = buildMarchBill({ reminderLeadDays, createdAt: parseLocalTime(creationTime) });

        expect(listTriggerTimes(planAt(creationTime, [bill]).upcoming)).toEqual([
          parseLocalTime(expectedTime),
        ]);
      },
    );

    it('plans nothing after the due date', () => {
      const bill = buildMarchBill({ createdAt: parseLocalTime('2027-03-10T10:00') });

      expect(planAt('2027-03-10T10:00', [bill]).upcoming).toEqual([]);
    });

    it('does not repeat the reminder on the following day', () => {
      const bill = buildMarchBill({
        reminderLeadDays: 7,
        createdAt: parseLocalTime('2027-03-06T10:00'),
      });

      expect(planAt('2027-03-07T10:00', [bill]).upcoming).toEqual([]);
    });
  });

  describe('after a previous plan', () => {
    const bills = [buildMarchBill()];
    const previousPlan = planAt('2027-03-08T12:00', bills);

    it('lists a reminder whose time has passed as elapsed', () => {
      const plan = planAt('2027-03-09T09:05', bills, { previousPlan });

      expect(plan).toMatchObject({
        upcoming: [],
        elapsed: [{ triggerAt: parseLocalTime('2027-03-09T09:00') }],
      });
    });

    it('does not repeat a fired reminder at a later reminder time', () => {
      const plan = planAt('2027-03-09T10:00', bills, { previousPlan, reminderTime: '18:00' });

      expect(plan.upcoming).toEqual([]);
    });

    it('keeps the time of a reminder whose new time has passed', () => {
      const plan = planAt('2027-03-09T08:00', bills, { previousPlan, reminderTime: '07:00' });

      expect(listTriggerTimes(plan.upcoming)).toEqual([parseLocalTime('2027-03-09T09:00')]);
    });

    it('moves a reminder to a new time that is still ahead', () => {
      const plan = planAt('2027-03-09T08:00', bills, { previousPlan, reminderTime: '18:00' });

      expect(listTriggerTimes(plan.upcoming)).toEqual([parseLocalTime('2027-03-09T18:00')]);
    });

    it('reminds again when the due date is postponed', () => {
      const plan = planAt('2027-03-09T10:00', [buildMarchBill({ dueDay: 20 })], { previousPlan });

      expect(listTriggerTimes(plan.upcoming)).toEqual([parseLocalTime('2027-03-19T09:00')]);
    });
  });

  describe('limit', () => {
    it('ends a monthly bill’s reminders after five years', () => {
      const { upcoming } = planAt('2027-01-01T12:00', [buildCommitment()]);

      expect(upcoming.at(-1)?.triggerAt).toBe(parseLocalTime('2031-12-09T09:00'));
    });

    it('plans 60 for 5,000 commitments', () => {
      const { commitments } = generateRecords('2027-01', 5_000, 0);

      expect(planAt('2027-01-09T12:00', commitments).upcoming).toHaveLength(60);
    });

    it('ignores the month limit of the free tier', () => {
      const plan = buildPlan({ commitments: [buildCommitment()], isPremium: false });

      expect(planReminders([plan], DEFAULT_OPTIONS).upcoming).toHaveLength(60);
    });

    it('is shared by all profiles', () => {
      const plans = ['Me', 'Family'].map((name) =>
        buildPlan({ profile: buildProfile({ name }), commitments: [buildCommitment({ name })] }),
      );

      const { upcoming } = planReminders(plans, DEFAULT_OPTIONS);

      expect(upcoming.filter(({ profile }) => profile.name === 'Family')).toHaveLength(30);
    });

    it('keeps the earliest 60 of the whole projection', () => {
      const termsArbitrary = fc.record({
        dueDay: fc.integer({ min: 1, max: 31 }),
        reminderLeadDays: fc.integer({ min: 0, max: 7 }),
        shiftOnHoliday: fc.boolean(),
      });

      fc.assert(
        fc.property(
          fc.array(termsArbitrary, { minLength: 3, maxLength: 40, size: 'max' }),
          (terms) => {
            const commitments = terms.map((fields, index) =>
              buildCommitment({ name: `Bill ${index}`, ...fields }),
            );
            const plan = buildPlan({ commitments });
            const expectedTimes = listMonths('2027-01', '2028-12')
              .flatMap((month) => listOccurrences(plan, month).filter(isPending))
              .map(({ dueDate, commitment }) =>
                parseLocalTime(`${addDays(dueDate, -commitment.reminderLeadDays)}T09:00`),
              )
              .filter((time) => time > DEFAULT_OPTIONS.now)
              .sort((first, second) => first - second)
              .slice(0, 60);

            expect(listTriggerTimes(planReminders([plan], DEFAULT_OPTIONS).upcoming)).toEqual(
              expectedTimes,
            );
          },
        ),
      );
    });
  });
});
