import { getMonthOfDate, type CalendarDate } from './date';
import {
  FREE_COMMITMENT_LIMIT,
  getIdsOverFreeLimit,
  getLastFreeMonth,
  listActiveCommitments,
} from './freeTier';
import { getEarlierMonth, type Month } from './month';
import type { Commitment, Occurrence, Profile } from './records';

/** Stored occurrences by month, then by commitment id. */
export type OccurrenceIndex = Partial<Record<Month, Partial<Record<string, Occurrence>>>>;

export interface PlanInputs {
  profile: Profile;
  /** The live commitments of `profile`. */
  commitments: readonly Commitment[];
  occurrenceIndex: OccurrenceIndex;
  holidayDates: ReadonlySet<CalendarDate>;
  today: CalendarDate;
  isPremium: boolean;
}

/** An immutable snapshot of everything that the projection of one profile depends on. */
export interface Plan extends PlanInputs {
  currentMonth: Month;
  readOnlyCommitmentIds: ReadonlySet<string>;
}

export function createPlan(inputs: PlanInputs): Plan {
  const currentMonth = getMonthOfDate(inputs.today);
  const readOnlyCommitmentIds = inputs.isPremium
    ? new Set<string>()
    : getIdsOverFreeLimit(inputs.commitments, currentMonth);
  return { ...inputs, currentMonth, readOnlyCommitmentIds };
}

/** Returns `baseIndex` with `occurrences` added or replaced. Untouched months are shared. */
export function indexOccurrences(
  occurrences: readonly Occurrence[],
  baseIndex: OccurrenceIndex = {},
): OccurrenceIndex {
  const changedMonths: OccurrenceIndex = {};
  for (const occurrence of occurrences) {
    const records = (changedMonths[occurrence.month] ??= { ...baseIndex[occurrence.month] });
    records[occurrence.commitmentId] = occurrence;
  }
  return { ...baseIndex, ...changedMonths };
}

/** Returns `month`, or the last month of the free tier when that comes first. */
export function clampToVisibleMonth(plan: Plan, month: Month): Month {
  return plan.isPremium ? month : getEarlierMonth(month, getLastFreeMonth(plan.currentMonth));
}

export function isMonthVisible(plan: Plan, month: Month): boolean {
  return clampToVisibleMonth(plan, month) === month;
}

export function canAddCommitment(plan: Plan): boolean {
  if (plan.isPremium) return true;
  return listActiveCommitments(plan.commitments, plan.currentMonth).length < FREE_COMMITMENT_LIMIT;
}

export function findCommitment(plan: Plan, commitmentId: string): Commitment | undefined {
  return plan.commitments.find((commitment) => commitment.id === commitmentId);
}
