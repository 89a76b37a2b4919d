import { createDate, getDayOfMonth, getMonthOfDate, type CalendarDate } from './date';
import { iterateUpcomingMonths } from './dueLists';
import { addMonths, getMonthNumber, getYear } from './month';
import type { Plan } from './plan';
import { getOccurrenceKey, type ProjectedOccurrence } from './projection';
import { MAX_REMINDER_LEAD_DAYS, type Profile } from './records';

/** iOS keeps at most 64 pending notifications for an app. */
const MAX_UPCOMING_REMINDER_COUNT = 60;

export interface PlannedReminder {
  /** Changes with the due date and the lead days, and not with the time of day. */
  id: string;
  occurrence: ProjectedOccurrence;
  profile: Profile;
  triggerAt: number;
}

export interface ReminderPlan {
  /** The next reminders of all profiles, earliest first. */
  upcoming: PlannedReminder[];
  /** Scheduled reminders whose time has passed and whose occurrence is still pending. */
  elapsed: PlannedReminder[];
}

export interface ReminderOptions {
  /** `HH:mm` in the device's time zone. */
  reminderTime: string;
  now: number;
  /** The `triggerAt` of each reminder in the previous plan, by id. */
  previousTriggerTimes: ReadonlyMap<string, number>;
}

type TriggerTimeGetter = (dueDate: CalendarDate, leadDays: number) => number;

export function planReminders(plans: readonly Plan[], options: ReminderOptions): ReminderPlan {
  const profilePlans = plans.map((plan) => planProfileReminders(plan, options));
  return {
    upcoming: takeEarliestReminders(profilePlans.flatMap(({ upcoming }) => upcoming)),
    elapsed: profilePlans.flatMap(({ elapsed }) => elapsed),
  };
}

function planProfileReminders(plan: Plan, options: ReminderOptions): ReminderPlan {
  const { reminderTime, now, previousTriggerTimes } = options;
  const getTriggerTime = createTriggerTimeGetter(reminderTime);
  const elapsed: PlannedReminder[] = [];
  let upcoming: PlannedReminder[] = [];

  for (const { month, occurrences } of iterateUpcomingMonths(plan)) {
    for (const occurrence of occurrences) {
      const id = getReminderId(occurrence);
      const previousAt = previousTriggerTimes.get(id);
      const plannedAt = getPlannedTime(occurrence, getTriggerTime);
      // Moving a reminder across `now` would fire it twice or never.
      const keepsPreviousTime = previousAt !== undefined && (previousAt <= now || plannedAt <= now);
      const triggerAt = keepsPreviousTime ? previousAt : plannedAt;

      const reminder = { id, occurrence, profile: plan.profile, triggerAt };
      if (triggerAt > now) upcoming.push(reminder);
      else if (previousAt !== undefined) elapsed.push(reminder);
    }

    upcoming = takeEarliestReminders(upcoming);
    const lastReminder = upcoming.at(MAX_UPCOMING_REMINDER_COUNT - 1);
    const nextMonthStart = createDate(addMonths(month, 1), 1);
    const nextMonthEarliestAt = getTriggerTime(nextMonthStart, MAX_REMINDER_LEAD_DAYS);
    if (lastReminder && lastReminder.triggerAt < nextMonthEarliestAt) break;
  }
  return { upcoming, elapsed };
}

function getReminderId(occurrence: ProjectedOccurrence): string {
  const { dueDate, commitment } = occurrence;
  return `${getOccurrenceKey(occurrence)}:${dueDate}:${commitment.reminderLeadDays}`;
}

/** A time that precedes the commitment's creation moves to the first one after it, up to the due date. */
function getPlannedTime(
  { commitment, dueDate }: ProjectedOccurrence,
  getTriggerTime: TriggerTimeGetter,
): number {
  for (let leadDays = commitment.reminderLeadDays; leadDays > 0; leadDays--) {
    const triggerAt = getTriggerTime(dueDate, leadDays);
    if (triggerAt > commitment.createdAt) return triggerAt;
  }
  return getTriggerTime(dueDate, 0);
}

/** Caches by day, because constructing a local `Date` is slow on Hermes. */
function createTriggerTimeGetter(reminderTime: string): TriggerTimeGetter {
  const [hour, minute] = reminderTime.split(':').map(Number);
  const triggerTimes: Partial<Record<string, number>> = {};

  return (dueDate, leadDays) => {
    const month = getMonthOfDate(dueDate);
    // `Date` resolves a day below 1 into the previous month.
    const day = getDayOfMonth(dueDate) - leadDays;
    return (triggerTimes[`${month}:${day}`] ??= new Date(
      getYear(month),
      getMonthNumber(month) - 1,
      day,
      hour,
      minute,
    ).getTime());
  };
}

function takeEarliestReminders(reminders: readonly PlannedReminder[]): PlannedReminder[] {
  return [...reminders]
    .sort((first, second) => first.triggerAt - second.triggerAt)
    .slice(0, MAX_UPCOMING_REMINDER_COUNT);
}
